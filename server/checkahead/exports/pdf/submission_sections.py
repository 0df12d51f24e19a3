"""The sections of a signed pre check-in: answers, consents and signature."""

import re
from datetime import date
from zoneinfo import ZoneInfo

from reportlab.platypus import CondPageBreak, Flowable

from checkahead.checkin.models import Decision
from checkahead.checkin.schemas import (
    SubmissionRecord,
    SubmittedConsent,
    SubmittedQuestionnaire,
    SubmittedSignature,
)
from checkahead.exports.pdf import theme
from checkahead.exports.pdf.blocks import (
    build_field,
    build_fields,
    build_heading,
    build_paragraph,
    build_subheading,
    format_timestamp,
)
from checkahead.exports.pdf.flowables import Cell, SignatureDrawing, TextRow
from checkahead.formatting import format_date
from checkahead.forms.questions import Question, QuestionType

QUESTION_WIDTH_FRACTION = 0.52
MAX_HEADING_LENGTH = 60
BLANK_LINES_PATTERN = re.compile(r"\n\s*\n")


def build_submission_sections(submission: SubmissionRecord, timezone: ZoneInfo) -> list[Flowable]:
    sections: list[Flowable] = []
    for questionnaire in submission.questionnaires:
        sections += build_questionnaire_section(questionnaire)
    for consent in submission.consents:
        sections += build_consent_section(consent, timezone)
    return sections + build_signature_section(submission.signature, timezone)


def format_answer(question: Question, value: str) -> str:
    match question.type:
        case QuestionType.YES_NO:
            return value.capitalize()
        case QuestionType.DATE:
            return format_date(date.fromisoformat(value))
        case QuestionType.MULTIPLE_CHOICE:
            return f"• {value}"
        case _:
            return value


def build_answer_row(question: Question, values: list[str], is_flagged: bool) -> TextRow:
    text = "\n".join(format_answer(question, value) for value in values)
    style = theme.STRONG_STYLE
    if not values:
        text, style = "Not answered", theme.LABEL_STYLE
    elif is_flagged:
        text, style = f"{text} (flagged)", theme.DANGER_STYLE
    return build_field(question.text, text, style, QUESTION_WIDTH_FRACTION)


def build_questionnaire_section(questionnaire: SubmittedQuestionnaire) -> list[Flowable]:
    values_by_id = {answer.question_id: answer.list_values() for answer in questionnaire.answers}
    section = build_heading(f"{questionnaire.title} · Version {questionnaire.version}")
    for question in questionnaire.questions:
        if question.type is QuestionType.SECTION:
            section += build_subheading(question.text)
        else:
            is_flagged = question.id in questionnaire.flagged_question_ids
            section.append(
                build_answer_row(question, values_by_id.get(question.id, []), is_flagged)
            )
    return section


def build_consent_block(block: str) -> list[Flowable]:
    """The first line is a heading when it is short, has no full stop and more lines follow it."""
    first_line, _, other_lines = block.partition("\n")
    if other_lines and len(first_line) <= MAX_HEADING_LENGTH and "." not in first_line:
        return [*build_subheading(first_line), TextRow(Cell(other_lines))]
    return [build_paragraph(block)]


def build_consent_section(consent: SubmittedConsent, timezone: ZoneInfo) -> list[Flowable]:
    style = theme.SUCCESS_STYLE if consent.decision is Decision.ACCEPTED else theme.DANGER_STYLE
    decided_at = format_timestamp(consent.decided_at, timezone)
    section = build_heading(f"{consent.title} · Version {consent.form_version}")
    section.append(
        build_field("Decision", f"{consent.decision.capitalize()} on {decided_at}", style)
    )
    for block in BLANK_LINES_PATTERN.split(consent.body):
        section += build_consent_block(block)
    return section


def build_signature_section(signature: SubmittedSignature, timezone: ZoneInfo) -> list[Flowable]:
    fields = {"Signed by": signature.signer_name}
    if signature.signer_relationship:
        fields["Relationship"] = signature.signer_relationship
    fields["Signed on"] = format_timestamp(signature.signed_at, timezone)
    drawing = SignatureDrawing(signature.svg_path)
    section = [*build_heading("Signature"), drawing, *build_fields(fields)]
    for flowable in section:
        flowable.keepWithNext = not isinstance(flowable, CondPageBreak)
    return section
