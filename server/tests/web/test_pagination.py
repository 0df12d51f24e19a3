from base64 import urlsafe_b64encode
from uuid import UUID

import pytest

from tests.support.accounts import get_field_errors
from tests.support.factories import LocationFactory


def get_page(client, **query):
    return client.get("/staff/locations", query_string=query)


def encode_cursor(json_text):
    return urlsafe_b64encode(json_text.encode()).decode()


def test_pages_cover_rows_with_equal_sort_values_once(staff_client, organisation):
    locations = LocationFactory.create_batch(4, org_id=organisation.id)

    first_page = get_page(staff_client, limit=3).json
    second_page = get_page(staff_client, limit=3, cursor=first_page["nextCursor"]).json

    ids = [item["id"] for item in first_page["items"] + second_page["items"]]
    assert ids == sorted(str(location.id) for location in locations)


def test_row_inserted_before_the_cursor_does_not_shift_the_next_page(staff_client, organisation):
    for name in ("Bay", "Cove"):
        LocationFactory(org_id=organisation.id, name=name)
    cursor = get_page(staff_client, limit=1).json["nextCursor"]

    LocationFactory(org_id=organisation.id, name="Arch")

    [item] = get_page(staff_client, cursor=cursor).json["items"]
    assert item["name"] == "Cove"


def test_full_last_page_has_no_cursor(staff_client, location):
    assert get_page(staff_client, limit=1).json["nextCursor"] is None


def test_default_page_has_50_items(staff_client, organisation):
    LocationFactory.create_batch(51, org_id=organisation.id)

    assert len(get_page(staff_client).json["items"]) == 50


@pytest.mark.parametrize(
    ("limit", "expected_message"),
    [(0, "Enter 1 or more."), (201, "Enter 200 or less."), ("all", "This value is not valid.")],
)
def test_invalid_limit_is_422(staff_client, limit, expected_message):
    assert get_field_errors(get_page(staff_client, limit=limit)) == {"limit": expected_message}


@pytest.mark.parametrize(
    "cursor",
    [
        "not base64!",
        "é",
        encode_cursor("{}"),
        encode_cursor('["Bay"]'),
        encode_cursor('["Bay", "not a UUID"]'),
        encode_cursor(f'["\\u0000", "{UUID(int=0)}"]'),
    ],
)
def test_invalid_cursor_is_422(staff_client, cursor):
    assert list(get_field_errors(get_page(staff_client, cursor=cursor))) == ["cursor"]
