"""Request bodies and lookups that the appointment and scheduling tests share."""

from datetime import UTC, datetime

from sqlalchemy import select

from checkahead.appointments.models import AppointmentStatus, CheckinToken
from checkahead.appointments.tokens import issue_checkin_token
from checkahead.checkin.models import Submission
from checkahead.database import db
from checkahead.jobs import PERIODIC_JOBS
from checkahead.messages.models import Message
from tests.support.clock import NOW, parse_clinic_time
from tests.support.factories import AppointmentFactory


def format_instant(wall_clock_time):
    """Return a clinic time such as "2027-01-11 10:00" as the API writes it."""
    return parse_clinic_time(wall_clock_time).isoformat().replace("+00:00", "Z")


def insert_visit(wall_clock_time="2027-01-18 10:00", **fields):
    """Commit a visit. A PreCheckedIn one gets its token."""
    visit = AppointmentFactory(preferred_slots=[parse_clinic_time(wall_clock_time)], **fields)
    if visit.status is AppointmentStatus.PRECHECKED_IN:
        issue_checkin_token(visit)
        db.session.commit()
    return visit


def insert_submission(appointment, **fields):
    submission = Submission(
        appointment_id=appointment.id,
        patient_id=appointment.patient_id,
        profile={},
        signature_path="M0 0L1 1",
        signer_name="Ada Quinlan",
        submitted_at=NOW,
        **fields,
    )
    db.session.add(submission)
    db.session.commit()
    return submission


def build_request_body(provider, location, *wall_clock_times, **overrides):
    return {
        "locationId": str(location.id),
        "providerId": str(provider.id),
        "reason": "Left knee pain",
        "preferredSlots": [format_instant(time) for time in wall_clock_times],
        **overrides,
    }


def post_staff_action(client, appointment_id, action, **body):
    return client.post(f"/staff/appointments/{appointment_id}/{action}", json=body)


def list_item_ids(response):
    return [item["id"] for item in response.json["items"]]


def list_messages():
    return db.session.scalars(select(Message).order_by(Message.sent_at)).all()


def find_token(appointment):
    return db.session.scalar(select(CheckinToken).filter_by(appointment_id=appointment.id))


def run_timers():
    for job in PERIODIC_JOBS:
        job.run(datetime.now(UTC))
