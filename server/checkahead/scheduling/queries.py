"""Providers, their time off, and the visits that time off affects."""

from collections import defaultdict
from datetime import datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import and_, bindparam, exists, or_, select

from checkahead.accounts.actor import Actor
from checkahead.appointments.models import BOOKED_STATUSES, Appointment
from checkahead.appointments.queries import IS_BEFORE_CLOSE, build_appointment_paginator
from checkahead.appointments.staff_queries import SELECT_STAFF_APPOINTMENTS, build_staff_fields
from checkahead.database import db
from checkahead.errors import NotFoundError
from checkahead.patients.queries import HAS_ACCOUNT, NOTIFICATIONS_ENABLED
from checkahead.scheduling.intervals import ONE_DAY, Interval, resolve_time_off
from checkahead.scheduling.models import Provider, TimeOff, WeeklyHours
from checkahead.scheduling.schemas import (
    AffectedVisit,
    AffectedVisitPage,
    OverlappingVisitsQuery,
    StaffProviderPage,
    StaffProviderResponse,
    TimeOffPage,
    TimeOffResponse,
)
from checkahead.scheduling.slots import VISIT_OVERLAPS
from checkahead.web.pagination import PageQuery, Paginator, RowValues

# Staff may still have patients to call after the time off that cancelled their visits has ended.
CALL_LIST_RETENTION = timedelta(days=7)

SELECT_PROVIDERS = select(Provider.__table__).where(Provider.org_id == bindparam("org_id"))
PROVIDER_PAGINATOR = Paginator(SELECT_PROVIDERS, Provider.display_name, Provider.id)
HAS_RECENT_CALL_LIST = and_(
    TimeOff.ends_at + CALL_LIST_RETENTION > bindparam("now"),
    exists().where(Appointment.cancelled_by_time_off_id == TimeOff.id),
)
TIME_OFF_PAGINATOR = Paginator(
    select(TimeOff.__table__).where(
        TimeOff.provider_id == bindparam("provider_id"),
        or_(TimeOff.ends_at > bindparam("now"), HAS_RECENT_CALL_LIST),
    ),
    TimeOff.starts_at,
    TimeOff.id,
)

IS_BOOKED_DURING_INTERVAL = and_(
    Appointment.provider_id == bindparam("provider_id"),
    Appointment.status.in_(BOOKED_STATUSES),
    IS_BEFORE_CLOSE,
    VISIT_OVERLAPS,
)
AFFECTED_VISIT_PAGINATOR = build_appointment_paginator(
    SELECT_STAFF_APPOINTMENTS.add_columns(HAS_ACCOUNT, NOTIFICATIONS_ENABLED).where(
        or_(
            IS_BOOKED_DURING_INTERVAL,
            Appointment.cancelled_by_time_off_id == bindparam("time_off_id"),
        )
    )
)


def load_provider(actor: Actor, provider_id: UUID) -> Provider:
    provider = db.session.get(Provider, provider_id)
    if provider is None or provider.org_id != actor.org_id:
        raise NotFoundError("provider")
    return provider


def get_provider_response(actor: Actor, provider_id: UUID) -> StaffProviderResponse:
    statement = SELECT_PROVIDERS.where(Provider.id == provider_id)
    row = db.session.execute(statement, {"org_id": actor.org_id}).mappings().one_or_none()
    if row is None:
        raise NotFoundError("provider")
    return build_provider_responses([dict(row)])[0]


def list_providers(actor: Actor, page: PageQuery) -> StaffProviderPage:
    rows, next_cursor = PROVIDER_PAGINATOR.fetch_page(page, org_id=actor.org_id)
    return StaffProviderPage(items=build_provider_responses(rows), next_cursor=next_cursor)


def build_provider_responses(rows: list[RowValues]) -> list[StaffProviderResponse]:
    statement = (
        select(WeeklyHours)
        .where(WeeklyHours.provider_id.in_([row["id"] for row in rows]))
        .order_by(WeeklyHours.weekday, WeeklyHours.start_time)
    )
    hours_by_provider = defaultdict(list)
    for hours in db.session.scalars(statement):
        hours_by_provider[hours.provider_id].append(hours)
    return [
        StaffProviderResponse.model_validate(row | {"weekly_hours": hours_by_provider[row["id"]]})
        for row in rows
    ]


def load_time_off(actor: Actor, time_off_id: UUID) -> TimeOff:
    time_off = db.session.scalar(
        select(TimeOff)
        .join(Provider)
        .where(TimeOff.id == time_off_id, Provider.org_id == actor.org_id)
    )
    if time_off is None:
        raise NotFoundError("time off")
    return time_off


def list_time_off(actor: Actor, provider_id: UUID, page: PageQuery, now: datetime) -> TimeOffPage:
    provider = load_provider(actor, provider_id)
    rows, next_cursor = TIME_OFF_PAGINATOR.fetch_page(page, provider_id=provider.id, now=now)
    items = [build_time_off_response(TimeOff(**row), actor.timezone) for row in rows]
    return TimeOffPage(items=items, next_cursor=next_cursor)


def build_time_off_response(time_off: TimeOff, timezone: ZoneInfo) -> TimeOffResponse:
    start = time_off.starts_at.astimezone(timezone)
    end = time_off.ends_at.astimezone(timezone)
    ends_at_midnight = end.time() == time.min
    return TimeOffResponse(
        id=time_off.id,
        provider_id=time_off.provider_id,
        starts_at=time_off.starts_at,
        ends_at=time_off.ends_at,
        start_date=start.date(),
        end_date=end.date() - ONE_DAY if ends_at_midnight else end.date(),
        start_time=None if start.time() == time.min else start.time(),
        end_time=None if ends_at_midnight else end.time(),
        note=time_off.note,
    )


def list_overlapping_visits(
    actor: Actor, provider_id: UUID, query: OverlappingVisitsQuery, now: datetime
) -> AffectedVisitPage:
    provider = load_provider(actor, provider_id)
    interval = resolve_time_off(query, actor.timezone)
    return fetch_affected_visits(actor, provider.id, interval, query, now)


def list_time_off_visits(
    actor: Actor, time_off_id: UUID, page: PageQuery, now: datetime
) -> AffectedVisitPage:
    time_off = load_time_off(actor, time_off_id)
    interval = Interval(time_off.starts_at, time_off.ends_at)
    return fetch_affected_visits(actor, time_off.provider_id, interval, page, now, time_off.id)


def fetch_affected_visits(
    actor: Actor,
    provider_id: UUID,
    interval: Interval,
    page: PageQuery,
    now: datetime,
    time_off_id: UUID | None = None,
) -> AffectedVisitPage:
    """Page the visits still booked during `interval`, and those that `time_off_id` cancelled."""
    rows, next_cursor = AFFECTED_VISIT_PAGINATOR.fetch_page(
        page,
        org_id=actor.org_id,
        provider_id=provider_id,
        time_off_id=time_off_id,
        now=now,
        **interval._asdict(),
    )
    items = [AffectedVisit.model_validate(build_staff_fields(actor, row, now)) for row in rows]
    return AffectedVisitPage(items=items, next_cursor=next_cursor)
