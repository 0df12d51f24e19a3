"""No input causes a server error, and every response matches openapi.json."""

from collections import Counter
from dataclasses import replace
from itertools import product
from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings, strategies
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance

from checkahead.web.rate_limits import limiter
from checkahead.web.schemas import ISO_DATE_PATTERN
from tests.support.calls import build_headers
from tests.support.database import delete_all_rows
from tests.support.route_table import ANONYMOUS, ROUTES, UNLINKED_PATIENT
from tests.support.sample_calls import BODIES, QUERIES, build_sample_call, send_sample_call
from tests.support.snapshots import restore_snapshot

pytestmark = pytest.mark.usefixtures("fast_password_hashes")

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"
CHECKS = [not_a_server_error, content_type_conformance, response_schema_conformance]
EXTREME_STRINGS = ["a\0b", "a\ud800b", "\u202e" * 2001]
EXTREME_DATES = ["0001-01-01", "1900-01-01", "2200-12-31", "9999-12-31"]
EXTREME_INSTANTS = [
    "0001-01-01T00:00:00+23:59",
    "1900-01-01T00:00:00+23:59",
    "2200-12-31T23:59:59.999999-23:59",
    "9999-12-31T23:59:59-23:59",
]
EXTREME_NUMBERS = [-1, 2**31, 10**30, float("nan"), None]


@pytest.fixture(scope="module")
def schema(app):
    schema = schemathesis.openapi.from_path(OPENAPI_PATH)
    schema.app = app
    schema.config.generation.update(with_security_parameters=False)
    return schema


@pytest.fixture(scope="module")
def status_counts():
    counts = Counter()
    yield counts
    print(f"\n{counts.total():,} requests, by status: {dict(sorted(counts.items()))}")


@pytest.fixture
def check_response(sample, status_counts):
    """Return a function that validates a response, then undoes what its request changed."""

    def validate_and_undo(case, response):
        case.validate_response(response, checks=CHECKS)
        status_counts[response.status_code] += 1
        limiter.reset()
        if case.method != "GET" and response.status_code < 400:
            delete_all_rows()
            restore_snapshot()

    return validate_and_undo


def list_generated_inputs(case, call):
    """Return the query and body of `case`, then those of the valid `call` with each of its fields.

    Generated IDs and times match no record, so only the latter reach the route's operation.
    """
    query = case.query or {}
    body = case.body if isinstance(case.body, dict) else {}
    return [
        (query, case.body),
        *((call.query | {name: value}, case.body) for name, value in query.items() if call.query),
        *((call.query, call.body | {name: value}) for name, value in body.items() if call.body),
    ]


def list_extreme_variants(value):
    """Return copies of the JSON `value`, each with an extreme value in place of one scalar."""
    match value:
        case dict():
            return [
                value | {name: variant}
                for name, child in value.items()
                for variant in list_extreme_variants(child)
            ]
        case list():
            return [
                [*value[:index], variant, *value[index + 1 :]]
                for index, child in enumerate(value)
                for variant in list_extreme_variants(child)
            ]
        case str() if ISO_DATE_PATTERN.match(value):
            return EXTREME_STRINGS + (EXTREME_INSTANTS if "T" in value else EXTREME_DATES)
        case str():
            return EXTREME_STRINGS
        case _:
            return EXTREME_NUMBERS


@pytest.mark.parametrize("role", [ANONYMOUS, "patient", UNLINKED_PATIENT, "staff", "kiosk"])
def test_valid_input_gets_a_documented_response(schema, sample, check_response, role):
    for route in ROUTES:
        case = schema[route.path][route.method].Case()

        check_response(case, send_sample_call(route, role, sample.owner))


@pytest.mark.parametrize("route", ROUTES, ids=str)
def test_generated_input_gets_a_documented_response(
    app, pytestconfig, schema, sample, check_response, route
):
    operation = schema[route.path][route.method]
    call = build_sample_call(route).fill_placeholders(sample.owner)
    segment_pairs = zip(route.path.split("/"), call.path.split("/"), strict=True)
    path_parameters = {name.strip("{}"): value for name, value in segment_pairs if name != value}
    cases = strategies.one_of(operation.as_strategy(mode) for mode in GenerationMode)

    @given(case=cases)
    @settings(
        max_examples=pytestconfig.getoption("cases_per_route"),
        derandomize=True,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    def send_case(case):
        case.path_parameters = path_parameters
        for (query, body), role in product(list_generated_inputs(case, call), route.roles):
            case.query, case.body = query, body
            headers = build_headers(role, sample.owner)
            check_response(case, case.call(session=app.test_client(), headers=headers))

    send_case()


@pytest.mark.parametrize(
    "route", [route for route in ROUTES if route.operation_id in QUERIES | BODIES], ids=str
)
def test_extreme_value_gets_a_documented_response(schema, sample, check_response, route):
    case = schema[route.path][route.method].Case()
    call = build_sample_call(route).fill_placeholders(sample.owner)

    for variant in list_extreme_variants({"query": call.query, "body": call.body}):
        for role in route.roles:
            headers = build_headers(role, sample.owner)
            check_response(case, replace(call, **variant).send_request(headers))
