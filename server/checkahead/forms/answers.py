"""Validation of answers against questions. A ValueError holds text for the app's user."""

from collections.abc import Sequence
from contextlib import suppress

from checkahead.forms.parsing import parse_date, parse_number
from checkahead.forms.questions import (
    MAX_ANSWER_LENGTH,
    Answer,
    Question,
    QuestionType,
    list_selectable_answers,
)
from checkahead.forms.visibility import list_visible_questions
from checkahead.web.schemas import normalize_text

ANSWER_PROMPTS = {
    QuestionType.TEXT: "Please type an answer.",
    QuestionType.YES_NO: "Please choose Yes or No.",
    QuestionType.CHOICE: "Please choose one of the options.",
    QuestionType.MULTIPLE_CHOICE: "Please choose from the options.",
    QuestionType.NUMBER: "Please enter a number.",
    QuestionType.DATE: "Please enter a date.",
    QuestionType.SECTION: "A heading can't have an answer.",
}


def validate_answers(
    questions: Sequence[Question], answers: Sequence[Answer]
) -> tuple[list[Answer], dict[str, str]]:
    """Return the normalized answers to the visible `questions`, and errors keyed by question ID."""
    question_ids = {question.id for question in questions}
    values_by_id: dict[str, list[str]] = {}
    errors = {}
    for answer in answers:
        if answer.question_id not in question_ids:
            errors[answer.question_id] = "This question is not on the form."
        elif answer.question_id in values_by_id:
            errors[answer.question_id] = "This question was answered twice."
        elif any(len(value) > MAX_ANSWER_LENGTH for value in answer.list_values()):
            errors[answer.question_id] = f"Use at most {MAX_ANSWER_LENGTH:,} characters."
        else:
            values_by_id[answer.question_id] = answer.list_values()

    normalized_answers = []
    for question in list_visible_questions(questions, values_by_id):
        if values := values_by_id.get(question.id):
            try:
                normalized_answers.append(normalize_answer(question, values))
            except ValueError as error:
                errors[question.id] = str(error)
        elif question.required:
            errors.setdefault(question.id, f"Required. {ANSWER_PROMPTS[question.type]}")
    return normalized_answers, errors


def normalize_answer(question: Question, values: Sequence[str]) -> Answer:
    """Return the stored form of the non-empty `values`."""
    normalized_values = {normalize_answer_value(question, value) for value in values}
    if question.type is QuestionType.MULTIPLE_CHOICE:
        selected_options = [option for option in question.options if option in normalized_values]
        return Answer(question_id=question.id, values=selected_options)
    if len(normalized_values) > 1:
        raise ValueError("Please give only one answer.")
    return Answer(question_id=question.id, value=normalized_values.pop())


def normalize_answer_value(question: Question, value: str) -> str:
    value = normalize_text(value)
    match question.type:
        case QuestionType.TEXT:
            return value
        case QuestionType.NUMBER:
            return normalize_number(value, question.is_integer)
        case QuestionType.DATE:
            return parse_date(value).isoformat()
        case _:
            return match_selectable_answer(question, value)


def normalize_number(value: str, is_integer: bool) -> str:
    number = parse_number(value)
    if number == int(number):
        return str(int(number))
    if is_integer:
        raise ValueError("Enter a whole number.")
    return f"{number.normalize():f}"


def match_selectable_answer(question: Question, value: str) -> str:
    for selectable_answer in list_selectable_answers(question):
        if selectable_answer.lower() == value.lower():
            return selectable_answer
    raise ValueError(ANSWER_PROMPTS[question.type])


def list_flagged_question_ids(
    questions: Sequence[Question], answers: Sequence[Answer]
) -> list[str]:
    flagged_answers = {question.id: set(question.flagged_answers) for question in questions}
    return [
        answer.question_id
        for answer in answers
        if flagged_answers[answer.question_id].intersection(answer.list_values())
    ]


def list_carried_answers(
    questions: Sequence[Question], previous_answers: Sequence[Answer]
) -> list[Answer]:
    """Return the `previous_answers` that carry over and that the current `questions` accept."""
    carried_questions = {question.id: question for question in questions if question.carry_over}
    carried_answers = []
    for answer in previous_answers:
        if question := carried_questions.get(answer.question_id):
            with suppress(ValueError):
                carried_answers.append(normalize_answer(question, answer.list_values()))
    return carried_answers
