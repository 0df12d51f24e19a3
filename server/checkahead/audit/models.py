from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from checkahead.accounts.actor import Role
from checkahead.database import Base, UuidPrimaryKey


class AuditAction(StrEnum):
    VIEWED = "viewed"
    CREATED = "created"
    CHANGED = "changed"
    DELETED = "deleted"
    EXPORTED = "exported"
    LINKED = "linked"
    REDEEMED = "redeemed"
    MERGED = "merged"


class AuditResource(StrEnum):
    PROFILE = "profile"
    INSURANCE_CARD = "insuranceCard"
    APPOINTMENT = "appointment"
    SUBMISSION = "submission"
    MESSAGE = "message"
    ACCESS_CODE = "accessCode"
    ACCOUNT = "account"


class AuditEvent(Base):
    """A database trigger rejects UPDATE and DELETE on this table."""

    __tablename__ = "audit_events"
    __table_args__ = (Index(None, "patient_id", "occurred_at", "id"),)

    id: Mapped[UuidPrimaryKey]
    org_id: Mapped[UUID | None] = mapped_column(ForeignKey("organisations.id"))
    patient_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    actor_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    actor_role: Mapped[Role]
    action: Mapped[AuditAction]
    resource: Mapped[AuditResource]
    resource_id: Mapped[UUID | None]
    occurred_at: Mapped[datetime]
