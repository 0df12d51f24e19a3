import pytest

from checkahead.audit.models import AuditAction, AuditEvent
from checkahead.database import db
from checkahead.patients.models import CardImage, Profile
from tests.support.clock import NOW
from tests.support.database import count_rows
from tests.support.precheckin import (
    build_question,
    publish_consent_form,
    publish_questionnaire,
    update_consent_form,
    update_questionnaire,
)

FALLS = build_question("falls", "yesno", flaggedAnswers=["yes"])


@pytest.fixture
def profile(patient):
    return db.session.get(Profile, patient.id)


@pytest.fixture
def void_submission_id(wizard, appointment):
    wizard.submit_forms()
    submission_id = wizard.get_submission()["id"]
    body = {
        "locationId": appointment.location_id,
        "providerId": appointment.provider_id,
        "reason": appointment.reason,
        "preferredSlots": ["2027-01-19T09:00:00-05:00"],
    }
    wizard.client.post(f"/appointments/{appointment.id}/reschedule", json=body)
    return submission_id


def test_record_keeps_the_consent_text_that_was_signed(wizard, staff_client):
    form = publish_consent_form(staff_client, title="Research", body="Old terms.")
    wizard.submit_forms(decision="declined")
    update_consent_form(staff_client, form, body="New terms.")

    assert wizard.get_submission()["consents"] == [
        {
            "formId": form["id"],
            "formVersion": 1,
            "title": "Research",
            "body": "Old terms.",
            "decision": "declined",
            "decidedAt": "2027-01-09T15:00:00Z",
        }
    ]


def test_record_keeps_the_questions_that_were_answered(wizard, staff_client):
    questionnaire = publish_questionnaire(staff_client, FALLS)
    wizard.submit_forms({"falls": "no"})
    update_questionnaire(staff_client, questionnaire, questions=[FALLS | {"text": "Reworded"}])

    [submitted] = wizard.get_submission()["questionnaires"]
    assert (submitted["version"], submitted["questions"][0]["text"]) == (1, FALLS["text"])


def test_record_omits_hidden_questions(wizard, staff_client):
    details = build_question("details", conditions=[{"questionId": "falls", "value": "yes"}])
    publish_questionnaire(staff_client, FALLS, details)
    wizard.submit_forms({"falls": "no"})

    [submitted] = wizard.get_submission()["questionnaires"]
    assert [question["id"] for question in submitted["questions"]] == ["falls"]


def test_record_keeps_the_profile_as_submitted(wizard, profile):
    profile.member_id = "OLD-1"
    db.session.commit()
    wizard.submit_forms()
    profile.member_id = "NEW-2"
    db.session.commit()

    assert wizard.get_submission()["profile"]["memberId"] == "OLD-1"


def test_record_names_the_card_images(wizard, profile):
    image = CardImage(patient_id=profile.user_id, content=b"jpeg", created_at=NOW)
    db.session.add(image)
    db.session.flush()
    profile.card_front_id = image.id
    db.session.commit()

    wizard.submit_forms()

    record = wizard.get_submission()
    assert (record["cardFrontId"], record["cardBackId"]) == (str(image.id), None)


@pytest.mark.parametrize(
    ("client_name", "expected"),
    [("staff_client", (["falls"], ["yes"])), ("patient_client", ([], []))],
)
def test_only_staff_see_flags(request, wizard, staff_client, client_name, expected):
    publish_questionnaire(staff_client, FALLS)
    wizard.submit_forms({"falls": "yes"})

    [form] = request.getfixturevalue(client_name).get(wizard.submission_path).json["questionnaires"]

    assert (form["flaggedQuestionIds"], form["questions"][0]["flaggedAnswers"]) == expected


@pytest.mark.parametrize(("client_name", "expected"), [("staff_client", 1), ("patient_client", 0)])
def test_only_a_staff_view_is_audited(request, wizard, client_name, expected):
    wizard.submit_forms()

    request.getfixturevalue(client_name).get(wizard.submission_path)

    assert count_rows(AuditEvent, AuditEvent.action == AuditAction.VIEWED) == expected


@pytest.mark.parametrize(
    ("client_name", "path"),
    [
        ("other_patient_client", "/appointments/{appointmentId}/submission"),
        ("other_staff_client", "/appointments/{appointmentId}/submission"),
        ("other_staff_client", "/staff/appointments/{appointmentId}/submissions"),
        ("other_staff_client", "/staff/submissions/{id}"),
    ],
)
def test_unrelated_user_gets_404(request, wizard, client_name, path):
    wizard.submit_forms()

    response = request.getfixturevalue(client_name).get(path.format_map(wizard.get_submission()))

    assert response.status_code == 404


@pytest.mark.usefixtures("void_submission_id")
def test_rescheduled_visit_has_no_current_submission(wizard):
    assert wizard.client.get(wizard.submission_path).status_code == 404


def test_history_lists_a_void_submission(staff_client, appointment, void_submission_id):
    [summary] = staff_client.get(f"/staff/appointments/{appointment.id}/submissions").json["items"]

    assert (summary["id"], summary["voidedAt"]) == (void_submission_id, "2027-01-09T15:00:00Z")


def test_staff_can_open_a_void_submission(staff_client, void_submission_id):
    record = staff_client.get(f"/staff/submissions/{void_submission_id}").json

    assert record["signature"]["signerName"] == "Ada Quinlan"
