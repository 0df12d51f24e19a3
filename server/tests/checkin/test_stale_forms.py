from datetime import timedelta

import pytest

from checkahead.database import db
from tests.support.accounts import get_field_errors
from tests.support.factories import ProviderFactory
from tests.support.precheckin import (
    build_question,
    publish_consent_form,
    publish_questionnaire,
    update_consent_form,
    update_questionnaire,
)


def assert_forms_changed(response):
    assert (response.status_code, response.json["code"]) == (409, "forms_changed")


@pytest.mark.parametrize("change", [{"body": "New terms."}, {"active": False}])
def test_changed_consent_form_makes_the_set_stale(wizard, staff_client, change):
    form = publish_consent_form(staff_client)
    body = wizard.build_body()
    update_consent_form(staff_client, form, **change)

    assert_forms_changed(wizard.post_body(body))


@pytest.mark.parametrize("change", [{"title": "Renamed"}, {"active": False}])
def test_changed_questionnaire_makes_the_set_stale(wizard, staff_client, change):
    questionnaire = publish_questionnaire(staff_client, build_question("notes"))
    body = wizard.build_body()
    update_questionnaire(staff_client, questionnaire, **change)

    assert_forms_changed(wizard.post_body(body))


def test_new_form_makes_the_set_stale(wizard, staff_client):
    body = wizard.build_body()
    publish_consent_form(staff_client)

    assert_forms_changed(wizard.post_body(body))


def test_restored_form_makes_the_set_stale(wizard, staff_client):
    form = publish_consent_form(staff_client, active=False)
    body = wizard.build_body()
    update_consent_form(staff_client, form, active=True)

    assert_forms_changed(wizard.post_body(body))


def test_change_of_provider_makes_the_set_stale(wizard, staff_client, appointment):
    specialist = ProviderFactory(org_id=appointment.org_id)
    publish_questionnaire(
        staff_client, build_question("notes"), audience="providers", providerIds=[specialist.id]
    )
    body = wizard.build_body()
    appointment.provider_id = specialist.id
    db.session.commit()

    assert_forms_changed(wizard.post_body(body))


def test_same_answers_are_accepted_for_the_new_version(wizard, staff_client):
    question = {"text": "Any allergies?", "type": "text", "required": True}
    questionnaire = publish_questionnaire(staff_client, question)
    answers = {questionnaire["questions"][0]["id"]: "Latex"}
    update_questionnaire(staff_client, questionnaire, title="Renamed")

    assert wizard.submit_forms(answers).status_code == 200


def test_set_stays_stale_after_another_phone_loads_the_new_form(wizard, staff_client):
    body = wizard.build_body()
    publish_consent_form(staff_client)
    wizard.get_forms()

    assert_forms_changed(wizard.post_body(body))


def test_omitted_form_from_before_the_wizard_opened_is_unanswered(wizard, staff_client, clock):
    clock.shift(timedelta(minutes=1))
    form = publish_consent_form(staff_client)

    response = wizard.post_body(wizard.build_body() | {"consents": []})

    assert list(get_field_errors(response)) == [form["id"]]


def test_omitted_first_visit_questionnaire_is_unanswered(wizard, staff_client):
    question = build_question("history", required=True)
    publish_questionnaire(staff_client, question, audience="firstVisit")

    response = wizard.post_body(wizard.build_body() | {"questionnaires": []})

    assert list(get_field_errors(response)) == ["history"]
