"""Socket.IO events. An event carries IDs only, and clients refetch what it names."""

from enum import StrEnum
from uuid import UUID

from checkahead.database import run_after_commit
from checkahead.publishing import publish_after_commit
from checkahead.realtime.revocation import notify_revocations
from checkahead.realtime.sockets import (
    disconnect_local_sockets,
    get_patient_room,
    get_staff_room,
    socketio,
)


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
        rooms.append(get_patient_room(patient_id))
    if org_id:
        rooms.append(get_staff_room(org_id))
    # Socket.IO broadcasts an event that has no room to every client.
    if rooms:
        payload = {"id": str(record_id)}
        publish_after_commit(lambda: socketio.emit(event.value, payload, to=rooms))


def disconnect_sessions(session_ids: list[UUID]) -> None:
    """After the commit, disconnect the sockets of the revoked `session_ids` in every process."""
    notify_revocations(session_ids)
    run_after_commit(lambda: disconnect_local_sockets(session_ids))
