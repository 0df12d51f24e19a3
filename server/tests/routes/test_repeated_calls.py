"""Every route that takes an Idempotency-Key, called repeatedly with one key."""

import pytest

from checkahead.web.idempotency import IDEMPOTENCY_HEADER
from tests.support.database import run_concurrently
from tests.support.route_table import ALLOWED_ROUTE_ROLES
from tests.support.sample_calls import send_sample_call
from tests.support.snapshots import list_changed_rows

HEADERS = {IDEMPOTENCY_HEADER: "key-1"}
REPEATABLE_CALLS = [
    (route, role)
    for route, role in ALLOWED_ROUTE_ROLES
    if IDEMPOTENCY_HEADER in (parameter["name"] for parameter in route.definition["parameters"])
    # Its repeat has no session.
    and route.operation_id != "signOut"
]

pytestmark = pytest.mark.parametrize(("route", "role"), REPEATABLE_CALLS, ids=str)


def test_repeat_returns_the_first_response(sample, route, role):
    first = send_sample_call(route, role, sample.owner, HEADERS)

    second = send_sample_call(route, role, sample.owner, HEADERS)

    assert first.status_code < 300
    assert (second.status_code, second.data) == (first.status_code, first.data)


def test_concurrent_repeats_get_one_response(app, sample, route, role):
    def send_call():
        with app.app_context():
            return send_sample_call(route, role, sample.owner, HEADERS)

    responses = run_concurrently([send_call] * 3)

    assert responses[0].status_code < 300
    assert len({(response.status_code, response.data) for response in responses}) == 1


def test_repeat_changes_no_row(sample, route, role):
    send_sample_call(route, role, sample.owner, HEADERS)
    first_changes = list_changed_rows()

    send_sample_call(route, role, sample.owner, HEADERS)

    assert list_changed_rows() == first_changes
