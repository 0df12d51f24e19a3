from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from checkahead.messages.models import MessageKind
from checkahead.web.pagination import Page
from checkahead.web.schemas import ApiModel, Line, ResponseModel, Text


class ComposeMessageRequest(ApiModel):
    recipient_id: UUID
    appointment_id: UUID | None = None
    title: Annotated[Line, Field(min_length=1, max_length=200)]
    body: Annotated[Text, Field(min_length=1, max_length=4000)]


class MessageResponse(ResponseModel):
    id: UUID
    recipient_id: UUID
    appointment_id: UUID | None
    kind: MessageKind
    title: str
    body: str
    sent_at: datetime
    read_at: datetime | None


class MessagePage(Page[MessageResponse]):
    pass


class InboxPage(MessagePage):
    unread_count: int


class UnreadCountResponse(ResponseModel):
    unread_count: int
