import pytest

from checkahead.appointments.models import BOOKED_STATUSES
from checkahead.appointments.models import AppointmentStatus as Status
from checkahead.audit.models import AuditAction, AuditEvent
from tests.support.appointments import find_token, format_instant, list_messages, post_staff_action
from tests.support.clock import NOW
from tests.support.database import count_rows
from tests.support.messaging import connect_socket, pop_events


def test_decline_gives_the_patient_the_reason(staff_client, create_visit):
    request = create_visit(status=Status.REQUESTED)
    reason = "Needs a {referral} & <letter>"

    response = post_staff_action(staff_client, request.id, "decline", reason=reason)

    [message] = list_messages()
    assert (response.json["status"], response.json["declineReason"]) == ("Declined", reason)
    assert reason in message.body


def test_decline_requires_a_reason(staff_client, create_visit):
    request = create_visit(status=Status.REQUESTED)

    response = post_staff_action(staff_client, request.id, "decline", reason=" ")

    assert response.json["fields"] == {"reason": "This is required."}


def test_opening_precheckin_tells_the_patient(staff_client, create_visit):
    response = post_staff_action(staff_client, create_visit().id, "open-precheckin")

    assert response.json["status"] == "PreCheckinReady"
    assert [message.title for message in list_messages()] == ["Pre check-in is ready"]


def test_remind_sends_a_reminder_without_changing_the_visit(staff_client, create_visit):
    visit = create_visit()

    response = post_staff_action(staff_client, visit.id, "remind")

    [message] = list_messages()
    assert (message.kind, message.appointment_id) == ("reminder", visit.id)
    assert response.json["version"] == 1


@pytest.mark.parametrize("status", BOOKED_STATUSES)
def test_desk_arrival_records_the_time(staff_client, create_visit, status):
    response = post_staff_action(staff_client, create_visit(status=status).id, "arrive")

    assert response.json["status"] == "Arrived"
    assert response.json["arrivedAt"] == format_instant("2027-01-09 10:00")


def test_desk_arrival_consumes_the_token(staff_client, create_visit):
    visit = create_visit(status=Status.PRECHECKED_IN)

    post_staff_action(staff_client, visit.id, "arrive")

    assert find_token(visit).used_at == NOW


@pytest.mark.parametrize("status", BOOKED_STATUSES)
@pytest.mark.parametrize(
    ("action", "undo_action"), [("arrive", "undo-arrival"), ("no-show", "undo-no-show")]
)
def test_undo_restores_the_previous_status(staff_client, create_visit, status, action, undo_action):
    visit = create_visit("2027-01-09 09:30", status=status)
    post_staff_action(staff_client, visit.id, action)

    response = post_staff_action(staff_client, visit.id, undo_action)

    assert (response.json["status"], response.json["arrivedAt"]) == (status, None)


def test_undoing_arrival_issues_a_fresh_token(staff_client, create_visit):
    visit = create_visit(status=Status.PRECHECKED_IN)
    original_token = find_token(visit).token
    post_staff_action(staff_client, visit.id, "arrive")

    post_staff_action(staff_client, visit.id, "undo-arrival")

    new_token = find_token(visit)
    assert new_token.token != original_token
    assert (len(new_token.token), new_token.used_at) == (32, None)


def test_no_show_is_rejected_before_the_start(staff_client, create_visit):
    response = post_staff_action(staff_client, create_visit("2027-01-09 10:01").id, "no-show")

    assert (response.status_code, response.json["code"]) == (409, "visit_not_started")


@pytest.mark.parametrize("client_name", ["patient_client", "staff_client"])
def test_change_reaches_open_sockets(request, staff_client, create_visit, client_name):
    socket = connect_socket(request.getfixturevalue(client_name))
    visit = create_visit()

    post_staff_action(staff_client, visit.id, "arrive")

    assert pop_events(socket) == [("appointment.changed", str(visit.id))]


def test_change_is_audited(staff_client, staff, create_visit):
    visit = create_visit()

    post_staff_action(staff_client, visit.id, "arrive")

    is_change = (AuditEvent.action == AuditAction.CHANGED) & (AuditEvent.actor_id == staff.id)
    assert count_rows(AuditEvent, is_change, AuditEvent.resource_id == visit.id) == 1


def test_staff_of_another_organisation_get_404(other_staff_client, create_visit):
    assert post_staff_action(other_staff_client, create_visit().id, "arrive").status_code == 404
