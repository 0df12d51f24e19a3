"""The times that the server offers: weekly hours, less time off and booked visits."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import CompoundSelect, and_, bindparam, func, select, union_all

from checkahead.accounts.actor import Actor, Role
from checkahead.appointments.models import HOLDS_SLOT, VISIT_RANGE, Appointment
from checkahead.database import db
from checkahead.errors import InvalidInputError
from checkahead.organisations.models import Location
from checkahead.organisations.schemas import UNKNOWN_LOCATION_MESSAGE
from checkahead.scheduling.intervals import (
    Interval,
    WorkingHours,
    generate_slots,
    list_dates,
    remove_busy_slots,
)
from checkahead.scheduling.models import Provider, TimeOff, WeeklyHours
from checkahead.scheduling.schemas import SlotQuery

BOOKING_HORIZON = timedelta(days=90)

# Both conditions take an Interval's fields as parameters.
TIME_OFF_OVERLAPS = and_(TimeOff.starts_at < bindparam("end"), TimeOff.ends_at > bindparam("start"))
# Written like the exclusion constraints, so that PostgreSQL uses their indexes.
VISIT_OVERLAPS = and_(
    HOLDS_SLOT, VISIT_RANGE.overlaps(func.tstzrange(bindparam("start"), bindparam("end")))
)

SELECT_WEEKLY_HOURS = (
    select(
        Provider.visit_minutes, WeeklyHours.weekday, WeeklyHours.start_time, WeeklyHours.end_time
    )
    .join(WeeklyHours, WeeklyHours.provider_id == Provider.id)
    .join(Location, Location.id == WeeklyHours.location_id)
    .where(Provider.id == bindparam("provider_id"), Provider.org_id == bindparam("org_id"))
    .where(Location.id == bindparam("location_id"), Location.active, Provider.active)
)
SELECT_BUSY_INTERVALS: CompoundSelect[datetime, datetime] = union_all(
    select(TimeOff.starts_at, TimeOff.ends_at).where(
        TimeOff.provider_id == bindparam("provider_id"), TIME_OFF_OVERLAPS
    ),
    select(Appointment.scheduled_at, Appointment.ends_at).where(
        Appointment.provider_id == bindparam("provider_id"),
        Appointment.id.is_distinct_from(bindparam("excluded_id")),
        VISIT_OVERLAPS,
    ),
)


@dataclass(frozen=True)
class Schedule:
    """One provider's hours at one location."""

    provider_id: UUID
    visit_duration: timedelta
    weekly_hours: list[WorkingHours]
    timezone: ZoneInfo


def list_free_slots(actor: Actor, query: SlotQuery, now: datetime) -> list[datetime]:
    schedule = load_schedule(actor, query.provider_id, query.location_id)
    today = now.astimezone(actor.timezone).date()
    days = list_dates(max(query.from_date, today), min(query.to_date, today + BOOKING_HORIZON))
    excluded_id = query.exclude_appointment_id if actor.role is Role.STAFF else None
    return compute_free_slots(schedule, days, now, excluded_id)


def find_unavailable_slot(
    schedule: Schedule, slots: Sequence[datetime], now: datetime, excluded_id: UUID | None
) -> datetime | None:
    """Return the first of `slots` that `schedule` does not offer."""
    last_date = now.astimezone(schedule.timezone).date() + BOOKING_HORIZON
    slot_dates = {slot.astimezone(schedule.timezone).date() for slot in slots}
    days = [day for day in slot_dates if day <= last_date]
    free_slots = compute_free_slots(schedule, days, now, excluded_id)
    return next((slot for slot in slots if slot not in free_slots), None)


def compute_free_slots(
    schedule: Schedule, days: Sequence[date], now: datetime, excluded_id: UUID | None
) -> list[datetime]:
    """Return the start times after `now`, treating the appointment `excluded_id` as absent."""
    slots = generate_slots(schedule.weekly_hours, schedule.visit_duration, days, schedule.timezone)
    future_slots = [slot for slot in slots if slot.start > now]
    if not future_slots:
        return []
    parameters = {
        "provider_id": schedule.provider_id,
        "excluded_id": excluded_id,
        "start": min(future_slots).start,
        "end": max(future_slots).end,
    }
    rows = db.session.connection().execute(SELECT_BUSY_INTERVALS, parameters).all()
    return [slot.start for slot in remove_busy_slots(future_slots, map(Interval._make, rows))]


def load_schedule(actor: Actor, provider_id: UUID, location_id: UUID) -> Schedule:
    parameters = {"org_id": actor.org_id, "provider_id": provider_id, "location_id": location_id}
    rows = db.session.connection().execute(SELECT_WEEKLY_HOURS, parameters).all()
    if rows:
        visit_minutes = rows[0].visit_minutes
    else:
        check_bookable_location(actor, location_id)
        visit_minutes = load_bookable_provider(actor, provider_id).visit_minutes
    weekly_hours = [WorkingHours(row.weekday, row.start_time, row.end_time) for row in rows]
    return Schedule(provider_id, timedelta(minutes=visit_minutes), weekly_hours, actor.timezone)


def load_bookable_provider(actor: Actor, provider_id: UUID) -> Provider:
    provider = db.session.scalar(select(Provider).filter_by(id=provider_id, org_id=actor.org_id))
    if provider is None:
        raise InvalidInputError({"providerId": "Choose one of the clinic's providers."})
    if not provider.active:
        raise InvalidInputError({"providerId": f"{provider.display_name} is not taking visits."})
    return provider


def check_bookable_location(actor: Actor, location_id: UUID) -> None:
    location = db.session.scalar(select(Location).filter_by(id=location_id, org_id=actor.org_id))
    if location is None:
        raise InvalidInputError({"locationId": UNKNOWN_LOCATION_MESSAGE})
    if not location.active:
        raise InvalidInputError({"locationId": f"{location.name} is not taking visits."})
