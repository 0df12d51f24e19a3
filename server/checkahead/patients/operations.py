from datetime import date, datetime
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import delete, exists, select
from sqlalchemy.orm.attributes import flag_modified

from checkahead.accounts.actor import Actor, Role
from checkahead.accounts.models import User
from checkahead.accounts.queries import lock_user
from checkahead.accounts.schemas import PersonNames
from checkahead.accounts.search_names import build_search_name
from checkahead.appointments.models import Appointment
from checkahead.audit.models import AuditAction, AuditResource
from checkahead.audit.operations import record_audit_event
from checkahead.database import db
from checkahead.patients.models import CardImage, Profile, ProfileChange
from checkahead.patients.queries import get_patient_record, get_profile, lock_clinic_patient
from checkahead.patients.schemas import (
    CurrentProfileResponse,
    PatientRecordRequest,
    PatientRecordResponse,
    ProfileRequest,
)
from checkahead.realtime.events import Event, publish_event
from checkahead.versions import check_version

USER_FIELD_NAMES = {"first_name", "middle_name", "last_name", "dob"}


def create_patient(
    names: PersonNames,
    dob: date,
    now: datetime,
    *,
    auth_id: UUID | None = None,
    org_id: UUID | None = None,
) -> User:
    """Insert a patient with an empty profile."""
    user = User(
        auth_id=auth_id,
        org_id=org_id,
        role=Role.PATIENT,
        first_name=names.first_name,
        middle_name=names.middle_name,
        last_name=names.last_name,
        search_name=build_search_name(names.first_name, names.middle_name, names.last_name),
        dob=dob,
        created_at=now,
    )
    db.session.add(user)
    db.session.flush()
    db.session.add(Profile(user_id=user.id, updated_at=now))
    db.session.flush()
    return user


def delete_patient(patient_id: UUID) -> None:
    """Delete a patient who never linked a clinic, and so has no visits or audit events."""
    db.session.execute(delete(ProfileChange).filter_by(patient_id=patient_id))
    db.session.execute(delete(Profile).filter_by(user_id=patient_id))
    db.session.execute(delete(CardImage).filter_by(patient_id=patient_id))
    db.session.execute(delete(User).filter_by(id=patient_id))


def update_profile(actor: Actor, body: ProfileRequest, now: datetime) -> CurrentProfileResponse:
    user = lock_user(actor.user_id)
    if apply_own_changes(user, body.get_provided_values(), now, body.expected_version):
        record_patient_change(actor, user, AuditAction.CHANGED, AuditResource.PROFILE, now)
    return get_profile(user.id)


def register_patient(
    actor: Actor, body: PatientRecordRequest, now: datetime
) -> PatientRecordResponse:
    user = create_patient(body, body.dob, now, org_id=actor.org_id)
    apply_changes(user, body.get_provided_values(), now)
    record_patient_change(actor, user, AuditAction.CREATED, AuditResource.PROFILE, now)
    return get_patient_record(actor, user.id)


def view_patient_record(actor: Actor, patient_id: UUID, now: datetime) -> PatientRecordResponse:
    record = get_patient_record(actor, patient_id)
    record_audit_event(actor, AuditAction.VIEWED, AuditResource.PROFILE, now, patient_id=patient_id)
    return record


def update_patient_record(
    actor: Actor, patient_id: UUID, body: PatientRecordRequest, now: datetime
) -> PatientRecordResponse:
    user = lock_clinic_patient(actor, patient_id)
    if not apply_changes(user, body.get_provided_values(), now, body.expected_version):
        return view_patient_record(actor, patient_id, now)
    record_patient_change(actor, user, AuditAction.CHANGED, AuditResource.PROFILE, now)
    return get_patient_record(actor, patient_id)


def apply_own_changes(
    user: User, values: dict[str, object], now: datetime, expected_version: int | None = None
) -> dict[str, object]:
    """Call `apply_changes`, and record for staff which fields the patient changed.

    Until the patient's first arrival, a value for an empty field is a first entry and not a change.
    """
    previous_values = apply_changes(user, values, now, expected_version)
    is_returning = has_attended_visit(user.id)
    field_names = [name for name, value in previous_values.items() if value or is_returning]
    if field_names:
        db.session.add(ProfileChange(patient_id=user.id, field_names=field_names, changed_at=now))
        db.session.flush()
    return previous_values


def has_attended_visit(patient_id: UUID) -> bool:
    has_arrival = exists().where(
        Appointment.patient_id == patient_id, Appointment.arrived_at.is_not(None)
    )
    return db.session.execute(select(has_arrival)).scalar_one()


def apply_changes(
    user: User, values: dict[str, object], now: datetime, expected_version: int | None = None
) -> dict[str, object]:
    """Store `values` on `user` and its profile. Return the replaced values by camelCase name."""
    profile = db.session.get_one(Profile, user.id)
    previous_values = {}
    for field_name, value in values.items():
        row = user if field_name in USER_FIELD_NAMES else profile
        if getattr(row, field_name) != value:
            previous_values[to_camel(field_name)] = getattr(row, field_name)
            setattr(row, field_name, value)
    if previous_values:
        check_version(expected_version, profile.version)
        user.search_name = build_search_name(user.first_name, user.middle_name, user.last_name)
        profile.updated_at = now
        # Each UPDATE increments the version, so one is due also when `updated_at` was `now` before.
        flag_modified(profile, "updated_at")
        db.session.flush()
    return previous_values


def record_patient_change(
    actor: Actor, user: User, action: AuditAction, resource: AuditResource, now: datetime
) -> None:
    """Write to the clinic's audit log, and notify its staff and the patient's devices."""
    if user.org_id:
        record_audit_event(actor, action, resource, now, patient_id=user.id)
    publish_event(Event.PATIENT_CHANGED, user.id, patient_id=user.id, org_id=user.org_id)
