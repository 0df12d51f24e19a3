"""What the wizard presents for one visit: forms, carried-over answers and the profile."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import Uuid, and_, any_, bindparam, exists, or_, select
from sqlalchemy.dialects.postgresql import distinct_on

from checkahead.appointments.models import Appointment, AppointmentStatus
from checkahead.checkin.models import QuestionnaireAnswers, Submission
from checkahead.checkin.schemas import (
    PrecheckinConsentForm,
    PrecheckinForms,
    PrecheckinQuestionnaire,
)
from checkahead.checkin.signature import is_minor
from checkahead.database import db
from checkahead.forms.answers import list_carried_answers
from checkahead.forms.models import Audience, ConsentForm, Questionnaire
from checkahead.forms.queries import SELECT_CONSENT_FORMS, SELECT_QUESTIONNAIRES
from checkahead.forms.questions import ANSWER_LIST, Answer, PatientQuestion
from checkahead.forms.schemas import ConsentFormResponse, QuestionnaireResponse
from checkahead.patients.queries import get_profile

# An earlier visit with pre check-in done counts, so that first-visit forms are asked only once.
IS_RETURNING_PATIENT = exists().where(
    Appointment.patient_id == bindparam("patient_id"),
    or_(
        Appointment.status == AppointmentStatus.ARRIVED,
        and_(
            Appointment.status == AppointmentStatus.PRECHECKED_IN,
            Appointment.sort_at < bindparam("scheduled_at"),
        ),
    ),
)
SELECT_VISIT_QUESTIONNAIRES = SELECT_QUESTIONNAIRES.where(
    Questionnaire.active,
    or_(
        Questionnaire.audience == Audience.ALL_VISITS,
        bindparam("provider_id", type_=Uuid) == any_(Questionnaire.provider_ids),
        and_(Questionnaire.audience == Audience.FIRST_VISIT, ~IS_RETURNING_PATIENT),
    ),
).order_by(Questionnaire.created_at, Questionnaire.id)
SELECT_ACTIVE_CONSENT_FORMS = SELECT_CONSENT_FORMS.where(ConsentForm.active).order_by(
    ConsentForm.created_at, ConsentForm.id
)


@dataclass(frozen=True)
class VisitForms:
    questionnaires: list[QuestionnaireResponse]
    consent_forms: list[ConsentFormResponse]

    @property
    def versions_by_id(self) -> dict[UUID, int]:
        return {form.id: form.version for form in (*self.questionnaires, *self.consent_forms)}


def build_precheckin_forms(
    appointment: Appointment, forms: VisitForms, today: date
) -> PrecheckinForms:
    latest_answers = load_latest_answers(appointment.patient_id)
    profile = get_profile(appointment.patient_id)
    return PrecheckinForms(
        questionnaires=[
            build_precheckin_questionnaire(questionnaire, latest_answers.get(questionnaire.id, []))
            for questionnaire in forms.questionnaires
        ],
        consent_forms=[PrecheckinConsentForm.model_validate(form) for form in forms.consent_forms],
        requires_guardian=is_minor(profile.dob, today),
    )


def build_precheckin_questionnaire(
    questionnaire: QuestionnaireResponse, latest_answers: list[Answer]
) -> PrecheckinQuestionnaire:
    questions = questionnaire.questions
    return PrecheckinQuestionnaire(
        id=questionnaire.id,
        version=questionnaire.version,
        title=questionnaire.title,
        questions=[PatientQuestion.model_validate(question) for question in questions],
        previous_answers=list_carried_answers(questions, latest_answers),
    )


def load_visit_forms(appointment: Appointment) -> VisitForms:
    connection = db.session.connection()
    parameters = {
        "org_id": appointment.org_id,
        "patient_id": appointment.patient_id,
        "provider_id": appointment.provider_id,
        "scheduled_at": appointment.scheduled_at,
    }
    questionnaire_rows = connection.execute(SELECT_VISIT_QUESTIONNAIRES, parameters).all()
    consent_form_rows = connection.execute(SELECT_ACTIVE_CONSENT_FORMS, parameters).all()
    return VisitForms(
        questionnaires=[QuestionnaireResponse.model_validate(row) for row in questionnaire_rows],
        consent_forms=[ConsentFormResponse.model_validate(row) for row in consent_form_rows],
    )


def load_latest_answers(patient_id: UUID) -> dict[UUID, list[Answer]]:
    """Return the patient's latest answers that are not void, keyed by questionnaire ID."""
    statement = (
        select(QuestionnaireAnswers.questionnaire_id, QuestionnaireAnswers.answers)
        .ext(distinct_on(QuestionnaireAnswers.questionnaire_id))
        .join(Submission)
        .where(Submission.patient_id == patient_id, Submission.voided_at.is_(None))
        .order_by(QuestionnaireAnswers.questionnaire_id, Submission.submitted_at.desc())
    )
    return {
        questionnaire_id: ANSWER_LIST.validate_python(answers)
        for questionnaire_id, answers in db.session.execute(statement)
    }
