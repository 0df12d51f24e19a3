import pytest

from checkahead.appointments import timers
from checkahead.appointments.models import AppointmentStatus as Status
from checkahead.messages.models import MessageKind
from tests.support.appointments import format_instant, list_messages, post_staff_action, run_timers
from tests.support.clients import create_client
from tests.support.clock import parse_clinic_time
from tests.support.database import capture_statements, run_concurrently
from tests.support.messaging import APNS_TOKEN, register_ios_device


@pytest.fixture
def run_timers_at(clock):
    def run_at_each_time(*wall_clock_times):
        for wall_clock_time in wall_clock_times:
            clock.move_to(parse_clinic_time(wall_clock_time))
            run_timers()

    return run_at_each_time


def list_reminders():
    return [message for message in list_messages() if message.kind is MessageKind.REMINDER]


def list_reminder_titles():
    return [reminder.title for reminder in list_reminders()]


def test_nothing_happens_before_72_hours(create_visit, run_timers_at):
    visit = create_visit("2027-01-18 10:00")

    run_timers_at("2027-01-15 09:59")

    assert (visit.status, list_messages()) == (Status.CONFIRMED, [])


def test_precheckin_opens_at_72_hours_with_one_message(create_visit, run_timers_at):
    visit = create_visit("2027-01-18 10:00")

    run_timers_at("2027-01-15 10:00")

    [message] = list_messages()
    assert (visit.status, visit.version) == (Status.PRECHECKIN_READY, 2)
    assert message.kind is MessageKind.REMINDER
    assert "Pre check-in is ready" in message.body


def test_each_reminder_is_sent_once(create_visit, run_timers_at):
    create_visit("2027-01-18 10:00")

    run_timers_at("2027-01-15 10:00", "2027-01-15 10:01", "2027-01-18 08:00", "2027-01-18 08:01")

    assert list_reminder_titles() == ["Visit reminder", "Your visit is soon"]


def test_reminder_after_precheckin_mentions_the_barcode(create_visit, run_timers_at):
    create_visit("2027-01-18 10:00", status=Status.PRECHECKED_IN)

    run_timers_at("2027-01-18 08:00")

    [reminder] = list_reminders()
    assert "Show your barcode" in reminder.body


def test_reminder_sent_before_dst_gives_the_visits_clinic_time(create_visit, run_timers_at):
    create_visit("2027-03-15 09:00")

    run_timers_at("2027-03-12 08:00")

    [reminder] = list_reminders()
    assert reminder.body.startswith("Mon, Mar 15 at 9:00 AM EDT")


@pytest.mark.parametrize(
    ("restart_time", "expected_titles"),
    [
        ("2027-01-17 10:00", ["Visit reminder"]),
        ("2027-01-18 09:00", ["Your visit is soon"]),
        ("2027-01-18 10:00", []),
    ],
)
def test_only_the_useful_reminder_is_sent_after_downtime(
    create_visit, run_timers_at, restart_time, expected_titles
):
    create_visit("2027-01-18 10:00")

    run_timers_at(restart_time)

    assert list_reminder_titles() == expected_titles


def test_precheckin_does_not_open_for_a_closed_visit(create_visit, run_timers_at):
    visit = create_visit("2027-01-18 10:00")

    run_timers_at("2027-01-18 12:00")

    assert visit.status is Status.CONFIRMED


def test_reminder_due_before_confirmation_is_skipped(staff_client, create_visit, run_timers_at):
    request = create_visit(status=Status.REQUESTED)
    scheduled_at = format_instant("2027-01-11 10:00")
    post_staff_action(staff_client, request.id, "confirm", scheduledAt=scheduled_at)

    run_timers_at("2027-01-09 10:01", "2027-01-11 08:00")

    assert list_reminder_titles() == ["Your visit is soon"]


def test_cancelled_visit_gets_no_further_reminder(patient_client, create_visit, run_timers_at):
    visit = create_visit("2027-01-18 10:00")
    run_timers_at("2027-01-17 10:00")
    patient_client.post(f"/appointments/{visit.id}/cancel")

    run_timers_at("2027-01-18 08:00")

    assert list_reminder_titles() == ["Visit reminder"]


def test_reminders_follow_a_moved_visit(staff, create_visit, run_timers_at):
    visit = create_visit("2027-01-18 10:00")
    run_timers_at("2027-01-15 10:00", "2027-01-17 10:00")
    new_time = format_instant("2027-01-22 10:00")
    post_staff_action(create_client(staff), visit.id, "move", scheduledAt=new_time)

    run_timers_at("2027-01-18 08:00", "2027-01-19 10:00", "2027-01-22 08:00")

    assert [(reminder.sent_at, reminder.body[:11]) for reminder in list_reminders()] == [
        (parse_clinic_time("2027-01-15 10:00"), "Mon, Jan 18"),
        (parse_clinic_time("2027-01-19 10:00"), "Fri, Jan 22"),
        (parse_clinic_time("2027-01-22 08:00"), "Fri, Jan 22"),
    ]


def test_concurrent_schedulers_remind_each_visit_once(
    app, patient_client, create_visit, push_sender, clock, monkeypatch
):
    register_ios_device(patient_client)
    monkeypatch.setattr(timers, "BATCH_SIZE", 2)
    visit_ids = [create_visit(f"2027-01-18 {hour:02}:00").id for hour in range(20)]
    clock.move_to(parse_clinic_time("2027-01-16 10:00"))

    def run_scheduler():
        with app.app_context():
            run_timers()

    run_concurrently([run_scheduler] * 4)
    run_concurrently([run_scheduler] * 4)

    assert sorted(message.appointment_id for message in list_messages()) == sorted(visit_ids)
    assert len(push_sender.pop_payloads(APNS_TOKEN)) == len(visit_ids)


def test_statement_count_does_not_grow_with_due_visits(create_visit, run_timers_at):
    create_visit("2027-01-18 10:00")
    for hour in range(10, 16):
        create_visit(f"2027-01-25 {hour}:00")

    with capture_statements() as statements_for_one:
        run_timers_at("2027-01-16 10:00")
    with capture_statements() as statements_for_six:
        run_timers_at("2027-01-23 10:00")

    assert len(statements_for_six) == len(statements_for_one)
