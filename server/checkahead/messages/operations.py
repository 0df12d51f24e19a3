from collections.abc import Sequence
from dataclasses import asdict, dataclass
from datetime import datetime
from uuid import UUID

from checkahead.database import db
from checkahead.messages.models import Message, MessageKind
from checkahead.realtime.events import Event, publish_event


@dataclass(frozen=True)
class MessageDraft:
    org_id: UUID
    recipient_id: UUID
    appointment_id: UUID | None
    kind: MessageKind
    title: str
    body: str


def send_messages(drafts: Sequence[MessageDraft], now: datetime) -> list[UUID]:
    """Store `drafts` in the current transaction, and return the message IDs in the same order."""
    messages = [Message(**asdict(draft), sent_at=now) for draft in drafts]
    db.session.add_all(messages)
    db.session.flush()
    for message in messages:
        publish_event(Event.MESSAGE_CHANGED, message.id, patient_id=message.recipient_id)
    return [message.id for message in messages]
