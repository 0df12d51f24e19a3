from datetime import timedelta

import pytest

from checkahead.database import commit_transaction
from checkahead.messages.operations import send_messages
from tests.support.clients import create_client
from tests.support.clock import NOW
from tests.support.database import capture_statements
from tests.support.messaging import build_draft, connect_socket, pop_events, post_message


@pytest.fixture
def message_id(staff_client, patient):
    return post_message(staff_client, patient.id).json["id"]


def test_list_pages_newest_first(patient_client, staff_client, patient, clock):
    for title in ["First", "Second", "Third"]:
        post_message(staff_client, patient.id, title=title)
        clock.shift(timedelta(minutes=1))

    first_page = patient_client.get("/messages?limit=2").json
    second_page = patient_client.get(f"/messages?limit=2&cursor={first_page['nextCursor']}").json

    assert [message["title"] for message in first_page["items"]] == ["Third", "Second"]
    assert [message["title"] for message in second_page["items"]] == ["First"]


def test_unread_count_covers_every_page(patient_client, patient):
    send_messages([build_draft(patient)] * 3, NOW)
    commit_transaction()

    assert patient_client.get("/messages?limit=1").json["unreadCount"] == 3


@pytest.mark.usefixtures("message_id")
def test_list_omits_messages_of_other_patients(other_patient_client):
    response = other_patient_client.get("/messages")

    assert response.json == {"items": [], "nextCursor": None, "unreadCount": 0}


@pytest.mark.parametrize("message_count", [1, 40])
def test_list_runs_two_statements(patient_client, patient, message_count):
    send_messages([build_draft(patient)] * message_count, NOW)
    commit_transaction()

    with capture_statements() as statements:
        patient_client.get("/messages")

    assert len(statements) == 2


def test_get_returns_message_without_marking_it_read(patient_client, patient, message_id):
    assert patient_client.get(f"/messages/{message_id}").json == {
        "id": message_id,
        "recipientId": str(patient.id),
        "appointmentId": None,
        "kind": "general",
        "title": "Lab results",
        "body": "All normal.",
        "sentAt": "2027-01-09T15:00:00Z",
        "readAt": None,
    }


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("POST", "/read")])
def test_message_of_another_patient_returns_404(other_patient_client, message_id, method, suffix):
    response = other_patient_client.open(f"/messages/{message_id}{suffix}", method=method)

    assert response.status_code == 404


def test_reading_one_of_two_messages_three_times_leaves_one_unread_on_every_device(
    patient_client, staff_client, patient, message_id
):
    post_message(staff_client, patient.id)

    responses = [patient_client.post(f"/messages/{message_id}/read").json for _ in range(3)]

    assert responses == [{"unreadCount": 1}] * 3
    assert create_client(patient).get("/messages").json["unreadCount"] == 1


def test_reading_again_keeps_first_read_time(patient_client, message_id, clock):
    patient_client.post(f"/messages/{message_id}/read")
    clock.shift(timedelta(hours=1))

    patient_client.post(f"/messages/{message_id}/read")

    assert patient_client.get(f"/messages/{message_id}").json["readAt"] == "2027-01-09T15:00:00Z"


def test_reading_notifies_other_devices(patient_client, patient, message_id):
    other_device = connect_socket(create_client(patient))

    patient_client.post(f"/messages/{message_id}/read")

    assert pop_events(other_device) == [("message.changed", message_id)]
