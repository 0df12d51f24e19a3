import pytest

from checkahead.forms.visibility import list_visible_questions
from tests.support.fhir_import import (
    CODED_OPTIONS,
    build_extension,
    build_item,
    import_items,
    list_link_ids,
)

SOURCES = (build_item("a", "boolean"), build_item("b", "boolean"))
IF_A = {"question": "a", "operator": "=", "answerBoolean": True}
IF_B = IF_A | {"question": "b"}
IF_MISSING = IF_A | {"question": "missing"}
IF_A_OR_B = {"enableWhen": [IF_A, IF_B], "enableBehavior": "any"}


def is_target_visible(preview, **answers):
    """`answers` is keyed by linkId."""
    values = {question.id: answers.get(question.link_id, "") for question in preview.questions}
    return "target" in list_link_ids(list_visible_questions(preview.questions, values))


@pytest.mark.parametrize(
    ("source", "operator", "answer", "showing_value", "hiding_value"),
    [
        ({"type": "boolean"}, "=", {"answerBoolean": False}, "no", "yes"),
        ({"type": "string"}, "exists", {"answerBoolean": True}, "Latex", ""),
        ({"type": "string"}, "exists", {"answerBoolean": False}, "", "Latex"),
        ({"type": "integer"}, ">", {"answerInteger": 0}, "1", "0"),
        ({"type": "decimal"}, ">=", {"answerDecimal": 37.5}, "37.5", "37.4"),
        ({"type": "date"}, "<", {"answerDate": "2020-01-01"}, "2019-12-31", "2020-01-01"),
        (
            {"answerOption": CODED_OPTIONS},
            "!=",
            {"answerCoding": {"code": "never"}},
            "Often",
            "Never",
        ),
    ],
)
def test_enable_when_becomes_a_condition(source, operator, answer, showing_value, hiding_value):
    enable_when = [{"question": "a", "operator": operator, **answer}]

    preview = import_items(build_item("a") | source, build_item("target", enableWhen=enable_when))

    assert is_target_visible(preview, a=showing_value)
    assert not is_target_visible(preview, a=hiding_value)


@pytest.mark.parametrize(("behavior", "expected"), [("any", True), ("all", False)])
def test_enable_behavior_becomes_the_condition_mode(behavior, expected):
    target = build_item("target", enableWhen=[IF_A, IF_B], enableBehavior=behavior)

    assert is_target_visible(import_items(*SOURCES, target), a="yes", b="no") is expected


@pytest.mark.parametrize(
    ("answers", "expected"),
    [({"a": "yes", "b": "yes"}, True), ({"a": "yes"}, False), ({"b": "yes"}, False)],
)
def test_group_passes_its_condition_down(answers, expected):
    target = build_item("target", enableWhen=[IF_B])
    group = build_item("group", "group", enableWhen=[IF_A], item=[target])

    assert is_target_visible(import_items(*SOURCES, group), **answers) is expected


@pytest.mark.parametrize(
    ("child_type", "parent_value", "expected"),
    [("string", "", False), ("string", "Latex", True), ("display", "", True)],
)
def test_only_help_text_shows_under_an_unanswered_question(child_type, parent_value, expected):
    preview = import_items(build_item("a", item=[build_item("target", child_type)]))

    assert is_target_visible(preview, a=parent_value) is expected


def test_follow_up_inside_an_any_group_needs_no_warning():
    target = build_item("target", enableWhen=[IF_A | {"question": "sibling"}])
    children = [build_item("sibling", "boolean"), target]

    preview = import_items(*SOURCES, build_item("group", "group", item=children, **IF_A_OR_B))

    assert preview.warnings == []


def test_independent_rule_inside_an_any_group_has_a_warning():
    target = build_item("target", enableWhen=[IF_A | {"question": "c"}])
    group = build_item("group", "group", item=[target], **IF_A_OR_B)

    preview = import_items(*SOURCES, build_item("c", "boolean"), group)

    assert list_link_ids(preview.warnings) == ["target"]


@pytest.mark.parametrize(
    "elements",
    [
        {"enableWhen": [IF_MISSING]},
        {"enableWhen": [IF_A | {"question": "later"}]},
        {"enableWhen": [{"question": "a", "operator": "=", "answerCoding": {"code": "unknown"}}]},
        {"enableWhen": [IF_A, IF_MISSING], "enableBehavior": "any"},
        {"extension": [build_extension("sdc-questionnaire-enableWhenExpression")]},
    ],
)
def test_question_with_a_dropped_condition_is_shown_optional_and_reported(elements):
    target = build_item("target", required=True, **elements)

    preview = import_items(*SOURCES, target, build_item("later", "boolean"))

    assert is_target_visible(preview)
    assert not preview.questions[2].required
    assert list_link_ids(preview.warnings) == ["target"]


def test_not_equals_on_an_optional_question_has_a_warning():
    target = build_item("target", enableWhen=[IF_A | {"operator": "!="}])

    [warning] = import_items(*SOURCES, target).warnings

    assert "left blank" in warning.reason
