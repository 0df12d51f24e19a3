from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, ForeignKeyConstraint, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from checkahead.database import Base, UuidPrimaryKey


class Decision(StrEnum):
    ACCEPTED = "accepted"
    DECLINED = "declined"


class Submission(Base):
    """One signed pre check-in. A reschedule sets `voided_at`; the signed content never changes."""

    __tablename__ = "submissions"
    __table_args__ = (
        Index(
            "uq_submissions_current",
            "appointment_id",
            unique=True,
            postgresql_where=text("voided_at IS NULL"),
        ),
        Index(None, "patient_id", "submitted_at"),
    )

    id: Mapped[UuidPrimaryKey]
    appointment_id: Mapped[UUID] = mapped_column(ForeignKey("appointments.id"), index=True)
    patient_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # The response of GET /profile at `submitted_at`.
    profile: Mapped[dict[str, Any]] = mapped_column(JSONB)
    card_front_id: Mapped[UUID | None] = mapped_column(ForeignKey("card_images.id"), index=True)
    card_back_id: Mapped[UUID | None] = mapped_column(ForeignKey("card_images.id"), index=True)
    signature_path: Mapped[str]
    signer_name: Mapped[str]
    signer_relationship: Mapped[str | None]
    submitted_at: Mapped[datetime]
    voided_at: Mapped[datetime | None]


class ConsentDecision(Base):
    __tablename__ = "consent_decisions"
    __table_args__ = (
        ForeignKeyConstraint(
            ["form_id", "form_version"],
            ["consent_form_versions.form_id", "consent_form_versions.version"],
        ),
    )

    submission_id: Mapped[UUID] = mapped_column(ForeignKey("submissions.id"), primary_key=True)
    form_id: Mapped[UUID] = mapped_column(primary_key=True)
    form_version: Mapped[int]
    decision: Mapped[Decision]


class QuestionnaireAnswers(Base):
    __tablename__ = "questionnaire_answers"
    __table_args__ = (
        ForeignKeyConstraint(
            ["questionnaire_id", "version"],
            ["questionnaire_versions.questionnaire_id", "questionnaire_versions.version"],
        ),
    )

    submission_id: Mapped[UUID] = mapped_column(ForeignKey("submissions.id"), primary_key=True)
    questionnaire_id: Mapped[UUID] = mapped_column(primary_key=True)
    version: Mapped[int]
    # Each item is {"questionId", "value"}, or {"questionId", "values"} for multiple choice.
    answers: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
