from uuid import uuid4

import pytest

from tests.support.accounts import get_username, is_signed_in, post_sign_in
from tests.support.factories import PASSWORD

NEW_PASSWORD = "battery-staple-7"
CREATE_STAFF = "create-staff --username Lena.Park --first-name Lena --last-name Park"


@pytest.fixture
def run_command(app):
    return lambda command, **options: app.test_cli_runner().invoke(args=command, **options)


def test_created_staff_can_sign_in_with_the_prompted_password(run_command, organisation):
    run_command(f"{CREATE_STAFF} --org-id {organisation.id}", input=f"{PASSWORD}\n" * 2)

    user = post_sign_in("lena.park").json["user"]
    assert (user["role"], user["orgId"]) == ("staff", str(organisation.id))


def test_create_staff_rejects_an_unknown_organisation(run_command):
    result = run_command(f"{CREATE_STAFF} --org-id {uuid4()} --password {NEW_PASSWORD}")

    assert (result.exit_code, result.output) == (1, "Error: We couldn't find that organisation.\n")


def test_create_staff_rejects_a_weak_password(run_command, organisation):
    result = run_command(f"{CREATE_STAFF} --org-id {organisation.id} --password short1")

    assert (result.exit_code, result.output) == (1, "Error: password: Use at least 8 characters.\n")


def test_reset_sets_the_new_password(run_command, staff):
    run_command(f"reset-staff-password --username {get_username(staff)} --password {NEW_PASSWORD}")

    assert post_sign_in(get_username(staff), NEW_PASSWORD).status_code == 200


def test_reset_ends_staff_sessions(run_command, staff, staff_client):
    run_command(f"reset-staff-password --username {get_username(staff)} --password {NEW_PASSWORD}")

    assert not is_signed_in(staff_client)


def test_reset_refuses_a_patient_account(run_command, patient):
    username = get_username(patient)

    result = run_command(f"reset-staff-password --username {username} --password {NEW_PASSWORD}")

    assert (result.exit_code, result.output) == (1, "Error: We couldn't find that staff account.\n")


def test_deactivation_revokes_sessions_and_kiosks(run_command, staff, staff_client, kiosk_client):
    run_command(f"deactivate-staff --username {get_username(staff)}")

    assert (is_signed_in(staff_client), is_signed_in(kiosk_client)) == (False, False)


def test_deactivated_staff_cannot_sign_in(run_command, staff):
    username = get_username(staff)

    run_command(f"deactivate-staff --username {username.upper()}")

    assert post_sign_in(username).status_code == 401
