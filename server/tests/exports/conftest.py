import pytest

from checkahead.appointments.models import AppointmentStatus
from tests.support.clock import parse_clinic_time
from tests.support.exports import ExportClient
from tests.support.factories import AppointmentFactory
from tests.support.precheckin import WizardClient


@pytest.fixture
def status():
    """The status of `appointment`. A test overrides it with `parametrize`."""
    return AppointmentStatus.PRECHECKIN_READY


@pytest.fixture
def appointment(patient, provider, location, status):
    slots = [parse_clinic_time("2027-01-11 10:00")]
    return AppointmentFactory(
        patient=patient, provider=provider, location=location, status=status, preferred_slots=slots
    )


@pytest.fixture
def wizard(patient_client, appointment):
    return WizardClient(patient_client, appointment)


@pytest.fixture
def exports(staff_client, appointment):
    return ExportClient(staff_client, f"/staff/appointments/{appointment.id}")


@pytest.fixture
def patient_exports(patient_client, appointment):
    return ExportClient(patient_client, f"/appointments/{appointment.id}")


@pytest.fixture
def save_profile(patient_client):
    def put_profile(**fields):
        body = {"firstName": "Ada", "lastName": "Quinlan", **fields}
        response = patient_client.put("/profile", json=body)
        assert response.status_code == 200, response.json

    return put_profile
