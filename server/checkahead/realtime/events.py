"""Socket.IO events. An event carries IDs only, and clients refetch what it names."""

from enum import StrEnum
from uuid import UUID

from flask_socketio import SocketIO

from checkahead.database import run_after_commit

socketio = SocketIO()


class Event(StrEnum):
    APPOINTMENT_CHANGED = "appointment.changed"
    MESSAGE_CHANGED = "message.changed"
    PATIENT_CHANGED = "patient.changed"
    FORM_CHANGED = "form.changed"
    CLINIC_CHANGED = "clinic.changed"


def publish_event(
    event: Event, record_id: UUID, *, patient_id: UUID | None = None, org_id: UUID | None = None
) -> None:
    """After the commit, emit `event` to the devices of `patient_id` and the staff of `org_id`."""
    rooms = []
    if patient_id:
        rooms.append(f"user:{patient_id}")
    if org_id:
        rooms.append(f"staff:{org_id}")
    for room in rooms:
        run_after_commit(lambda room=room: socketio.emit(event, {"id": str(record_id)}, to=room))  # type: ignore[misc]


def disconnect_sessions(session_ids: list[UUID]) -> None:
    """After the commit, stop sending events to the sockets of the revoked `session_ids`."""
    for session_id in session_ids:
        run_after_commit(lambda id_=session_id: socketio.close_room(f"session:{id_}"))  # type: ignore[misc]
