import pytest

from checkahead.appointments.models import AppointmentStatus
from tests.support.clock import parse_clinic_time
from tests.support.factories import AppointmentFactory
from tests.support.precheckin import WizardClient


@pytest.fixture
def create_visit(patient, provider, location):
    def create_appointment(wall_clock_time, status=AppointmentStatus.PRECHECKIN_READY):
        return AppointmentFactory(
            patient=patient,
            provider=provider,
            location=location,
            status=status,
            scheduled_at=parse_clinic_time(wall_clock_time),
        )

    return create_appointment


@pytest.fixture
def appointment(create_visit):
    """A visit later today that is ready for pre check-in."""
    return create_visit("2027-01-09 15:00")


@pytest.fixture
def wizard(patient_client, appointment):
    return WizardClient(patient_client, appointment)


@pytest.fixture
def next_wizard(patient_client, create_visit):
    return WizardClient(patient_client, create_visit("2027-01-11 09:00"))
