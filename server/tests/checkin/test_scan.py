from datetime import timedelta
from functools import partial

import pytest

from checkahead.accounts.actor import Role
from checkahead.appointments.models import AppointmentStatus
from checkahead.checkin.scan import format_abbreviated_name
from tests.support.clients import create_client
from tests.support.database import run_concurrently
from tests.support.factories import LocationFactory
from tests.support.precheckin import WizardClient

INVALID_CODE_MESSAGE = "Code not valid — see front desk"


@pytest.fixture
def token(wizard):
    return wizard.submit_forms().json["checkinToken"]["token"]


def scan_token(client, token):
    return client.post("/checkin/scan", json={"token": token})


def assert_invalid_code(response):
    assert response.status_code == 422
    assert response.json == {
        "code": "invalid_input",
        "message": INVALID_CODE_MESSAGE,
        "fields": {"token": INVALID_CODE_MESSAGE},
    }


def test_scan_marks_the_visit_arrived(kiosk_client, token, appointment):
    scan_token(kiosk_client, token)

    assert appointment.status is AppointmentStatus.ARRIVED


def test_kiosk_sees_an_abbreviated_name_and_no_visit_id(kiosk_client, token):
    assert scan_token(kiosk_client, token).json == {
        "appointmentId": None,
        "patientName": "Ada Q.",
        "providerName": "Dr. Maya Okafor",
        "locationName": "Main Street Clinic",
        "scheduledAt": "2027-01-09T20:00:00Z",
        "arrivedAt": "2027-01-09T15:00:00Z",
        "isOtherDay": False,
        "isOtherLocation": False,
    }


def test_staff_see_the_full_name_and_the_visit_id(staff_client, token, appointment):
    result = scan_token(staff_client, token).json

    assert (result["patientName"], result["appointmentId"]) == ("Ada Quinlan", str(appointment.id))


def test_line_end_from_a_handheld_scanner_is_ignored(kiosk_client, token):
    assert scan_token(kiosk_client, f"{token}\r\n").status_code == 200


@pytest.mark.parametrize(
    ("visit_time", "expected"), [("2027-01-09 21:00", False), ("2027-01-10 09:00", True)]
)
def test_other_day_follows_the_clinics_zone(
    kiosk_client, patient_client, create_visit, visit_time, expected
):
    visit = WizardClient(patient_client, create_visit(visit_time)).submit_forms().json

    assert scan_token(kiosk_client, visit["checkinToken"]["token"]).json["isOtherDay"] is expected


def test_kiosk_at_another_location_names_the_visits_location(staff, token):
    annex = LocationFactory(org_id=staff.org_id, name="Annex")
    annex_kiosk = create_client(staff, role=Role.KIOSK, kiosk_location_id=annex.id)

    result = scan_token(annex_kiosk, token).json

    assert (result["isOtherLocation"], result["locationName"]) == (True, "Main Street Clinic")


@pytest.mark.parametrize(
    "scanned_value",
    ["A" * 32, "", "WIFI:S:Lobby;;", "\0" * 32, "x" * 5000, 7, None],
    ids=["unknown", "empty", "other code", "NUL", "long", "number", "null"],
)
def test_unknown_or_malformed_token_is_not_valid(kiosk_client, scanned_value):
    assert_invalid_code(scan_token(kiosk_client, scanned_value))


def test_used_token_is_not_valid(kiosk_client, token):
    scan_token(kiosk_client, token)

    assert_invalid_code(scan_token(kiosk_client, token))


def test_expired_token_is_not_valid(kiosk_client, token, appointment, clock):
    clock.move_to(appointment.scheduled_at + timedelta(hours=2))

    assert_invalid_code(scan_token(kiosk_client, token))


def test_other_organisations_token_is_not_valid(other_staff_client, token):
    assert_invalid_code(scan_token(other_staff_client, token))


def test_concurrent_scans_succeed_once(kiosk_client, token):
    responses = run_concurrently([partial(scan_token, kiosk_client, token)] * 50)

    assert sorted(response.status_code for response in responses) == [200] + [422] * 49


@pytest.mark.parametrize(
    ("last_name", "expected"),
    [("O’Dell", "Ada O."), ("'t Hart", "Ada T."), ("Ọ̀ṣun", "Ada Ọ̀."), ("李", "Ada 李.")],
)
def test_abbreviated_name_uses_the_first_letter_with_its_marks(last_name, expected):
    assert format_abbreviated_name("Ada", last_name) == expected
