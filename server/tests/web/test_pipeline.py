import json
from unittest.mock import patch

import jwt
import pytest
from sqlalchemy.exc import OperationalError

from checkahead.database import db
from checkahead.web.bodies import MAX_JSON_BYTES
from tests.support.accounts import get_field_errors, get_session_id

PROFILE_BODY = {"firstName": "Adaline", "lastName": "Quinlan"}


@pytest.mark.parametrize(
    ("method", "path", "expected_status", "expected_code"),
    [
        ("GET", "/no-such-path", 404, "not_found"),
        ("GET", "/card-images/not-a-uuid", 404, "not_found"),
        ("DELETE", "/profile", 405, "method_not_allowed"),
        ("GET", "/staff/clinic", 403, "forbidden"),
    ],
)
def test_errors_have_a_code_and_a_message(
    patient_client, method, path, expected_status, expected_code
):
    response = patient_client.open(path, method=method)

    assert (response.status_code, response.json["code"]) == (expected_status, expected_code)
    assert set(response.json) == {"code", "message"}


def test_single_field_error_is_also_the_message(patient_client):
    response = patient_client.put("/profile", json={"firstName": "Ada"})

    assert response.json == {
        "code": "invalid_input",
        "message": "This is required.",
        "fields": {"lastName": "This is required."},
    }


def test_every_invalid_field_is_reported(patient_client):
    response = patient_client.put("/profile", json={"email": "abc@"})

    assert set(get_field_errors(response)) == {"firstName", "lastName", "email"}


@pytest.mark.parametrize(
    "content", [b"{", b"[]", b"null", b"\xff\xfe", b'{"firstName": "\\ud800"}', b"[" * 500]
)
def test_malformed_body_is_422(patient_client, content):
    assert list(get_field_errors(patient_client.put("/profile", data=content))) == ["body"]


def test_oversized_body_gets_413_that_names_the_limit(patient_client):
    response = patient_client.put("/profile", data=b" " * (MAX_JSON_BYTES + 1))

    assert (response.status_code, response.json["code"]) == (413, "too_large")
    assert "1 MiB" in response.json["message"]


@pytest.mark.parametrize(
    ("byte_count", "expected_status"), [(MAX_JSON_BYTES, 200), (MAX_JSON_BYTES + 1, 413)]
)
def test_chunked_body_has_the_same_limit(patient_client, byte_count, expected_status):
    response = patient_client.put(
        "/profile",
        data=json.dumps(PROFILE_BODY).ljust(byte_count),
        headers={"Transfer-Encoding": "chunked"},
        environ_overrides={"wsgi.input_terminated": True},
    )

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("client_name", "expected_status"), [("anonymous_client", 401), ("staff_client", 403)]
)
def test_access_is_checked_before_the_body(request, client_name, expected_status):
    response = request.getfixturevalue(client_name).put("/profile", data=b"{")

    assert response.status_code == expected_status


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer a.b.c", "Bearer é", "Basic YTpi", "a,,b"])
def test_malformed_authorization_header_is_401(anonymous_client, header):
    assert anonymous_client.get("/profile", headers={"Authorization": header}).status_code == 401


def test_token_signed_with_another_key_is_401(anonymous_client, patient_client):
    token = jwt.encode({"sub": str(get_session_id(patient_client))}, "another key " * 4)

    response = anonymous_client.get("/profile", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 401


@pytest.mark.parametrize(
    ("error", "expected_status"),
    [(RuntimeError("detail"), 500), (OperationalError("detail", None, Exception()), 503)],
)
def test_server_error_hides_its_cause(patient_client, error, expected_status):
    with patch("checkahead.patients.queries.get_profile", side_effect=error):
        response = patient_client.get("/profile")

    assert response.status_code == expected_status
    assert "detail" not in response.text


def test_failed_request_saves_nothing(patient_client):
    with patch("checkahead.patients.operations.get_profile", side_effect=RuntimeError):
        patient_client.put("/profile", json=PROFILE_BODY)

    assert patient_client.get("/profile").json["firstName"] == "Ada"


def test_connection_has_transactions_again_after_a_read_only_route(patient_client):
    # The pool then has one connection, which both requests use.
    db.engine.dispose()
    patient_client.get("/messages")

    with patch("checkahead.patients.operations.get_profile", side_effect=RuntimeError):
        patient_client.put("/profile", json=PROFILE_BODY)

    assert patient_client.get("/profile").json["firstName"] == "Ada"
