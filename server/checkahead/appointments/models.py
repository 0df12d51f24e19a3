from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Computed, DateTime, ForeignKey, Index, Uuid, literal_column, text
from sqlalchemy.dialects.postgresql import ARRAY, TSTZRANGE, ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column

from checkahead.database import Base, UuidPrimaryKey


class AppointmentStatus(StrEnum):
    REQUESTED = "Requested"
    CONFIRMED = "Confirmed"
    PRECHECKIN_READY = "PreCheckinReady"
    PRECHECKED_IN = "PreCheckedIn"
    ARRIVED = "Arrived"
    NO_SHOW = "NoShow"
    CANCELLED = "Cancelled"
    DECLINED = "Declined"


# The visit has a time, and the clinic still expects the patient.
BOOKED_STATUSES = (
    AppointmentStatus.CONFIRMED,
    AppointmentStatus.PRECHECKIN_READY,
    AppointmentStatus.PRECHECKED_IN,
)
OPEN_STATUSES = (AppointmentStatus.REQUESTED, *BOOKED_STATUSES)

HOLDS_SLOT = text("status NOT IN ('Requested', 'Cancelled', 'Declined')")
VISIT_RANGE = literal_column("tstzrange(scheduled_at, ends_at)", TSTZRANGE)


def build_overlap_constraint(column_name: str) -> ExcludeConstraint:
    return ExcludeConstraint(
        (column_name, "="),
        (VISIT_RANGE, "&&"),
        where=HOLDS_SLOT,
        name=f"ex_appointments_{column_name}",
    )


class Appointment(Base):
    __tablename__ = "appointments"
    __table_args__ = (
        build_overlap_constraint("provider_id"),
        build_overlap_constraint("patient_id"),
        Index(None, "patient_id", "sort_at", "id"),
        Index(None, "org_id", "sort_at", "id"),
        Index(None, "org_id", "status", "sort_at", "id"),
        Index(None, "org_id", "arrived_at"),
        Index(None, "status", "scheduled_at"),
    )

    id: Mapped[UuidPrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"))
    patient_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    location_id: Mapped[UUID] = mapped_column(ForeignKey("locations.id"))
    provider_id: Mapped[UUID] = mapped_column(ForeignKey("providers.id"))
    reason: Mapped[str]
    preferred_slots: Mapped[list[datetime]] = mapped_column(ARRAY(DateTime(timezone=True)))
    scheduled_at: Mapped[datetime | None]
    ends_at: Mapped[datetime | None]
    # When `scheduled_at` was last set. A reminder that was due before this instant is not sent.
    booked_at: Mapped[datetime | None]
    sort_at: Mapped[datetime] = mapped_column(
        Computed("COALESCE(scheduled_at, preferred_slots[1])", persisted=True)
    )
    status: Mapped[AppointmentStatus]
    # The status that undoing Arrived or NoShow restores.
    previous_status: Mapped[AppointmentStatus | None]
    decline_reason: Mapped[str | None]
    # The forms that every load of this booking's wizard has shown. Null before the first load.
    presented_form_ids: Mapped[list[UUID] | None] = mapped_column(ARRAY(Uuid))
    precheckin_at: Mapped[datetime | None]
    has_declined_consent: Mapped[bool] = mapped_column(default=False)
    has_flagged_answer: Mapped[bool] = mapped_column(default=False)
    arrived_at: Mapped[datetime | None]
    arrival_location_id: Mapped[UUID | None] = mapped_column(ForeignKey("locations.id"))
    cancelled_by_time_off_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("time_off.id", ondelete="SET NULL"), index=True
    )
    # A phone compares it to detect that its pre check-in draft belongs to an earlier booking.
    reschedule_count: Mapped[int] = mapped_column(server_default="0")
    version: Mapped[int] = mapped_column(default=1)
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]

    def require_scheduled_at(self) -> datetime:
        if self.scheduled_at is None:
            raise ValueError(f"appointment id={self.id} status={self.status} has no scheduled_at")
        return self.scheduled_at


class CheckinToken(Base):
    __tablename__ = "checkin_tokens"

    appointment_id: Mapped[UUID] = mapped_column(ForeignKey("appointments.id"), primary_key=True)
    token: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime]
    used_at: Mapped[datetime | None]


class SentReminder(Base):
    """The primary key makes the reminder job idempotent."""

    __tablename__ = "sent_reminders"

    appointment_id: Mapped[UUID] = mapped_column(ForeignKey("appointments.id"), primary_key=True)
    scheduled_at: Mapped[datetime] = mapped_column(primary_key=True)
    lead_hours: Mapped[int] = mapped_column(primary_key=True)
