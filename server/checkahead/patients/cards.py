"""Insurance card photos."""

from datetime import datetime
from typing import IO, Literal
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, or_, select

from checkahead.accounts.actor import Actor, Role
from checkahead.accounts.models import User
from checkahead.accounts.queries import lock_user
from checkahead.audit.models import AuditAction, AuditResource
from checkahead.audit.operations import record_audit_event
from checkahead.checkin.models import Submission
from checkahead.database import db
from checkahead.errors import NotFoundError
from checkahead.patients.images import normalize_photo
from checkahead.patients.models import CardImage, Profile
from checkahead.patients.operations import apply_own_changes, record_patient_change

CardSide = Literal["front", "back"]

CARD_FIELD_NAMES = {"front": "card_front_id", "back": "card_back_id"}


def save_card_photo(actor: Actor, side: CardSide, photo: IO[bytes], now: datetime) -> None:
    image = CardImage(patient_id=actor.user_id, content=normalize_photo(photo), created_at=now)
    user = lock_user(actor.user_id)
    db.session.add(image)
    db.session.flush()
    apply_own_changes(user, {CARD_FIELD_NAMES[side]: image.id}, now)
    delete_unreferenced_images(user.id)
    record_patient_change(actor, user, AuditAction.CHANGED, AuditResource.INSURANCE_CARD, now)


def remove_card_photo(actor: Actor, side: CardSide, now: datetime) -> None:
    user = lock_user(actor.user_id)
    if apply_own_changes(user, {CARD_FIELD_NAMES[side]: None}, now):
        delete_unreferenced_images(user.id)
        record_patient_change(actor, user, AuditAction.DELETED, AuditResource.INSURANCE_CARD, now)


def view_card_image(actor: Actor, image_id: UUID, now: datetime) -> bytes:
    is_staff = actor.role is Role.STAFF
    is_visible = User.org_id == actor.org_id if is_staff else User.id == actor.user_id
    image = db.session.scalar(select(CardImage).filter_by(id=image_id).join(User).where(is_visible))
    if image is None:
        raise NotFoundError("photo")
    if is_staff:
        record_audit_event(
            actor,
            AuditAction.VIEWED,
            AuditResource.INSURANCE_CARD,
            now,
            patient_id=image.patient_id,
            resource_id=image.id,
        )
    return image.content


def delete_unreferenced_images(patient_id: UUID) -> None:
    db.session.execute(
        delete(CardImage).where(
            CardImage.patient_id == patient_id,
            ~build_reference_condition(Profile),
            ~build_reference_condition(Submission),
        )
    )


def build_reference_condition(model: type[Profile | Submission]) -> ColumnElement[bool]:
    return exists().where(
        or_(model.card_front_id == CardImage.id, model.card_back_id == CardImage.id)
    )
