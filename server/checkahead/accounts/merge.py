"""The merge of a record without a login into the account of the same person."""

from datetime import datetime

from psycopg.errors import ExclusionViolation
from sqlalchemy import update
from sqlalchemy.exc import IntegrityError

from checkahead.accounts.access_codes import consume_access_code
from checkahead.accounts.actor import Actor
from checkahead.accounts.models import User
from checkahead.accounts.queries import lock_user
from checkahead.accounts.schemas import AccessCodeRequest
from checkahead.appointments.models import Appointment
from checkahead.audit.models import AuditAction, AuditResource
from checkahead.checkin.models import Submission
from checkahead.database import db
from checkahead.errors import ConflictError
from checkahead.messages.models import Message
from checkahead.organisations.models import Organisation
from checkahead.organisations.operations import link_patient
from checkahead.patients.cards import delete_unreferenced_images
from checkahead.patients.models import CardImage, Profile, ProfileChange
from checkahead.patients.operations import record_patient_change
from checkahead.realtime.events import Event, publish_event

PATIENT_REFERENCES = (
    Submission.patient_id,
    CardImage.patient_id,
    ProfileChange.patient_id,
    User.merged_into_id,
)
PROFILE_FIELD_GROUPS = (
    ("address_line", "city", "postcode"),
    ("email",),
    ("phone",),
    ("insurance_payer", "member_id", "group_number"),
    ("card_front_id", "card_back_id"),
)


def merge_patient_record(actor: Actor, body: AccessCodeRequest, now: datetime) -> None:
    source = consume_access_code(body, now)
    if source.auth_id is not None:
        raise ConflictError(
            "record_has_login",
            "This code is for a record that already has its own sign-in. "
            "Sign out, then use the code on the Sign in screen to choose a new password.",
        )
    target = lock_user(actor.user_id)
    # A parent may hold their child's code, and must not absorb the child's record.
    if source.dob != target.dob:
        raise ConflictError(
            "different_birth_date",
            "This code is for someone with a different date of birth than this account. "
            "Sign out, then use the code on the Sign in screen to set up their own account.",
        )
    actor = link_patient(actor, db.session.get_one(Organisation, source.org_id), now)

    move_appointments(source, target, now)
    move_messages(source, target)
    for column in PATIENT_REFERENCES:
        db.session.execute(
            update(column.class_).where(column == source.id).values({column: target.id})
        )
    merge_profiles(source, target, now)
    source.merged_into_id = target.id
    source.org_id = None
    db.session.flush()
    record_patient_change(actor, target, AuditAction.MERGED, AuditResource.ACCOUNT, now)


def move_appointments(source: User, target: User, now: datetime) -> None:
    try:
        appointment_ids = db.session.scalars(
            update(Appointment)
            .where(Appointment.patient_id == source.id)
            .values(patient_id=target.id, version=Appointment.version + 1, updated_at=now)
            .returning(Appointment.id)
        )
    except IntegrityError as error:
        if isinstance(error.orig, ExclusionViolation):
            raise ConflictError(
                "overlapping_visits",
                "The clinic's record has a visit at the same time as one of yours. "
                "Ask the clinic to cancel one of them, then use this code again.",
            ) from None
        raise
    for appointment_id in appointment_ids:
        publish_event(
            Event.APPOINTMENT_CHANGED, appointment_id, patient_id=target.id, org_id=target.org_id
        )


def move_messages(source: User, target: User) -> None:
    message_ids = db.session.scalars(
        update(Message)
        .where(Message.recipient_id == source.id)
        .values(recipient_id=target.id)
        .returning(Message.id)
    )
    for message_id in message_ids:
        publish_event(Event.MESSAGE_CHANGED, message_id, patient_id=target.id)


def merge_profiles(source: User, target: User, now: datetime) -> None:
    source_profile = db.session.get_one(Profile, source.id)
    target_profile = db.session.get_one(Profile, target.id)
    for field_names in PROFILE_FIELD_GROUPS:
        copy_missing_fields(source_profile, target_profile, field_names)
    target_profile.updated_at = now
    source_profile.card_front_id = source_profile.card_back_id = None
    delete_unreferenced_images(target.id)


def copy_missing_fields(source: Profile, target: Profile, field_names: tuple[str, ...]) -> None:
    """Copy nothing if the profiles disagree, so that two addresses or two plans are never mixed."""
    values = {name: value for name in field_names if (value := getattr(source, name))}
    if all(getattr(target, name) in (None, "", value) for name, value in values.items()):
        for name, value in values.items():
            setattr(target, name, value)
