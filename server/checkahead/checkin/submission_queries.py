"""The signed record of a pre check-in, for review and export."""

from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, select

from checkahead.accounts.actor import Actor, Role
from checkahead.appointments.models import Appointment
from checkahead.appointments.queries import (
    IS_VISIBLE,
    build_visibility_parameters,
    load_appointment,
)
from checkahead.checkin.models import ConsentDecision, QuestionnaireAnswers, Submission
from checkahead.checkin.schemas import (
    SubmissionPage,
    SubmissionRecord,
    SubmittedConsent,
    SubmittedQuestionnaire,
    SubmittedSignature,
)
from checkahead.database import db
from checkahead.forms.answers import list_flagged_question_ids
from checkahead.forms.models import (
    ConsentForm,
    ConsentFormVersion,
    Questionnaire,
    QuestionnaireVersion,
)
from checkahead.forms.questions import ANSWER_LIST, QUESTION_LIST
from checkahead.forms.visibility import list_visible_questions
from checkahead.patients.schemas import ProfileResponse
from checkahead.web.pagination import PageQuery, Paginator

SUBMISSION_PAGINATOR = Paginator(
    select(
        Submission.id, Submission.appointment_id, Submission.submitted_at, Submission.voided_at
    ).where(Submission.appointment_id == bindparam("appointment_id")),
    Submission.submitted_at,
    Submission.id,
    descending=True,
)


def list_submissions(actor: Actor, appointment_id: UUID, query: PageQuery) -> SubmissionPage:
    appointment = load_appointment(actor, appointment_id)
    rows, next_cursor = SUBMISSION_PAGINATOR.fetch_page(query, appointment_id=appointment.id)
    return SubmissionPage.model_validate({"items": rows, "next_cursor": next_cursor})


def find_current_submission(actor: Actor, appointment_id: UUID) -> SubmissionRecord | None:
    return find_submission(
        actor, Submission.appointment_id == appointment_id, Submission.voided_at.is_(None)
    )


def find_submission(actor: Actor, *conditions: ColumnElement[bool]) -> SubmissionRecord | None:
    statement = select(Submission).join(Appointment).where(IS_VISIBLE, *conditions)
    submission = db.session.scalar(statement, build_visibility_parameters(actor))
    if submission is None:
        return None
    return SubmissionRecord(
        id=submission.id,
        appointment_id=submission.appointment_id,
        patient_id=submission.patient_id,
        submitted_at=submission.submitted_at,
        voided_at=submission.voided_at,
        profile=ProfileResponse.model_validate(submission.profile),
        card_front_id=submission.card_front_id,
        card_back_id=submission.card_back_id,
        questionnaires=list_submitted_questionnaires(actor, submission.id),
        consents=list_submitted_consents(submission.id),
        signature=SubmittedSignature(
            svg_path=submission.signature_path,
            signer_name=submission.signer_name,
            signer_relationship=submission.signer_relationship,
            signed_at=submission.submitted_at,
        ),
    )


def list_submitted_questionnaires(
    actor: Actor, submission_id: UUID
) -> list[SubmittedQuestionnaire]:
    statement = (
        select(QuestionnaireAnswers, QuestionnaireVersion)
        .join_from(QuestionnaireAnswers, QuestionnaireVersion)
        .join(Questionnaire)
        .where(QuestionnaireAnswers.submission_id == submission_id)
        .order_by(Questionnaire.created_at, Questionnaire.id)
    )
    return [
        build_submitted_questionnaire(actor, stored_answers, version)
        for stored_answers, version in db.session.execute(statement)
    ]


def build_submitted_questionnaire(
    actor: Actor, stored_answers: QuestionnaireAnswers, version: QuestionnaireVersion
) -> SubmittedQuestionnaire:
    answers = ANSWER_LIST.validate_python(stored_answers.answers)
    questions = QUESTION_LIST.validate_python(version.questions)
    if actor.role is not Role.STAFF:
        questions = [question.model_copy(update={"flagged_answers": []}) for question in questions]
    values_by_id = {answer.question_id: answer.list_values() for answer in answers}
    return SubmittedQuestionnaire(
        id=version.questionnaire_id,
        version=version.version,
        title=version.title,
        source_url=version.source_url,
        questions=list_visible_questions(questions, values_by_id),
        answers=answers,
        flagged_question_ids=list_flagged_question_ids(questions, answers),
    )


def list_submitted_consents(submission_id: UUID) -> list[SubmittedConsent]:
    statement = (
        select(
            ConsentDecision.form_id,
            ConsentDecision.form_version,
            ConsentDecision.decision,
            ConsentFormVersion.title,
            ConsentFormVersion.body,
            Submission.submitted_at.label("decided_at"),
        )
        .join_from(Submission, ConsentDecision)
        .join(ConsentFormVersion)
        .join(ConsentForm)
        .where(Submission.id == submission_id)
        .order_by(ConsentForm.created_at, ConsentForm.id)
    )
    return [SubmittedConsent.model_validate(row) for row in db.session.execute(statement)]
