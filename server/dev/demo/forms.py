from datetime import datetime, timedelta

from checkahead.accounts.actor import Actor
from checkahead.forms.operations import (
    create_consent_form,
    create_questionnaire,
    update_consent_form,
)
from checkahead.forms.questions import Condition, Question, QuestionType
from checkahead.forms.schemas import ConsentFormRequest, QuestionnaireRequest

TREATMENT_SECTIONS = {
    "What you are agreeing to": (
        "You allow our clinicians to examine you and to give routine care, such as blood tests, "
        "vaccines and prescriptions."
    ),
    "Your say in your care": (
        "We will explain the benefits, risks and alternatives of anything we recommend. You can "
        "ask questions, or refuse any test or treatment, at any time."
    ),
    "Paying for your visit": (
        "We bill your insurance first. You pay any copay, deductible or cost that it "
        "does not cover."
    ),
}
PRIVACY_SECTIONS = {
    "How we use your information": (
        "We use your health information to care for you, to bill for that care and to run the "
        "clinic. We never sell it."
    ),
    "Who can see it": (
        "Your care team, and the labs, pharmacies and insurers involved in your care. Anyone else "
        "needs your written permission, unless the law requires us to share it."
    ),
    "Your rights": (
        "You can get a copy of your record, ask us to correct it, and ask who has seen it. The "
        "front desk has our full privacy notice."
    ),
}
FIRST_RESEARCH_SECTIONS = {
    "What you are agreeing to": (
        "Buena Vista Family Health may contact you about health studies that could be "
        "right for you."
    ),
    "What we share": (
        "Your name and phone number go to our research team. Your medical record is not shared."
    ),
}
CURRENT_RESEARCH_SECTIONS = FIRST_RESEARCH_SECTIONS | {
    "Changing your mind": (
        "You can withdraw at any time by calling (415) 555-0142. Your care stays the same "
        "either way."
    ),
}


def build_question_with_follow_up(question_id: str, text: str, follow_up: str) -> list[Question]:
    return [
        Question(
            id=question_id, text=text, type=QuestionType.YES_NO, required=True, carry_over=True
        ),
        Question(
            id=f"{question_id}-details",
            text=follow_up,
            type=QuestionType.TEXT,
            required=True,
            carry_over=True,
            conditions=[Condition(question_id=question_id, value="yes")],
        ),
    ]


HEALTH_QUESTIONNAIRE = QuestionnaireRequest(
    title="Your health today",
    questions=[
        *build_question_with_follow_up(
            "medicines", "Do you take any medicines?", "Which medicines, and how much?"
        ),
        *build_question_with_follow_up(
            "allergies", "Are you allergic to any medicines?", "Which ones, and what happens?"
        ),
        Question(
            id="health",
            text="How is your health overall?",
            type=QuestionType.CHOICE,
            options=["Good", "Fair", "Poor"],
            required=True,
            flagged_answers=["Poor"],
        ),
        Question(id="notes", text="Anything else to discuss?", type=QuestionType.TEXT),
    ],
)


def build_consent_form(title: str, sections: dict[str, str]) -> ConsentFormRequest:
    body = "\n\n".join(f"{heading}\n{text}" for heading, text in sections.items())
    return ConsentFormRequest(title=title, body=body)


def publish_treatment_consent(staff: Actor, now: datetime) -> None:
    create_consent_form(staff, build_consent_form("Consent to treatment", TREATMENT_SECTIONS), now)


def publish_all_forms(staff: Actor, now: datetime) -> None:
    """The wizard orders forms by creation time, so each is published a day after the last."""
    publish_treatment_consent(staff, now)
    privacy = build_consent_form("Privacy practices", PRIVACY_SECTIONS)
    create_consent_form(staff, privacy, now + timedelta(days=1))
    first_research = build_consent_form("Research contact", FIRST_RESEARCH_SECTIONS)
    research_form = create_consent_form(staff, first_research, now + timedelta(days=2))
    current_research = build_consent_form("Research contact", CURRENT_RESEARCH_SECTIONS)
    update_consent_form(staff, research_form.id, current_research, now + timedelta(days=3))
    create_questionnaire(staff, HEALTH_QUESTIONNAIRE, now)
