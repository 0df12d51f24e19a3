from datetime import datetime
from http import HTTPStatus
from uuid import UUID

from flask import Response

from checkahead.accounts.actor import Access, Actor
from checkahead.patients import cards, operations, queries, search
from checkahead.patients.schemas import (
    CurrentProfileResponse,
    PatientMatchQuery,
    PatientPage,
    PatientRecordRequest,
    PatientRecordResponse,
    PatientSearchQuery,
    ProfileRequest,
)
from checkahead.web.bodies import receive_uploaded_file
from checkahead.web.routing import ApiBlueprint

INSURANCE_CARD_RULE = "/profile/insurance-card/<any(front, back):side>"

blueprint = ApiBlueprint("patients")


@blueprint.operation("GET", "/profile", Access.PATIENT, read_only=True)
def get_profile(actor: Actor) -> CurrentProfileResponse:
    """Return the patient's own profile. A field that was not given is an empty string."""
    return queries.get_profile(actor.user_id)


@blueprint.operation("PUT", "/profile", Access.PATIENT)
def update_profile(actor: Actor, body: ProfileRequest, now: datetime) -> CurrentProfileResponse:
    """Change the patient's name, contact details and insurance."""
    return operations.update_profile(actor, body, now)


@blueprint.operation("PUT", INSURANCE_CARD_RULE, Access.PATIENT, consumes="multipart/form-data")
def upload_card_photo(actor: Actor, side: cards.CardSide, now: datetime) -> CurrentProfileResponse:
    """Replace one side's photo: JPEG, PNG, WebP or AVIF, up to 10 MiB and 50 megapixels."""
    cards.save_card_photo(actor, side, receive_uploaded_file(), now)
    return queries.get_profile(actor.user_id)


@blueprint.operation("DELETE", INSURANCE_CARD_RULE, Access.PATIENT)
def remove_card_photo(actor: Actor, side: cards.CardSide, now: datetime) -> CurrentProfileResponse:
    """Remove one side's photo from the profile. Earlier submissions keep it."""
    cards.remove_card_photo(actor, side, now)
    return queries.get_profile(actor.user_id)


@blueprint.operation(
    "GET", "/card-images/<uuid:image_id>", Access.PATIENT_OR_STAFF, produces="image/jpeg"
)
def get_card_image(actor: Actor, image_id: UUID, now: datetime) -> Response:
    """Return a card photo to its patient or their clinic's staff."""
    return Response(cards.view_card_image(actor, image_id, now), mimetype="image/jpeg")


@blueprint.operation("GET", "/staff/patients", Access.STAFF, read_only=True)
def search_patients(actor: Actor, query: PatientSearchQuery) -> PatientPage:
    """List patients by last name. `query` takes name words, a birth date or phone digits."""
    return search.search_patients(actor, query)


@blueprint.operation("GET", "/staff/patients/matches", Access.STAFF, read_only=True)
def list_matching_patients(actor: Actor, query: PatientMatchQuery) -> PatientPage:
    """List patients with this name and birth date, to warn of a duplicate before registration."""
    return search.list_matching_patients(actor, query)


@blueprint.operation("POST", "/staff/patients", Access.STAFF, status=HTTPStatus.CREATED)
def register_patient(
    actor: Actor, body: PatientRecordRequest, now: datetime
) -> PatientRecordResponse:
    """Register a patient who has no account."""
    return operations.register_patient(actor, body, now)


@blueprint.operation("GET", "/staff/patients/<uuid:patient_id>", Access.STAFF)
def get_patient_record(actor: Actor, patient_id: UUID, now: datetime) -> PatientRecordResponse:
    """Return one patient's details, and record the view in the audit log."""
    return operations.view_patient_record(actor, patient_id, now)


@blueprint.operation("PUT", "/staff/patients/<uuid:patient_id>", Access.STAFF)
def update_patient_record(
    actor: Actor, patient_id: UUID, body: PatientRecordRequest, now: datetime
) -> PatientRecordResponse:
    """Correct a patient's name, birth date, contact details and insurance."""
    return operations.update_patient_record(actor, patient_id, body, now)
