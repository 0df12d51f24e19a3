"""Conversion of one FHIR item, apart from its conditions and its children."""

import re

from checkahead.forms.fhir_import.resources import FhirCoding, FhirItem
from checkahead.forms.questions import (
    MAX_QUESTION_LENGTH,
    OPTION_TYPES,
    Coding,
    Question,
    QuestionType,
)

# The question type of an item that has no options.
QUESTION_TYPES = {
    "group": QuestionType.SECTION,
    "display": QuestionType.SECTION,
    "boolean": QuestionType.YES_NO,
    "integer": QuestionType.NUMBER,
    "decimal": QuestionType.NUMBER,
    "date": QuestionType.DATE,
    "dateTime": QuestionType.DATE,
    "string": QuestionType.TEXT,
    "text": QuestionType.TEXT,
    "url": QuestionType.TEXT,
    "time": QuestionType.TEXT,
    "quantity": QuestionType.TEXT,
    "choice": QuestionType.TEXT,
    "open-choice": QuestionType.TEXT,
}
UNSUPPORTED_TYPE_REASONS = {
    "attachment": "It asks for a file, and patients can't attach files to a questionnaire.",
    "reference": "It picks a record from another system. To ask it, add a text question.",
}
MISSING_OPTIONS_WARNING = "Its options are not listed in this file, so patients type their answer."
TYPE_WARNINGS = {
    "dateTime": "It asks for a date and a time. Patients give only the date.",
    "time": "It asks for a time of day. Patients type it as text.",
    "quantity": "It asks for an amount and its unit. Patients type both as text.",
    "choice": MISSING_OPTIONS_WARNING,
    "open-choice": MISSING_OPTIONS_WARNING,
}
# A question, or text that addresses the patient, asks for a score that they got elsewhere.
PATIENT_PROMPT_PATTERN = re.compile(r"\?|\byour?\b", re.IGNORECASE)
CALCULATION_EXTENSIONS = ("sdc-questionnaire-calculatedExpression", "cqf-calculatedValue")
ANSWER_LIMIT_EXTENSIONS = (
    "minValue",
    "maxValue",
    "minLength",
    "maxDecimalPlaces",
    "regex",
    "questionnaire-minOccurs",
    "questionnaire-maxOccurs",
    "questionnaire-constraint",
)


def find_subtree_skip_reason(item: FhirItem) -> str | None:
    """Return why neither `item` nor any item inside it is imported."""
    if item.has_extension("questionnaire-hidden"):
        return "The form hides it from patients."
    if item.type == "group" and item.read_only:
        return "This part of the form is read-only, so patients don't fill it in."
    return None


def find_skip_reason(item: FhirItem) -> str | None:
    """Return why `item` itself is not imported."""
    if item.has_extension(*CALCULATION_EXTENSIONS):
        return "It is calculated from other answers, so patients don't fill it in."
    if item.read_only and item.type != "display":
        return "It is read-only, so patients don't fill it in."
    if is_total_score(item):
        return "It looks like a total score, so patients skip it. To ask it, add a number question."
    if item.type not in QUESTION_TYPES:
        default_reason = f"Its type of answer ({item.type or 'none given'}) is not supported."
        return UNSUPPORTED_TYPE_REASONS.get(item.type, default_reason)
    if item.type == "group" and not any(has_importable_item(child) for child in item.item):
        return "It is a section with nothing in it that could be imported."
    if not item.label and item.type == "group":
        return "It is a section with no heading. Its questions appear without one."
    if not item.label:
        return "It has no text to show."
    if len(item.label) > MAX_QUESTION_LENGTH:
        return f"Its text is longer than the limit of {MAX_QUESTION_LENGTH:,} characters."
    return None


def has_importable_item(item: FhirItem) -> bool:
    """Return whether `item` or an item inside it is imported. Groups themselves do not count."""
    if find_subtree_skip_reason(item):
        return False
    if item.type != "group" and not find_skip_reason(item):
        return True
    return any(has_importable_item(child) for child in item.item)


def is_total_score(item: FhirItem) -> bool:
    """Published scales, such as US Core's PHQ-9, do not mark their total as calculated."""
    names = " ".join([item.text, *(coding.display for coding in item.code)])
    words = re.findall(r"\w+", names.lower())
    is_total = item.type in ("integer", "decimal") and "total" in words and "score" in words
    return is_total and not PATIENT_PROMPT_PATTERN.search(item.text)


def build_question(item: FhirItem, options: list[FhirCoding]) -> Question:
    question_type = QUESTION_TYPES[item.type]
    unique_options: dict[str, FhirCoding] = {}
    for option in options:
        if option.label:
            unique_options.setdefault(option.label.lower(), option)
    if unique_options and question_type not in (QuestionType.SECTION, QuestionType.YES_NO):
        question_type = QuestionType.MULTIPLE_CHOICE if item.repeats else QuestionType.CHOICE
    return Question(
        text=item.label,
        type=question_type,
        options=[option.label for option in unique_options.values()],
        required=item.required,
        is_integer=item.type == "integer",
        link_id=item.link_id or None,
        codes=[build_coding(coding) for coding in item.code if coding.code],
        option_codings={
            option.label: build_coding(option) for option in unique_options.values() if option.code
        },
    )


def build_coding(coding: FhirCoding) -> Coding:
    return Coding(system=coding.system or None, code=coding.code, display=coding.display or None)


def list_conversion_warnings(
    item: FhirItem, options: list[FhirCoding], question: Question
) -> list[str]:
    """Describe each way in which `question` asks for something other than `item` does."""
    warnings = []
    if question.type not in OPTION_TYPES and item.type in TYPE_WARNINGS:
        warnings.append(TYPE_WARNINGS[item.type])
    if question.type in OPTION_TYPES and item.type == "open-choice":
        warnings.append("Patients choose from the options, and can't type an answer of their own.")
    if len(question.options) < len(options):
        warnings.append("Options with no text, or the same text as another, were left out.")
    if item.repeats and question.type is not QuestionType.MULTIPLE_CHOICE:
        warnings.append("The form lets it be filled in several times. Patients are asked once.")
    if item.initial or any(option.initial_selected for option in item.answer_option):
        warnings.append("The form suggests an answer. Patients start with it blank.")
    if item.max_length or item.has_extension(*ANSWER_LIMIT_EXTENSIONS):
        warnings.append("The form limits the answer's range, length or format. That isn't checked.")
    return warnings
