"""The production processes lose nothing and recover unaided when a process or service fails."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

import httpx
import pytest
from redis import Redis

from checkahead.database import db
from system_tests.support.clients import wait_until_deliveries_finish
from system_tests.support.processes import ChildProcess, wait_until
from system_tests.support.services import run_postgres
from tests.support.factories import PASSWORD, CredentialsFactory, PatientFactory
from tests.support.messaging import post_message


@pytest.fixture(scope="module")
def postgres(log_directory):
    with run_postgres(log_directory) as service:
        yield service


@pytest.fixture(scope="module")
def database_url(postgres):
    return postgres.url


@pytest.fixture(params=[ChildProcess.keep_stopped, ChildProcess.keep_suspended])
def redis_outage(request, redis):
    """A context manager in which Redis refuses connections, or accepts them and never answers."""
    return request.param(redis.process)


@pytest.fixture
def postgres_outage(postgres, deployment):
    """A context manager that crashes PostgreSQL, and ends when the APIs are ready again."""

    @contextmanager
    def keep_postgres_stopped():
        db.session.close()
        db.engine.dispose()
        with postgres.process.keep_stopped():
            yield
        for api in deployment.apis:
            api.process.wait_until_ready()

    return keep_postgres_stopped()


def test_push_is_sent_again_after_worker_is_killed_during_delivery(
    deployment, staff_client, patient, subscription, push_service
):
    with push_service.block_responses():
        message_id = post_message(staff_client, patient.id).json()["id"]
        wait_until(lambda: push_service.list_message_ids(subscription), "the worker is sending")
        deployment.worker.stop()

    deployment.worker.start()
    wait_until_deliveries_finish()

    assert push_service.list_message_ids(subscription) == [message_id, message_id]


@pytest.mark.usefixtures("subscription")
def test_writes_do_not_wait_for_redis(staff_client, patient, redis_outage):
    with redis_outage:
        responses = [post_message(staff_client, patient.id) for _ in range(3)]

    assert [response.status_code for response in responses] == [201] * 3
    # A request that waited for Redis would take at least the timeout of 1 second.
    assert min(response.elapsed.total_seconds() for response in responses) < 1


def test_sign_in_succeeds_without_redis(deployment, redis_outage):
    credentials = CredentialsFactory()
    PatientFactory(auth_id=credentials.id)
    body = {"username": credentials.username, "password": PASSWORD}

    with redis_outage:
        response = httpx.post(f"{deployment.apis[0].url}/auth/signin", json=body)

    assert response.status_code == 200


def test_sign_out_disconnects_socket_without_redis(patient_client, patient_socket, redis_outage):
    with redis_outage:
        patient_client.post("/auth/signout")
        reason = patient_socket.wait_for_disconnect()

    assert reason == "server disconnect"


def test_push_resumes_after_redis_outage(
    staff_client, patient, subscription, push_service, redis_outage
):
    with redis_outage:
        message_id = post_message(staff_client, patient.id).json()["id"]

    wait_until_deliveries_finish()

    assert push_service.list_message_ids(subscription) == [message_id]


def test_events_resume_after_redis_restart(staff_client, patient, patient_socket, redis):
    redis.process.stop()
    redis.process.start()
    redis.process.wait_until_ready()
    with Redis.from_url(redis.url) as client:
        wait_until(lambda: client.pubsub_channels("socketio"), "the API has subscribed again")

    message_id = post_message(staff_client, patient.id).json()["id"]
    wait_until(lambda: patient_socket.received_events, "an event arrives")

    assert patient_socket.received_events == [("message.changed", message_id)]


def test_failed_publish_is_logged_as_json(deployment, staff_client, patient, redis):
    api = deployment.apis[0].process

    with redis.process.keep_stopped():
        post_message(staff_client, patient.id)
        wait_until(lambda: "Cannot publish" in api.log_path.read_text(), "the failure is logged")

    assert "socketio" in {entry["logger"] for entry in api.read_log_entries()}


@pytest.mark.parametrize(("path", "expected_status"), [("/health", 200), ("/ready", 503)])
def test_only_readiness_reports_database(staff_client, postgres_outage, path, expected_status):
    with postgres_outage:
        response = staff_client.get(path)

    assert response.status_code == expected_status


def test_acknowledged_messages_survive_postgres_crash(
    staff_client, patient_client, patient, postgres_outage
):
    responses = []

    def post_messages_until_failure():
        while (response := post_message(staff_client, patient.id)).is_success:
            responses.append(response)
        return response.status_code

    with ThreadPoolExecutor() as executor:
        writers = [executor.submit(post_messages_until_failure) for _ in range(4)]
        wait_until(lambda: len(responses) >= 10, "messages are being written")
        with postgres_outage:
            failure_statuses = [writer.result() for writer in writers]

    message_paths = [f"/messages/{response.json()['id']}" for response in responses]
    assert failure_statuses == [503] * 4
    assert {patient_client.get(path).status_code for path in message_paths} == {200}


def test_push_is_sent_again_after_postgres_crashes_during_delivery(
    staff_client, patient, subscription, push_service, postgres_outage
):
    with push_service.block_responses():
        message_id = post_message(staff_client, patient.id).json()["id"]
        wait_until(lambda: push_service.list_message_ids(subscription), "the worker is sending")
        with postgres_outage:
            push_service.responses_allowed.set()

    wait_until_deliveries_finish()

    assert push_service.list_message_ids(subscription) == [message_id, message_id]
