import pytest

from tests.support.precheckin import build_question, post_questionnaire, publish_questionnaire

SMOKES = build_question("smokes", "yesno")


@pytest.mark.parametrize(
    ("fields", "field_name"),
    [
        ({"id": "smokes"}, "id"),
        ({"text": " "}, "text"),
        ({"type": "choice"}, "options"),
        ({"type": "choice", "options": ["Good", " good"]}, "options"),
        ({"type": "choice", "options": ["Good", " "]}, "options.1"),
        ({"type": "choice", "options": [str(index) for index in range(101)]}, "options"),
        ({"type": "yesno", "flaggedAnswers": ["maybe"]}, "flaggedAnswers"),
        ({"conditions": [{"questionId": "second", "operator": "answered"}]}, "conditions"),
        ({"conditions": [{"questionId": "later", "operator": "answered"}]}, "conditions"),
        ({"conditions": [{"questionId": "smokes"}]}, "conditions"),
        ({"conditions": [{"questionId": "smokes", "value": "maybe"}]}, "conditions"),
        (
            {"conditions": [{"questionId": "smokes", "operator": "lessThan", "value": "yes"}]},
            "conditions",
        ),
    ],
)
def test_invalid_question_is_reported_on_its_field(staff_client, fields, field_name):
    questions = [SMOKES, build_question("second") | fields, build_question("later")]

    response = post_questionnaire(staff_client, *questions)

    assert list(response.json["fields"]) == [f"questions.1.{field_name}"]


def test_question_limit_is_named(staff_client):
    questions = [build_question(str(index)) for index in range(201)]

    assert "200" in post_questionnaire(staff_client, *questions).json["fields"]["questions"]


def test_null_fields_take_their_defaults(staff_client):
    questionnaire = publish_questionnaire(staff_client, SMOKES | {"id": None, "options": None})

    [question] = questionnaire["questions"]
    assert (len(question["id"]), question["options"]) == (36, [])


def test_section_drops_the_settings_of_a_question(staff_client):
    section = build_question("about", "section", required=True, options=["Good"])

    [question] = publish_questionnaire(staff_client, section)["questions"]

    assert (question["required"], question["options"]) == (False, [])


def test_question_count_excludes_sections(staff_client):
    questionnaire = publish_questionnaire(staff_client, build_question("about", "section"), SMOKES)

    assert questionnaire["questionCount"] == 1


def test_unchanged_question_sent_without_an_id_keeps_its_id(staff_client):
    question = {"text": "Any allergies?", "type": "text"}
    original = publish_questionnaire(staff_client, question)
    body = {"title": "Longer", "questions": [SMOKES, question]}

    updated = staff_client.put(f"/staff/questionnaires/{original['id']}", json=body).json

    assert updated["questions"][1]["id"] == original["questions"][0]["id"]


def test_update_keeps_omitted_settings(staff_client, provider):
    settings = {
        "audience": "providers",
        "providerIds": [str(provider.id)],
        "sourceUrl": "https://forms.example/smoking",
    }
    original = publish_questionnaire(staff_client, SMOKES, **settings)
    body = {"title": "Renamed", "questions": [SMOKES]}

    updated = staff_client.put(f"/staff/questionnaires/{original['id']}", json=body).json

    assert {name: updated[name] for name in settings} == settings


def test_provider_audience_needs_a_provider(staff_client):
    response = post_questionnaire(staff_client, SMOKES, audience="providers")

    assert list(response.json["fields"]) == ["providerIds"]


def test_other_organisations_provider_is_refused(other_staff_client, provider):
    response = post_questionnaire(
        other_staff_client, SMOKES, audience="providers", providerIds=[provider.id]
    )

    assert list(response.json["fields"]) == ["providerIds"]
