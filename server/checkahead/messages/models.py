from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from checkahead.database import Base, UuidPrimaryKey


class MessageKind(StrEnum):
    REMINDER = "reminder"
    GENERAL = "general"
    PRECHECKIN_DONE = "precheckin_done"
    STATUS = "status"


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (
        Index(None, "recipient_id", "sent_at", "id"),
        Index("ix_messages_unread", "recipient_id", postgresql_where=text("read_at IS NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"))
    recipient_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    appointment_id: Mapped[UUID | None] = mapped_column(ForeignKey("appointments.id"))
    kind: Mapped[MessageKind]
    title: Mapped[str]
    body: Mapped[str]
    sent_at: Mapped[datetime]
    read_at: Mapped[datetime | None]
