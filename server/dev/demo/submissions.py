from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from checkahead.accounts.actor import Actor
from checkahead.checkin.models import Decision
from checkahead.checkin.operations import present_precheckin_forms
from checkahead.checkin.schemas import (
    AnswersRequest,
    DecisionRequest,
    PrecheckinRequest,
    SignatureRequest,
)
from checkahead.forms.questions import Answer
from checkahead.patients.queries import get_profile
from dev.demo.signatures import build_signature_path


@dataclass(frozen=True)
class Responses:
    """What a demo patient enters in the wizard."""

    medicines: str = ""
    allergies: str = ""
    health: str = "Good"
    notes: str = ""
    declined_form_title: str | None = None
    parent_name: str | None = None


def build_answers(responses: Responses) -> list[Answer]:
    values = {
        "medicines": "yes" if responses.medicines else "no",
        "medicines-details": responses.medicines,
        "allergies": "yes" if responses.allergies else "no",
        "allergies-details": responses.allergies,
        "health": responses.health,
        "notes": responses.notes,
    }
    return [Answer(question_id=key, value=value) for key, value in values.items() if value]


def build_signature(patient: Actor, parent_name: str | None) -> SignatureRequest:
    profile = get_profile(patient.user_id)
    return SignatureRequest(
        svg_path=build_signature_path(parent_name or f"{profile.first_name} {profile.last_name}"),
        signer_name=parent_name,
        signer_relationship="Parent" if parent_name else None,
    )


def build_precheckin_request(
    patient: Actor, appointment_id: UUID, responses: Responses, now: datetime
) -> PrecheckinRequest:
    forms = present_precheckin_forms(patient, appointment_id, now)
    answers = build_answers(responses)
    declined_title = responses.declined_form_title
    return PrecheckinRequest(
        questionnaires=[
            AnswersRequest(questionnaire_id=form.id, version=form.version, answers=answers)
            for form in forms.questionnaires
        ],
        consents=[
            DecisionRequest(
                form_id=form.id,
                form_version=form.version,
                decision=Decision.DECLINED if form.title == declined_title else Decision.ACCEPTED,
            )
            for form in forms.consent_forms
        ],
        signature=build_signature(patient, responses.parent_name),
    )
