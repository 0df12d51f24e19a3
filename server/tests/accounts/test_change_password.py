from sqlalchemy import select

from checkahead.accounts.models import AccessCode
from checkahead.database import db
from checkahead.push.models import Device
from tests.support.accounts import (
    NEW_PASSWORD,
    add_device,
    get_field_errors,
    get_username,
    is_signed_in,
    issue_access_code,
    post_sign_in,
)
from tests.support.clients import create_client
from tests.support.database import count_rows
from tests.support.factories import PASSWORD


def change_password(client, **overrides):
    body = {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD} | overrides
    return client.post("/auth/password", json=body)


def test_only_the_new_password_signs_in(patient, patient_client):
    change_password(patient_client)

    assert post_sign_in(get_username(patient), NEW_PASSWORD).status_code == 200
    assert post_sign_in(get_username(patient), PASSWORD).status_code == 401


def test_wrong_current_password_is_a_field_error(patient_client):
    response = change_password(patient_client, currentPassword="wrong")

    assert get_field_errors(response) == {"currentPassword": "That is not your current password."}


def test_weak_new_password_is_a_field_error(patient_client):
    response = change_password(patient_client, newPassword="password")

    assert list(get_field_errors(response)) == ["newPassword"]


def test_change_ends_only_the_other_sessions(patient, patient_client):
    other_client = create_client(patient)

    change_password(patient_client)

    assert (is_signed_in(patient_client), is_signed_in(other_client)) == (True, False)


def test_change_deletes_only_the_other_push_registrations(patient, patient_client):
    own_device_id = add_device(patient, patient_client)
    add_device(patient, create_client(patient))
    add_device(patient)

    change_password(patient_client)

    assert db.session.scalars(select(Device.id)).all() == [own_device_id]


def test_change_voids_an_unused_access_code(patient, patient_client, staff_client):
    issue_access_code(staff_client, patient)

    change_password(patient_client)

    assert count_rows(AccessCode) == 0


def test_change_by_staff_keeps_their_kiosk_running(staff_client, kiosk_client):
    assert change_password(staff_client).status_code == 204
    assert is_signed_in(kiosk_client)
