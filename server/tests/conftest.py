from functools import partial

import pytest
import time_machine

from checkahead.accounts.actor import Role
from checkahead.app import create_app
from checkahead.database import db
from checkahead.migrations import upgrade_database
from checkahead.web.rate_limits import limiter
from dev.databases import drop_database, recreate_database
from dev.push import FAKE_PUSH_SENDERS, fake_push_sender
from dev.settings import load_dev_settings
from tests.support.appointments import insert_visit
from tests.support.clients import IsolatedClient, create_client
from tests.support.clock import NOW
from tests.support.database import delete_all_rows
from tests.support.factories import (
    FAST_HASH_METHOD,
    LocationFactory,
    OrganisationFactory,
    PatientFactory,
    StaffFactory,
    create_weekday_provider,
)


def pytest_addoption(parser):
    parser.addoption(
        "--cases-per-route", type=int, default=3, help="cases that Schemathesis generates"
    )


@pytest.fixture(scope="session")
def app(worker_id):
    settings = load_dev_settings(database_suffix=f"_test_{worker_id}")
    recreate_database(settings.database_url)
    app = create_app(settings, FAKE_PUSH_SENDERS)
    app.test_client_class = IsolatedClient
    upgrade_database(app)
    yield app
    drop_database(settings.database_url)


@pytest.fixture(autouse=True)
def clock():
    """The frozen clock. Tests move it with `clock.move_to` and `clock.shift`."""
    with time_machine.travel(NOW, tick=False) as traveller:
        yield traveller


@pytest.fixture(autouse=True)
def app_context(app):
    with app.app_context():
        yield
        db.session.rollback()
        delete_all_rows()


@pytest.fixture(autouse=True)
def reset_rate_limits(app):
    limiter.reset()


@pytest.fixture(autouse=True)
def push_sender():
    """Records every push. Tests set `push_sender.result` to make the push service fail."""
    fake_push_sender.reset()
    return fake_push_sender


@pytest.fixture
def fast_password_hashes(monkeypatch):
    """For tests that check hundreds of passwords."""
    monkeypatch.setattr("checkahead.accounts.credentials.PASSWORD_HASH_METHOD", FAST_HASH_METHOD)


@pytest.fixture
def organisation():
    return OrganisationFactory()


@pytest.fixture
def location(organisation):
    return LocationFactory(org_id=organisation.id)


@pytest.fixture
def provider(location):
    return create_weekday_provider(location)


@pytest.fixture
def patient(organisation):
    return PatientFactory(org_id=organisation.id)


@pytest.fixture
def staff(organisation):
    return StaffFactory(org_id=organisation.id)


@pytest.fixture
def create_visit(patient, provider, location):
    """Return a function that takes a clinic time and AppointmentFactory's fields."""
    return partial(insert_visit, patient=patient, provider=provider, location=location)


@pytest.fixture
def anonymous_client(app):
    return app.test_client()


@pytest.fixture
def patient_client(patient):
    return create_client(patient)


@pytest.fixture
def staff_client(staff):
    return create_client(staff)


@pytest.fixture
def kiosk_client(staff, location):
    return create_client(staff, role=Role.KIOSK, kiosk_location_id=location.id)


@pytest.fixture
def other_patient_client(organisation):
    return create_client(PatientFactory(org_id=organisation.id, first_name="Noor"))


@pytest.fixture
def other_staff_client():
    """Staff of another organisation."""
    return create_client(StaffFactory(org_id=OrganisationFactory().id))
