from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from checkahead.forms.models import Audience
from checkahead.forms.questions import MAX_QUESTION_COUNT, Question, Url
from checkahead.web.pagination import Page, PageQuery
from checkahead.web.schemas import ApiModel, ResponseModel, Text

MAX_TITLE_LENGTH = 200
MAX_CONSENT_LENGTH = 50_000
MAX_AUDIENCE_PROVIDER_COUNT = 200


class FormListQuery(PageQuery):
    active: bool | None = None


class FormRequest(ApiModel):
    title: Annotated[Text, Field(min_length=1, max_length=MAX_TITLE_LENGTH)]
    active: bool | None = None
    expected_version: int | None = None


class ConsentFormRequest(FormRequest):
    """A new form is active by default. An update that omits `active` keeps its value."""

    body: Annotated[Text, Field(min_length=1, max_length=MAX_CONSENT_LENGTH)]


class QuestionnaireRequest(FormRequest):
    """An update that omits `active`, `audience`, `providerIds` or `sourceUrl` keeps its value."""

    questions: Annotated[list[Question], Field(min_length=1, max_length=MAX_QUESTION_COUNT)]
    audience: Audience | None = None
    provider_ids: Annotated[list[UUID], Field(max_length=MAX_AUDIENCE_PROVIDER_COUNT)] | None = None
    source_url: Url | None = None


class FormSummary(ResponseModel):
    id: UUID
    version: int
    title: str
    active: bool
    created_at: datetime
    updated_at: datetime


class ConsentFormResponse(FormSummary):
    body: str


class ConsentFormPage(Page[FormSummary]):
    pass


class QuestionnaireSummary(FormSummary):
    audience: Audience
    provider_ids: list[UUID]
    source_url: str | None
    question_count: int = Field(description="Section headings are not counted.")


class QuestionnaireResponse(QuestionnaireSummary):
    questions: list[Question]


class QuestionnairePage(Page[QuestionnaireSummary]):
    pass


class ImportNotice(ResponseModel):
    link_id: str
    text: str
    reason: str


class ImportPreview(ResponseModel):
    """`warnings` are about items that were imported with a change."""

    title: str
    source_url: str | None
    questions: list[Question]
    skipped_items: list[ImportNotice]
    warnings: list[ImportNotice]
