from datetime import UTC, datetime, timedelta
from unittest.mock import Mock

import httpx
import pytest
from sqlalchemy import select

from checkahead.appointments.models import AppointmentStatus
from checkahead.database import commit_transaction, db
from checkahead.messages.models import Message, MessageKind
from checkahead.messages.operations import send_messages
from checkahead.push.models import DeliveryStatus, Device, DevicePlatform, PushDelivery
from checkahead.push.sender import SendOutcome, SendResult
from checkahead.push.tasks import retry_due_deliveries
from dev.push import FAKE_PUSH_SENDERS
from tests.support.clock import NOW
from tests.support.database import count_rows, run_concurrently
from tests.support.factories import AppointmentFactory
from tests.support.messaging import APNS_TOKEN, build_draft, post_message, register_ios_device


@pytest.fixture(autouse=True)
def registered_device(patient_client):
    register_ios_device(patient_client)


@pytest.fixture
def appointment(patient, provider, location):
    return AppointmentFactory(
        patient=patient, provider=provider, location=location, scheduled_at=NOW + timedelta(hours=2)
    )


@pytest.fixture
def failed_reminder_id(patient, appointment, push_sender, clock):
    """A reminder whose first push failed. The service has recovered and the retry is due."""
    push_sender.result = SendResult(SendOutcome.RETRY)
    message_id = send_visit_message(patient, appointment, MessageKind.REMINDER)
    push_sender.reset()
    clock.shift(timedelta(seconds=10))
    return message_id


def send_visit_message(patient, appointment, kind):
    [message_id] = send_messages([build_draft(patient, kind, appointment.id)], datetime.now(UTC))
    commit_transaction()
    return str(message_id)


def run_retry_job():
    retry_due_deliveries(datetime.now(UTC))
    commit_transaction()


def pop_pushed_message_ids(push_sender):
    return [payload["messageId"] for payload in push_sender.pop_payloads(APNS_TOKEN)]


def test_push_holds_no_staff_written_text(staff_client, patient, push_sender):
    message_id = post_message(staff_client, patient.id).json["id"]

    assert push_sender.pop_payloads(APNS_TOKEN) == [
        {
            "aps": {
                "alert": {"title": "New message", "body": "Your clinic sent you a message."},
                "badge": 1,
                "sound": "default",
            },
            "messageId": message_id,
            "appointmentId": None,
            "kind": "general",
            "unreadCount": 1,
        }
    ]


def test_badge_is_unread_count(staff_client, patient_client, patient, push_sender):
    first_id = post_message(staff_client, patient.id).json["id"]
    post_message(staff_client, patient.id)
    patient_client.post(f"/messages/{first_id}/read")
    post_message(staff_client, patient.id)

    badges = [payload["aps"]["badge"] for payload in push_sender.pop_payloads(APNS_TOKEN)]
    assert badges == [1, 2, 2]


@pytest.mark.parametrize(
    ("status", "expected_category"),
    [
        (AppointmentStatus.PRECHECKIN_READY, "precheckin"),
        (AppointmentStatus.PRECHECKED_IN, "barcode"),
        (AppointmentStatus.CONFIRMED, "visit"),
        (AppointmentStatus.CANCELLED, "visit"),
    ],
)
def test_category_follows_status(patient, appointment, push_sender, status, expected_category):
    appointment.status = status

    send_visit_message(patient, appointment, MessageKind.STATUS)

    [payload] = push_sender.pop_payloads(APNS_TOKEN)
    assert payload["aps"]["category"] == expected_category


def test_reminder_to_late_patient_is_pushed(patient, appointment, push_sender, clock):
    clock.move_to(appointment.scheduled_at + timedelta(minutes=10))

    message_id = send_visit_message(patient, appointment, MessageKind.REMINDER)

    assert pop_pushed_message_ids(push_sender) == [message_id]


