import json

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from checkahead.forms.models import Questionnaire
from checkahead.forms.question_rules import normalize_questions
from checkahead.forms.schemas import QuestionnaireRequest
from tests.support.database import count_rows
from tests.support.fhir_import import (
    CODED_OPTIONS,
    build_fhir_questionnaire,
    build_item,
    import_items,
    wrap_in_bundle,
)

IMPORT_PATH = "/staff/questionnaires/import"
QUESTIONNAIRE = build_fhir_questionnaire(
    build_item("naps", "choice", answerOption=CODED_OPTIONS),
    title="Sueño",
    url="https://forms.example/sleep",
)
TOO_MANY_OPTIONS = [{"valueInteger": index} for index in range(101)]


def build_nested_questionnaire(depth):
    item = build_item("question")
    for level in range(1, depth):
        item = build_item(f"group{level}", "group", item=[item])
    return build_fhir_questionnaire(item)


def build_long_questionnaire(question_count):
    return build_fhir_questionnaire(*(build_item(str(index)) for index in range(question_count)))


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16"])
def test_file_saved_on_windows_is_read(staff_client, encoding):
    text = json.dumps(QUESTIONNAIRE, indent=2, ensure_ascii=False).replace("\n", "\r\n")

    assert staff_client.post(IMPORT_PATH, data=text.encode(encoding)).json["title"] == "Sueño"


@pytest.mark.parametrize(
    "content_type", ["application/fhir+json", "text/plain", "application/x-www-form-urlencoded"]
)
def test_content_type_is_ignored(staff_client, content_type):
    content = json.dumps(QUESTIONNAIRE)

    response = staff_client.post(IMPORT_PATH, data=content, content_type=content_type)

    assert response.status_code == 200


def test_import_saves_nothing(staff_client):
    response = staff_client.post(IMPORT_PATH, json=QUESTIONNAIRE)

    assert (response.status_code, count_rows(Questionnaire)) == (200, 0)


def test_preview_is_published_unchanged(staff_client):
    preview = staff_client.post(IMPORT_PATH, json=wrap_in_bundle(QUESTIONNAIRE)).json

    published = staff_client.post("/staff/questionnaires", json=preview).json

    assert published["questions"] == preview["questions"]
    assert published["sourceUrl"] == QUESTIONNAIRE["url"]


@pytest.mark.parametrize(
    "resource", [build_nested_questionnaire(10), build_long_questionnaire(200)]
)
def test_questionnaire_at_a_limit_is_imported(staff_client, resource):
    assert staff_client.post(IMPORT_PATH, json=resource).status_code == 200


@pytest.mark.parametrize(
    ("content", "cause"),
    [
        (b"", "empty"),
        (b'{\n"resourceType": }', "not valid JSON (line 2"),
        (b"<Questionnaire/>", "saved as JSON"),
        (b"%PDF-1.7\n\xe2\xe3", "not UTF-8"),
        pytest.param(b"[" * 500_000, "nested too deeply", id="deep array"),
        pytest.param(b"[" + b"{}," * 20_000 + b"{}]", "20,000 elements", id="many objects"),
        pytest.param(b"1" * 5000, "too many digits", id="long number"),
    ],
)
def test_unreadable_file_names_the_cause(staff_client, content, cause):
    response = staff_client.post(IMPORT_PATH, data=content)

    assert response.status_code == 422
    assert cause in response.json["message"]


@pytest.mark.parametrize(
    ("resource", "cause"),
    [
        ([], "not a FHIR Questionnaire"),
        ({"resourceType": "Patient"}, "not a FHIR Questionnaire"),
        (wrap_in_bundle({"resourceType": "Patient"}), "no Questionnaire"),
        (wrap_in_bundle(QUESTIONNAIRE, QUESTIONNAIRE), "2 questionnaires"),
        (build_fhir_questionnaire(), "no questions"),
        (build_fhir_questionnaire(build_item("a", "attachment")), "asks for a file"),
        (build_fhir_questionnaire(build_item("a", text=["x"])), "Questionnaire.item.0.text"),
        (build_fhir_questionnaire(build_item("a", text="\0")), "Questionnaire.item.0.text"),
        (build_fhir_questionnaire(build_item("a", text="\ud800")), "Questionnaire.item.0.text"),
        (build_fhir_questionnaire(build_item("a", answerOption=TOO_MANY_OPTIONS)), "limit is 100"),
        (build_nested_questionnaire(11), "limit is 10 levels"),
        (build_long_questionnaire(201), "limit is 200 questions"),
    ],
)
def test_unusable_resource_names_the_cause(staff_client, resource, cause):
    response = staff_client.post(IMPORT_PATH, data=json.dumps(resource))

    assert response.status_code == 422
    assert cause in response.json["message"]


LINK_IDS = st.sampled_from(["a", "b", "c", ""])
ITEM_TYPES = st.sampled_from(["group", "display", "boolean", "integer", "choice", "reference"])
ENABLE_WHEN = st.fixed_dictionaries(
    {"question": LINK_IDS, "operator": st.sampled_from(["exists", "=", "!=", ">", "~"])},
    optional={
        "answerBoolean": st.booleans(),
        "answerDecimal": st.floats(),
        "answerCoding": st.just({"code": "often"}),
    },
)


def build_item_list_strategy(children):
    optional_elements = {
        "linkId": LINK_IDS,
        "required": st.booleans(),
        "repeats": st.booleans(),
        "readOnly": st.booleans(),
        "answerOption": st.lists(st.sampled_from([*CODED_OPTIONS, {}]), max_size=3),
        "enableWhen": st.lists(ENABLE_WHEN, max_size=3),
        "enableBehavior": st.sampled_from(["all", "any"]),
        "item": children,
    }
    elements = {"type": ITEM_TYPES, "text": st.sampled_from(["Text", "Total score", ""])}
    return st.lists(st.fixed_dictionaries(elements, optional=optional_elements), max_size=4)


ITEM_TREES = st.recursive(st.just([]), build_item_list_strategy, max_leaves=8)
PROPERTY_SETTINGS = settings(
    derandomize=True, deadline=None, suppress_health_check=[HealthCheck.too_slow]
)


def count_items(items):
    return sum(1 + count_items(item.get("item", [])) for item in items)


@PROPERTY_SETTINGS
@given(ITEM_TREES)
def test_every_item_is_imported_or_listed_as_skipped(items):
    preview = import_items(build_item("a", "boolean"), *items)

    assert len(preview.questions) + len(preview.skipped_items) == 1 + count_items(items)


@PROPERTY_SETTINGS
@given(ITEM_TREES)
def test_every_preview_passes_the_publishing_rules(items):
    preview = import_items(build_item("a", "boolean"), *items)

    request = QuestionnaireRequest.model_validate_json(preview.model_dump_json())

    assert normalize_questions(request.questions) == preview.questions
