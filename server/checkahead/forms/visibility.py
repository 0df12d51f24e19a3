"""Question visibility. The app has the same function; both pass question_visibility.json."""

import operator
from collections.abc import Callable, Mapping, Sequence
from datetime import date
from decimal import Decimal
from typing import Any

from checkahead.forms.parsing import parse_date, parse_number
from checkahead.forms.questions import Condition, ConditionOperator, Question, QuestionType

COMPARISONS: dict[ConditionOperator, Callable[[Any, Any], bool]] = {
    ConditionOperator.EQUALS: operator.eq,
    ConditionOperator.GREATER_THAN: operator.gt,
    ConditionOperator.GREATER_OR_EQUAL: operator.ge,
    ConditionOperator.LESS_THAN: operator.lt,
    ConditionOperator.LESS_OR_EQUAL: operator.le,
}


def list_visible_questions(
    questions: Sequence[Question], answers: Mapping[str, str | list[str]]
) -> list[Question]:
    """Return the `questions` that `answers`, keyed by question ID, make visible.

    Questions are evaluated in order. One without conditions is visible. Otherwise all of its
    conditions must hold, or at least one when `condition_mode` is "any". A section's conditions
    hide that heading only.

    A question is unanswered when it is hidden, or its answer is absent, blank or an empty list.
    Only `notAnswered` holds for an unanswered question; `notEquals` does not.

    For multiple choice, `equals` means that the value is selected and `notEquals` that it is not.
    Numbers and dates compare by value, and no comparison holds for one that does not parse.
    Other answers compare as trimmed text, ignoring case.
    """
    question_types = {question.id: question.type for question in questions}
    visible_values: dict[str, list[str]] = {}
    for question in questions:
        results = [
            evaluate_condition(
                condition,
                question_types[condition.question_id],
                visible_values.get(condition.question_id, []),
            )
            for condition in question.conditions
        ]
        combine_results = any if question.condition_mode == "any" else all
        if not results or combine_results(results):
            answer = answers.get(question.id, [])
            values = [answer] if isinstance(answer, str) else answer
            visible_values[question.id] = [value for value in values if value.strip()]
    return [question for question in questions if question.id in visible_values]


def evaluate_condition(condition: Condition, source_type: QuestionType, values: list[str]) -> bool:
    if condition.operator is ConditionOperator.NOT_ANSWERED:
        return not values
    if condition.operator is ConditionOperator.ANSWERED:
        return bool(values)
    try:
        expected = parse_operand(source_type, condition.value or "")
        operands = [parse_operand(source_type, value) for value in values]
    except ValueError:
        return False
    if condition.operator is ConditionOperator.NOT_EQUALS:
        return bool(operands) and expected not in operands
    return any(COMPARISONS[condition.operator](operand, expected) for operand in operands)


def parse_operand(question_type: QuestionType, value: str) -> Decimal | date | str:
    match question_type:
        case QuestionType.NUMBER:
            return parse_number(value)
        case QuestionType.DATE:
            return parse_date(value)
        case _:
            return value.strip().lower()
