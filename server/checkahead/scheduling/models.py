from datetime import datetime, time
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from checkahead.database import Base, UuidPrimaryKey
from checkahead.versions import RecordVersion


class Provider(Base):
    __tablename__ = "providers"

    id: Mapped[UuidPrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"), index=True)
    display_name: Mapped[str]
    specialty: Mapped[str]
    visit_minutes: Mapped[int]
    active: Mapped[bool] = mapped_column(default=True)
    version: Mapped[RecordVersion]


class WeeklyHours(Base):
    """One interval of wall-clock time in the organisation's zone. `weekday` 0 is Monday."""

    __tablename__ = "weekly_hours"
    __table_args__ = (CheckConstraint("start_time < end_time", name="positive_duration"),)

    id: Mapped[UuidPrimaryKey]
    provider_id: Mapped[UUID] = mapped_column(ForeignKey("providers.id"), index=True)
    location_id: Mapped[UUID] = mapped_column(ForeignKey("locations.id"))
    weekday: Mapped[int]
    start_time: Mapped[time]
    end_time: Mapped[time]


class TimeOff(Base):
    __tablename__ = "time_off"
    __table_args__ = (
        CheckConstraint("starts_at < ends_at", name="positive_duration"),
        Index(None, "provider_id", "ends_at"),
    )

    id: Mapped[UuidPrimaryKey]
    provider_id: Mapped[UUID] = mapped_column(ForeignKey("providers.id"))
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    note: Mapped[str] = mapped_column(default="")
