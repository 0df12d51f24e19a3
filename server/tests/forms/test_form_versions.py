"""Behaviour that consent forms and questionnaires share."""

from datetime import timedelta
from functools import partial

import pytest

from tests.support.database import run_concurrently

MINIMAL_BODIES = {
    "/staff/consent-forms": {"title": "Privacy", "body": "We keep your record private."},
    "/staff/questionnaires": {
        "title": "Your health",
        "questions": [{"text": "Do you smoke?", "type": "yesno", "required": True}],
    },
}


@pytest.fixture(params=MINIMAL_BODIES)
def list_path(request):
    return request.param


@pytest.fixture
def body(list_path):
    return MINIMAL_BODIES[list_path]


@pytest.fixture
def form_path(staff_client, list_path, body):
    return f"{list_path}/{staff_client.post(list_path, json=body).json['id']}"


def test_minimal_body_publishes_active_version_one(staff_client, list_path, body):
    response = staff_client.post(list_path, json=body)

    assert response.status_code == 201
    assert (response.json["version"], response.json["active"]) == (1, True)


def test_content_change_makes_a_new_version_under_the_same_id(staff_client, form_path, body):
    staff_client.put(form_path, json=body | {"title": "Renamed"})

    form = staff_client.get(form_path).json
    assert (form["version"], form["title"]) == (2, "Renamed")


def test_retiring_keeps_the_version(staff_client, form_path, body):
    form = staff_client.put(form_path, json=body | {"active": False}).json

    assert (form["version"], form["active"]) == (1, False)


def test_restoring_with_the_fetched_form_keeps_the_version(staff_client, form_path, body):
    retired_form = staff_client.put(form_path, json=body | {"active": False}).json

    form = staff_client.put(form_path, json=retired_form | {"active": True}).json

    assert (form["version"], form["active"]) == (1, True)


def test_edit_without_active_leaves_a_form_retired(staff_client, form_path, body):
    staff_client.put(form_path, json=body | {"active": False})

    assert staff_client.put(form_path, json=body | {"title": "Renamed"}).json["active"] is False


def test_concurrent_edits_of_one_version_succeed_once(staff_client, form_path, body):
    edits = [body | {"title": f"Edit {index}", "expectedVersion": 1} for index in range(4)]

    responses = run_concurrently([partial(staff_client.put, form_path, json=e) for e in edits])

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


@pytest.mark.parametrize("title", ["  ", "x" * 201])
def test_invalid_title_is_reported_on_its_field(staff_client, list_path, body, title):
    response = staff_client.post(list_path, json=body | {"title": title})

    assert (response.status_code, list(response.json["fields"])) == (422, ["title"])


def test_consent_text_past_its_limit_is_refused(staff_client):
    body = {"title": "Consent to treatment", "body": "x" * 50_001}

    response = staff_client.post("/staff/consent-forms", json=body)

    assert response.json["fields"] == {"body": "Use at most 50,000 characters."}


@pytest.mark.usefixtures("form_path")
def test_list_omits_the_full_text(staff_client, list_path):
    [summary] = staff_client.get(list_path).json["items"]

    assert summary.keys().isdisjoint({"body", "questions"})


def test_list_pages_oldest_first(staff_client, list_path, body, clock):
    for title in ("First", "Second", "Third"):
        staff_client.post(list_path, json=body | {"title": title})
        clock.shift(timedelta(minutes=1))
    cursor = staff_client.get(list_path, query_string={"limit": 2}).json["nextCursor"]

    page = staff_client.get(list_path, query_string={"cursor": cursor}).json

    assert [form["title"] for form in page["items"]] == ["Third"]


def test_list_pages_retired_forms_last(staff_client, list_path, body, clock):
    staff_client.post(list_path, json=body | {"title": "Retired", "active": False})
    clock.shift(timedelta(minutes=1))
    staff_client.post(list_path, json=body | {"title": "Active"})
    cursor = staff_client.get(list_path, query_string={"limit": 1}).json["nextCursor"]

    page = staff_client.get(list_path, query_string={"cursor": cursor}).json

    assert [form["title"] for form in page["items"]] == ["Retired"]


@pytest.mark.usefixtures("form_path")
def test_list_filters_by_active(staff_client, list_path, body):
    staff_client.post(list_path, json=body | {"title": "Retired", "active": False})

    page = staff_client.get(list_path, query_string={"active": "false"}).json

    assert [form["title"] for form in page["items"]] == ["Retired"]


@pytest.mark.usefixtures("form_path")
def test_list_excludes_other_organisations(other_staff_client, list_path):
    assert other_staff_client.get(list_path).json["items"] == []


@pytest.mark.parametrize("method", ["GET", "PUT"])
def test_other_organisation_gets_404(other_staff_client, form_path, body, method):
    assert other_staff_client.open(form_path, method=method, json=body).status_code == 404
