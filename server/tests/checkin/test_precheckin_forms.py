from datetime import date, timedelta

import pytest

from checkahead.appointments.models import AppointmentStatus
from checkahead.database import db
from tests.support.clock import parse_clinic_time
from tests.support.factories import ProviderFactory
from tests.support.precheckin import (
    WizardClient,
    build_question,
    index_answers,
    publish_consent_form,
    publish_questionnaire,
    update_questionnaire,
)

ALLERGIES = build_question("allergies", carryOver=True)


def list_questionnaire_titles(wizard):
    return [questionnaire["title"] for questionnaire in wizard.get_forms()["questionnaires"]]


def get_previous_answers(wizard):
    return index_answers(wizard.get_forms()["questionnaires"][0]["previousAnswers"])


def test_only_the_clinics_active_consent_forms_apply(wizard, staff_client, other_staff_client):
    form = publish_consent_form(staff_client, title="Privacy", body="Full text.")
    publish_consent_form(staff_client, active=False)
    publish_consent_form(other_staff_client)

    assert wizard.get_forms()["consentForms"] == [
        {"id": form["id"], "version": 1, "title": "Privacy", "body": "Full text."}
    ]


def test_only_the_clinics_active_questionnaires_apply(wizard, staff_client, other_staff_client):
    publish_questionnaire(staff_client, ALLERGIES, title="Active")
    publish_questionnaire(staff_client, ALLERGIES, active=False)
    publish_questionnaire(other_staff_client, ALLERGIES)

    assert list_questionnaire_titles(wizard) == ["Active"]


def test_patient_does_not_see_which_answers_raise_a_flag(wizard, staff_client):
    publish_questionnaire(staff_client, build_question("falls", "yesno", flaggedAnswers=["yes"]))

    assert "flaggedAnswers" not in wizard.get_forms()["questionnaires"][0]["questions"][0]


def test_forms_return_409_before_precheckin_opens(patient_client, create_visit):
    visit = create_visit("2027-01-18 10:00", AppointmentStatus.CONFIRMED)

    assert patient_client.get(f"/appointments/{visit.id}/precheckin").status_code == 409


def test_other_patient_gets_404(wizard, other_patient_client):
    assert other_patient_client.get(wizard.path).status_code == 404


def test_provider_questionnaire_applies_to_that_providers_visits(wizard, staff_client, provider):
    other_provider = ProviderFactory(org_id=provider.org_id)
    for title, provider_id in (("Own", provider.id), ("Other", other_provider.id)):
        publish_questionnaire(
            staff_client, ALLERGIES, title=title, audience="providers", providerIds=[provider_id]
        )

    assert list_questionnaire_titles(wizard) == ["Own"]


@pytest.mark.parametrize(
    ("earlier_status", "expected_titles"),
    [
        (AppointmentStatus.CANCELLED, ["History"]),
        (AppointmentStatus.NO_SHOW, ["History"]),
        (AppointmentStatus.PRECHECKED_IN, []),
        (AppointmentStatus.ARRIVED, []),
    ],
)
def test_first_visit_questionnaire_depends_on_earlier_visits(
    wizard, staff_client, create_visit, earlier_status, expected_titles
):
    publish_questionnaire(staff_client, ALLERGIES, title="History", audience="firstVisit")
    create_visit("2027-01-04 09:00", earlier_status)

    assert list_questionnaire_titles(wizard) == expected_titles


@pytest.mark.parametrize(
    ("dob", "expected"), [(date(2009, 1, 9), False), (date(2009, 1, 10), True)]
)
def test_guardian_is_required_until_18_in_the_clinics_zone(
    next_wizard, patient, clock, dob, expected
):
    patient.dob = dob
    db.session.commit()
    clock.move_to(parse_clinic_time("2027-01-09 23:30"))

    assert next_wizard.get_forms()["requiresGuardian"] is expected


def test_only_carry_over_questions_have_previous_answers(wizard, next_wizard, staff_client):
    publish_questionnaire(staff_client, ALLERGIES, build_question("mood"))
    wizard.submit_forms({"allergies": "Latex", "mood": "Tired"})

    assert get_previous_answers(next_wizard) == {"allergies": "Latex"}


def test_previous_answers_come_from_the_latest_submission(
    wizard, next_wizard, staff_client, create_visit, clock
):
    publish_questionnaire(staff_client, ALLERGIES)
    wizard.submit_forms({"allergies": "Latex"})
    clock.shift(timedelta(minutes=1))
    next_wizard.submit_forms({"allergies": "Latex and nuts"})

    third_wizard = WizardClient(wizard.client, create_visit("2027-01-12 09:00"))
    assert get_previous_answers(third_wizard) == {"allergies": "Latex and nuts"}


def test_removed_option_does_not_carry_over(wizard, next_wizard, staff_client):
    diet = build_question("diet", "choice", options=["Vegan", "Other"], carryOver=True)
    questionnaire = publish_questionnaire(staff_client, ALLERGIES, diet)
    wizard.submit_forms({"allergies": "Latex", "diet": "Vegan"})

    questions = [ALLERGIES, diet | {"options": ["Vegetarian", "Other"]}]
    update_questionnaire(staff_client, questionnaire, questions=questions)

    assert get_previous_answers(next_wizard) == {"allergies": "Latex"}
