import pytest

from checkahead.forms.questions import Coding
from tests.support.fhir_import import (
    CODED_OPTIONS,
    NEVER,
    OFTEN,
    SYSTEM,
    build_extension,
    build_fhir_questionnaire,
    build_item,
    import_items,
    import_resource,
    list_link_ids,
    wrap_in_bundle,
)

VALUE_SET = {"resourceType": "ValueSet", "id": "frequency", "url": "https://forms.example/set"}
LISTED_CONCEPTS = {"system": SYSTEM, "concept": [NEVER, OFTEN]}
CODE_SYSTEM = {"resourceType": "CodeSystem", "url": SYSTEM, "concept": [NEVER, OFTEN]}
HIDDEN = build_extension("questionnaire-hidden", valueBoolean=True)


def import_value_set(definition):
    item = build_item("a", "choice", answerValueSet="#frequency")
    return import_items(item, contained=[VALUE_SET | definition, CODE_SYSTEM]).questions[0]


@pytest.mark.parametrize(
    ("item", "expected_type"),
    [
        (build_item("a", "string"), "text"),
        (build_item("a", "boolean"), "yesno"),
        (build_item("a", "integer", text="Pain score"), "number"),
        (build_item("a", "date"), "date"),
        (build_item("a", "display"), "section"),
        (build_item("a", "group", item=[build_item("child")]), "section"),
        (build_item("a", "choice", answerOption=CODED_OPTIONS), "choice"),
        (build_item("a", "choice", answerOption=CODED_OPTIONS, repeats=True), "multichoice"),
        (build_item("a", extension=[HIDDEN | {"valueBoolean": False}], required=None), "text"),
    ],
)
def test_supported_item_is_imported_without_a_notice(item, expected_type):
    preview = import_items(item, build_item("last"))

    assert preview.questions[0].type == expected_type
    assert preview.skipped_items + preview.warnings == []


def test_codes_are_kept_for_export():
    code = {"system": "http://loinc.org", "code": "1-1"}
    item = build_item("naps", "choice", code=[code], answerOption=CODED_OPTIONS)

    [question] = import_items(item).questions

    assert (question.link_id, question.codes) == ("naps", [Coding(**code)])
    assert question.option_codings["Often"] == Coding(system=SYSTEM, **OFTEN)


def test_uncoded_options_use_their_value_as_text():
    options = [{"valueInteger": 0}, {"valueString": "More"}]

    [question] = import_items(build_item("a", "choice", answerOption=options)).questions

    assert question.options == ["0", "More"]


def test_text_includes_the_prefix_and_the_unit():
    unit = build_extension("questionnaire-unit", valueCoding={"code": "kg"})
    item = build_item("a", "decimal", prefix="2.", text="Weight", extension=[unit])

    assert import_items(item).questions[0].text == "2. Weight (kg)"


@pytest.mark.parametrize(
    "definition",
    [
        {"compose": {"include": [LISTED_CONCEPTS]}},
        {"compose": {"include": [{"system": SYSTEM}]}},
        {"expansion": {"contains": [{"abstract": True, "contains": [NEVER, OFTEN]}]}},
    ],
)
def test_contained_value_set_gives_the_options(definition):
    assert import_value_set(definition).options == ["Never", "Often"]


@pytest.mark.parametrize(
    "compose",
    [
        {"include": [LISTED_CONCEPTS, {"system": "http://snomed.info/sct"}]},
        {"include": [{"system": SYSTEM, "filter": [{"op": "is-a"}]}]},
        {"include": [LISTED_CONCEPTS], "exclude": [{"system": SYSTEM, "concept": [NEVER]}]},
    ],
)
def test_value_set_that_is_not_fully_listed_becomes_text(compose):
    assert import_value_set({"compose": compose}).type == "text"


def test_bundled_value_set_resolves_by_versioned_url():
    item = build_item("a", "choice", answerValueSet=f"{VALUE_SET['url']}|2.0")
    value_set = VALUE_SET | {"compose": {"include": [LISTED_CONCEPTS]}}

    preview = import_resource(wrap_in_bundle(value_set, build_fhir_questionnaire(item)))

    assert preview.questions[0].option_codings["Never"] == Coding(system=SYSTEM, **NEVER)


@pytest.mark.parametrize(
    ("elements", "cause"),
    [
        ({"readOnly": True}, "read-only"),
        ({"extension": [HIDDEN]}, "hides it"),
        ({"extension": [build_extension("sdc-questionnaire-calculatedExpression")]}, "calculated"),
        ({"type": "decimal", "text": "Sleep scale total score"}, "total score"),
        ({"type": "attachment"}, "asks for a file"),
        ({"type": "reference"}, "another system"),
        ({"type": "slider"}, "(slider) is not supported"),
        ({"text": " "}, "no text"),
        ({"text": "x" * 4001}, "4,000 characters"),
        ({"type": "group", "text": "", "item": [build_item("child")]}, "no heading"),
        ({"type": "group", "item": [build_item("child", "attachment")]}, "nothing in it"),
    ],
)
def test_skipped_item_is_listed_with_its_reason(elements, cause):
    preview = import_items(build_item("a") | elements, build_item("last"))

    assert "a" not in list_link_ids(preview.questions)
    assert cause in {notice.link_id: notice.reason for notice in preview.skipped_items}["a"]


@pytest.mark.parametrize(
    "text",
    ["What was the total score of the memory test?", "Enter your total score", "Pain score"],
)
def test_score_that_the_patient_is_asked_for_is_imported(text):
    preview = import_items(build_item("a", "integer", text=text), build_item("last"))

    assert list_link_ids(preview.questions) == ["a", "last"]


@pytest.mark.parametrize("elements", [{"extension": [HIDDEN]}, {"readOnly": True}])
def test_hidden_or_read_only_group_skips_every_item_inside(elements):
    group = build_item("group", "group", item=[build_item("child")], **elements)

    preview = import_items(group, build_item("last"))

    assert list_link_ids(preview.skipped_items) == ["group", "child"]


@pytest.mark.parametrize(
    ("elements", "cause"),
    [
        ({"type": "group", "repeats": True, "item": [build_item("child")]}, "asked once"),
        ({"type": "choice", "answerValueSet": "https://forms.example/other"}, "not listed"),
        ({"type": "open-choice", "answerOption": CODED_OPTIONS}, "answer of their own"),
        ({"type": "choice", "answerOption": CODED_OPTIONS * 2}, "same text"),
        ({"type": "dateTime"}, "only the date"),
        ({"type": "quantity"}, "unit"),
        ({"initial": [{"valueString": "None"}]}, "suggests an answer"),
        ({"extension": [build_extension("maxValue", valueInteger=10)]}, "range"),
        ({"linkId": "first"}, "same linkId"),
    ],
)
def test_lossy_conversion_has_a_warning(elements, cause):
    [warning] = import_items(build_item("first"), build_item("a") | elements).warnings

    assert cause in warning.reason


def test_long_title_is_shortened_with_a_warning():
    preview = import_items(build_item("a"), title="x" * 201)

    assert (len(preview.title), len(preview.warnings)) == (200, 1)


def test_question_keeps_its_id_in_a_later_import():
    first_preview = import_items(build_item("a"))

    later_preview = import_items(build_item("new"), build_item("a"))

    assert later_preview.questions[1].id == first_preview.questions[0].id
