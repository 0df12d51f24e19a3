"""Two API processes, a worker and two schedulers behave as one server."""

import json
from datetime import UTC, datetime, timedelta

import httpx
import pytest
from sqlalchemy import select, update

from checkahead.accounts.models import UserSession
from checkahead.database import db
from checkahead.jobs import REMINDER_JOB
from checkahead.realtime.events import disconnect_sessions
from dev.settings import load_dev_settings
from system_tests.support.clients import wait_until_deliveries_finish
from system_tests.support.processes import wait_until
from tests.support.factories import AppointmentFactory, LocationFactory, ProviderFactory
from tests.support.messaging import post_message


@pytest.fixture(scope="module")
def database_url():
    return load_dev_settings(database_suffix="_system").database_url


def has_run_reminder_job(scheduler, since):
    return any(
        entry.get("job") == REMINDER_JOB.name and datetime.fromisoformat(entry["startedAt"]) > since
        for entry in scheduler.read_log_entries()
    )


def test_two_schedulers_send_one_reminder_and_one_push(
    deployment, patient, patient_client, subscription, push_service
):
    AppointmentFactory(
        patient=patient,
        provider=ProviderFactory(org_id=patient.org_id),
        location=LocationFactory(org_id=patient.org_id),
        scheduled_at=datetime.now(UTC) + timedelta(hours=71),
        booked_at=datetime.now(UTC) - timedelta(days=7),
    )
    created_at = datetime.now(UTC)

    wait_until(
        lambda: all(has_run_reminder_job(process, created_at) for process in deployment.schedulers),
        "both schedulers have run the reminder job",
    )
    wait_until_deliveries_finish()

    [message] = patient_client.get("/messages").json()["items"]
    assert message["kind"] == "reminder"
    assert push_service.list_message_ids(subscription) == [message["id"]]


def test_event_reaches_socket_of_other_process(staff_client, patient, patient_socket):
    message_id = post_message(staff_client, patient.id).json()["id"]

    wait_until(lambda: patient_socket.received_events, "an event arrives")

    assert patient_socket.received_events == [("message.changed", message_id)]


def test_revocation_notification_disconnects_socket_of_other_process(patient, patient_socket):
    # The session row stays, so the periodic session check cannot be the cause.
    disconnect_sessions([db.session.scalar(select(UserSession.id).filter_by(user_id=patient.id))])
    db.session.commit()

    assert patient_socket.wait_for_disconnect() == "server disconnect"


def test_expiry_disconnects_socket(patient, patient_socket):
    db.session.execute(
        update(UserSession).filter_by(user_id=patient.id).values(expires_at=datetime.now(UTC))
    )
    db.session.commit()

    assert patient_socket.wait_for_disconnect() == "server disconnect"


def test_sign_in_limit_holds_across_processes(deployment):
    credentials = {"username": "ada.quinlan", "password": "wrong password 1"}

    responses = [
        httpx.post(f"{api.url}/auth/signin", json=credentials) for api in deployment.apis * 6
    ]

    assert [response.status_code for response in responses] == [401] * 10 + [429] * 2


def test_sign_in_limit_counts_the_address_from_the_proxy(deployment):
    def fail_sign_in(api, address):
        body = {"username": "behind.proxy", "password": "wrong password 1"}
        headers = {"X-Forwarded-For": address}
        return httpx.post(f"{api.url}/auth/signin", json=body, headers=headers).status_code

    for _ in range(10):
        fail_sign_in(deployment.apis[0], "192.0.2.1")

    assert fail_sign_in(deployment.apis[1], "192.0.2.1") == 429
    assert fail_sign_in(deployment.apis[1], "192.0.2.2") == 401


def test_logs_are_json_without_tokens_or_message_text(
    deployment, staff_client, patient, subscription
):
    post_message(staff_client, patient.id, body="Your biopsy is clear.")
    staff_client.get("/staff/patients", params={"query": "Quinlan"})
    wait_until_deliveries_finish()

    logs = json.dumps([process.read_log_entries() for process in deployment.processes])

    private_values = [staff_client.token, subscription.endpoint, "biopsy", "Quinlan"]
    assert [value for value in private_values if value in logs] == []
