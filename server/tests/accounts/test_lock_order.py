"""A request that holds its session's lock does not deadlock with the removal of the login."""

from functools import partial

from tests.support.accounts import (
    SIGN_UP_BODY,
    create_token_client,
    get_username,
    is_signed_in,
    issue_access_code,
)
from tests.support.database import run_interleaved
from tests.support.factories import PASSWORD
from tests.support.messaging import APNS_TOKEN


def post_sign_out(client):
    return client.post("/auth/signout", headers={"Idempotency-Key": "key-1"})


def test_account_deletion_waits_for_a_sign_out(patient_client):
    sign_out, deletion = run_interleaved(
        partial(post_sign_out, patient_client),
        "INSERT INTO idempotency_records",
        partial(patient_client.post, "/auth/delete-account", json={"password": PASSWORD}),
    )

    assert (sign_out.status_code, deletion.status_code) == (204, 204)


def test_redemption_waits_for_a_push_registration(
    anonymous_client, patient_client, staff_client, patient
):
    device = {"platform": "ios", "token": APNS_TOKEN}
    access_code = {"code": issue_access_code(staff_client, patient), "dob": str(patient.dob)}

    registration, redemption = run_interleaved(
        partial(patient_client.post, "/device/push-token", json=device),
        "INSERT INTO devices",
        partial(anonymous_client.post, "/auth/redeem", json=SIGN_UP_BODY | access_code),
    )

    assert (registration.status_code, redemption.status_code) == (204, 200)


def test_deactivation_waits_for_a_kiosk_sign_out(app, kiosk_client, staff):
    command = f"deactivate-staff --username {get_username(staff)}"

    sign_out, deactivation = run_interleaved(
        partial(post_sign_out, kiosk_client),
        "INSERT INTO idempotency_records",
        partial(app.test_cli_runner().invoke, args=command),
    )

    assert (sign_out.status_code, deactivation.exit_code) == (204, 0)


def test_deactivation_ends_a_kiosk_that_is_starting(app, staff_client, staff):
    command = f"deactivate-staff --username {get_username(staff)}"

    kiosk_response, _deactivation = run_interleaved(
        partial(staff_client.post, "/auth/kiosk"),
        "INSERT INTO sessions",
        partial(app.test_cli_runner().invoke, args=command),
    )

    assert not is_signed_in(create_token_client(kiosk_response))
