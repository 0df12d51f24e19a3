from datetime import datetime
from typing import TypeVar
from uuid import UUID

from sqlalchemy import select

from checkahead.accounts.actor import Actor
from checkahead.database import db
from checkahead.errors import ConflictError, InvalidInputError, NotFoundError
from checkahead.forms.models import (
    Audience,
    ConsentForm,
    ConsentFormVersion,
    Questionnaire,
    QuestionnaireVersion,
    VersionedForm,
)
from checkahead.forms.queries import get_consent_form, get_questionnaire
from checkahead.forms.question_rules import normalize_questions, reuse_question_ids
from checkahead.forms.questions import QUESTION_LIST, Question
from checkahead.forms.schemas import (
    ConsentFormRequest,
    ConsentFormResponse,
    QuestionnaireRequest,
    QuestionnaireResponse,
)
from checkahead.realtime.events import Event, publish_event
from checkahead.scheduling.models import Provider

Form = TypeVar("Form", bound=VersionedForm)


def create_consent_form(
    actor: Actor, body: ConsentFormRequest, now: datetime
) -> ConsentFormResponse:
    form = ConsentForm(org_id=actor.org_id, created_at=now, updated_at=now)
    db.session.add(form)
    db.session.flush()
    add_consent_version(form, body, now)
    save_form(form, body.active, now)
    return get_consent_form(actor, form.id)


def update_consent_form(
    actor: Actor, form_id: UUID, body: ConsentFormRequest, now: datetime
) -> ConsentFormResponse:
    form = lock_form(actor, ConsentForm, form_id, body.expected_version)
    current = get_consent_form(actor, form_id)
    if (body.title, body.body) != (current.title, current.body):
        form.current_version += 1
        add_consent_version(form, body, now)
    save_form(form, body.active, now)
    return get_consent_form(actor, form_id)


def add_consent_version(form: ConsentForm, body: ConsentFormRequest, now: datetime) -> None:
    db.session.add(
        ConsentFormVersion(
            form_id=form.id,
            version=form.current_version,
            title=body.title,
            body=body.body,
            created_at=now,
        )
    )


def create_questionnaire(
    actor: Actor, body: QuestionnaireRequest, now: datetime
) -> QuestionnaireResponse:
    questions = normalize_questions(body.questions)
    questionnaire = Questionnaire(
        org_id=actor.org_id,
        audience=Audience.ALL_VISITS,
        provider_ids=[],
        created_at=now,
        updated_at=now,
    )
    set_audience(questionnaire, body)
    db.session.add(questionnaire)
    db.session.flush()
    add_questionnaire_version(questionnaire, body.title, questions, body.source_url, now)
    save_form(questionnaire, body.active, now)
    return get_questionnaire(actor, questionnaire.id)


def update_questionnaire(
    actor: Actor, questionnaire_id: UUID, body: QuestionnaireRequest, now: datetime
) -> QuestionnaireResponse:
    questionnaire = lock_form(actor, Questionnaire, questionnaire_id, body.expected_version)
    current = get_questionnaire(actor, questionnaire_id)
    questions = normalize_questions(reuse_question_ids(body.questions, current.questions))
    source_url = body.source_url if "source_url" in body.model_fields_set else current.source_url
    set_audience(questionnaire, body)
    current_content = (current.title, current.questions, current.source_url)
    if (body.title, questions, source_url) != current_content:
        questionnaire.current_version += 1
        add_questionnaire_version(questionnaire, body.title, questions, source_url, now)
    save_form(questionnaire, body.active, now)
    return get_questionnaire(actor, questionnaire_id)


def add_questionnaire_version(
    questionnaire: Questionnaire,
    title: str,
    questions: list[Question],
    source_url: str | None,
    now: datetime,
) -> None:
    db.session.add(
        QuestionnaireVersion(
            questionnaire_id=questionnaire.id,
            version=questionnaire.current_version,
            title=title,
            questions=QUESTION_LIST.dump_python(questions, mode="json"),
            source_url=source_url,
            created_at=now,
        )
    )


def set_audience(questionnaire: Questionnaire, body: QuestionnaireRequest) -> None:
    questionnaire.audience = body.audience or questionnaire.audience
    if questionnaire.audience is not Audience.PROVIDERS:
        questionnaire.provider_ids = []
        return
    if body.provider_ids is not None:
        questionnaire.provider_ids = list(dict.fromkeys(body.provider_ids))
    if not questionnaire.provider_ids:
        raise InvalidInputError({"providerIds": "Choose at least one provider."})
    clinic_providers = select(Provider.id).where(Provider.org_id == questionnaire.org_id)
    if not set(questionnaire.provider_ids).issubset(db.session.scalars(clinic_providers)):
        raise InvalidInputError({"providerIds": "Choose providers from your clinic."})


def lock_form(actor: Actor, model: type[Form], form_id: UUID, expected_version: int | None) -> Form:
    statement = select(model).where(model.id == form_id, model.org_id == actor.org_id)
    form = db.session.scalar(statement.with_for_update())
    if form is None:
        raise NotFoundError("form")
    if expected_version not in (None, form.current_version):
        message = "Someone else just changed this form. Reopen it to see their version."
        raise ConflictError("version_mismatch", message)
    return form


def save_form(form: VersionedForm, active: bool | None, now: datetime) -> None:
    if active is not None:
        form.active = active
    form.updated_at = now
    db.session.flush()
    publish_event(Event.FORM_CHANGED, form.id, org_id=form.org_id)
