import json
import logging
from unittest.mock import ANY

import pytest
from sqlalchemy import insert

from checkahead.accounts.models import Credentials
from checkahead.database import db
from checkahead.logs import JsonFormatter
from checkahead.messages import queries
from checkahead.messages.schemas import UnreadCountResponse

PRIVATE_VALUE = "penicillin"

logger = logging.getLogger("library")


@pytest.fixture(autouse=True)
def json_logs(caplog, monkeypatch):
    caplog.set_level(logging.INFO, "checkahead")
    monkeypatch.setattr(caplog.handler, "formatter", JsonFormatter())


def read_entries(caplog):
    return [json.loads(line) for line in caplog.text.splitlines()]


def violate_unique_constraint(*_arguments):
    db.session.execute(insert(Credentials), [{"username": PRIVATE_VALUE, "password_hash": ""}] * 2)


def fail_response_validation(*_arguments):
    UnreadCountResponse(unread_count=PRIVATE_VALUE)


def fail_conversion(*_arguments):
    int(PRIVATE_VALUE)


def test_access_entry_names_route_and_request_id(patient, staff_client, caplog):
    response = staff_client.get(f"/staff/patients/{patient.id}/messages?limit=5")

    assert read_entries(caplog) == [
        {
            "time": "2027-01-09T15:00:00.000+00:00",
            "level": "INFO",
            "logger": "checkahead.access",
            "message": "Request handled",
            "method": "GET",
            "route": "/staff/patients/<uuid:patient_id>/messages",
            "status": 200,
            "durationMs": ANY,
            "requestId": response.headers["X-Request-ID"],
        }
    ]


@pytest.mark.parametrize(
    "request_options",
    [
        {"path": f"/{PRIVATE_VALUE}"},
        {"path": f"/staff/patients?query={PRIVATE_VALUE}"},
        {"path": "/auth/me", "headers": {"Authorization": f"Bearer {PRIVATE_VALUE}"}},
        {"path": "/auth/signup", "method": "POST", "json": {"password": PRIVATE_VALUE}},
    ],
    ids=["unknown path", "query string", "token", "rejected body"],
)
def test_client_input_is_not_logged(staff_client, caplog, request_options):
    staff_client.open(**request_options)

    assert len(read_entries(caplog)) == 1
    assert PRIVATE_VALUE not in caplog.text


@pytest.mark.parametrize(
    "raise_error", [violate_unique_constraint, fail_response_validation, fail_conversion]
)
def test_exception_is_logged_with_stack_but_no_text(
    patient_client, caplog, monkeypatch, raise_error
):
    monkeypatch.setattr(queries, "list_received_messages", raise_error)

    patient_client.get("/messages")

    assert f"in {raise_error.__name__}" in caplog.text
    assert PRIVATE_VALUE not in caplog.text


def test_database_error_names_state_and_constraint(patient_client, caplog, monkeypatch):
    monkeypatch.setattr(queries, "list_received_messages", violate_unique_constraint)

    patient_client.get("/messages")

    cause = read_entries(caplog)[0]["exceptions"][-1]
    assert (cause["sqlState"], cause["constraint"]) == ("23505", "uq_credentials_username")


@pytest.mark.parametrize(
    ("arguments", "expected_message"),
    [
        (["Request %s failed after %d s", PRIVATE_VALUE, 3], "Request [redacted] failed after 3 s"),
        (["Task raised %(exc)s", {"exc": KeyError(PRIVATE_VALUE)}], "Task raised KeyError"),
        ([f"Invalid request from ip=127.0.0.1: {PRIVATE_VALUE}"], "Invalid request"),
        ([f"Serializer warnings:\n  input_value={PRIVATE_VALUE}"], "Serializer warnings:"),
        ([ValueError(PRIVATE_VALUE)], "[redacted]"),
    ],
)
def test_library_warning_is_redacted(caplog, arguments, expected_message):
    logger.warning(*arguments)

    assert read_entries(caplog)[0]["message"] == expected_message
