"""The checks of a pre check-in request against the visit's current forms."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from checkahead.checkin.queries import VisitForms
from checkahead.checkin.schemas import PrecheckinRequest, Signer
from checkahead.checkin.signature import check_signature_path, resolve_signer
from checkahead.errors import ConflictError, InvalidInputError
from checkahead.forms.answers import validate_answers
from checkahead.forms.questions import Answer
from checkahead.patients.schemas import ProfileResponse


@dataclass(frozen=True)
class ValidatedSubmission:
    answers_by_questionnaire: dict[UUID, list[Answer]]
    signer: Signer


def check_forms_are_current(
    body: PrecheckinRequest, forms: VisitForms, presented_form_ids: list[UUID] | None
) -> None:
    """Raise ConflictError when `body` was filled in from another set of forms than `forms`.

    A form that `body` omits makes it stale only if the wizard was once loaded without that form.
    Otherwise it is unanswered, which `validate_submission` reports.
    """
    current_versions = forms.versions_by_id
    sent_versions = {(item.questionnaire_id, item.version) for item in body.questionnaires}
    sent_versions |= {(item.form_id, item.form_version) for item in body.consents}
    omitted_ids = current_versions.keys() - {form_id for form_id, _version in sent_versions}
    has_new_form = presented_form_ids is not None and not omitted_ids.issubset(presented_form_ids)
    if has_new_form or not sent_versions.issubset(current_versions.items()):
        message = "The clinic has updated its forms. Please review the changes and sign again."
        raise ConflictError("forms_changed", message)


def validate_submission(
    body: PrecheckinRequest, forms: VisitForms, profile: ProfileResponse, today: date
) -> ValidatedSubmission:
    """Return the values to store, or raise one InvalidInputError that holds every error."""
    answers_by_questionnaire, errors = validate_questionnaires(body, forms)
    errors |= find_consent_errors(body, forms)
    try:
        check_signature_path(body.signature.svg_path)
    except ValueError as error:
        errors["signature"] = str(error)
    try:
        signer = resolve_signer(body.signature, profile, today)
    except InvalidInputError as error:
        errors |= error.fields or {}
    if errors:
        raise InvalidInputError(errors)
    return ValidatedSubmission(answers_by_questionnaire, signer)


def validate_questionnaires(
    body: PrecheckinRequest, forms: VisitForms
) -> tuple[dict[UUID, list[Answer]], dict[str, str]]:
    sent_answers: dict[UUID, list[Answer]] = {}
    for item in body.questionnaires:
        sent_answers.setdefault(item.questionnaire_id, []).extend(item.answers)

    answers_by_questionnaire = {}
    errors: dict[str, str] = {}
    for form in forms.questionnaires:
        answers, answer_errors = validate_answers(form.questions, sent_answers.get(form.id, []))
        answers_by_questionnaire[form.id] = answers
        errors |= answer_errors
    return answers_by_questionnaire, errors


def find_consent_errors(body: PrecheckinRequest, forms: VisitForms) -> dict[str, str]:
    undecided_ids = {form.id for form in forms.consent_forms}
    errors = {}
    for consent in body.consents:
        if consent.form_id in undecided_ids and consent.decision:
            undecided_ids.remove(consent.form_id)
        else:
            errors[str(consent.form_id)] = "Please give one decision for each consent form."
    for form_id in undecided_ids:
        errors[str(form_id)] = "Please accept or decline this form."
    return errors
