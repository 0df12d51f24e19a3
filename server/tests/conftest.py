from functools import partial

import pytest
import time_machine
from sqlalchemy import text

from checkahead.accounts.actor import Role
from checkahead.app import create_app
from checkahead.database import Base, db
from checkahead.migrations import upgrade_database
from checkahead.web.rate_limits import limiter
from dev.databases import drop_database, recreate_database
from dev.push import FAKE_PUSH_SENDERS, fake_push_sender
from dev.settings import load_dev_settings
from tests.support.appointments import insert_visit
from tests.support.clients import IsolatedClient, create_client
from tests.support.clock import NOW
from tests.support.factories import (
    LocationFactory,
    OrganisationFactory,
    PatientFactory,
    ProviderFactory,
    StaffFactory,
    WeeklyHoursFactory,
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


def delete_all_rows():
    deletions = [f"DELETE FROM {table.name}" for table in reversed(Base.metadata.sorted_tables)]
    db.session.execute(text("ALTER TABLE audit_events DISABLE TRIGGER append_only"))
    db.session.execute(text(";".join(deletions)))
    db.session.execute(text("ALTER TABLE audit_events ENABLE TRIGGER append_only"))
    db.session.commit()


@pytest.fixture(autouse=True)
def push_sender():
    """Records every push. Tests set `push_sender.result` to make the push service fail."""
    fake_push_sender.reset()
    return fake_push_sender


@pytest.fixture
def organisation():
    return OrganisationFactory()


@pytest.fixture
def location(organisation):
    return LocationFactory(org_id=organisation.id)


@pytest.fixture
def provider(organisation, location):
    """Works at `location` from Monday to Friday, 09:00 to 17:00, with 30-minute visits."""
    provider = ProviderFactory(org_id=organisation.id)
    for weekday in range(5):
        WeeklyHoursFactory(provider_id=provider.id, location_id=location.id, weekday=weekday)
    return provider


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
