from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, DateTime, Text, Uuid, bindparam, func, insert, select, update

from checkahead.accounts.actor import Actor
from checkahead.appointments.models import Appointment
from checkahead.audit.models import AuditAction, AuditResource
from checkahead.audit.operations import record_audit_event
from checkahead.database import db
from checkahead.errors import NotFoundError
from checkahead.messages.models import Message, MessageKind
from checkahead.messages.queries import (
    count_unread_messages,
    get_received_message,
    list_sent_messages,
)
from checkahead.messages.schemas import (
    ComposeMessageRequest,
    MessagePage,
    MessageResponse,
    UnreadCountResponse,
)
from checkahead.patients.queries import lock_clinic_patient
from checkahead.push.models import Device, PushDelivery
from checkahead.push.tasks import enqueue_delivery_task
from checkahead.realtime.events import Event, publish_event
from checkahead.web.pagination import PageQuery

# Each column is bound as one array, so the statement is the same for any number of messages.
NEW_MESSAGES = (
    insert(Message)
    .from_select(
        ["id", "org_id", "recipient_id", "appointment_id", "kind", "title", "body", "sent_at"],
        select(
            func.unnest(bindparam("ids", type_=ARRAY(Uuid))),
            func.unnest(bindparam("org_ids", type_=ARRAY(Uuid))),
            func.unnest(bindparam("recipient_ids", type_=ARRAY(Uuid))),
            func.unnest(bindparam("appointment_ids", type_=ARRAY(Uuid))),
            func.unnest(bindparam("kinds", type_=ARRAY(Text))),
            func.unnest(bindparam("titles", type_=ARRAY(Text))),
            func.unnest(bindparam("bodies", type_=ARRAY(Text))),
            bindparam("now", type_=DateTime(timezone=True)),
        ),
    )
    .returning(Message.id, Message.recipient_id, Message.appointment_id)
    .cte("new_messages")
)
INSERT_MESSAGES_AND_DELIVERIES = (
    insert(PushDelivery)
    .from_select(
        ["message_id", "device_id", "visit_scheduled_at"],
        select(NEW_MESSAGES.c.id, Device.id, Appointment.scheduled_at)
        .join_from(NEW_MESSAGES, Device, Device.user_id == NEW_MESSAGES.c.recipient_id)
        .outerjoin(Appointment, Appointment.id == NEW_MESSAGES.c.appointment_id)
        # Leaves out a device that a concurrent sign-out deletes, which would violate the foreign
        # key and fail the caller's transaction.
        .with_for_update(of=Device, read=True, key_share=True, skip_locked=True),
    )
    .returning(PushDelivery.id)
)


@dataclass(frozen=True)
class MessageDraft:
    org_id: UUID
    recipient_id: UUID
    appointment_id: UUID | None
    kind: MessageKind
    title: str
    body: str


def send_messages(drafts: Sequence[MessageDraft], now: datetime) -> list[UUID]:
    """Store `drafts` with their push deliveries, and return the message IDs in the same order."""
    if not drafts:
        return []
    message_ids = [uuid4() for _draft in drafts]
    parameters = {
        "ids": message_ids,
        "org_ids": [draft.org_id for draft in drafts],
        "recipient_ids": [draft.recipient_id for draft in drafts],
        "appointment_ids": [draft.appointment_id for draft in drafts],
        "kinds": [draft.kind.value for draft in drafts],
        "titles": [draft.title for draft in drafts],
        "bodies": [draft.body for draft in drafts],
        "now": now,
    }
    # The statement reads appointments that the caller may have changed through the ORM.
    db.session.flush()
    deliveries = db.session.connection().execute(INSERT_MESSAGES_AND_DELIVERIES, parameters).all()
    if deliveries:
        enqueue_delivery_task()
    for message_id, draft in zip(message_ids, drafts, strict=True):
        publish_event(
            Event.MESSAGE_CHANGED, message_id, patient_id=draft.recipient_id, org_id=draft.org_id
        )
    return message_ids


def compose_message(actor: Actor, body: ComposeMessageRequest, now: datetime) -> MessageResponse:
    patient = lock_clinic_patient(actor, body.recipient_id)
    if body.appointment_id:
        patient_appointment = select(Appointment.id).filter_by(
            id=body.appointment_id, org_id=actor.org_id, patient_id=patient.id
        )
        if db.session.scalar(patient_appointment) is None:
            raise NotFoundError("visit")

    draft = MessageDraft(
        org_id=actor.org_id,
        recipient_id=patient.id,
        appointment_id=body.appointment_id,
        kind=MessageKind.GENERAL,
        title=body.title,
        body=body.body,
    )
    [message_id] = send_messages([draft], now)
    record_audit_event(
        actor,
        AuditAction.CREATED,
        AuditResource.MESSAGE,
        now,
        patient_id=patient.id,
        resource_id=message_id,
    )
    return get_received_message(patient.id, message_id)


def mark_message_read(actor: Actor, message_id: UUID, now: datetime) -> UnreadCountResponse:
    """A repeated call keeps the first `read_at`."""
    org_id = db.session.scalar(
        update(Message)
        .where(Message.id == message_id, Message.recipient_id == actor.user_id)
        .values(read_at=func.coalesce(Message.read_at, now))
        .returning(Message.org_id)
    )
    if org_id is None:
        raise NotFoundError("message")
    publish_event(Event.MESSAGE_CHANGED, message_id, patient_id=actor.user_id, org_id=org_id)
    return UnreadCountResponse(unread_count=count_unread_messages(actor.user_id))


def view_sent_messages(
    actor: Actor, patient_id: UUID, page: PageQuery, now: datetime
) -> MessagePage:
    messages = list_sent_messages(actor, patient_id, page)
    record_audit_event(actor, AuditAction.VIEWED, AuditResource.MESSAGE, now, patient_id=patient_id)
    return messages
