from datetime import datetime
from http import HTTPStatus
from uuid import UUID

from checkahead.accounts.actor import Access, Actor
from checkahead.database import rollback_transaction
from checkahead.forms import operations, queries
from checkahead.forms.fhir_import import converter
from checkahead.forms.schemas import (
    ConsentFormPage,
    ConsentFormRequest,
    ConsentFormResponse,
    FormListQuery,
    ImportPreview,
    QuestionnairePage,
    QuestionnaireRequest,
    QuestionnaireResponse,
)
from checkahead.threadpool import run_in_thread_pool
from checkahead.web.bodies import read_json_body
from checkahead.web.routing import ApiBlueprint

blueprint = ApiBlueprint("forms")


@blueprint.operation("GET", "/staff/consent-forms", Access.STAFF, read_only=True)
def list_consent_forms(actor: Actor, query: FormListQuery) -> ConsentFormPage:
    """List the clinic's consent forms without their text, oldest first and retired ones last."""
    return queries.list_consent_forms(actor, query)


@blueprint.operation("POST", "/staff/consent-forms", Access.STAFF, status=HTTPStatus.CREATED)
def create_consent_form(
    actor: Actor, body: ConsentFormRequest, now: datetime
) -> ConsentFormResponse:
    """Publish version 1 of a consent form."""
    return operations.create_consent_form(actor, body, now)


@blueprint.operation("GET", "/staff/consent-forms/<uuid:form_id>", Access.STAFF, read_only=True)
def get_consent_form(actor: Actor, form_id: UUID) -> ConsentFormResponse:
    """Return the current version of a consent form."""
    return queries.get_consent_form(actor, form_id)


@blueprint.operation("PUT", "/staff/consent-forms/<uuid:form_id>", Access.STAFF)
def update_consent_form(
    actor: Actor, form_id: UUID, body: ConsentFormRequest, now: datetime
) -> ConsentFormResponse:
    """Edit, retire or restore a consent form. A changed title or text makes a new version."""
    return operations.update_consent_form(actor, form_id, body, now)


@blueprint.operation("GET", "/staff/questionnaires", Access.STAFF, read_only=True)
def list_questionnaires(actor: Actor, query: FormListQuery) -> QuestionnairePage:
    """List questionnaires without their questions, oldest first and retired ones last."""
    return queries.list_questionnaires(actor, query)


@blueprint.operation("POST", "/staff/questionnaires", Access.STAFF, status=HTTPStatus.CREATED)
def create_questionnaire(
    actor: Actor, body: QuestionnaireRequest, now: datetime
) -> QuestionnaireResponse:
    """Publish version 1 of a questionnaire."""
    return operations.create_questionnaire(actor, body, now)


@blueprint.operation(
    "GET", "/staff/questionnaires/<uuid:questionnaire_id>", Access.STAFF, read_only=True
)
def get_questionnaire(actor: Actor, questionnaire_id: UUID) -> QuestionnaireResponse:
    """Return the current version of a questionnaire."""
    return queries.get_questionnaire(actor, questionnaire_id)


@blueprint.operation("PUT", "/staff/questionnaires/<uuid:questionnaire_id>", Access.STAFF)
def update_questionnaire(
    actor: Actor, questionnaire_id: UUID, body: QuestionnaireRequest, now: datetime
) -> QuestionnaireResponse:
    """Edit, retire or restore a questionnaire. A changed title or question makes a new version."""
    return operations.update_questionnaire(actor, questionnaire_id, body, now)


@blueprint.operation(
    "POST", "/staff/questionnaires/import", Access.STAFF, consumes="application/json"
)
def import_questionnaire() -> ImportPreview:
    """Preview a FHIR R4 Questionnaire, or a Bundle that holds one, as questions. Saves nothing."""
    content = read_json_body()
    # The conversion must not hold a database connection.
    rollback_transaction()
    return run_in_thread_pool(lambda: converter.import_questionnaire(content))
