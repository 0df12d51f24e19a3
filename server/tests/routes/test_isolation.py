"""A caller whose role may use a route reaches no record of another patient or organisation."""

import re
from dataclasses import replace
from uuid import uuid4

import pytest

from tests.support.calls import build_headers
from tests.support.route_table import ALLOWED_ROUTE_ROLES, ROUTES
from tests.support.sample_calls import build_sample_call, send_sample_call
from tests.support.snapshots import list_changed_rows

# The role of each outsider, and the attribute of Sample that holds their own records.
OUTSIDERS = [
    ("patient", "same_clinic"),
    ("patient", "other_clinic"),
    ("staff", "other_clinic"),
    ("kiosk", "other_clinic"),
]
OUTSIDER_CALLS = [
    (route, role, origin) for route in ROUTES for role, origin in OUTSIDERS if role in route.roles
]
# Invite and access codes are absent, because whoever knows one is entitled to use it.
REFERENCE_PATTERN = re.compile(r".+Id|checkinToken")


def select_private_records(sample, origin):
    """Return the owner's records, less those that the outsider shares."""
    own_records = getattr(sample, origin)
    return {name: value for name, value in sample.owner.items() if value != own_records.get(name)}


def list_references(route, records):
    names = build_sample_call(route).list_placeholders()
    return [name for name in names if name in records and REFERENCE_PATTERN.fullmatch(name)]


def list_substitutions(route, records):
    """Return each reference alone, to go among the caller's own, and then all of them together."""
    names = list_references(route, records)
    groups = [[name] for name in names] + ([names] if len(names) > 1 else [])
    return [{name: records[name] for name in group} for group in groups]


def find_record_names(records, content):
    return [name for name, value in records.items() if value in str(content)]


def get_outcome(route, role, records):
    response = send_sample_call(route, role, records)
    return response.status_code, response.data


@pytest.mark.parametrize(("route", "role"), ALLOWED_ROUTE_ROLES, ids=str)
def test_sample_call_succeeds_for_the_owner(sample, route, role):
    response = send_sample_call(route, role, sample.owner)

    assert response.status_code in (200, 201, 204), response.json


def test_sample_calls_fill_every_field_that_takes_an_id():
    missing_fields = [
        f"{route} {name}"
        for route in ROUTES
        for name in route.list_id_field_names()
        if not re.search(rf'"{name}": \[?"\$', build_sample_call(route).build_template().template)
    ]

    assert missing_fields == []


@pytest.mark.parametrize(("role", "origin"), OUTSIDERS)
class TestForeignReference:
    @pytest.fixture
    def attempts(self, sample, role, origin):
        private_records = select_private_records(sample, origin)
        return [
            (route, substitution)
            for route in ROUTES
            if role in route.roles
            for substitution in list_substitutions(route, private_records)
        ]

    def test_response_is_that_of_an_absent_record(self, sample, role, origin, attempts):
        own_records = getattr(sample, origin)
        assert attempts

        for route, substitution in attempts:
            absent_records = {name: str(uuid4()) for name in substitution}
            outcome = get_outcome(route, role, own_records | substitution)
            expected = get_outcome(route, role, own_records | absent_records)

            assert outcome == expected, f"{route} with foreign {list(substitution)}"

    def test_no_row_changes(self, sample, role, origin, attempts):
        for route, substitution in attempts:
            send_sample_call(route, role, getattr(sample, origin) | substitution)

        assert list_changed_rows() == []


@pytest.mark.parametrize(("route", "role", "origin"), OUTSIDER_CALLS, ids=str)
def test_call_on_own_records_neither_shows_nor_changes_foreign_ones(sample, route, role, origin):
    private_records = select_private_records(sample, origin)

    response = send_sample_call(route, role, getattr(sample, origin))

    assert response.status_code in (200, 201, 204)
    assert find_record_names(private_records, response.data) == []
    assert find_record_names(private_records, list_changed_rows()) == []


@pytest.mark.parametrize(("role", "origin"), OUTSIDERS)
def test_unfiltered_reads_show_no_foreign_record(sample, role, origin):
    own_records, private_records = getattr(sample, origin), select_private_records(sample, origin)

    for route in (route for route in ROUTES if route.method == "GET"):
        call = replace(build_sample_call(route).fill_placeholders(own_records), query={})
        response = call.send_request(build_headers(role, own_records))

        assert find_record_names(private_records, response.data) == [], str(route)
