from uuid import UUID

from sqlalchemy import bindparam, func, select

from checkahead.accounts.actor import Actor
from checkahead.database import db
from checkahead.errors import NotFoundError
from checkahead.messages.models import Message
from checkahead.messages.schemas import InboxPage, MessagePage, MessageResponse
from checkahead.patients.queries import get_patient_record
from checkahead.web.pagination import PageQuery, Paginator

IS_RECIPIENT = Message.recipient_id == bindparam("recipient_id")
SELECT_MESSAGES = select(
    Message.id,
    Message.recipient_id,
    Message.appointment_id,
    Message.kind,
    Message.title,
    Message.body,
    Message.sent_at,
    Message.read_at,
).where(IS_RECIPIENT)
COUNT_UNREAD = select(func.count()).where(IS_RECIPIENT, Message.read_at.is_(None))

INBOX_PAGINATOR = Paginator(
    SELECT_MESSAGES.add_columns(COUNT_UNREAD.correlate(None).label("unread_count")),
    Message.sent_at,
    Message.id,
    descending=True,
)
# A patient who changed clinics keeps the earlier clinic's messages, which these staff may not read.
SENT_PAGINATOR = Paginator(
    SELECT_MESSAGES.where(Message.org_id == bindparam("org_id")),
    Message.sent_at,
    Message.id,
    descending=True,
)


def count_unread_messages(recipient_id: UUID) -> int:
    parameters = {"recipient_id": recipient_id}
    return db.session.connection().execute(COUNT_UNREAD, parameters).scalar_one()


def list_received_messages(actor: Actor, page: PageQuery) -> InboxPage:
    rows, next_cursor = INBOX_PAGINATOR.fetch_page(page, recipient_id=actor.user_id)
    unread_count = rows[0]["unread_count"] if rows else count_unread_messages(actor.user_id)
    return InboxPage(items=rows, next_cursor=next_cursor, unread_count=unread_count)


def list_sent_messages(actor: Actor, patient_id: UUID, page: PageQuery) -> MessagePage:
    patient = get_patient_record(actor, patient_id)
    rows, next_cursor = SENT_PAGINATOR.fetch_page(
        page, recipient_id=patient.id, org_id=actor.org_id
    )
    return MessagePage(items=rows, next_cursor=next_cursor)


def get_received_message(recipient_id: UUID, message_id: UUID) -> MessageResponse:
    statement = SELECT_MESSAGES.where(Message.id == message_id)
    row = db.session.execute(statement, {"recipient_id": recipient_id}).one_or_none()
    if row is None:
        raise NotFoundError("message")
    return MessageResponse.model_validate(row)
