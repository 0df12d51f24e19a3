from datetime import date, timedelta
from functools import partial

import pytest

from checkahead.appointments.models import AppointmentStatus, CheckinToken
from checkahead.checkin.models import Submission
from checkahead.database import db
from checkahead.messages.models import Message, MessageKind
from tests.support.database import capture_statements, count_rows, run_concurrently
from tests.support.precheckin import (
    build_question,
    index_answers,
    publish_consent_form,
    publish_questionnaire,
)

SMOKING_QUESTIONS = (
    build_question("smokes", "yesno", required=True, flaggedAnswers=["yes"]),
    build_question(
        "packs", "number", required=True, conditions=[{"questionId": "smokes", "value": "yes"}]
    ),
)


def get_stored_answers(wizard):
    return index_answers(wizard.get_submission()["questionnaires"][0]["answers"])


def count_written_rows():
    return [count_rows(model) for model in (Submission, CheckinToken, Message)]


@pytest.fixture
def minor_patient(patient):
    patient.dob = date(2015, 6, 1)
    db.session.commit()


def test_submit_returns_the_visit_with_its_token(wizard):
    visit = wizard.submit_forms().json

    assert (visit["status"], len(visit["checkinToken"]["token"])) == ("PreCheckedIn", 32)


def test_submit_sends_a_message_with_the_visit_time(wizard):
    wizard.submit_forms()

    message = db.session.query(Message).filter_by(kind=MessageKind.PRECHECKIN_DONE).one()
    assert "Sat, Jan 9 at 3:00 PM EST" in message.body


def test_no_and_zero_count_as_answers(wizard, staff_client):
    publish_questionnaire(
        staff_client,
        build_question("smokes", "yesno", required=True),
        build_question("drinks", "number", required=True),
    )

    wizard.submit_forms({"smokes": "No", "drinks": "0"})

    assert get_stored_answers(wizard) == {"smokes": "no", "drinks": "0"}


def test_markup_characters_are_stored_as_typed(wizard, staff_client):
    publish_questionnaire(staff_client, build_question("allergies"))

    wizard.submit_forms({"allergies": "penicillin & <latex>"})

    assert get_stored_answers(wizard) == {"allergies": "penicillin & <latex>"}


@pytest.mark.parametrize("answers", [{}, {"reason": "  "}, {"reason": None}, {"reason": []}])
def test_blank_required_answer_is_reported_by_question_id(wizard, staff_client, answers):
    publish_questionnaire(staff_client, build_question("reason", required=True))

    response = wizard.submit_forms(answers)

    assert response.status_code == 422
    assert response.json["fields"] == {"reason": "Required. Please type an answer."}


@pytest.mark.parametrize(("value", "cause"), [("x" * 2001, "2,000"), ("a\0b", "hidden character")])
def test_unstorable_answer_is_reported_by_question_id(wizard, staff_client, value, cause):
    publish_questionnaire(staff_client, build_question("notes"))

    assert cause in wizard.submit_forms({"notes": value}).json["fields"]["notes"]


@pytest.mark.parametrize(
    "svg_path",
    ["M0 0" + "".join(f" L{index} 5" for index in range(8)), "M5 5" + " L5 5" * 9, ""],
    ids=["9 points", "10 identical points", "empty"],
)
def test_short_signature_is_reported_on_its_field(wizard, svg_path):
    response = wizard.submit_forms(svgPath=svg_path)

    assert (response.status_code, list(response.json["fields"])) == (422, ["signature"])


def test_rejected_submit_changes_nothing(wizard, appointment):
    wizard.submit_forms(svgPath="M1 1")

    assert count_written_rows() == [0, 0, 0]
    assert appointment.status is AppointmentStatus.PRECHECKIN_READY


def test_errors_of_every_step_are_reported_together(wizard, staff_client):
    publish_questionnaire(staff_client, *SMOKING_QUESTIONS)
    form = publish_consent_form(staff_client)

    response = wizard.submit_forms(decision=None, svgPath="", signerName="x" * 201)

    assert set(response.json["fields"]) == {"smokes", form["id"], "signature", "signerName"}


@pytest.mark.parametrize("decision_count", [0, 2])
def test_consent_form_needs_exactly_one_decision(wizard, staff_client, decision_count):
    form = publish_consent_form(staff_client)
    body = wizard.build_body()

    response = wizard.post_body(body | {"consents": body["consents"] * decision_count})

    assert (response.status_code, list(response.json["fields"])) == (422, [form["id"]])


def test_omitted_questionnaire_reports_its_required_questions(wizard, staff_client):
    publish_questionnaire(staff_client, *SMOKING_QUESTIONS)

    response = wizard.post_body(wizard.build_body() | {"questionnaires": []})

    assert list(response.json["fields"]) == ["smokes"]


