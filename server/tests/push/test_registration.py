from datetime import timedelta
from functools import partial

import pytest
from sqlalchemy import select

from checkahead.accounts.sessions import delete_expired_sessions
from checkahead.config import get_settings
from checkahead.database import commit_transaction, db
from checkahead.push.keys import decode_private_key, decode_public_key
from checkahead.push.models import Device
from checkahead.push.operations import is_allowed_endpoint
from tests.support.clients import create_client
from tests.support.clock import NOW
from tests.support.database import count_rows, run_concurrently
from tests.support.factories import PatientFactory
from tests.support.messaging import (
    APNS_TOKEN,
    WEB_PUSH_ENDPOINT,
    WebPushSubscription,
    post_message,
    register_ios_device,
)

ENDPOINT_PREFIX = "https://push.example.test/"
OTHER_APNS_TOKEN = "b2" * 32
ANDROID_REGISTRATION = WebPushSubscription().registration
KEYS = ANDROID_REGISTRATION["keys"]


@pytest.fixture(autouse=True)
def endpoint_prefix(app_context, monkeypatch):
    monkeypatch.setattr(get_settings(), "web_push_endpoint_prefix", ENDPOINT_PREFIX)


def list_registered_tokens():
    return db.session.scalars(select(Device.token)).all()


def test_every_device_of_patient_gets_push(patient, staff_client, push_sender):
    register_ios_device(create_client(patient))
    create_client(patient).post("/device/push-token", json=ANDROID_REGISTRATION)

    post_message(staff_client, patient.id)

    assert set(push_sender.payloads_by_token) == {APNS_TOKEN, WEB_PUSH_ENDPOINT}


def test_unlinked_patient_can_register():
    assert register_ios_device(create_client(PatientFactory())).status_code == 204


def test_same_token_in_upper_case_is_one_device(patient):
    register_ios_device(create_client(patient))
    register_ios_device(create_client(patient), APNS_TOKEN.upper())

    assert list_registered_tokens() == [APNS_TOKEN]


def test_new_token_replaces_previous_token_of_session(patient_client):
    register_ios_device(patient_client)
    register_ios_device(patient_client, OTHER_APNS_TOKEN)

    assert list_registered_tokens() == [OTHER_APNS_TOKEN]


def test_delete_removes_only_device_of_session(patient, patient_client):
    register_ios_device(patient_client)
    register_ios_device(create_client(patient), OTHER_APNS_TOKEN)

    patient_client.delete("/device/push-token")

    assert list_registered_tokens() == [OTHER_APNS_TOKEN]


def test_phone_gets_no_push_after_sign_out(patient, patient_client, staff_client, push_sender):
    register_ios_device(patient_client)
    patient_client.post("/auth/signout")

    post_message(staff_client, patient.id)

    assert push_sender.pop_payloads(APNS_TOKEN) == []


def test_phone_gets_no_push_for_previous_user(
    patient, patient_client, other_patient_client, staff_client, push_sender
):
    register_ios_device(patient_client)
    register_ios_device(other_patient_client)

    post_message(staff_client, patient.id)

    assert push_sender.pop_payloads(APNS_TOKEN) == []


def test_registration_outlives_expired_session(patient_client):
    register_ios_device(patient_client)

    delete_expired_sessions(NOW + timedelta(days=31))
    commit_transaction()

    assert list_registered_tokens() == [APNS_TOKEN]


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"platform": "ios", "token": "not-hexadecimal"}, "token"),
        ({"platform": "windows"}, "platform"),
        ({"token": APNS_TOKEN}, "token"),
        ({"keys": None}, "keys"),
        ({"keys": KEYS | {"p256dh": "B" * 87}}, "keys.p256dh"),
        ({"keys": KEYS | {"auth": "short"}}, "keys.auth"),
    ],
)
def test_invalid_registration_names_its_field(patient_client, overrides, expected_field):
    response = patient_client.post("/device/push-token", json=ANDROID_REGISTRATION | overrides)

    assert list(response.json["fields"]) == [expected_field]


@pytest.mark.parametrize(
    ("endpoint", "expected"),
    [
        ("https://push.example.test/send/abc:def", True),
        ("http://push.example.test/send/abc", False),
        ("https://push.example.test.other.test/send/abc", False),
        ("https://push.example.test@other.test/send/abc", False),
        ("https://push.example.test:8443/send/abc", False),
        ("https://push.example.test/send/abc\n", False),
        ("https://push.example.test/send/\x00", False),
    ],
)
def test_endpoint_must_match_prefix(endpoint, expected):
    assert is_allowed_endpoint(endpoint, ENDPOINT_PREFIX) is expected


def test_config_has_no_key_without_web_push(patient_client, monkeypatch):
    monkeypatch.setattr(get_settings(), "vapid_private_key", None)

    assert patient_client.get("/device/push-config").json == {"vapidPublicKey": None}


def test_config_returns_public_half_of_generated_key(app, patient_client, monkeypatch):
    output = app.test_cli_runner().invoke(args=["generate-vapid-key"]).output
    private_key = decode_private_key(output.removeprefix("VAPID_PRIVATE_KEY="))
    monkeypatch.setattr(get_settings(), "vapid_private_key", private_key)

    public_key = patient_client.get("/device/push-config").json["vapidPublicKey"]

    assert len(public_key) == 87
    assert decode_public_key(public_key) == private_key.public_key()


@pytest.mark.parametrize("_attempt", range(5))
def test_registration_racing_sign_out_leaves_no_device(patient_client, _attempt):
    register = partial(register_ios_device, patient_client)
    sign_out = partial(patient_client.post, "/auth/signout")

    responses = run_concurrently([register] * 4 + [sign_out])

    assert {response.status_code for response in responses} <= {204, 401}
    assert count_rows(Device) == 0
