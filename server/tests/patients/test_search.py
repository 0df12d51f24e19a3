import pytest

from tests.support.clients import create_client
from tests.support.database import capture_statements
from tests.support.factories import PatientFactory

FIELD_NAMES = ("firstName", "middleName", "lastName", "dob", "phone")
PATIENTS = [
    ("Ada", "May", "O’Dell", "1956-03-14", "2025550143"),
    ("José", "", "Núñez-Peña", "1988-04-03", "+14155550199"),
    ("明", "", "李", "2001-11-30", ""),
    ("Søren", "", "van der Berg", "1988-03-04", "+447700900123"),
    ("Kathleen", "", "Lee", "1970-01-01", ""),
    ("Colleen", "", "Adams", "1970-01-01", ""),
]


@pytest.fixture(autouse=True)
def directory(staff_client):
    for values in PATIENTS:
        staff_client.post("/staff/patients", json=dict(zip(FIELD_NAMES, values, strict=True)))


def list_last_names(client, path="/staff/patients", **query):
    return [item["lastName"] for item in client.get(path, query_string=query).json["items"]]


@pytest.mark.parametrize(
    ("expected_last_name", "queries"),
    [
        ("O’Dell", ["o'dell", "O’DELL", "odell", "o dell", "ada o'd", "O'Dell, Ada M."]),
        ("Núñez-Peña", ["nunez", "NÚÑEZ-PEÑA", "nunez pena", "nunezpena", "pena jose"]),
        ("李", ["李", "李 明", "李明"]),
        ("van der Berg", ["soren", "berg", "vanderberg", "van der berg"]),
        ("Lee", ["lee", "lee 1/1/70", "Jan 1 1970 Kathleen"]),
        ("O’Dell", ["1956-03-14", "3/14/56", "14.3.1956", "03141956", "March 14th, 1956"]),
        ("O’Dell", ["(202) 555-0143", "+1 202 555 0143", "0143", "ada 555"]),
        ("Núñez-Peña", ["415-555-0199"]),
        ("van der Berg", ["07700 900123"]),
    ],
)
def test_search_finds_one_patient(staff_client, expected_last_name, queries):
    results = {query: list_last_names(staff_client, query=query) for query in queries}

    assert results == {query: [expected_last_name] for query in queries}


@pytest.mark.parametrize(
    ("query", "expected"), [("031456", ["Ames", "O’Dell"]), ("03/14/56", ["O’Dell"])]
)
def test_only_a_date_without_separators_also_matches_phones(staff_client, query, expected):
    body = {"firstName": "Walt", "lastName": "Ames", "dob": "1948-07-02", "phone": "2025031456"}
    staff_client.post("/staff/patients", json=body)

    assert list_last_names(staff_client, query=query) == expected


def test_ambiguous_date_finds_both_readings(staff_client):
    assert list_last_names(staff_client, query="3/4/1988") == ["Núñez-Peña", "van der Berg"]


@pytest.mark.parametrize("query", ["%", "_", "l_e", "\\", "2/30/1956", "1/1/0000", "ada lee"])
def test_search_finds_nobody(staff_client, query):
    assert list_last_names(staff_client, query=query) == []


def test_empty_query_pages_through_everyone_by_last_name(staff_client):
    cursor = staff_client.get("/staff/patients?limit=3").json["nextCursor"]

    assert list_last_names(staff_client, limit=3) == ["Adams", "Lee", "Núñez-Peña"]
    assert list_last_names(staff_client, cursor=cursor) == ["O’Dell", "van der Berg", "李"]


def test_name_query_pages_through_its_matches_by_last_name(staff_client):
    cursor = staff_client.get("/staff/patients?query=ada&limit=1").json["nextCursor"]

    assert list_last_names(staff_client, query="ada", limit=1) == ["Adams"]
    assert list_last_names(staff_client, query="ada", cursor=cursor) == ["O’Dell"]


def test_patient_with_two_matching_names_is_listed_once(staff_client):
    body = {"firstName": "William", "lastName": "Williams", "dob": "1948-07-02"}
    staff_client.post("/staff/patients", json=body)

    assert list_last_names(staff_client, query="will") == ["Williams"]


@pytest.mark.parametrize(("query", "expected"), [("verel", ["Verel"]), ("quinlan", [])])
def test_search_follows_a_change_of_name(staff_client, patient_client, query, expected):
    patient_client.put("/profile", json={"firstName": "Ada", "lastName": "Verel"})

    assert list_last_names(staff_client, query=query) == expected


def test_search_finds_a_patient_who_links_the_clinic(staff_client, organisation):
    client = create_client(PatientFactory(last_name="Verel"))

    client.post("/org/link", json={"inviteCode": organisation.invite_code})

    assert list_last_names(staff_client, query="verel") == ["Verel"]


@pytest.mark.parametrize("query", ["", "ada"])
def test_search_omits_other_organisations(other_staff_client, query):
    assert list_last_names(other_staff_client, query=query) == []


def test_statement_count_does_not_grow_with_results(staff_client):
    with capture_statements() as statements_for_one:
        list_last_names(staff_client, limit=1)
    with capture_statements() as statements_for_all:
        list_last_names(staff_client)

    assert len(statements_for_all) == len(statements_for_one)


@pytest.mark.parametrize(
    ("first_name", "last_name", "dob", "expected"),
    [
        ("ada", "O'Dell", "1956-03-14", ["O’Dell"]),
        ("Jose", "Nunez", "1988-04-03", ["Núñez-Peña"]),
        ("Ada", "O’Dell", "1956-03-15", []),
        ("Colleen", "Lee", "1970-01-01", []),
    ],
)
def test_matches_need_the_name_and_birth_date(staff_client, first_name, last_name, dob, expected):
    query = {"firstName": first_name, "lastName": last_name, "dob": dob}

    assert list_last_names(staff_client, "/staff/patients/matches", **query) == expected
