from collections import Counter
from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest

from checkahead.accounts.actor import Actor, Membership
from checkahead.appointments.lifecycle import SlotTakenError, apply_transition
from checkahead.appointments.models import BOOKED_STATUSES, Appointment
from checkahead.appointments.models import AppointmentStatus as Status
from checkahead.appointments.transitions import AppointmentAction
from tests.support.appointments import find_token, format_instant, list_messages, post_staff_action
from tests.support.clients import create_client
from tests.support.clock import CLINIC_TIMEZONE, NOW
from tests.support.database import count_rows, run_concurrently
from tests.support.factories import PatientFactory, StaffFactory

SLOT = format_instant("2027-01-18 10:00")


def count_status_codes(responses):
    return Counter(response.status_code for response in responses)


@pytest.mark.parametrize("request_count", [2, 50])
def test_concurrent_confirms_of_one_slot_succeed_once(
    staff_client, create_visit, organisation, request_count
):
    patients = PatientFactory.create_batch(request_count, org_id=organisation.id, auth_id=None)
    requests = [create_visit(status=Status.REQUESTED, patient=patient) for patient in patients]
    confirm_request = partial(post_staff_action, staff_client, action="confirm", scheduledAt=SLOT)

    responses = run_concurrently([partial(confirm_request, request.id) for request in requests])

    assert count_status_codes(responses) == {200: 1, 409: request_count - 1}
    assert {response.json["message"] for response in responses if response.status_code == 409} == {
        "That time was just taken. Pick another."
    }
    assert count_rows(Appointment, Appointment.status == Status.REQUESTED) == request_count - 1


def test_exclusion_violation_becomes_slot_taken(create_visit, staff):
    create_visit("2027-01-18 10:00")
    visit = create_visit("2027-01-18 09:30")
    actor = Actor(uuid4(), staff.id, staff.role, Membership(staff.org_id, CLINIC_TIMEZONE))
    visit.ends_at += timedelta(minutes=1)

    with pytest.raises(SlotTakenError):
        apply_transition(actor, visit, AppointmentAction.MOVE, NOW)


def test_two_staff_acting_on_one_request_succeed_once(staff_client, create_visit, organisation):
    colleague_client = create_client(StaffFactory(org_id=organisation.id))
    request = create_visit(status=Status.REQUESTED)
    post_action = partial(post_staff_action, appointment_id=request.id, expectedVersion=1)

    responses = run_concurrently(
        [
            partial(post_action, staff_client, action="confirm", scheduledAt=SLOT),
            partial(post_action, colleague_client, action="decline", reason="Fully booked"),
        ]
    )

    assert count_status_codes(responses) == {200: 1, 409: 1}
    assert len(list_messages()) == 1


def test_version_conflict_says_what_the_visit_is_now(staff_client, create_visit):
    visit = create_visit("2027-01-11 10:00", status=Status.PRECHECKED_IN)
    post_staff_action(staff_client, visit.id, "move", scheduledAt=SLOT, expectedVersion=1)

    response = post_staff_action(staff_client, visit.id, "arrive", expectedVersion=1)

    assert response.json["message"] == (
        "This visit has changed. "
        "It is now confirmed for Mon, Jan 18 at 10:00 AM EST, and pre check-in is done."
    )


def test_arrival_racing_cancel_succeeds_once(staff_client, patient_client, create_visit):
    visit = create_visit(status=Status.PRECHECKED_IN)
    mark_arrived = partial(post_staff_action, staff_client, visit.id, "arrive")
    cancel_visit = partial(patient_client.post, f"/appointments/{visit.id}/cancel")
    scan_token = partial(
        staff_client.post, "/checkin/scan", json={"token": find_token(visit).token}
    )

    responses = run_concurrently([scan_token, mark_arrived, cancel_visit] * 5)

    status_codes = count_status_codes(responses)
    assert (status_codes[200], status_codes[409] + status_codes[422]) == (1, 14)


def test_confirm_racing_time_off_leaves_no_booking_in_it(staff_client, create_visit, provider):
    time_off = {"startDate": "2027-01-18", "endDate": "2027-01-18", "cancelVisits": True}
    url = f"/staff/providers/{provider.id}/time-off"
    calls = [partial(staff_client.post, url, json=time_off)]
    for hour in range(10, 16):
        request = create_visit(status=Status.REQUESTED)
        body = {"scheduledAt": format_instant(f"2027-01-18 {hour}:00")}
        calls.append(partial(post_staff_action, staff_client, request.id, "confirm", **body))

    responses = run_concurrently(calls)

    assert set(count_status_codes(responses)) <= {200, 201, 409}
    assert count_rows(Appointment, Appointment.status.in_(BOOKED_STATUSES)) == 0
