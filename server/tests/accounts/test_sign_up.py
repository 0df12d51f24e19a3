from functools import partial
from unittest.mock import ANY

import pytest
from sqlalchemy import select

from checkahead.accounts.models import Credentials, User
from checkahead.database import db
from tests.support.accounts import (
    SIGN_UP_BODY,
    create_token_client,
    get_field_errors,
    post_sign_up,
)
from tests.support.database import count_rows, run_concurrently


def test_sign_up_returns_an_unlinked_patient():
    response = post_sign_up()

    assert response.status_code == 201
    assert response.json["user"] == {
        "id": ANY,
        "username": "ada.quill",
        "firstName": "Ada",
        "middleName": "",
        "lastName": "Quill",
        "dob": "1956-03-01",
        "role": "patient",
        "orgId": None,
        "orgName": None,
        "timezone": None,
        "createdAt": "2027-01-09T15:00:00Z",
    }


def test_sign_up_token_identifies_the_new_user():
    response = post_sign_up()

    assert create_token_client(response).get("/auth/me").json == response.json["user"]


def test_sign_up_ignores_a_requested_role_and_organisation(organisation):
    user = post_sign_up(role="staff", orgId=str(organisation.id)).json["user"]

    assert (user["role"], user["orgId"]) == ("patient", None)


def test_sign_up_stores_a_scrypt_hash():
    post_sign_up()

    assert db.session.scalar(select(Credentials.password_hash)).startswith("scrypt:")


@pytest.mark.parametrize(
    ("field_name", "value", "expected"),
    [
        ("lastName", "O’Dell", "O’Dell"),
        ("lastName", "O´Dell", "O'Dell"),
        ("lastName", "Nu\u0301n\u0303ez\u2011Peña", "Núñez-Peña"),
        ("lastName", "李", "李"),
        ("lastName", "शर्मा", "शर्मा"),
        ("lastName", "حسن\u200cزاده", "حسن\u200cزاده"),
        ("firstName", " \u202aMary \xa0Ann\u202c ", "Mary Ann"),
        ("firstName", "a" * 50 + " ", "a" * 50),
        ("middleName", None, ""),
        ("username", " Ada.Quill_1 ", "ada.quill_1"),
        ("dob", "1956-02-29", "1956-02-29"),
        ("dob", "1906-01-10", "1906-01-10"),
        ("dob", "2027-01-08", "2027-01-08"),
    ],
)
def test_sign_up_accepts_and_normalizes(field_name, value, expected):
    assert post_sign_up(**{field_name: value}).json["user"][field_name] == expected


@pytest.mark.parametrize(
    ("field_name", "value", "expected_text"),
    [
        ("firstName", "  ", "required"),
        ("firstName", "Ada2", "Remove the “2”"),
        ("firstName", "--", "at least one letter"),
        ("firstName", "A\x00da", "hidden character"),
        ("middleName", "Q.", "Remove the “.”"),
        ("lastName", "a" * 51, "at most 50 characters"),
        ("dob", "1906-01-09", "over 120"),
        ("dob", "0056-03-01", "Check the year"),
        ("dob", "2027-01-09", "in the past"),
        ("dob", "2027-01-10", "in the past"),
        ("dob", "1957-02-29", "valid date"),
        ("dob", 19560301, "valid date"),
        ("username", "ada", "at least 4 characters"),
        ("username", "a" * 31, "at most 30 characters"),
        ("username", "ada quill", "no spaces"),
        ("password", "short1", "at least 8 characters"),
        ("password", "no digits here", "one letter and one number"),
        ("password", "1234567890", "one letter and one number"),
        ("password", "a1" * 65, "at most 128 characters"),
    ],
)
def test_sign_up_names_the_cause_on_the_invalid_field(field_name, value, expected_text):
    field_errors = get_field_errors(post_sign_up(**{field_name: value}))

    assert list(field_errors) == [field_name]
    assert expected_text in field_errors[field_name]


def test_longest_names_fit_the_search_index():
    name = "".join(chr(0x20000 + 97 * index) for index in range(50))

    assert post_sign_up(firstName=name, middleName=name, lastName=name).status_code == 201


def test_sign_up_rejects_a_username_taken_in_another_case():
    post_sign_up()

    response = post_sign_up(username="Ada.Quill")

    assert "taken" in get_field_errors(response)["username"]
    assert count_rows(User) == 1


def test_concurrent_sign_ups_with_one_username_create_one_account(app):
    requests = [
        partial(app.test_client().post, "/auth/signup", json=SIGN_UP_BODY) for _ in range(4)
    ]

    responses = run_concurrently(requests)

    assert sorted(response.status_code for response in responses) == [201, 422, 422, 422]
