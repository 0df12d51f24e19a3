"""The sections of a signed pre check-in: answers, consents and signature."""

import re
from datetime import date
from zoneinfo import ZoneInfo

from checkahead.checkin.models import Decision
from checkahead.checkin.schemas import (
    SubmissionRecord,
    SubmittedConsent,
    SubmittedQuestionnaire,
    SubmittedSignature,
)
from checkahead.exports.pdf.content import (
    Block,
    Drawing,
    Field,
    Heading,
    Paragraph,
    SignatureSection,
    Style,
    Subheading,
    Text,
    build_fields,
)
from checkahead.exports.pdf.visit_sections import format_timestamp
from checkahead.exports.signature import SIGNATURE_HEIGHT, STROKE_WIDTH, fit_signature
from checkahead.formatting import format_date
from checkahead.forms.questions import Question, QuestionType

QUESTION_WIDTH_FRACTION = 0.52
MAX_HEADING_LENGTH = 60
BLANK_LINES_PATTERN = re.compile(r"\n\s*\n")


def build_submission_sections(submission: SubmissionRecord, timezone: ZoneInfo) -> list[Block]:
    sections: list[Block] = []
    for questionnaire in submission.questionnaires:
        sections += build_questionnaire_section(questionnaire)
    for consent in submission.consents:
        sections += build_consent_section(consent, timezone)
    return [*sections, build_signature_section(submission.signature, timezone)]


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


def build_answer_field(question: Question, values: list[str], is_flagged: bool) -> Field:
    text = "\n".join(format_answer(question, value) for value in values)
    style = Style.STRONG
    if not values:
        text, style = "Not answered", Style.LABEL
    elif is_flagged:
        text, style = f"{text} (flagged)", Style.DANGER
    return Field(question.text, text, style, QUESTION_WIDTH_FRACTION)


def build_questionnaire_section(questionnaire: SubmittedQuestionnaire) -> list[Block]:
    values_by_id = {answer.question_id: answer.list_values() for answer in questionnaire.answers}
    section: list[Block] = [Heading(f"{questionnaire.title} · Version {questionnaire.version}")]
    for question in questionnaire.questions:
        if question.type is QuestionType.SECTION:
            section.append(Subheading(question.text))
        else:
            is_flagged = question.id in questionnaire.flagged_question_ids
            section.append(
                build_answer_field(question, values_by_id.get(question.id, []), is_flagged)
            )
    return section


def build_consent_block(block: str) -> list[Block]:
    """The first line is a heading when it is short, has no full stop and more lines follow it."""
    first_line, _, other_lines = block.partition("\n")
    if other_lines and len(first_line) <= MAX_HEADING_LENGTH and "." not in first_line:
        return [Subheading(first_line), Text(other_lines)]
    return [Paragraph(block)]


def build_consent_section(consent: SubmittedConsent, timezone: ZoneInfo) -> list[Block]:
    style = Style.SUCCESS if consent.decision is Decision.ACCEPTED else Style.DANGER
    decided_at = format_timestamp(consent.decided_at, timezone)
    section: list[Block] = [
        Heading(f"{consent.title} · Version {consent.form_version}"),
        Field("Decision", f"{consent.decision.capitalize()} on {decided_at}", style),
    ]
    for block in BLANK_LINES_PATTERN.split(consent.body):
        section += build_consent_block(block)
    return section


def build_signature_section(signature: SubmittedSignature, timezone: ZoneInfo) -> SignatureSection:
    fields = {"Signed by": signature.signer_name}
    if signature.signer_relationship:
        fields["Relationship"] = signature.signer_relationship
    fields["Signed on"] = format_timestamp(signature.signed_at, timezone)
    drawing = Drawing(fit_signature(signature.svg_path), SIGNATURE_HEIGHT, STROKE_WIDTH)
    return SignatureSection("Signature", drawing, build_fields(fields))
