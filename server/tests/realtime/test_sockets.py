from datetime import timedelta
from unittest.mock import Mock
from uuid import uuid4

import pytest

from checkahead.database import commit_transaction, db
from checkahead.realtime.events import Event, publish_event
from checkahead.realtime.revocation import disconnect_ended_sessions
from checkahead.realtime.sockets import socketio
from tests.support.clients import create_client
from tests.support.clock import NOW
from tests.support.messaging import connect_socket, pop_events, post_message


@pytest.mark.parametrize("client_name", ["patient_client", "staff_client"])
def test_event_reaches_patient_and_clinic(request, staff_client, patient, client_name):
    socket = connect_socket(request.getfixturevalue(client_name))

    message_id = post_message(staff_client, patient.id).json["id"]

    [event] = socket.get_received()
    assert (event["name"], event["args"]) == ("message.changed", [{"id": message_id}])


@pytest.mark.parametrize("client_name", ["other_patient_client", "other_staff_client"])
def test_event_reaches_nobody_else(request, staff_client, patient, client_name):
    socket = connect_socket(request.getfixturevalue(client_name))

    post_message(staff_client, patient.id)

    assert pop_events(socket) == []


def test_event_without_recipients_is_not_broadcast(patient_client):
    socket = connect_socket(patient_client)

    publish_event(Event.PATIENT_CHANGED, uuid4())
    commit_transaction()

    assert pop_events(socket) == []


def test_failed_emit_does_not_fail_request(staff_client, patient, monkeypatch):
    monkeypatch.setattr(socketio, "emit", Mock(side_effect=ConnectionError))

    assert post_message(staff_client, patient.id).status_code == 201


@pytest.mark.parametrize("auth", [None, {}, ["token"], {"token": 7}, {"token": "not-a-token"}])
def test_invalid_credentials_are_refused(app, auth):
    assert not socketio.test_client(app, auth=auth).is_connected()


def test_kiosk_is_refused(kiosk_client):
    assert not connect_socket(kiosk_client).is_connected()


def test_revoked_session_is_refused(patient_client):
    patient_client.post("/auth/signout")

    assert not connect_socket(patient_client).is_connected()


def test_long_polling_is_refused(anonymous_client):
    assert anonymous_client.get("/socket.io/?EIO=4&transport=polling").status_code == 400


def test_sign_out_disconnects_only_its_session(patient, patient_client):
    sockets = [connect_socket(patient_client), connect_socket(create_client(patient))]

    patient_client.post("/auth/signout")

    assert [socket.is_connected() for socket in sockets] == [False, True]


def test_session_check_disconnects_only_expired_sessions(staff_client, patient_client):
    sockets = [connect_socket(staff_client), connect_socket(patient_client)]

    disconnect_ended_sessions(NOW + timedelta(hours=12))

    assert [socket.is_connected() for socket in sockets] == [False, True]


def test_open_socket_holds_no_database_connection(patient_client):
    socket = connect_socket(patient_client)

    assert socket.is_connected()
    assert db.engine.pool.checkedout() == 0
