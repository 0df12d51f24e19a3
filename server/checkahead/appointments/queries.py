"""The appointment response, and a patient's lists."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Select,
    Uuid,
    and_,
    any_,
    bindparam,
    literal_column,
    or_,
    select,
    true,
)

from checkahead.accounts.actor import Actor, Role
from checkahead.appointments.models import (
    BOOKED_STATUSES,
    Appointment,
    AppointmentStatus,
    CheckinToken,
)
from checkahead.appointments.schemas import (
    AppointmentListQuery,
    AppointmentPage,
    AppointmentResponse,
    AppointmentScope,
)
from checkahead.appointments.transitions import (
    CANCELLATION_CUTOFF,
    GRACE_PERIOD,
    list_allowed_actions,
)
from checkahead.database import db
from checkahead.errors import NotFoundError
from checkahead.organisations.models import Location
from checkahead.scheduling.models import Provider
from checkahead.web.pagination import Paginator, RowValues, SortColumn


def build_status_condition(*statuses: AppointmentStatus) -> ColumnElement[bool]:
    """With `statuses` as parameters, PostgreSQL would plan the statement again on every call."""
    return Appointment.status.in_([literal_column(f"'{status}'") for status in statuses])


SELECT_APPOINTMENTS = (
    select(
        Appointment.id,
        Appointment.patient_id,
        Appointment.org_id,
        Appointment.location_id,
        Appointment.provider_id,
        Appointment.reason,
        Appointment.preferred_slots,
        Appointment.scheduled_at,
        Appointment.ends_at,
        Appointment.sort_at,
        Appointment.status,
        Appointment.decline_reason,
        Appointment.precheckin_at,
        Appointment.arrived_at,
        Appointment.updated_at,
        Appointment.reschedule_count,
        Appointment.version,
        Provider.display_name,
        Provider.specialty,
        Location.name.label("location_name"),
        Location.address_line,
        Location.city,
        Location.postcode,
        Location.phone.label("location_phone"),
        Location.lat,
        Location.lng,
    )
    .join(Provider, Provider.id == Appointment.provider_id)
    .join(Location, Location.id == Appointment.location_id)
)
SELECT_WITH_TOKEN = SELECT_APPOINTMENTS.add_columns(
    CheckinToken.token, CheckinToken.expires_at
).outerjoin(CheckinToken, CheckinToken.appointment_id == Appointment.id)

HAS_ID = Appointment.id == bindparam("appointment_id")
HAS_ANY_ID = Appointment.id == any_(bindparam("appointment_ids", type_=ARRAY(Uuid)))
BELONGS_TO_PATIENT = Appointment.patient_id == bindparam("patient_id")
BELONGS_TO_ORGANISATION = Appointment.org_id == bindparam("org_id")
# Its parameters come from `build_visibility_parameters`.
IS_VISIBLE = or_(BELONGS_TO_PATIENT, BELONGS_TO_ORGANISATION)
LATEST_CLOSED_START = bindparam("now", type_=Appointment.sort_at.type) - GRACE_PERIOD
IS_BEFORE_CLOSE = Appointment.sort_at > LATEST_CLOSED_START
IS_REQUESTED = build_status_condition(AppointmentStatus.REQUESTED)
IS_UPCOMING = or_(
    IS_REQUESTED,
    and_(build_status_condition(*BOOKED_STATUSES, AppointmentStatus.ARRIVED), IS_BEFORE_CLOSE),
)
SCOPE_CONDITIONS: dict[AppointmentScope | None, ColumnElement[bool]] = {
    None: true(),
    AppointmentScope.UPCOMING: IS_UPCOMING,
    AppointmentScope.PAST: ~IS_UPCOMING,
}

SELECT_RESPONSE_ROW = SELECT_WITH_TOKEN.where(HAS_ID, IS_VISIBLE)
SELECT_APPOINTMENT = select(Appointment).where(HAS_ID, IS_VISIBLE)


def build_appointment_paginator(
    statement: Select[*tuple[Any, ...]],
    scope: AppointmentScope | None = None,
    sort_at: SortColumn = Appointment.sort_at,
) -> Paginator:
    """Order past visits latest first, and any other list earliest first."""
    return Paginator(
        statement.where(SCOPE_CONDITIONS[scope]),
        sort_at,
        Appointment.id,
        descending=scope is AppointmentScope.PAST,
    )


PATIENT_PAGINATORS = {
    scope: build_appointment_paginator(SELECT_WITH_TOKEN.where(BELONGS_TO_PATIENT), scope)
    for scope in SCOPE_CONDITIONS
}


def build_visibility_parameters(actor: Actor) -> dict[str, UUID | None]:
    """A patient sees their own visits, and any other role the organisation's. NULL matches none."""
    if actor.role is Role.PATIENT:
        return {"patient_id": actor.user_id, "org_id": None}
    return {"patient_id": None, "org_id": actor.org_id}


