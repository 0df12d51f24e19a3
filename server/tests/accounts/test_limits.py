from collections import Counter
from datetime import timedelta
from functools import partial
from unittest.mock import patch

import pytest

from tests.support.accounts import NEW_PASSWORD, SIGN_UP_BODY, issue_access_code
from tests.support.database import run_concurrently
from tests.support.factories import PASSWORD, CredentialsFactory, PatientFactory

pytestmark = pytest.mark.usefixtures("fast_password_hashes")

USERNAME = "ada.quill"
ADDRESS = "192.0.2.1"
OTHER_ADDRESS = "192.0.2.2"


@pytest.fixture
def post_from(app):
    def post(address, path, body, headers=None):
        environ = {"REMOTE_ADDR": address}
        return app.test_client().post(path, json=body, headers=headers, environ_base=environ)

    return post


@pytest.fixture
def sign_in(post_from):
    credentials = CredentialsFactory(username=USERNAME)
    PatientFactory(auth_id=credentials.id)

    def post(password=PASSWORD, username=USERNAME, address=ADDRESS, headers=None):
        body = {"username": username, "password": password}
        return post_from(address, "/auth/signin", body, headers)

    return post


def count_statuses(responses):
    return Counter(response.status_code for response in responses)


@pytest.mark.parametrize("username", [USERNAME, "nobody"])
def test_eleventh_failed_sign_in_is_refused(sign_in, username):
    assert count_statuses(sign_in("wrong", username) for _ in range(11)) == {401: 10, 429: 1}


class TestAfterTenFailedSignIns:
    @pytest.fixture(autouse=True)
    def failed_sign_ins(self, sign_in):
        for _ in range(10):
            sign_in("wrong")

    def test_correct_password_gets_429_that_names_the_limit(self, sign_in):
        assert sign_in().json == {
            "code": "rate_limited",
            "message": "Sign-in is paused after 10 failed tries. "
            "Please wait 15 minutes and try again.",
        }

    def test_limit_covers_other_spellings_of_the_username(self, sign_in):
        assert sign_in(username=" Ada.Quill").status_code == 429

    def test_limit_ends_after_15_minutes(self, sign_in, clock):
        clock.shift(timedelta(minutes=15, seconds=1))

        assert sign_in().status_code == 200

    def test_another_address_can_sign_in(self, sign_in):
        assert sign_in(address=OTHER_ADDRESS).status_code == 200

    def test_another_username_is_not_limited(self, sign_in):
        assert sign_in(username="nobody").status_code == 401

    def test_forwarded_address_is_ignored_without_a_trusted_proxy(self, sign_in):
        assert sign_in(headers={"X-Forwarded-For": OTHER_ADDRESS}).status_code == 429

    @pytest.mark.parametrize(
        ("forwarded_for", "expected_status"),
        [(ADDRESS, 429), (f"{OTHER_ADDRESS}, {ADDRESS}", 429), (OTHER_ADDRESS, 200)],
    )
    def test_trusted_proxy_supplies_the_address(
        self, app, monkeypatch, sign_in, forwarded_for, expected_status
    ):
        monkeypatch.setattr(app.wsgi_app, "x_for", 1)

        response = sign_in(address="127.0.0.1", headers={"X-Forwarded-For": forwarded_for})

        assert response.status_code == expected_status


def test_successful_sign_ins_are_not_counted(sign_in):
    assert count_statuses(sign_in() for _ in range(12)) == {200: 12}


def test_username_is_limited_to_100_failures_from_all_addresses(sign_in):
    responses = (sign_in("wrong", address=f"192.0.2.{index}") for index in range(101))

    assert count_statuses(responses) == {401: 100, 429: 1}


def test_concurrent_burst_tests_only_ten_passwords(sign_in):
    responses = run_concurrently([partial(sign_in, "wrong")] * 30)

    assert count_statuses(responses) == {401: 10, 429: 20}


def test_concurrent_burst_computes_only_ten_hashes(sign_in):
    with patch("checkahead.accounts.credentials.check_password_hash") as check_hash:
        check_hash.return_value = False
        run_concurrently([partial(sign_in, "wrong")] * 30)

    assert check_hash.call_count == 10


def test_address_is_limited_to_300_sign_ups(post_from):
    bodies = (SIGN_UP_BODY | {"username": f"patient{index}"} for index in range(301))

    responses = (post_from(ADDRESS, "/auth/signup", body) for body in bodies)

    assert count_statuses(responses) == {201: 300, 429: 1}


@pytest.mark.parametrize(
    ("path", "body"),
    [
        ("/org/link", {"inviteCode": "WRONG234"}),
        ("/auth/merge", {"code": "WRONG234", "dob": "1956-03-14"}),
        ("/auth/password", {"currentPassword": "wrong", "newPassword": PASSWORD}),
        ("/auth/delete-account", {"password": "wrong"}),
    ],
)
def test_users_eleventh_wrong_guess_is_refused(patient_client, path, body):
    responses = (patient_client.post(path, json=body) for _ in range(11))

    assert count_statuses(responses) == {422: 10, 429: 1}


def test_valid_invite_codes_are_not_counted(patient_client, organisation):
    body = {"inviteCode": organisation.invite_code}

    responses = (patient_client.post("/org/link", json=body) for _ in range(12))

    assert count_statuses(responses) == {200: 12}


def test_access_code_allows_ten_wrong_birth_dates(post_from, staff_client, patient):
    body = SIGN_UP_BODY | {"code": issue_access_code(staff_client, patient)}

    responses = (
        post_from(f"192.0.2.{day}", "/auth/redeem", body | {"dob": f"1956-03-{day:02}"})
        for day in range(1, 12)
    )

    assert count_statuses(responses) == {422: 10, 429: 1}


def test_address_is_limited_to_100_wrong_codes(post_from):
    bodies = (SIGN_UP_BODY | {"code": f"WRONG{index}"} for index in range(101))

    responses = (post_from(ADDRESS, "/auth/redeem", body) for body in bodies)

    assert count_statuses(responses) == {422: 100, 429: 1}


def post_password_change(client, current_password, key):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return client.post("/auth/password", json=body, headers={"Idempotency-Key": key})


def test_repeats_of_a_password_change_are_not_counted(patient_client):
    for _ in range(11):
        post_password_change(patient_client, PASSWORD, "key-1")

    assert post_password_change(patient_client, NEW_PASSWORD, "key-2").status_code == 204


def test_wrong_passwords_under_a_used_key_are_counted(patient_client):
    post_password_change(patient_client, PASSWORD, "key-1")
    for _ in range(10):
        post_password_change(patient_client, "wrong", "key-1")

    assert post_password_change(patient_client, NEW_PASSWORD, "key-2").status_code == 429


def test_repeat_past_the_limit_returns_the_first_response(patient_client):
    post_password_change(patient_client, PASSWORD, "key-1")
    for _ in range(10):
        post_password_change(patient_client, "wrong", "key-2")

    assert post_password_change(patient_client, PASSWORD, "key-1").status_code == 204
