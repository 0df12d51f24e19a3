"""Changes to providers, their weekly hours and their time off."""

from datetime import datetime
from operator import itemgetter
from uuid import UUID

from sqlalchemy import delete, select

from checkahead.accounts.actor import Actor
from checkahead.appointments import notifications
from checkahead.appointments.booking import lock_schedule
from checkahead.appointments.models import Appointment
from checkahead.appointments.operations import apply_cancellation
from checkahead.appointments.queries import add_row_lock
from checkahead.database import db
from checkahead.errors import InvalidInputError
from checkahead.organisations.models import Location
from checkahead.organisations.schemas import UNKNOWN_LOCATION_MESSAGE
from checkahead.realtime.events import Event, publish_event
from checkahead.scheduling.intervals import resolve_time_off
from checkahead.scheduling.models import Provider, TimeOff, WeeklyHours
from checkahead.scheduling.queries import (
    IS_BOOKED_DURING_INTERVAL,
    build_time_off_response,
    get_provider_response,
    list_time_off_visits,
    load_provider,
    load_time_off,
)
from checkahead.scheduling.schemas import (
    CreatedTimeOff,
    ProviderRequest,
    StaffProviderResponse,
    TimeOffRequest,
)
from checkahead.versions import check_version
from checkahead.web.pagination import PageQuery


def create_provider(actor: Actor, body: ProviderRequest) -> Provider:
    provider = Provider(org_id=actor.org_id)
    save_provider(provider, body)
    return provider


def update_provider(actor: Actor, provider_id: UUID, body: ProviderRequest) -> None:
    """Replace the provider's details and hours. Booked visits keep their times and lengths."""
    lock_schedule(actor)
    if is_provider_unchanged(get_provider_response(actor, provider_id), body):
        return
    provider = load_provider(actor, provider_id)
    check_version(body.expected_version, provider.version)
    provider.version += 1
    save_provider(provider, body)


def is_provider_unchanged(saved: StaffProviderResponse, body: ProviderRequest) -> bool:
    """Compare every field, and ignore the order of `body.weekly_hours`."""
    values = body.model_dump(exclude={"expected_version"})
    values["weeklyHours"].sort(key=itemgetter("weekday", "startTime"))
    return values == saved.model_dump(exclude={"id", "version"})


def save_provider(provider: Provider, body: ProviderRequest) -> None:
    location_ids = set(db.session.scalars(select(Location.id).filter_by(org_id=provider.org_id)))
    for index, interval in enumerate(body.weekly_hours):
        if interval.location_id not in location_ids:
            raise InvalidInputError({f"weeklyHours.{index}.locationId": UNKNOWN_LOCATION_MESSAGE})

    provider.display_name = body.display_name
    provider.specialty = body.specialty
    provider.visit_minutes = body.visit_minutes
    provider.active = body.active
    db.session.add(provider)
    db.session.flush()
    db.session.execute(delete(WeeklyHours).filter_by(provider_id=provider.id))
    db.session.add_all(
        WeeklyHours(provider_id=provider.id, **dict(interval)) for interval in body.weekly_hours
    )
    db.session.flush()
    publish_event(Event.CLINIC_CHANGED, provider.id, org_id=provider.org_id)


def create_time_off(
    actor: Actor, provider_id: UUID, body: TimeOffRequest, now: datetime
) -> CreatedTimeOff:
    lock_schedule(actor)
    provider = load_provider(actor, provider_id)
    starts_at, ends_at = resolve_time_off(body, actor.timezone)
    if ends_at <= now:
        raise InvalidInputError({"endDate": "This time off has already ended."})
    time_off = TimeOff(
        provider_id=provider.id, starts_at=starts_at, ends_at=ends_at, note=body.note
    )
    db.session.add(time_off)
    db.session.flush()
    cancelled_count = cancel_overlapping_visits(actor, time_off, now) if body.cancel_visits else 0
    publish_event(Event.CLINIC_CHANGED, provider.id, org_id=actor.org_id)
    return CreatedTimeOff(
        **dict(build_time_off_response(time_off, actor.timezone)),
        cancelled_count=cancelled_count,
        affected_visits=list_time_off_visits(actor, time_off.id, PageQuery(), now),
    )


def cancel_overlapping_visits(actor: Actor, time_off: TimeOff, now: datetime) -> int:
    statement = add_row_lock(select(Appointment).where(IS_BOOKED_DURING_INTERVAL))
    parameters = {
        "provider_id": time_off.provider_id,
        "start": time_off.starts_at,
        "end": time_off.ends_at,
        "now": now,
    }
    appointments = db.session.scalars(statement, parameters).all()
    for appointment in appointments:
        appointment.cancelled_by_time_off_id = time_off.id
        apply_cancellation(actor, appointment, now)
    notifications.notify_patients(appointments, notifications.PROVIDER_UNAVAILABLE, now)
    return len(appointments)


def delete_time_off(actor: Actor, time_off_id: UUID) -> None:
    """Free the time again. The visits that it cancelled stay cancelled."""
    lock_schedule(actor)
    time_off = load_time_off(actor, time_off_id)
    db.session.delete(time_off)
    db.session.flush()
    publish_event(Event.CLINIC_CHANGED, time_off.provider_id, org_id=actor.org_id)
