from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import insert

from checkahead.accounts.actor import Actor, Role
from checkahead.accounts.queries import lock_user
from checkahead.appointments.attendance import complete_precheckin
from checkahead.appointments.lifecycle import lock_appointment
from checkahead.appointments.models import Appointment
from checkahead.appointments.queries import get_appointment_response
from checkahead.appointments.schemas import AppointmentResponse
from checkahead.appointments.transitions import AppointmentAction
from checkahead.audit.models import AuditAction, AuditResource
from checkahead.audit.operations import record_audit_event
from checkahead.checkin.models import ConsentDecision, Decision, QuestionnaireAnswers, Submission
from checkahead.checkin.queries import build_precheckin_forms, load_visit_forms
from checkahead.checkin.schemas import (
    DecisionRequest,
    PrecheckinForms,
    PrecheckinRequest,
    Signer,
    SubmissionRecord,
)
from checkahead.checkin.submission_queries import find_current_submission, find_submission
from checkahead.checkin.validation import check_forms_are_current, validate_submission
from checkahead.database import db
from checkahead.errors import NotFoundError
from checkahead.formatting import format_visit_time
from checkahead.forms.answers import list_flagged_question_ids
from checkahead.forms.questions import ANSWER_LIST, Answer
from checkahead.forms.schemas import QuestionnaireResponse
from checkahead.messages.models import MessageKind
from checkahead.messages.operations import MessageDraft, send_messages
from checkahead.patients.queries import get_profile
from checkahead.patients.schemas import ProfileResponse

INSERT_SUBMISSION = insert(Submission)
INSERT_ANSWERS = insert(QuestionnaireAnswers)
INSERT_DECISION = insert(ConsentDecision)


def present_precheckin_forms(actor: Actor, appointment_id: UUID, now: datetime) -> PrecheckinForms:
    """Return the wizard's forms, and record them for `check_forms_are_current`."""
    appointment = lock_appointment(actor, appointment_id, AppointmentAction.PRECHECKIN, now)
    forms = load_visit_forms(appointment)
    form_ids = set(forms.versions_by_id)
    if appointment.presented_form_ids is not None:
        form_ids.intersection_update(appointment.presented_form_ids)
    appointment.presented_form_ids = sorted(form_ids)
    db.session.flush()
    return build_precheckin_forms(appointment, forms, now.astimezone(actor.timezone).date())


def submit_precheckin(
    actor: Actor, appointment_id: UUID, body: PrecheckinRequest, now: datetime
) -> AppointmentResponse:
    # The lock stops a concurrent card upload from deleting an image that is being submitted.
    lock_user(actor.user_id)
    action = AppointmentAction.PRECHECKIN
    appointment = lock_appointment(actor, appointment_id, action, now, body.expected_version)
    forms = load_visit_forms(appointment)
    check_forms_are_current(body, forms, appointment.presented_form_ids)
    profile = get_profile(appointment.patient_id)
    today = now.astimezone(actor.timezone).date()
    submission = validate_submission(body, forms, profile, today)
    answers = submission.answers_by_questionnaire

    svg_path = body.signature.svg_path
    submission_id = insert_submission(appointment, profile, svg_path, submission.signer, now)
    insert_answers(submission_id, forms.questionnaires, answers)
    insert_decisions(submission_id, body.consents)
    record_audit_event(
        actor,
        AuditAction.CREATED,
        AuditResource.SUBMISSION,
        now,
        patient_id=appointment.patient_id,
        resource_id=submission_id,
    )
    complete_precheckin(
        actor,
        appointment,
        now,
        has_declined_consent=any(item.decision is Decision.DECLINED for item in body.consents),
        has_flagged_answer=any(
            list_flagged_question_ids(form.questions, answers[form.id])
            for form in forms.questionnaires
        ),
    )
    send_messages([build_completion_message(actor, appointment)], now)
    return get_appointment_response(actor, appointment_id, now)


def insert_submission(
    appointment: Appointment,
    profile: ProfileResponse,
    svg_path: str,
    signer: Signer,
    now: datetime,
) -> UUID:
    submission_id = uuid4()
    values = {
        "id": submission_id,
        "appointment_id": appointment.id,
        "patient_id": appointment.patient_id,
        "profile": profile.model_dump(mode="json"),
        "card_front_id": profile.card_front_id,
        "card_back_id": profile.card_back_id,
        "signature_path": svg_path,
        "signer_name": signer.signer_name,
        "signer_relationship": signer.signer_relationship,
        "submitted_at": now,
    }
    db.session.connection().execute(INSERT_SUBMISSION, values)
    return submission_id


def insert_answers(
    submission_id: UUID,
    questionnaires: list[QuestionnaireResponse],
    answers: dict[UUID, list[Answer]],
) -> None:
    rows = [
        {
            "submission_id": submission_id,
            "questionnaire_id": questionnaire.id,
            "version": questionnaire.version,
            "answers": ANSWER_LIST.dump_python(answers[questionnaire.id], exclude_none=True),
        }
        for questionnaire in questionnaires
    ]
    if rows:
        db.session.connection().execute(INSERT_ANSWERS, rows)


def insert_decisions(submission_id: UUID, consents: list[DecisionRequest]) -> None:
    rows = [{"submission_id": submission_id, **dict(consent)} for consent in consents]
    if rows:
        db.session.connection().execute(INSERT_DECISION, rows)


def build_completion_message(actor: Actor, appointment: Appointment) -> MessageDraft:
    visit_time = format_visit_time(appointment.require_scheduled_at(), actor.timezone)
    return MessageDraft(
        org_id=appointment.org_id,
        recipient_id=appointment.patient_id,
        appointment_id=appointment.id,
        kind=MessageKind.PRECHECKIN_DONE,
        title="Pre check-in complete",
        body=f"You're all set for {visit_time}. Show your barcode when you arrive.",
    )


def view_current_submission(actor: Actor, appointment_id: UUID, now: datetime) -> SubmissionRecord:
    return audit_submission_view(actor, find_current_submission(actor, appointment_id), now)


def view_submission(actor: Actor, submission_id: UUID, now: datetime) -> SubmissionRecord:
    return audit_submission_view(actor, find_submission(actor, Submission.id == submission_id), now)


def audit_submission_view(
    actor: Actor, record: SubmissionRecord | None, now: datetime
) -> SubmissionRecord:
    """Return `record`, with an audit event when `actor` is staff. None raises NotFoundError."""
    if record is None:
        raise NotFoundError("pre check-in")
    if actor.role is Role.STAFF:
        action, resource = AuditAction.VIEWED, AuditResource.SUBMISSION
        record_audit_event(
            actor, action, resource, now, patient_id=record.patient_id, resource_id=record.id
        )
    return record
