from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest
from sqlalchemy import func, select

from checkahead.appointments.models import Appointment, AppointmentStatus
from checkahead.appointments.timers import open_due_precheckins, send_due_reminders
from checkahead.audit.models import AuditEvent
from checkahead.database import db
from checkahead.organisations.models import Organisation
from dev.demo import seed_demo_data
from dev.demo.logins import LOGINS
from tests.support.clients import create_client
from tests.support.factories import PatientFactory

DEMO_TIMEZONE = ZoneInfo("America/Los_Angeles")


@pytest.fixture
def sign_in(app):
    def create_signed_in_client(login_name):
        client = app.test_client()
        token = client.post("/auth/signin", json=LOGINS[login_name]).json["token"]
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
        return client

    return create_signed_in_client


def list_statuses(client, path):
    return [item["status"] for item in client.get(path).json["items"]]


def summarize_demo(patient_client, staff_client, now):
    today = now.astimezone(DEMO_TIMEZONE).date()
    return {
        "upcoming": list_statuses(patient_client, "/appointments?scope=upcoming"),
        "past": sorted(list_statuses(patient_client, "/appointments?scope=past")),
        "unread_count": patient_client.get("/messages").json["unreadCount"],
        "today_count": len(list_statuses(staff_client, f"/staff/appointments?date={today}")),
        "in_two_days": list_statuses(
            staff_client, f"/staff/appointments?date={today + timedelta(days=2)}"
        ),
        "statuses": set(db.session.scalars(select(Appointment.status))),
        "has_future_event": db.session.scalar(select(func.max(AuditEvent.occurred_at))) > now,
        "overdue_timer_count": open_due_precheckins(now) + send_due_reminders(now),
    }


@pytest.mark.parametrize(
    "clinic_time",
    [
        pytest.param("2027-01-11 00:00", id="Monday at midnight"),
        pytest.param("2028-02-29 08:05", id="leap day at opening"),
        pytest.param("2027-06-16 12:29", id="Wednesday at lunch"),
        pytest.param("2027-09-02 17:44", id="Thursday after the UTC date changes"),
        pytest.param("2027-12-31 23:59", id="last minute of the year"),
        pytest.param("2027-03-13 21:40", id="evening before daylight saving starts"),
        pytest.param("2027-11-07 01:30", id="repeated hour when daylight saving ends"),
    ],
)
def test_demo_has_the_same_shape_at_any_time(clock, sign_in, clinic_time):
    now = datetime.fromisoformat(clinic_time).replace(tzinfo=DEMO_TIMEZONE).astimezone(UTC)
    clock.move_to(now)

    seed_demo_data()

    assert summarize_demo(sign_in("patient"), sign_in("staff"), now) == {
        "upcoming": ["PreCheckinReady", "Confirmed", "Requested"],
        "past": ["Arrived", "Cancelled", "Declined"],
        "unread_count": 2,
        "today_count": 9,
        "in_two_days": ["PreCheckinReady"],
        "statuses": set(AppointmentStatus),
        "has_future_event": False,
        "overdue_timer_count": 0,
    }


def test_documented_invite_code_links_to_the_main_clinic():
    seed_demo_data()
    client = create_client(PatientFactory())

    response = client.post("/org/link", json={"inviteCode": LOGINS["inviteCode"]})

    assert response.json["name"] == "Buena Vista Family Health"


def test_other_clinic_staff_see_only_their_patients(sign_in):
    seed_demo_data()

    patients = sign_in("otherClinicStaff").get("/staff/patients").json["items"]

    assert [patient["lastName"] for patient in patients] == ["Lindgren", "Vang"]


def test_database_with_an_organisation_is_not_seeded(organisation):
    seed_demo_data()

    assert db.session.scalars(select(Organisation.id)).all() == [organisation.id]
