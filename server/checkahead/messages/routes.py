from datetime import datetime
from http import HTTPStatus
from uuid import UUID

from checkahead.accounts.actor import Access, Actor
from checkahead.messages import operations, queries
from checkahead.messages.schemas import (
    ComposeMessageRequest,
    InboxPage,
    MessagePage,
    MessageResponse,
    UnreadCountResponse,
)
from checkahead.web.pagination import PageQuery
from checkahead.web.routing import ApiBlueprint

blueprint = ApiBlueprint("messages")


@blueprint.operation("GET", "/messages", Access.PATIENT, read_only=True)
def list_messages(actor: Actor, query: PageQuery) -> InboxPage:
    """List the patient's messages, newest first, with the number that are unread."""
    return queries.list_received_messages(actor, query)


@blueprint.operation("GET", "/messages/<uuid:message_id>", Access.PATIENT, read_only=True)
def get_message(actor: Actor, message_id: UUID) -> MessageResponse:
    """Return one of the patient's messages, without marking it read."""
    return queries.get_received_message(actor.user_id, message_id)


@blueprint.operation("POST", "/messages/<uuid:message_id>/read", Access.PATIENT)
def read_message(actor: Actor, message_id: UUID, now: datetime) -> UnreadCountResponse:
    """Mark a message read, and return the number that are still unread."""
    return operations.mark_message_read(actor, message_id, now)


@blueprint.operation("POST", "/staff/messages", Access.STAFF, status=HTTPStatus.CREATED)
def create_message(actor: Actor, body: ComposeMessageRequest, now: datetime) -> MessageResponse:
    """Send a patient a message, optionally about one of their appointments."""
    return operations.compose_message(actor, body, now)


@blueprint.operation("GET", "/staff/patients/<uuid:patient_id>/messages", Access.STAFF)
def list_patient_messages(
    actor: Actor, patient_id: UUID, query: PageQuery, now: datetime
) -> MessagePage:
    """List the messages that the clinic sent to a patient, newest first. The view is audited."""
    return operations.view_sent_messages(actor, patient_id, query, now)
