"""A `read_only` route has no transaction, so a write or a row lock in it would be unsafe."""

import re

from pydantic.alias_generators import to_camel

from checkahead.web.openapi import list_routes
from tests.support.database import capture_statements
from tests.support.route_table import ALLOWED_ROUTE_ROLES
from tests.support.sample_calls import send_sample_call

WRITE_OR_LOCK_PATTERN = re.compile(r"\b(INSERT|UPDATE|DELETE|SHARE)\b")


def test_read_only_routes_neither_write_nor_lock(app, sample):
    read_only_ids = {
        to_camel(view.handler.__name__) for _rule, view in list_routes(app) if view.read_only
    }

    with capture_statements() as statements:
        for route, role in ALLOWED_ROUTE_ROLES:
            if route.operation_id in read_only_ids:
                send_sample_call(route, role, sample.owner)

    assert len(statements) > len(read_only_ids) > 0
    assert list(filter(WRITE_OR_LOCK_PATTERN.search, statements)) == []
