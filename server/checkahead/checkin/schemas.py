import re
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field

from checkahead.appointments.tokens import INVALID_TOKEN_MESSAGE, TOKEN_ALPHABET, TOKEN_LENGTH
from checkahead.checkin.models import Decision
from checkahead.forms.questions import (
    MAX_QUESTION_COUNT,
    Answer,
    PatientQuestion,
    Question,
    UncheckedText,
)
from checkahead.patients.schemas import ProfileResponse
from checkahead.versions import VersionedRequest
from checkahead.web.pagination import Page
from checkahead.web.schemas import ApiModel, Line, ResponseModel

MAX_FORM_COUNT = 1000
TOKEN_PATTERN = re.compile(f"[{TOKEN_ALPHABET}]{{{TOKEN_LENGTH}}}")


class PrecheckinQuestionnaire(ResponseModel):
    id: UUID
    version: int
    title: str
    questions: list[PatientQuestion]
    previous_answers: list[Answer]


class PrecheckinConsentForm(ResponseModel):
    id: UUID
    version: int
    title: str
    body: str


class PrecheckinForms(ResponseModel):
    questionnaires: list[PrecheckinQuestionnaire]
    consent_forms: list[PrecheckinConsentForm]
    requires_guardian: bool


class AnswersRequest(ApiModel):
    questionnaire_id: UUID
    version: int
    answers: list[Answer] = Field(default_factory=list, max_length=MAX_QUESTION_COUNT)


class DecisionRequest(ApiModel):
    form_id: UUID
    form_version: int
    decision: Decision | None = None


class SignatureRequest(ApiModel):
    """A patient under 18 needs both signer fields. Otherwise the signer defaults to the patient."""

    svg_path: UncheckedText = ""
    signer_name: UncheckedText | None = None
    signer_relationship: UncheckedText | None = None


class Signer(ApiModel):
    signer_name: Annotated[Line, Field(min_length=1, max_length=200)]
    signer_relationship: Annotated[Line, Field(min_length=1, max_length=100)] | None


class PrecheckinRequest(VersionedRequest):
    questionnaires: list[AnswersRequest] = Field(default_factory=list, max_length=MAX_FORM_COUNT)
    consents: list[DecisionRequest] = Field(default_factory=list, max_length=MAX_FORM_COUNT)
    signature: SignatureRequest


class SubmittedQuestionnaire(ResponseModel):
    """`questions` are those that were shown. Flags are empty in a patient's copy."""

    id: UUID
    version: int
    title: str
    source_url: str | None
    questions: list[Question]
    answers: list[Answer]
    flagged_question_ids: list[str]


class SubmittedConsent(ResponseModel):
    form_id: UUID
    form_version: int
    title: str
    body: str
    decision: Decision
    decided_at: datetime


class SubmittedSignature(ResponseModel):
    svg_path: str
    signer_name: str
    signer_relationship: str | None
    signed_at: datetime


class SubmissionSummary(ResponseModel):
    id: UUID
    appointment_id: UUID
    submitted_at: datetime
    voided_at: datetime | None


class SubmissionPage(Page[SubmissionSummary]):
    pass


class SubmissionRecord(SubmissionSummary):
    patient_id: UUID
    profile: ProfileResponse
    card_front_id: UUID | None
    card_back_id: UUID | None
    questionnaires: list[SubmittedQuestionnaire]
    consents: list[SubmittedConsent]
    signature: SubmittedSignature


def normalize_token(value: object) -> str:
    """A camera reads any code in view. A malformed one gets the response of an unknown token."""
    if not isinstance(value, str) or not TOKEN_PATTERN.fullmatch(value.strip()):
        raise ValueError(INVALID_TOKEN_MESSAGE)
    return value.strip()


class ScanRequest(ApiModel):
    token: Annotated[str, BeforeValidator(normalize_token)]


class ScanResponse(ResponseModel):
    """A kiosk gets the first name with the last name's initial, and no `appointmentId`."""

    appointment_id: UUID | None
    patient_name: str
    provider_name: str
    location_name: str
    scheduled_at: datetime
    arrived_at: datetime
    is_other_day: bool
    is_other_location: bool
