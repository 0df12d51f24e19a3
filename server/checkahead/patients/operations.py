from datetime import date, datetime
from uuid import UUID

from pydantic.alias_generators import to_camel

from checkahead.accounts.actor import Actor, Role
from checkahead.accounts.models import User
from checkahead.accounts.queries import lock_user
from checkahead.accounts.schemas import PersonNames
from checkahead.accounts.search_names import build_search_name
from checkahead.audit.models import AuditAction, AuditResource
from checkahead.audit.operations import record_audit_event
from checkahead.database import db
from checkahead.patients.models import Profile, ProfileChange
from checkahead.patients.queries import get_patient_record, get_profile, lock_clinic_patient
from checkahead.patients.schemas import (
    PatientRecordRequest,
    PatientRecordResponse,
    ProfileRequest,
    ProfileResponse,
)
from checkahead.realtime.events import Event, publish_event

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


def update_profile(actor: Actor, details: ProfileRequest, now: datetime) -> ProfileResponse:
    user = lock_user(actor.user_id)
    if field_names := apply_details(user, details, now):
        db.session.add(ProfileChange(patient_id=user.id, field_names=field_names, changed_at=now))
        db.session.flush()
        record_patient_change(actor, user, AuditAction.CHANGED, AuditResource.PROFILE, now)
    return get_profile(user.id)


def register_patient(
    actor: Actor, details: PatientRecordRequest, now: datetime
) -> PatientRecordResponse:
    user = create_patient(details, details.dob, now, org_id=actor.org_id)
    apply_details(user, details, now)
    record_patient_change(actor, user, AuditAction.CREATED, AuditResource.PROFILE, now)
    return get_patient_record(actor, user.id)


def view_patient_record(actor: Actor, patient_id: UUID, now: datetime) -> PatientRecordResponse:
    record = get_patient_record(actor, patient_id)
    record_audit_event(actor, AuditAction.VIEWED, AuditResource.PROFILE, now, patient_id=patient_id)
    return record


def update_patient_record(
    actor: Actor, patient_id: UUID, details: PatientRecordRequest, now: datetime
) -> PatientRecordResponse:
    user = lock_clinic_patient(actor, patient_id)
    if not apply_details(user, details, now):
        return view_patient_record(actor, patient_id, now)
    record_patient_change(actor, user, AuditAction.CHANGED, AuditResource.PROFILE, now)
    return get_patient_record(actor, patient_id)


def apply_details(user: User, details: ProfileRequest, now: datetime) -> list[str]:
    """Store the fields that `details` sets, and return the camelCase names of the changed ones."""
    profile = db.session.get_one(Profile, user.id)
    changed_field_names = []
    for field_name, value in details.model_dump(by_alias=False, exclude_unset=True).items():
        row = user if field_name in USER_FIELD_NAMES else profile
        if getattr(row, field_name) != value:
            setattr(row, field_name, value)
            changed_field_names.append(to_camel(field_name))
    if changed_field_names:
        user.search_name = build_search_name(user.first_name, user.middle_name, user.last_name)
        profile.updated_at = now
        db.session.flush()
    return changed_field_names


def record_patient_change(
    actor: Actor, user: User, action: AuditAction, resource: AuditResource, now: datetime
) -> None:
    """Write the audit event, and notify the patient's devices and their clinic's staff."""
    record_audit_event(actor, action, resource, now, patient_id=user.id)
    publish_event(Event.PATIENT_CHANGED, user.id, patient_id=user.id, org_id=user.org_id)
