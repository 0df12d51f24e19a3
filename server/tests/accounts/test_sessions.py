from datetime import timedelta

import pytest
from sqlalchemy import select

from checkahead.accounts.models import UserSession
from checkahead.accounts.sessions import delete_expired_sessions
from checkahead.database import db
from checkahead.push.models import Device
from tests.support.accounts import add_device, get_session_id, is_signed_in
from tests.support.clients import create_client
from tests.support.clock import NOW
from tests.support.database import count_rows
from tests.support.messaging import connect_socket


@pytest.mark.parametrize("client_name", ["patient_client", "staff_client", "kiosk_client"])
def test_sign_out_revokes_the_session(request, client_name):
    client = request.getfixturevalue(client_name)

    assert client.post("/auth/signout").status_code == 204
    assert not is_signed_in(client)


def test_sign_out_disconnects_the_sessions_socket(patient_client):
    socket = connect_socket(patient_client)
    assert socket.is_connected()

    patient_client.post("/auth/signout")

    assert not socket.is_connected()


def test_sign_out_keeps_other_sessions(patient, patient_client):
    create_client(patient).post("/auth/signout")

    assert is_signed_in(patient_client)


def test_sign_out_deletes_only_its_own_push_registration(patient, patient_client):
    add_device(patient, patient_client)
    other_device_id = add_device(patient, create_client(patient))

    patient_client.post("/auth/signout")

    assert db.session.scalars(select(Device.id)).all() == [other_device_id]


@pytest.mark.parametrize("client_name", ["patient_client", "kiosk_client"])
def test_session_ends_after_30_idle_days(request, clock, client_name):
    client = request.getfixturevalue(client_name)

    clock.shift(timedelta(days=30))

    assert not is_signed_in(client)


@pytest.mark.parametrize("client_name", ["patient_client", "kiosk_client"])
def test_activity_restarts_the_idle_timeout(request, clock, client_name):
    client = request.getfixturevalue(client_name)
    clock.shift(timedelta(days=29))
    client.get("/auth/me")

    clock.shift(timedelta(days=29))

    assert is_signed_in(client)


def test_staff_session_ends_after_12_hours_despite_activity(clock, staff_client):
    clock.shift(timedelta(hours=11, minutes=59))
    assert is_signed_in(staff_client)

    clock.shift(timedelta(minutes=1))

    assert not is_signed_in(staff_client)


def test_clean_up_deletes_only_expired_sessions(patient_client, staff_client):
    delete_expired_sessions(NOW + timedelta(hours=12))

    assert db.session.scalars(select(UserSession.id)).all() == [get_session_id(patient_client)]


def test_clean_up_keeps_push_registrations(patient, patient_client):
    add_device(patient, patient_client)

    delete_expired_sessions(NOW + timedelta(days=31))

    assert (count_rows(UserSession), count_rows(Device)) == (0, 1)
