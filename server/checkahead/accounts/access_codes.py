"""Single-use codes with which a patient takes control of their record."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select

from checkahead.accounts.actor import Actor
from checkahead.accounts.models import AccessCode, User
from checkahead.accounts.schemas import AccessCodeRequest, AccessCodeResponse
from checkahead.audit.models import AuditAction, AuditResource
from checkahead.audit.operations import record_audit_event
from checkahead.codes import InvalidCodeError, generate_code
from checkahead.database import db
from checkahead.digests import compute_keyed_digest
from checkahead.patients.queries import lock_clinic_patient

ACCESS_CODE_LIFETIME = timedelta(hours=24)
INVALID_ACCESS_CODE_MESSAGE = (
    "That code and date of birth don't match. Check both. "
    "A code works once and lasts 24 hours, so you may need a new one from your clinic."
)


def issue_access_code(actor: Actor, patient_id: UUID, now: datetime) -> AccessCodeResponse:
    """Return a new code, which replaces the patient's previous one."""
    lock_clinic_patient(actor, patient_id)
    code = generate_code()
    expires_at = now + ACCESS_CODE_LIFETIME
    db.session.merge(
        AccessCode(
            patient_id=patient_id,
            org_id=actor.org_id,
            code_hash=compute_keyed_digest(code.encode()),
            expires_at=expires_at,
        )
    )
    db.session.flush()
    record_audit_event(
        actor, AuditAction.CREATED, AuditResource.ACCESS_CODE, now, patient_id=patient_id
    )
    return AccessCodeResponse(code=code, expires_at=expires_at)


def consume_access_code(body: AccessCodeRequest, now: datetime) -> User:
    """Delete the code and return its patient, locked. Every kind of mismatch gets one message."""
    has_code = AccessCode.code_hash == compute_keyed_digest(body.code.encode())
    user = db.session.scalar(
        select(User)
        .join(AccessCode, AccessCode.patient_id == User.id)
        .where(has_code, AccessCode.expires_at > now)
        .where(User.org_id == AccessCode.org_id, User.dob == body.dob)
        .with_for_update(key_share=True, of=User)
    )
    # The DELETE finds nothing when a concurrent request used the code while this one waited.
    delete_code = delete(AccessCode).where(has_code).returning(AccessCode.patient_id)
    if user is None or db.session.scalar(delete_code) is None:
        raise InvalidCodeError({"code": INVALID_ACCESS_CODE_MESSAGE})
    return user
