"""The staff's view of visits: lists, counts and the detail."""

from datetime import datetime, time, timedelta
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, func, or_, select

from checkahead.accounts.actor import Actor
from checkahead.accounts.models import User
from checkahead.appointments.models import BOOKED_STATUSES, Appointment, AppointmentStatus
from checkahead.appointments.queries import (
    BELONGS_TO_ORGANISATION,
    BELONGS_TO_PATIENT,
    HAS_ANY_ID,
    HAS_ID,
    IS_REQUESTED,
    LATEST_CLOSED_START,
    SCOPE_CONDITIONS,
    SELECT_APPOINTMENTS,
    build_appointment_paginator,
    build_common_fields,
    fetch_row,
)
from checkahead.appointments.schemas import (
    AppointmentScope,
    AppointmentSummary,
    StaffAppointmentDetail,
    StaffAppointmentFilters,
    StaffAppointmentListQuery,
    StaffAppointmentPage,
    StaffAppointmentResponse,
)
from checkahead.database import db
from checkahead.patients.models import Profile, ProfileChange
from checkahead.patients.queries import get_patient_record
from checkahead.web.pagination import Paginator, RowValues

DAY_LIST_STATUSES = (*BOOKED_STATUSES, AppointmentStatus.ARRIVED, AppointmentStatus.NO_SHOW)

SELECT_STAFF_APPOINTMENTS = (
    SELECT_APPOINTMENTS.add_columns(
        Appointment.has_declined_consent,
        Appointment.has_flagged_answer,
        Appointment.arrival_location_id,
        User.first_name,
        User.last_name,
        User.dob,
        Profile.phone,
    )
    .join(User, User.id == Appointment.patient_id)
    .join(Profile, Profile.user_id == Appointment.patient_id)
    .where(BELONGS_TO_ORGANISATION)
)
SELECT_ONE = SELECT_STAFF_APPOINTMENTS.where(HAS_ID)
# A list selects its page's keys first. In one statement, PostgreSQL joins every match, then limits.
SELECT_IDS = select(Appointment.id).where(BELONGS_TO_ORGANISATION)
SELECT_BY_IDS = SELECT_STAFF_APPOINTMENTS.where(HAS_ANY_ID)
COUNT_REQUESTS = select(func.count()).where(BELONGS_TO_ORGANISATION, IS_REQUESTED)
EARLIEST_REQUESTED_SLOT = (
    select(func.min(Appointment.sort_at))
    .where(BELONGS_TO_ORGANISATION, IS_REQUESTED)
    .correlate(None)
    .scalar_subquery()
)
# True for every upcoming visit. It lets the index scan start after the organisation's history.
UPCOMING_LOWER_BOUND = Appointment.sort_at >= func.least(
    LATEST_CLOSED_START, EARLIEST_REQUESTED_SLOT
)
# No index provides this order. With the indexed order, PostgreSQL may walk the organisation's whole
# history to reach one day.
UNINDEXED_SORT_AT = (Appointment.sort_at + timedelta(0)).label("sort_at")

# A condition applies when `build_filter_parameters` returns its key.
FILTER_CONDITIONS: dict[str, ColumnElement[bool]] = {
    "statuses": Appointment.status.in_(bindparam("statuses")),
    # A kiosk sends a patient who came to the wrong location to that location's desk.
    "location_id": or_(
        Appointment.location_id == bindparam("location_id"),
        Appointment.arrival_location_id == bindparam("location_id"),
    ),
    "provider_id": Appointment.provider_id == bindparam("provider_id"),
    "patient_id": BELONGS_TO_PATIENT,
    "day_start": or_(
        *(
            and_(column >= bindparam("day_start"), column < bindparam("day_end"))
            for column in (Appointment.sort_at, Appointment.arrived_at)
        )
    ),
}


def build_filter_parameters(
    actor: Actor, filters: StaffAppointmentFilters, now: datetime
) -> dict[str, Any]:
    parameters: dict[str, Any] = {
        "org_id": actor.org_id,
        "now": now,
        "statuses": filters.status,
        "location_id": filters.location_id,
        "provider_id": filters.provider_id,
        "patient_id": filters.patient_id,
    }
    if filters.date:
        day_start = datetime.combine(filters.date, time.min, actor.timezone)
        parameters["day_start"] = day_start
        # Addition to a zoned datetime is wall-clock addition, so this is midnight on DST days too.
        parameters["day_end"] = day_start + timedelta(days=1)
        parameters["statuses"] = filters.status or DAY_LIST_STATUSES
    return {name: value for name, value in parameters.items() if value is not None}


def list_filter_conditions(parameter_names: frozenset[str]) -> list[ColumnElement[bool]]:
    return [condition for name, condition in FILTER_CONDITIONS.items() if name in parameter_names]


