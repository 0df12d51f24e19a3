from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from checkahead.database import Base, UuidPrimaryKey


class DevicePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class DeliveryStatus(StrEnum):
    PENDING = "pending"
    # The push service took the notification. It does not report whether the phone showed it.
    ACCEPTED = "accepted"
    REJECTED = "rejected"
    # Expired, already read, or about a visit that has been cancelled or moved.
    OBSOLETE = "obsolete"
    # The server has no key for the device's platform.
    UNCONFIGURED = "unconfigured"


class Device(Base):
    """A push registration. It outlives an expired session, so that reminders continue."""

    __tablename__ = "devices"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    session_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("sessions.id", ondelete="SET NULL"), index=True
    )
    platform: Mapped[DevicePlatform]
    # An APNs device token, or a Web Push endpoint.
    token: Mapped[str] = mapped_column(unique=True)
    # The base64url encryption keys of a Web Push subscription. Empty on iOS.
    public_key: Mapped[str] = mapped_column(default="")
    auth_secret: Mapped[str] = mapped_column(default="")
    model: Mapped[str | None]
    os_version: Mapped[str | None]
    app_version: Mapped[str | None]
    registered_at: Mapped[datetime]


class PushDelivery(Base):
    """The outbox row of one message for one device, written in the message's transaction."""

    __tablename__ = "push_deliveries"
    __table_args__ = (
        Index("ix_push_deliveries_pending", "id", postgresql_where=text("finished_at IS NULL")),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    message_id: Mapped[UUID] = mapped_column(ForeignKey("messages.id"))
    device_id: Mapped[UUID] = mapped_column(
        ForeignKey("devices.id", ondelete="CASCADE"), index=True
    )
    # The visit's time when the message was written, to detect a later move.
    visit_scheduled_at: Mapped[datetime | None]
    status: Mapped[DeliveryStatus] = mapped_column(server_default=DeliveryStatus.PENDING.value)
    attempt_count: Mapped[int] = mapped_column(server_default="0")
    # Null until an attempt fails, so that clock skew between hosts cannot delay the first one.
    next_attempt_at: Mapped[datetime | None]
    finished_at: Mapped[datetime | None]
