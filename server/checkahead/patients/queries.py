from uuid import UUID

from sqlalchemy import bindparam, exists, select

from checkahead.accounts.actor import Actor, Role
from checkahead.accounts.models import Credentials, User
from checkahead.database import db
from checkahead.errors import NotFoundError
from checkahead.patients.models import Profile
from checkahead.patients.schemas import CurrentProfileResponse, PatientRecordResponse
from checkahead.push.models import Device

IS_CLINIC_PATIENT = (User.org_id == bindparam("org_id")) & (User.role == Role.PATIENT)
IDENTITY_COLUMNS = (User.id, User.first_name, User.middle_name, User.last_name, User.dob)
HAS_ACCOUNT = User.auth_id.is_not(None).label("has_account")
NOTIFICATIONS_ENABLED = exists().where(Device.user_id == User.id).label("notifications_enabled")

SELECT_PROFILE = (
    select(*IDENTITY_COLUMNS, Profile.__table__)
    .join_from(User, Profile)
    .where(User.id == bindparam("patient_id"))
)
SELECT_PATIENT_RECORD = (
    SELECT_PROFILE.add_columns(
        User.created_at,
        Credentials.username,
        HAS_ACCOUNT,
        NOTIFICATIONS_ENABLED,
    )
    .outerjoin(Credentials, Credentials.id == User.auth_id)
    .where(IS_CLINIC_PATIENT)
)
LOCK_CLINIC_PATIENT = (
    select(User)
    .where(User.id == bindparam("patient_id"), IS_CLINIC_PATIENT)
    .with_for_update(key_share=True)
)


def get_profile(patient_id: UUID) -> CurrentProfileResponse:
    row = db.session.connection().execute(SELECT_PROFILE, {"patient_id": patient_id}).one()
    return CurrentProfileResponse.model_validate(row)


def get_patient_record(actor: Actor, patient_id: UUID) -> PatientRecordResponse:
    parameters = {"patient_id": patient_id, "org_id": actor.org_id}
    row = db.session.connection().execute(SELECT_PATIENT_RECORD, parameters).one_or_none()
    if row is None:
        raise NotFoundError("patient")
    return PatientRecordResponse.model_validate(row)


def lock_clinic_patient(actor: Actor, patient_id: UUID) -> User:
    """Return a patient of the actor's organisation, locked against a merge or a clinic change."""
    parameters = {"patient_id": patient_id, "org_id": actor.org_id}
    user = db.session.scalar(LOCK_CLINIC_PATIENT, parameters)
    if user is None:
        raise NotFoundError("patient")
    return user
