"""Hashing is slow, so it must hold no resource that other requests need."""

from functools import partial
from unittest.mock import patch

import pytest
from sqlalchemy import update
from werkzeug.security import check_password_hash

from checkahead.accounts.models import Credentials
from checkahead.database import db
from tests.support.accounts import (
    NEW_PASSWORD,
    SIGN_UP_BODY,
    get_username,
    issue_access_code,
    post_sign_in,
)
from tests.support.database import run_concurrently
from tests.support.factories import PASSWORD

MODULE = "checkahead.accounts.credentials"


@pytest.fixture
def bodies_by_path(staff_client, patient):
    access_code = {"code": issue_access_code(staff_client, patient), "dob": str(patient.dob)}
    return {
        "/auth/signup": SIGN_UP_BODY,
        "/auth/signin": {"username": get_username(patient), "password": PASSWORD},
        "/auth/redeem": SIGN_UP_BODY | access_code,
        "/auth/password": {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD},
        "/auth/delete-account": {"password": PASSWORD},
    }


@pytest.mark.usefixtures("fast_password_hashes")
@pytest.mark.parametrize(
    "path",
    ["/auth/signup", "/auth/signin", "/auth/redeem", "/auth/password", "/auth/delete-account"],
)
def test_no_transaction_is_open_during_a_hash(patient_client, bodies_by_path, path):
    transaction_states = set()

    def record_transaction_state(compute_hash):
        transaction_states.add(db.session().in_transaction())
        return compute_hash()

    with patch(f"{MODULE}.run_in_thread_pool", record_transaction_state):
        response = patient_client.post(path, json=bodies_by_path[path])

    assert response.status_code < 300
    assert transaction_states == {False}


def test_concurrent_sign_ins_hash_one_at_a_time(app):
    steps = []

    def record_steps(password_hash, password):
        steps.append("start")
        is_match = check_password_hash(password_hash, password)
        steps.append("end")
        return is_match

    body = {"username": "nobody", "password": PASSWORD}
    with patch(f"{MODULE}.check_password_hash", record_steps):
        run_concurrently(
            [partial(app.test_client().post, "/auth/signin", json=body) for _ in range(3)]
        )

    assert steps == ["start", "end"] * 3


def test_sign_in_fails_when_the_password_changes_during_its_hash(patient):
    def change_password_first(compute_hash):
        with db.engine.begin() as connection:
            connection.execute(update(Credentials).values(password_hash="another hash"))
        return compute_hash()

    with patch(f"{MODULE}.run_in_thread_pool", change_password_first):
        response = post_sign_in(get_username(patient))

    assert response.status_code == 401
