"""The content of a push. Lock screens show it, so its text is the same for every patient."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from checkahead.appointments.models import Appointment, AppointmentStatus
from checkahead.messages.models import Message, MessageKind

DEFAULT_LIFETIME = timedelta(hours=24)
# Staff can remind a patient who is late, when the visit's time has already passed.
LATE_REMINDER_LIFETIME = timedelta(minutes=15)

TITLE_AND_BODY_BY_KIND = {
    MessageKind.REMINDER: ("Visit reminder", "You have a visit coming up. Open for details."),
    MessageKind.GENERAL: ("New message", "Your clinic sent you a message."),
    MessageKind.PRECHECKIN_DONE: ("Pre check-in complete", "Show your barcode when you arrive."),
    MessageKind.STATUS: ("Visit update", "Your clinic updated your visit. Open for details."),
}


class Category(StrEnum):
    """Selects the action buttons that the phone shows."""

    PRECHECKIN = "precheckin"
    BARCODE = "barcode"
    VISIT = "visit"


CATEGORY_BY_STATUS = {
    AppointmentStatus.PRECHECKIN_READY: Category.PRECHECKIN,
    AppointmentStatus.PRECHECKED_IN: Category.BARCODE,
}


@dataclass(frozen=True)
class Notification:
    message_id: UUID
    appointment_id: UUID | None
    kind: MessageKind
    title: str
    body: str
    unread_count: int
    category: Category | None
    expires_at: datetime

    @property
    def data_fields(self) -> dict[str, object]:
        """The top-level fields that the payloads of both platforms share."""
        return {
            "messageId": str(self.message_id),
            "appointmentId": str(self.appointment_id) if self.appointment_id else None,
            "kind": self.kind,
            "unreadCount": self.unread_count,
        }


def build_notification(
    message: Message, appointment: Appointment | None, unread_count: int
) -> Notification:
    title, body = TITLE_AND_BODY_BY_KIND[message.kind]
    category = CATEGORY_BY_STATUS.get(appointment.status, Category.VISIT) if appointment else None
    return Notification(
        message_id=message.id,
        appointment_id=message.appointment_id,
        kind=message.kind,
        title=title,
        body=body,
        unread_count=unread_count,
        category=category,
        expires_at=compute_expiry(message, appointment),
    )


def compute_expiry(message: Message, appointment: Appointment | None) -> datetime:
    scheduled_at = appointment.scheduled_at if appointment else None
    if message.kind is not MessageKind.REMINDER or scheduled_at is None:
        return message.sent_at + DEFAULT_LIFETIME
    if scheduled_at <= message.sent_at:
        return message.sent_at + LATE_REMINDER_LIFETIME
    return scheduled_at
