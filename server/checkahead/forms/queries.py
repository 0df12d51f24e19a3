from uuid import UUID

from sqlalchemy import and_, bindparam, cast, func, select
from sqlalchemy.dialects.postgresql import JSONPATH

from checkahead.accounts.actor import Actor
from checkahead.database import db
from checkahead.errors import NotFoundError
from checkahead.forms.models import (
    ConsentForm,
    ConsentFormVersion,
    Questionnaire,
    QuestionnaireVersion,
)
from checkahead.forms.schemas import (
    ConsentFormPage,
    ConsentFormResponse,
    FormListQuery,
    QuestionnairePage,
    QuestionnaireResponse,
)
from checkahead.web.pagination import Paginator

IS_CURRENT_CONSENT_VERSION = and_(
    ConsentFormVersion.form_id == ConsentForm.id,
    ConsentFormVersion.version == ConsentForm.current_version,
)
IS_CURRENT_QUESTIONNAIRE_VERSION = and_(
    QuestionnaireVersion.questionnaire_id == Questionnaire.id,
    QuestionnaireVersion.version == Questionnaire.current_version,
)
IS_CONSENT_FORM_RETIRED = ConsentForm.active.is_(False).label("is_retired")
IS_QUESTIONNAIRE_RETIRED = Questionnaire.active.is_(False).label("is_retired")
ANSWERABLE_QUESTIONS = func.jsonb_path_query_array(
    QuestionnaireVersion.questions, cast('$[*].type ? (@ != "section")', JSONPATH)
)

SELECT_CONSENT_SUMMARIES = (
    select(
        ConsentForm.id,
        ConsentForm.active,
        IS_CONSENT_FORM_RETIRED,
        ConsentForm.created_at,
        ConsentFormVersion.version,
        ConsentFormVersion.title,
        ConsentForm.updated_at,
    )
    .join(ConsentFormVersion, IS_CURRENT_CONSENT_VERSION)
    .where(ConsentForm.org_id == bindparam("org_id"))
)
SELECT_QUESTIONNAIRE_SUMMARIES = (
    select(
        Questionnaire.id,
        Questionnaire.active,
        IS_QUESTIONNAIRE_RETIRED,
        Questionnaire.created_at,
        Questionnaire.audience,
        Questionnaire.provider_ids,
        QuestionnaireVersion.version,
        QuestionnaireVersion.title,
        QuestionnaireVersion.source_url,
        Questionnaire.updated_at,
        func.jsonb_array_length(ANSWERABLE_QUESTIONS).label("question_count"),
    )
    .join(QuestionnaireVersion, IS_CURRENT_QUESTIONNAIRE_VERSION)
    .where(Questionnaire.org_id == bindparam("org_id"))
)
SELECT_CONSENT_FORMS = SELECT_CONSENT_SUMMARIES.add_columns(ConsentFormVersion.body)
SELECT_QUESTIONNAIRES = SELECT_QUESTIONNAIRE_SUMMARIES.add_columns(QuestionnaireVersion.questions)

CONSENT_FORM_PAGINATOR = Paginator(
    SELECT_CONSENT_SUMMARIES.where(ConsentForm.active.in_(bindparam("active_values"))),
    IS_CONSENT_FORM_RETIRED,
    ConsentForm.created_at,
    ConsentForm.id,
)
QUESTIONNAIRE_PAGINATOR = Paginator(
    SELECT_QUESTIONNAIRE_SUMMARIES.where(Questionnaire.active.in_(bindparam("active_values"))),
    IS_QUESTIONNAIRE_RETIRED,
    Questionnaire.created_at,
    Questionnaire.id,
)


def list_consent_forms(actor: Actor, query: FormListQuery) -> ConsentFormPage:
    rows, next_cursor = CONSENT_FORM_PAGINATOR.fetch_page(
        query, org_id=actor.org_id, active_values=list_active_values(query)
    )
    return ConsentFormPage.model_validate({"items": rows, "next_cursor": next_cursor})


def list_questionnaires(actor: Actor, query: FormListQuery) -> QuestionnairePage:
    rows, next_cursor = QUESTIONNAIRE_PAGINATOR.fetch_page(
        query, org_id=actor.org_id, active_values=list_active_values(query)
    )
    return QuestionnairePage.model_validate({"items": rows, "next_cursor": next_cursor})


def list_active_values(query: FormListQuery) -> list[bool]:
    return [True, False] if query.active is None else [query.active]


def get_consent_form(actor: Actor, form_id: UUID) -> ConsentFormResponse:
    statement = SELECT_CONSENT_FORMS.where(ConsentForm.id == form_id)
    row = db.session.execute(statement, {"org_id": actor.org_id}).one_or_none()
    if row is None:
        raise NotFoundError("form")
    return ConsentFormResponse.model_validate(row)


def get_questionnaire(actor: Actor, questionnaire_id: UUID) -> QuestionnaireResponse:
    statement = SELECT_QUESTIONNAIRES.where(Questionnaire.id == questionnaire_id)
    row = db.session.execute(statement, {"org_id": actor.org_id}).one_or_none()
    if row is None:
        raise NotFoundError("form")
    return QuestionnaireResponse.model_validate(row)
