from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from checkahead.database import Base, UuidPrimaryKey


class DevicePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class Device(Base):
    """A push registration. It outlives an expired session, so that reminders continue."""

    __tablename__ = "devices"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    session_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("sessions.id", ondelete="SET NULL"), index=True
    )
    platform: Mapped[DevicePlatform]
    token: Mapped[str] = mapped_column(unique=True)
    registered_at: Mapped[datetime]