def add_row_lock(
    statement: Select[Appointment], *, skip_locked: bool = False
) -> Select[Appointment]:
    """Use FOR NO KEY UPDATE, which does not block the insert of a row that refers to the visit."""
    return statement.with_for_update(
        of=Appointment, key_share=True, skip_locked=skip_locked
    ).execution_options(populate_existing=True)


LOCK_APPOINTMENT = add_row_lock(SELECT_APPOINTMENT)


def load_appointment(actor: Actor, appointment_id: UUID, *, lock: bool = False) -> Appointment:
    parameters = {"appointment_id": appointment_id, **build_visibility_parameters(actor)}
    appointment = db.session.scalar(LOCK_APPOINTMENT if lock else SELECT_APPOINTMENT, parameters)
    if appointment is None:
        raise NotFoundError("visit")
    return appointment


def get_appointment_response(
    actor: Actor, appointment_id: UUID, now: datetime
) -> AppointmentResponse:
    row = fetch_row(SELECT_RESPONSE_ROW, appointment_id, **build_visibility_parameters(actor))
    return build_appointment_response(actor, row, now)


def list_patient_appointments(
    actor: Actor, query: AppointmentListQuery, now: datetime
) -> AppointmentPage:
    paginator = PATIENT_PAGINATORS[query.scope]
    rows, next_cursor = paginator.fetch_page(query, patient_id=actor.user_id, now=now)
    items = [build_appointment_response(actor, row, now) for row in rows]
    return AppointmentPage(items=items, next_cursor=next_cursor)


def fetch_row(
    statement: Select[*tuple[Any, ...]], appointment_id: UUID, **owner: UUID | None
) -> RowValues:
    result = db.session.connection().execute(statement, {"appointment_id": appointment_id, **owner})
    row = result.mappings().one_or_none()
    if row is None:
        raise NotFoundError("visit")
    return dict(row)


def build_appointment_response(actor: Actor, row: RowValues, now: datetime) -> AppointmentResponse:
    fields = build_common_fields(actor, row, now)
    fields["checkin_token"] = None
    is_prechecked_in = row["status"] is AppointmentStatus.PRECHECKED_IN
    if actor.role is Role.PATIENT and is_prechecked_in and row["token"]:
        fields["checkin_token"] = {"token": row["token"], "expires_at": row["expires_at"]}
    return AppointmentResponse.model_validate(fields)


def build_common_fields(actor: Actor, row: RowValues, now: datetime) -> RowValues:
    """Add the nested and computed values of AppointmentFields to a SELECT_APPOINTMENTS row."""
    scheduled_at = row["scheduled_at"]
    return row | {
        "provider": {
            "id": row["provider_id"],
            "display_name": row["display_name"],
            "specialty": row["specialty"],
        },
        "location": {
            "id": row["location_id"],
            "name": row["location_name"],
            "address_line": row["address_line"],
            "city": row["city"],
            "postcode": row["postcode"],
            "phone": row["location_phone"],
            "lat": row["lat"],
            "lng": row["lng"],
        },
        "allowed_actions": list_allowed_actions(actor.role, row["status"], scheduled_at, now),
        "cancellation_cutoff_at": scheduled_at and scheduled_at - CANCELLATION_CUTOFF,
        "closes_at": scheduled_at and scheduled_at + GRACE_PERIOD,
    }
