from unittest.mock import patch

import pytest
from werkzeug.security import check_password_hash

from tests.support.accounts import get_username, post_sign_in, post_sign_up


def test_sign_in_ignores_case_and_spaces_around_the_username():
    post_sign_up(username="ada.quill")

    assert post_sign_in("Ada.Quill ").status_code == 200


def test_sign_in_returns_the_role_and_organisation(staff):
    user = post_sign_in(get_username(staff)).json["user"]

    assert (user["role"], user["orgName"], user["timezone"]) == (
        "staff",
        "Riverside Family Health",
        "America/New_York",
    )


@pytest.mark.parametrize(
    ("password", "expected_status"),
    [(" Café 2027 ", 200), ("Café 2027", 401), (" café 2027 ", 401), (" Cafe\u0301 2027 ", 401)],
)
def test_passwords_are_never_altered(password, expected_status):
    post_sign_up(password=" Café 2027 ")

    assert post_sign_in("ada.quill", password).status_code == expected_status


@pytest.mark.parametrize("username", ["ada.quill", "nobody", "ada@example.com"])
def test_failed_sign_in_has_one_response_for_any_username(username):
    post_sign_up(username="ada.quill")

    response = post_sign_in(username, "wrong")

    assert (response.status_code, response.json) == (
        401,
        {"code": "invalid_credentials", "message": "Incorrect username or password"},
    )


def test_unknown_username_costs_the_same_hash_as_a_known_one():
    post_sign_up(username="ada.quill")

    target = "checkahead.accounts.credentials.check_password_hash"
    with patch(target, wraps=check_password_hash) as spy:
        post_sign_in("ada.quill", "wrong")
        post_sign_in("nobody", "wrong")

    known_method, unknown_method = (call.args[0].split("$")[0] for call in spy.call_args_list)
    assert known_method == unknown_method
