"""Conversion of `enableWhen` to conditions.

A rule that cannot be expressed is widened, never narrowed, so no patient misses a question.
"""

from collections.abc import Mapping
from dataclasses import dataclass, replace

from checkahead.forms.fhir_import.resources import FhirCoding, FhirEnableWhen, FhirItem
from checkahead.forms.question_rules import normalize_condition
from checkahead.forms.questions import (
    MAX_CONDITION_COUNT,
    Condition,
    ConditionMode,
    ConditionOperator,
    Question,
)

OPERATORS = {
    "=": ConditionOperator.EQUALS,
    "!=": ConditionOperator.NOT_EQUALS,
    ">": ConditionOperator.GREATER_THAN,
    ">=": ConditionOperator.GREATER_OR_EQUAL,
    "<": ConditionOperator.LESS_THAN,
    "<=": ConditionOperator.LESS_OR_EQUAL,
}


@dataclass(frozen=True)
class VisibilityRule:
    """`is_widened` means that the rule also holds in cases where the FHIR item is disabled."""

    conditions: tuple[Condition, ...] = ()
    mode: ConditionMode = "all"
    is_widened: bool = False


def convert_enable_when(item: FhirItem, sources: Mapping[str, Question]) -> VisibilityRule:
    """`sources` holds the questions imported before `item`, keyed by linkId."""
    converted = [convert_condition(entry, sources) for entry in item.enable_when]
    conditions = tuple(condition for condition in converted if condition)
    is_incomplete = len(conditions) < len(converted)
    is_widened = is_incomplete or item.has_extension("sdc-questionnaire-enableWhenExpression")
    if item.enable_behavior != "any" or len(converted) < 2:
        return VisibilityRule(conditions, "all", is_widened)
    if is_incomplete:
        # Removing one alternative would narrow the rule.
        return VisibilityRule(is_widened=True)
    return VisibilityRule(conditions, "any", is_widened)


def convert_condition(entry: FhirEnableWhen, sources: Mapping[str, Question]) -> Condition | None:
    source = sources.get(entry.question)
    operator = convert_operator(entry)
    if source is None or operator is None:
        return None
    value = convert_expected_answer(entry, source)
    condition = Condition(question_id=source.id, operator=operator, value=value)
    try:
        return normalize_condition(condition, {source.id: source})
    except ValueError:
        return None


def convert_operator(entry: FhirEnableWhen) -> ConditionOperator | None:
    if entry.operator != "exists":
        return OPERATORS.get(entry.operator)
    if entry.answer_boolean is False:
        return ConditionOperator.NOT_ANSWERED
    return ConditionOperator.ANSWERED


def convert_expected_answer(entry: FhirEnableWhen, source: Question) -> str | None:
    if entry.answer_boolean is not None:
        return "yes" if entry.answer_boolean else "no"
    if entry.answer_coding:
        return find_option(source, entry.answer_coding)
    return entry.answer_string or entry.answer_integer or entry.answer_decimal or entry.answer_date


def find_option(source: Question, expected: FhirCoding) -> str | None:
    for option, coding in source.option_codings.items():
        is_other_system = expected.system and coding.system and expected.system != coding.system
        if coding.code == expected.code and not is_other_system:
            return option
    return None


def build_answered_rule(question: Question) -> VisibilityRule:
    condition = Condition(question_id=question.id, operator=ConditionOperator.ANSWERED)
    return VisibilityRule((condition,))


def combine_rules(
    inherited: VisibilityRule, own: VisibilityRule, questions: Mapping[str, Question]
) -> VisibilityRule:
    """Return a rule that holds when both rules do. `questions` is keyed by question ID."""
    is_widened = inherited.is_widened or own.is_widened
    if not own.conditions:
        return replace(inherited, is_widened=is_widened)
    if not inherited.conditions or implies_rule(own, inherited, questions):
        return replace(own, is_widened=is_widened)
    conditions = inherited.conditions + own.conditions
    if inherited.mode == own.mode == "all" and len(conditions) <= MAX_CONDITION_COUNT:
        return VisibilityRule(conditions, "all", is_widened)
    return replace(own, is_widened=True)


def implies_rule(
    own: VisibilityRule, inherited: VisibilityRule, questions: Mapping[str, Question]
) -> bool:
    """Return whether `own` needs an answer that can only be given while `inherited` holds."""
    results = [
        condition.operator is not ConditionOperator.NOT_ANSWERED
        and is_implied_by_answer(inherited, questions[condition.question_id])
        for condition in own.conditions
    ]
    return all(results) if own.mode == "any" else any(results)


def is_implied_by_answer(rule: VisibilityRule, source: Question) -> bool:
    source_rule = VisibilityRule(tuple(source.conditions), source.condition_mode, rule.is_widened)
    return rule in (source_rule, build_answered_rule(source))