def test_revealed_question_is_required(wizard, staff_client):
    publish_questionnaire(staff_client, *SMOKING_QUESTIONS)

    assert list(wizard.submit_forms({"smokes": "yes"}).json["fields"]) == ["packs"]


@pytest.mark.parametrize("hidden_value", ["", "2", "not a number"])
def test_hidden_question_is_neither_checked_nor_stored(wizard, staff_client, hidden_value):
    publish_questionnaire(staff_client, *SMOKING_QUESTIONS)

    wizard.submit_forms({"smokes": "no", "packs": hidden_value})

    assert get_stored_answers(wizard) == {"smokes": "no"}


@pytest.mark.parametrize(("value", "expected"), [("yes", True), ("no", False)])
def test_flagged_answer_flags_the_visit(wizard, staff_client, appointment, value, expected):
    publish_questionnaire(staff_client, *SMOKING_QUESTIONS)

    wizard.submit_forms({"smokes": value, "packs": "1"})

    assert (appointment.status, appointment.has_flagged_answer) == ("PreCheckedIn", expected)


@pytest.mark.parametrize(("decision", "expected"), [("declined", True), ("accepted", False)])
def test_declined_consent_flags_the_visit(wizard, staff_client, appointment, decision, expected):
    publish_consent_form(staff_client)

    wizard.submit_forms(decision=decision)

    assert (appointment.status, appointment.has_declined_consent) == ("PreCheckedIn", expected)


def test_signer_defaults_to_an_adult_patient(wizard):
    wizard.submit_forms()

    assert wizard.get_submission()["signature"]["signerName"] == "Ada Quinlan"


@pytest.mark.usefixtures("minor_patient")
def test_minor_needs_a_signer_name_and_relationship(wizard):
    assert list(wizard.submit_forms().json["fields"]) == ["signerName", "signerRelationship"]


@pytest.mark.usefixtures("minor_patient")
def test_guardian_is_recorded_as_the_signer(wizard):
    wizard.submit_forms(signerName=" June Quinlan ", signerRelationship="Mother")

    signature = wizard.get_submission()["signature"]
    assert (signature["signerName"], signature["signerRelationship"]) == ("June Quinlan", "Mother")


def test_submit_returns_409_two_hours_after_the_start(wizard, appointment, clock):
    body = wizard.build_body()
    clock.move_to(appointment.scheduled_at + timedelta(hours=2))

    assert wizard.post_body(body).status_code == 409


def test_submit_returns_409_for_a_stale_visit_version(wizard):
    assert wizard.post_body(wizard.build_body() | {"expectedVersion": 7}).status_code == 409


def test_other_patient_cannot_submit(wizard, other_patient_client):
    assert other_patient_client.post(wizard.path, json=wizard.build_body()).status_code == 404


def test_replayed_submit_gives_the_same_token_and_one_message(wizard):
    body, headers = wizard.build_body(), {"Idempotency-Key": "first-attempt"}
    first_response = wizard.post_body(body, headers)

    replayed_response = wizard.post_body(body, headers)

    assert replayed_response.json["checkinToken"] == first_response.json["checkinToken"]
    assert count_written_rows() == [1, 1, 1]


def test_concurrent_submits_succeed_once(wizard):
    responses = run_concurrently([partial(wizard.post_body, wizard.build_body())] * 50)

    assert sorted(response.status_code for response in responses) == [200] + [409] * 49
    assert count_written_rows() == [1, 1, 1]


@pytest.mark.parametrize("repetition", range(6))
def test_cancel_racing_submit_leaves_a_consistent_visit(wizard, appointment, repetition):
    submit = partial(wizard.post_body, wizard.build_body())
    cancel = partial(wizard.client.post, f"/appointments/{appointment.id}/cancel")
    calls = [submit, cancel] if repetition % 2 else [cancel, submit]

    submit_response = run_concurrently(calls)[calls.index(submit)]

    db.session.refresh(appointment)
    assert (appointment.status, count_rows(CheckinToken)) == (AppointmentStatus.CANCELLED, 0)
    assert (submit_response.status_code, count_rows(Submission)) in [(200, 1), (409, 0)]


def test_statement_count_does_not_grow_with_forms(wizard, next_wizard, staff_client):
    statement_counts = []
    for visit_wizard in (wizard, next_wizard):
        publish_questionnaire(staff_client, *SMOKING_QUESTIONS)
        publish_consent_form(staff_client)
        body = visit_wizard.build_body({"smokes": "no"})
        with capture_statements() as statements:
            assert visit_wizard.post_body(body).status_code == 200
        statement_counts.append(len(statements))

    assert statement_counts[0] == statement_counts[1]
