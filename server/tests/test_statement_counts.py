"""No list route runs more statements for more rows."""

from datetime import timedelta

import pytest

from checkahead.accounts.actor import Role
from checkahead.database import db
from checkahead.scheduling.models import TimeOff
from checkahead.web.openapi import list_routes
from checkahead.web.pagination import Page
from tests.support.appointments import insert_submission
from tests.support.clients import create_client
from tests.support.clock import NOW
from tests.support.database import capture_statements
from tests.support.factories import (
    LocationFactory,
    PatientFactory,
    ProviderFactory,
    StaffFactory,
    WeeklyHoursFactory,
)
from tests.support.messaging import post_message
from tests.support.precheckin import build_question, publish_consent_form, publish_questionnaire

LIST_PATHS = [
    "/appointments",
    "/messages",
    "/staff/appointments",
    "/staff/appointments/{appointment_id}/submissions",
    "/staff/consent-forms",
    "/staff/kiosks",
    "/staff/locations",
    "/staff/patients",
    "/staff/patients/matches?firstName=Ada&lastName=Quinlan&dob=1956-03-14",
    "/staff/patients/{patient_id}/audit-events",
    "/staff/patients/{patient_id}/messages",
    "/staff/providers",
    "/staff/providers/{provider_id}/overlapping-visits?startDate=2027-01-10&endDate=2027-01-31",
    "/staff/providers/{provider_id}/time-off",
    "/staff/questionnaires",
    "/staff/time-off/{time_off_id}/visits",
]


def insert_time_off(provider):
    time_off = TimeOff(provider_id=provider.id, starts_at=NOW, ends_at=NOW + timedelta(days=30))
    db.session.add(time_off)
    db.session.commit()
    return time_off


def count_items_and_statements(client, path, list_name="items"):
    with capture_statements() as statements:
        items = client.get(path).json[list_name]
    return len(items), len(statements)


@pytest.fixture
def visit(create_visit):
    return create_visit()


@pytest.fixture
def path_ids(visit, patient, provider):
    return {
        "appointment_id": visit.id,
        "patient_id": patient.id,
        "provider_id": provider.id,
        "time_off_id": insert_time_off(provider).id,
    }


@pytest.fixture
def extend_lists(organisation, patient, provider, visit, create_visit):
    """Return a function that adds rows to every list.

    Their related records are new too, because the ORM would load a shared one only once.
    """

    def add_rows(visit_date):
        location = LocationFactory(org_id=organisation.id)
        other_provider = ProviderFactory(org_id=organisation.id)
        WeeklyHoursFactory(provider_id=other_provider.id, location_id=location.id, weekday=0)
        create_visit(f"{visit_date} 09:00", provider=other_provider, location=location)
        create_visit(f"{visit_date} 09:00", patient=PatientFactory(org_id=organisation.id))
        insert_time_off(provider)
        insert_submission(visit, voided_at=NOW)

        staff = StaffFactory(org_id=organisation.id)
        staff_client = create_client(staff)
        create_client(staff, Role.KIOSK, location.id)
        post_message(staff_client, patient.id)
        publish_consent_form(staff_client)
        publish_questionnaire(staff_client, build_question("notes"))

    return add_rows


def test_list_paths_cover_every_paged_route(app, path_ids):
    routes = app.url_map.bind("")
    paths = [path.format(**path_ids).partition("?")[0] for path in LIST_PATHS]

    assert {routes.match(path)[0] for path in paths} == {
        rule.endpoint
        for rule, view in list_routes(app)
        if issubclass(view.type_hints["return"], Page)
    }


@pytest.mark.parametrize("path_template", LIST_PATHS)
def test_statement_count_does_not_grow_with_items(
    path_template, path_ids, extend_lists, staff_client, patient_client
):
    path = path_template.format(**path_ids)
    client = staff_client if path.startswith("/staff") else patient_client
    extend_lists("2027-01-19")
    first_item_count, first_statement_count = count_items_and_statements(client, path)

    extend_lists("2027-01-20")
    item_count, statement_count = count_items_and_statements(client, path)

    assert item_count > first_item_count > 0
    assert statement_count == first_statement_count


def test_organisation_statement_count_does_not_grow_with_providers(extend_lists, patient_client):
    _, statement_count = count_items_and_statements(patient_client, "/org", "providers")

    extend_lists("2027-01-19")

    assert count_items_and_statements(patient_client, "/org", "providers") == (2, statement_count)
