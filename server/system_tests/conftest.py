"""Each module defines `database_url`, and gets its own Redis and production processes."""

import pytest

from dev.databases import drop_database
from system_tests.support.clients import RecordingSocket, SessionClient
from system_tests.support.deployment import build_environment, create_database_app, run_deployment
from system_tests.support.push_service import LoopbackPushService
from system_tests.support.services import run_redis
from tests.support.factories import OrganisationFactory, PatientFactory, StaffFactory


@pytest.fixture(scope="module")
def log_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("logs")


@pytest.fixture(scope="module")
def redis(log_directory):
    with run_redis(log_directory) as service:
        yield service


@pytest.fixture(scope="module")
def push_service():
    with LoopbackPushService() as service:
        yield service


@pytest.fixture(scope="module")
def app(database_url):
    yield create_database_app(database_url)
    drop_database(database_url)


@pytest.fixture(scope="module")
def deployment(app, database_url, redis, push_service, log_directory):
    environment = build_environment(database_url, redis.url, push_service.url)
    environment["TRUSTED_PROXY_COUNT"] = "1"
    with run_deployment(environment, log_directory, replica_count=2) as deployment:
        yield deployment


@pytest.fixture(autouse=True)
def app_context(app):
    with app.app_context():
        yield


@pytest.fixture
def patient():
    return PatientFactory(org_id=OrganisationFactory().id)


@pytest.fixture
def patient_client(deployment, patient):
    with SessionClient(deployment.apis[0], patient) as client:
        yield client


@pytest.fixture
def staff_client(deployment, patient):
    with SessionClient(deployment.apis[0], StaffFactory(org_id=patient.org_id)) as client:
        yield client


@pytest.fixture
def patient_socket(deployment, patient_client):
    """Connected to the API process that the HTTP clients do not call."""
    socket = RecordingSocket(deployment.apis[1], patient_client.token)
    yield socket
    socket.disconnect()


@pytest.fixture
def subscription(patient_client, push_service):
    subscription = push_service.create_subscription()
    patient_client.post("/device/push-token", json=subscription.registration).raise_for_status()
    return subscription
