from datetime import timedelta
from functools import partial

import pytest
from sqlalchemy import select

from checkahead.accounts.access_codes import INVALID_ACCESS_CODE_MESSAGE
from checkahead.accounts.models import AccessCode
from checkahead.database import db
from checkahead.push.models import Device
from checkahead.web.models import IdempotencyRecord
from tests.support.accounts import (
    NEW_PASSWORD,
    add_device,
    get_field_errors,
    get_username,
    is_signed_in,
    issue_access_code,
    post_sign_in,
)
from tests.support.database import count_rows, run_concurrently
from tests.support.factories import OrganisationFactory, PatientFactory

INVALID_CODE_ERRORS = {"code": INVALID_ACCESS_CODE_MESSAGE}


@pytest.fixture
def code(staff_client, patient):
    return issue_access_code(staff_client, patient)


@pytest.fixture
def redeem_code(app):
    def post_redeem(code, **overrides):
        body = {"code": code, "dob": "1956-03-14", "username": "ada.new", "password": NEW_PASSWORD}
        return app.test_client().post("/auth/redeem", json=body | overrides)

    return post_redeem


def test_desk_registered_patient_gets_a_login_to_their_record(staff, staff_client, redeem_code):
    record = PatientFactory(org_id=staff.org_id, auth_id=None)

    user = redeem_code(issue_access_code(staff_client, record)).json["user"]

    assert (user["id"], user["orgId"]) == (str(record.id), str(staff.org_id))


def test_patient_can_keep_their_username_with_a_new_password(patient, code, redeem_code):
    username = get_username(patient)

    redeem_code(code, username=username)

    assert post_sign_in(username, NEW_PASSWORD).status_code == 200


def test_old_credentials_stop_working(patient, code, redeem_code):
    old_username = get_username(patient)

    redeem_code(code)

    assert post_sign_in(old_username).status_code == 401


def test_redeeming_ends_sessions_and_push_registrations(patient, patient_client, code, redeem_code):
    add_device(patient, patient_client)

    redeem_code(code)

    assert (is_signed_in(patient_client), count_rows(Device)) == (False, 0)


def test_code_is_accepted_as_people_type_it(code, redeem_code):
    assert redeem_code(f" {code[:4]}-{code[4:]} ".lower()).status_code == 200


def test_code_works_once(code, redeem_code):
    redeem_code(code)

    assert get_field_errors(redeem_code(code)) == INVALID_CODE_ERRORS


def test_concurrent_redemptions_succeed_once(code, redeem_code):
    requests = [partial(redeem_code, code, username=f"ada.{index}") for index in range(5)]

    responses = run_concurrently(requests)

    assert sorted(response.status_code for response in responses) == [200] + [422] * 4


@pytest.mark.parametrize(
    ("age", "expected_status"), [(timedelta(hours=23, minutes=59), 200), (timedelta(hours=24), 422)]
)
def test_code_lasts_24_hours(clock, code, redeem_code, age, expected_status):
    clock.shift(age)

    assert redeem_code(code).status_code == expected_status


def test_wrong_birth_date_looks_like_an_unknown_code(code, redeem_code):
    assert get_field_errors(redeem_code(code, dob="1956-03-15")) == INVALID_CODE_ERRORS


def test_new_code_replaces_the_previous_one(staff_client, patient, code, redeem_code):
    issue_access_code(staff_client, patient)

    assert get_field_errors(redeem_code(code)) == INVALID_CODE_ERRORS


def test_code_is_void_after_the_patient_changes_clinic(patient_client, code, redeem_code):
    patient_client.post("/org/link", json={"inviteCode": OrganisationFactory().invite_code})

    assert get_field_errors(redeem_code(code)) == INVALID_CODE_ERRORS


def test_taken_username_leaves_the_code_usable(staff, code, redeem_code):
    response = redeem_code(code, username=get_username(staff))

    assert list(get_field_errors(response)) == ["username"]
    assert redeem_code(code).status_code == 200


def test_code_is_stored_only_as_a_hash(staff_client, patient):
    path = f"/staff/patients/{patient.id}/access-code"

    code = staff_client.post(path, headers={"Idempotency-Key": "key-1"}).json["code"]

    assert code.encode() not in db.session.scalar(select(AccessCode.code_hash))
    assert count_rows(IdempotencyRecord) == 0


def test_no_code_is_issued_for_a_staff_account(staff, staff_client):
    assert staff_client.post(f"/staff/patients/{staff.id}/access-code").status_code == 404


def test_no_code_is_issued_for_another_organisations_patient(other_staff_client, patient):
    assert other_staff_client.post(f"/staff/patients/{patient.id}/access-code").status_code == 404