@cache
def get_paginator(parameter_names: frozenset[str], scope: AppointmentScope | None) -> Paginator:
    conditions = list_filter_conditions(parameter_names)
    if scope is AppointmentScope.UPCOMING:
        conditions.append(UPCOMING_LOWER_BOUND)
    sort_at = UNINDEXED_SORT_AT if "day_start" in parameter_names else Appointment.sort_at
    statement = SELECT_IDS.add_columns(sort_at).where(*conditions)
    return build_appointment_paginator(statement, scope, sort_at)


def list_staff_appointments(
    actor: Actor, query: StaffAppointmentListQuery, now: datetime
) -> StaffAppointmentPage:
    parameters = build_filter_parameters(actor, query, now)
    paginator = get_paginator(frozenset(parameters), query.scope)
    keys, next_cursor = paginator.fetch_page(query, **parameters)
    rows = db.session.connection().execute(
        SELECT_BY_IDS, {"org_id": actor.org_id, "appointment_ids": [key["id"] for key in keys]}
    )
    rows_by_id = {row.id: row._asdict() for row in rows.all()}
    items = [build_staff_response(actor, rows_by_id[key["id"]], now) for key in keys]
    return StaffAppointmentPage(items=items, next_cursor=next_cursor)


def summarize_appointments(
    actor: Actor, filters: StaffAppointmentFilters, now: datetime
) -> AppointmentSummary:
    if filters.date is None and filters.scope is None:
        filters = filters.model_copy(update={"date": now.astimezone(actor.timezone).date()})
    parameters = build_filter_parameters(actor, filters, now)
    statement = (
        select(Appointment.status, func.count())
        .where(BELONGS_TO_ORGANISATION, SCOPE_CONDITIONS[filters.scope])
        .where(*list_filter_conditions(frozenset(parameters)))
        .group_by(Appointment.status)
    )
    connection = db.session.connection()
    counts = dict.fromkeys(AppointmentStatus, 0)
    counts.update(connection.execute(statement, parameters).all())
    return AppointmentSummary(
        arrived_count=counts[AppointmentStatus.ARRIVED],
        forms_done_count=counts[AppointmentStatus.PRECHECKED_IN],
        forms_to_do_count=(
            counts[AppointmentStatus.CONFIRMED] + counts[AppointmentStatus.PRECHECKIN_READY]
        ),
        requested_count=connection.execute(COUNT_REQUESTS, parameters).scalar_one(),
    )


def get_staff_appointment_response(
    actor: Actor, appointment_id: UUID, now: datetime
) -> StaffAppointmentResponse:
    row = fetch_row(SELECT_ONE, appointment_id, org_id=actor.org_id)
    return build_staff_response(actor, row, now)


def get_appointment_detail(
    actor: Actor, appointment_id: UUID, now: datetime
) -> StaffAppointmentDetail:
    visit = get_staff_appointment_response(actor, appointment_id, now)
    patient = get_patient_record(actor, visit.patient_id)
    changes = list_profile_changes(visit)
    field_names = [name for change in changes for name in change.field_names]
    return StaffAppointmentDetail.model_validate(
        {
            **dict(visit),
            "has_account": patient.has_account,
            "notifications_enabled": patient.notifications_enabled,
            "insurance": patient,
            "changed_profile_fields": list(dict.fromkeys(field_names)),
            "profile_changed_at": changes[-1].changed_at if changes else None,
        }
    )


def list_profile_changes(visit: StaffAppointmentResponse) -> list[ProfileChange]:
    """Return the changes from the patient's previous arrival until `visit` closes, oldest first."""
    previous_arrival = select(func.max(Appointment.arrived_at)).where(
        Appointment.patient_id == visit.patient_id
    )
    changes = select(ProfileChange).filter_by(patient_id=visit.patient_id)
    if visit.closes_at:
        arrival = visit.arrived_at or visit.closes_at
        previous_arrival = previous_arrival.where(Appointment.arrived_at < arrival)
        changes = changes.where(ProfileChange.changed_at <= max(arrival, visit.closes_at))
    if previous_arrived_at := db.session.scalar(previous_arrival):
        changes = changes.where(ProfileChange.changed_at > previous_arrived_at)
    return list(db.session.scalars(changes.order_by(ProfileChange.changed_at)))


def build_staff_response(actor: Actor, row: RowValues, now: datetime) -> StaffAppointmentResponse:
    return StaffAppointmentResponse.model_validate(build_staff_fields(actor, row, now))


def build_staff_fields(actor: Actor, row: RowValues, now: datetime) -> RowValues:
    """Add the values of StaffAppointmentResponse to a SELECT_STAFF_APPOINTMENTS row."""
    instants = (row["scheduled_at"], row["arrived_at"])
    local_dates = {instant.astimezone(actor.timezone).date() for instant in instants if instant}
    return build_common_fields(actor, row, now) | {
        "patient": {
            "id": row["patient_id"],
            "first_name": row["first_name"],
            "last_name": row["last_name"],
            "dob": row["dob"],
            "phone": row["phone"],
        },
        "arrived_on_other_day": len(local_dates) > 1,
        "arrived_at_other_location": row["arrival_location_id"] not in (None, row["location_id"]),
    }
