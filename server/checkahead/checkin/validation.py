"""The checks of a pre check-in request against the visit's current forms."""

from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from checkahead.checkin.queries import VisitForms
from checkahead.checkin.schemas import PrecheckinRequest, Signer
from checkahead.checkin.signature import check_signature_path, resolve_signer
from checkahead.errors import ConflictError, InvalidInputError
from checkahead.forms.answers import validate_answers
from checkahead.forms.models import Audience
from checkahead.forms.questions import Answer
from checkahead.forms.schemas import FormSummary, QuestionnaireResponse
from checkahead.patients.schemas import ProfileResponse


@dataclass(frozen=True)
class ValidatedSubmission:
    answers_by_questionnaire: dict[UUID, list[Answer]]
    signer: Signer


def check_forms_are_current(
    body: PrecheckinRequest, forms: VisitForms, visit_created_at: datetime
) -> None:
    """Raise ConflictError when `body` was filled in from another set of forms than `forms`.

    A form that `body` omits makes it stale only if the form can have joined the set after the
    patient opened the wizard. Otherwise it is unanswered, which `validate_submission` reports.
    """
    current_forms: list[FormSummary] = [*forms.questionnaires, *forms.consent_forms]
    current_versions = {(form.id, form.version) for form in current_forms}
    sent_versions = {(item.questionnaire_id, item.version) for item in body.questionnaires}
    sent_versions |= {(item.form_id, item.form_version) for item in body.consents}
    omitted_forms = [form for form in current_forms if (form.id, form.version) not in sent_versions]
    has_new_form = any(can_be_new(form, visit_created_at) for form in omitted_forms)
    if has_new_form or not sent_versions <= current_versions:
        message = "The clinic has updated its forms. Please review the changes and sign again."
        raise ConflictError("forms_changed", message)


def can_be_new(form: FormSummary, visit_created_at: datetime) -> bool:
    # A change of provider, or to the patient's other visits, can put a visit in an audience.
    if isinstance(form, QuestionnaireResponse) and form.audience is not Audience.ALL_VISITS:
        return True
    return form.updated_at > visit_created_at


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
