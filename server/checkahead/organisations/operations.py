from dataclasses import replace
from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import exists, select

from checkahead.accounts.actor import Actor, Membership
from checkahead.accounts.queries import lock_user
from checkahead.appointments.models import Appointment
from checkahead.audit.models import AuditAction, AuditResource
from checkahead.audit.operations import record_audit_event
from checkahead.codes import CODE_LENGTH, InvalidCodeError, generate_code
from checkahead.database import db
from checkahead.errors import ConflictError, NotFoundError
from checkahead.organisations.models import Location, Organisation
from checkahead.organisations.schemas import LocationRequest, NewOrganisation
from checkahead.realtime.events import Event, publish_event
from checkahead.versions import check_version

INVALID_INVITE_CODE_MESSAGE = (
    f"We couldn't find that code. Check its {CODE_LENGTH} letters and numbers, "
    "or ask your clinic for the current one."
)


def create_organisation(details: NewOrganisation, now: datetime) -> Organisation:
    organisation = Organisation(
        name=details.name, timezone=details.timezone, invite_code=generate_code(), created_at=now
    )
    db.session.add(organisation)
    db.session.flush()
    return organisation


def rotate_invite_code(actor: Actor) -> Organisation:
    organisation = db.session.get_one(Organisation, actor.org_id)
    organisation.invite_code = generate_code()
    db.session.flush()
    publish_event(Event.CLINIC_CHANGED, actor.org_id, org_id=actor.org_id)
    return organisation


def redeem_invite_code(actor: Actor, invite_code: str, now: datetime) -> Actor:
    """Link the patient to the organisation of `invite_code`, and return the linked actor."""
    organisation = db.session.scalar(select(Organisation).filter_by(invite_code=invite_code))
    if organisation is None:
        raise InvalidCodeError({"inviteCode": INVALID_INVITE_CODE_MESSAGE})
    return link_patient(actor, organisation, now)


def link_patient(actor: Actor, organisation: Organisation, now: datetime) -> Actor:
    """Link the patient to `organisation`, and return `actor` with that membership."""
    actor = replace(actor, membership=Membership(organisation.id, ZoneInfo(organisation.timezone)))
    user = lock_user(actor.user_id)
    if user.org_id == organisation.id:
        return actor
    if db.session.scalar(select(exists().where(Appointment.patient_id == user.id))):
        raise ConflictError(
            "linked_to_another_clinic",
            "This account has visits at another clinic, so it can't be moved. "
            "Please create a separate account for this clinic.",
        )
    user.org_id = organisation.id
    db.session.flush()
    record_audit_event(actor, AuditAction.LINKED, AuditResource.ACCOUNT, now, patient_id=user.id)
    publish_event(Event.PATIENT_CHANGED, user.id, patient_id=user.id, org_id=organisation.id)
    return actor


def create_location(actor: Actor, body: LocationRequest) -> Location:
    values = body.model_dump(by_alias=False, exclude={"expected_version"})
    location = Location(org_id=actor.org_id, **values)
    db.session.add(location)
    db.session.flush()
    publish_event(Event.CLINIC_CHANGED, actor.org_id, org_id=actor.org_id)
    return location


def update_location(actor: Actor, location_id: UUID, body: LocationRequest) -> Location:
    statement = select(Location).filter_by(id=location_id, org_id=actor.org_id)
    location = db.session.scalar(statement.with_for_update(key_share=True))
    if location is None:
        raise NotFoundError("location")
    for field_name in body.model_fields_set - {"expected_version"}:
        setattr(location, field_name, getattr(body, field_name))
    if not db.session.is_modified(location):
        return location
    check_version(body.expected_version, location.version)
    location.version += 1
    db.session.flush()
    publish_event(Event.CLINIC_CHANGED, actor.org_id, org_id=actor.org_id)
    return location
