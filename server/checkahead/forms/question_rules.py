"""The rules that a list of questions must meet to be published."""

from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager

from checkahead.errors import InvalidInputError
from checkahead.forms.answers import normalize_answer_value
from checkahead.forms.questions import (
    EQUALITY_OPERATORS,
    OPTION_TYPES,
    ORDERED_TYPES,
    PRESENCE_OPERATORS,
    Condition,
    Question,
    QuestionType,
    list_selectable_answers,
)


def normalize_questions(questions: Sequence[Question]) -> list[Question]:
    """Return `questions` in their stored form, or raise InvalidInputError keyed by dotted path."""
    errors: dict[str, str] = {}
    earlier_questions: dict[str, Question] = {}
    for index, question in enumerate(map(clear_inapplicable_fields, questions)):
        path = f"questions.{index}"
        if question.id in earlier_questions:
            errors[f"{path}.id"] = "Another question already has this ID."
        with collect_error(errors, f"{path}.options"):
            check_options(question)
        with collect_error(errors, f"{path}.flaggedAnswers"):
            question.flagged_answers = normalize_flagged_answers(question)
        with collect_error(errors, f"{path}.conditions"):
            question.conditions = [
                normalize_condition(condition, earlier_questions)
                for condition in question.conditions
            ]
        earlier_questions[question.id] = question
    if errors:
        raise InvalidInputError(errors)
    return list(earlier_questions.values())


@contextmanager
def collect_error(errors: dict[str, str], field_path: str) -> Iterator[None]:
    """Store the message of a ValueError raised inside the block as `errors[field_path]`."""
    try:
        yield
    except ValueError as error:
        errors[field_path] = str(error)


def clear_inapplicable_fields(question: Question) -> Question:
    """Return a copy without the values that remain after staff change a type or an option."""
    is_answerable = question.type is not QuestionType.SECTION
    options = question.options if question.type in OPTION_TYPES else []
    codings = question.option_codings
    return question.model_copy(
        update={
            "options": options,
            "option_codings": {option: codings[option] for option in options if option in codings},
            "required": question.required and is_answerable,
            "carry_over": question.carry_over and is_answerable,
            "is_integer": question.is_integer and question.type is QuestionType.NUMBER,
        }
    )


def check_options(question: Question) -> None:
    if question.type in OPTION_TYPES and not question.options:
        raise ValueError("Add at least one option.")
    if len({option.lower() for option in question.options}) < len(question.options):
        raise ValueError("Two options are the same. Change or remove one.")


def normalize_flagged_answers(question: Question) -> list[str]:
    flagged_answers = {answer.lower() for answer in question.flagged_answers}
    selectable_answers = list_selectable_answers(question)
    matches = [answer for answer in selectable_answers if answer.lower() in flagged_answers]
    if len(matches) < len(flagged_answers):
        raise ValueError("Only this question's own options can raise a flag.")
    return matches


def normalize_condition(
    condition: Condition, earlier_questions: Mapping[str, Question]
) -> Condition:
    source = earlier_questions.get(condition.question_id)
    if source is None or source.type is QuestionType.SECTION:
        raise ValueError("A question can only depend on a question above it.")
    if condition.operator in PRESENCE_OPERATORS:
        return condition.model_copy(update={"value": None})
    if condition.operator not in EQUALITY_OPERATORS and source.type not in ORDERED_TYPES:
        raise ValueError("Only numbers and dates can be compared as more or less.")
    if not condition.value:
        raise ValueError("Choose the answer that this question depends on.")
    try:
        value = normalize_answer_value(source, condition.value)
    except ValueError as error:
        raise ValueError(f"“{condition.value}” is not a possible answer. {error}") from None
    return condition.model_copy(update={"value": value})


def reuse_question_ids(
    questions: Sequence[Question], previous_questions: Sequence[Question]
) -> list[Question]:
    """Give a question sent without `id` the ID of a previous question with its text and type."""
    sent_ids = {question.id for question in questions}
    unclaimed_ids: dict[tuple[str, QuestionType], list[str]] = {}
    for previous in previous_questions:
        if previous.id not in sent_ids:
            unclaimed_ids.setdefault((previous.text, previous.type), []).append(previous.id)

    identified_questions = []
    for question in questions:
        candidate_ids = unclaimed_ids.get((question.text, question.type))
        if candidate_ids and "id" not in question.model_fields_set:
            question = question.model_copy(update={"id": candidate_ids.pop(0)})
        identified_questions.append(question)
    return identified_questions