@pytest.mark.parametrize("outcome", [SendOutcome.ACCEPTED, SendOutcome.REJECTED])
def test_final_outcome_is_not_retried(staff_client, patient, push_sender, clock, outcome):
    push_sender.result = SendResult(outcome)
    post_message(staff_client, patient.id)
    clock.shift(timedelta(hours=1))

    run_retry_job()

    assert len(pop_pushed_message_ids(push_sender)) == 1


def test_unregistered_device_is_deleted_and_message_kept(staff_client, patient, push_sender):
    push_sender.result = SendResult(SendOutcome.UNREGISTERED)

    post_message(staff_client, patient.id)

    assert (count_rows(Device), count_rows(Message)) == (0, 1)


def test_platform_without_sender_finishes_delivery(staff_client, patient, monkeypatch):
    monkeypatch.delitem(FAKE_PUSH_SENDERS, DevicePlatform.IOS)

    post_message(staff_client, patient.id)

    assert db.session.scalar(select(PushDelivery.status)) is DeliveryStatus.UNCONFIGURED


@pytest.mark.parametrize("error_type", [httpx.ConnectError, httpx.ReadTimeout, RuntimeError])
def test_exception_schedules_retry(staff_client, patient, push_sender, monkeypatch, error_type):
    monkeypatch.setattr(push_sender, "send", Mock(side_effect=error_type("failed")))

    post_message(staff_client, patient.id)

    assert db.session.scalar(select(PushDelivery.next_attempt_at)) == NOW + timedelta(seconds=10)


def test_retry_delay_grows_to_15_minutes(staff_client, patient, push_sender, clock):
    push_sender.result = SendResult(SendOutcome.RETRY)
    post_message(staff_client, patient.id)

    delays = []
    for _ in range(7):
        delay = db.session.scalar(select(PushDelivery.next_attempt_at)) - datetime.now(UTC)
        delays.append(delay.total_seconds())
        clock.shift(delay)
        run_retry_job()

    assert delays == [10, 30, 60, 120, 300, 900, 900]


def test_retry_waits_for_delay_of_push_service(staff_client, patient, push_sender, clock):
    push_sender.result = SendResult(SendOutcome.RETRY, min_retry_delay=timedelta(minutes=15))
    post_message(staff_client, patient.id)
    clock.shift(timedelta(minutes=14))

    run_retry_job()

    assert len(pop_pushed_message_ids(push_sender)) == 1


def test_concurrent_retry_jobs_send_one_push(app, failed_reminder_id, push_sender):
    def run_job_in_own_context():
        with app.app_context():
            run_retry_job()

    run_concurrently([run_job_in_own_context] * 4)

    assert pop_pushed_message_ids(push_sender) == [failed_reminder_id]


@pytest.mark.usefixtures("failed_reminder_id")
def test_reminder_is_not_retried_at_visit_time(appointment, push_sender, clock):
    clock.move_to(appointment.scheduled_at)

    run_retry_job()

    assert pop_pushed_message_ids(push_sender) == []


@pytest.mark.usefixtures("failed_reminder_id")
@pytest.mark.parametrize(
    ("attribute", "value"),
    [("status", AppointmentStatus.CANCELLED), ("scheduled_at", NOW + timedelta(hours=1))],
    ids=["cancelled", "moved"],
)
def test_reminder_is_not_retried_after_visit_changes(appointment, push_sender, attribute, value):
    setattr(appointment, attribute, value)

    run_retry_job()

    assert pop_pushed_message_ids(push_sender) == []


def test_read_message_is_not_retried(patient_client, failed_reminder_id, push_sender):
    patient_client.post(f"/messages/{failed_reminder_id}/read")

    run_retry_job()

    assert pop_pushed_message_ids(push_sender) == []


@pytest.mark.usefixtures("failed_reminder_id")
def test_push_is_not_retried_after_phone_changes_user(other_patient_client, push_sender):
    register_ios_device(other_patient_client)

    run_retry_job()

    assert pop_pushed_message_ids(push_sender) == []
