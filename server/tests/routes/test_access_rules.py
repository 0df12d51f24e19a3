import pytest

from checkahead.web.routing import RouteView
from tests.support.route_table import ANONYMOUS, ROUTES
from tests.support.sample_calls import send_sample_call
from tests.support.snapshots import list_changed_rows


def list_paths(role):
    return {route.path for route in ROUTES if role in route.roles}


def test_every_route_declares_an_access_rule(app):
    views = app.view_functions

    assert [name for name, view in views.items() if not isinstance(view, RouteView)] == []


def test_route_table_holds_every_route_of_the_app(app):
    assert len(ROUTES) == len(list(app.url_map.iter_rules()))


def test_only_health_checks_and_ways_to_sign_in_are_public():
    expected_paths = {"/health", "/ready", "/auth/signup", "/auth/signin", "/auth/redeem"}

    assert list_paths(ANONYMOUS) == expected_paths


def test_kiosk_can_only_scan_and_manage_its_session():
    assert list_paths("kiosk") == {"/checkin/scan", "/auth/me", "/auth/signout"}


def test_patient_is_allowed_no_staff_path():
    assert [path for path in list_paths("patient") if path.startswith("/staff")] == []


@pytest.mark.parametrize(
    ("role", "expected_status"),
    [(ANONYMOUS, 401), ("patient", 403), ("staff", 403), ("kiosk", 403)],
)
def test_routes_of_other_roles_are_refused_without_effect(sample, role, expected_status):
    routes = [route for route in ROUTES if not route.is_public and role not in route.roles]

    statuses = {
        str(route): send_sample_call(route, role, sample.owner).status_code for route in routes
    }

    assert statuses == dict.fromkeys(statuses, expected_status)
    assert list_changed_rows() == []
