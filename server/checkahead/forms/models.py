from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Uuid
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from checkahead.database import Base, UuidPrimaryKey


class Audience(StrEnum):
    """The visits that a questionnaire applies to."""

    ALL_VISITS = "all"
    FIRST_VISIT = "firstVisit"
    PROVIDERS = "providers"


class VersionedForm:
    """The columns of a form's stable identity. Its content is in immutable version rows."""

    id: Mapped[UuidPrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"), index=True)
    current_version: Mapped[int] = mapped_column(default=1)
    active: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]


class ConsentForm(VersionedForm, Base):
    __tablename__ = "consent_forms"


class ConsentFormVersion(Base):
    __tablename__ = "consent_form_versions"

    form_id: Mapped[UUID] = mapped_column(ForeignKey("consent_forms.id"), primary_key=True)
    version: Mapped[int] = mapped_column(primary_key=True)
    title: Mapped[str]
    body: Mapped[str]
    created_at: Mapped[datetime]


class Questionnaire(VersionedForm, Base):
    __tablename__ = "questionnaires"

    audience: Mapped[Audience] = mapped_column(default=Audience.ALL_VISITS)
    provider_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)


class QuestionnaireVersion(Base):
    __tablename__ = "questionnaire_versions"

    questionnaire_id: Mapped[UUID] = mapped_column(
        ForeignKey("questionnaires.id"), primary_key=True
    )
    version: Mapped[int] = mapped_column(primary_key=True)
    title: Mapped[str]
    # The questions in their API shape, with camelCase keys.
    questions: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    # The canonical URL of the FHIR Questionnaire that this version was imported from.
    source_url: Mapped[str | None]
    created_at: Mapped[datetime]
