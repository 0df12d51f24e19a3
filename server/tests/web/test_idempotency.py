from functools import partial

from checkahead.patients.models import Profile
from tests.support.accounts import get_field_errors
from tests.support.clients import create_client
from tests.support.database import count_rows, run_concurrently


def register_patient(client, key="key-1", **overrides):
    body = {"firstName": "Ada", "lastName": "Quill", "dob": "1956-03-01"} | overrides
    return client.post("/staff/patients", json=body, headers={"Idempotency-Key": key})


def test_repeated_key_replays_the_first_response(staff_client):
    first, second = register_patient(staff_client), register_patient(staff_client)

    assert (second.status_code, second.json) == (201, first.json)


def test_concurrent_requests_with_one_key_create_one_row(staff):
    responses = run_concurrently(
        [partial(register_patient, create_client(staff)) for _ in range(5)]
    )

    assert {response.status_code for response in responses} == {201}
    assert count_rows(Profile) == 1


def test_repeated_key_with_another_body_is_422(staff_client):
    register_patient(staff_client)

    response = register_patient(staff_client, firstName="Noor")

    assert list(get_field_errors(response)) == ["Idempotency-Key"]


def test_key_order_and_spacing_do_not_make_another_body(staff_client):
    first = register_patient(staff_client)
    content = '{"lastName":"Quill","firstName":"Ada","dob":"1956-03-01"}'

    second = staff_client.post(
        "/staff/patients", data=content, headers={"Idempotency-Key": "key-1"}
    )

    assert second.json == first.json


def test_keys_belong_to_one_user(staff_client, other_staff_client):
    first, second = register_patient(staff_client), register_patient(other_staff_client)

    assert first.json["id"] != second.json["id"]


def test_failed_request_does_not_use_its_key(patient_client, organisation):
    post_link = partial(patient_client.post, "/org/link", headers={"Idempotency-Key": "key-1"})
    post_link(json={"inviteCode": "WRONG234"})

    assert post_link(json={"inviteCode": organisation.invite_code}).status_code == 200


def test_overlong_key_is_422(staff_client):
    response = register_patient(staff_client, key="k" * 256)

    assert list(get_field_errors(response)) == ["Idempotency-Key"]
