import re

from checkahead.organisations.models import Organisation
from tests.support.database import count_rows


def create_organisation(app, timezone):
    arguments = ["create-organisation", "--name", "Hill Clinic", "--timezone", timezone]
    return app.test_cli_runner().invoke(args=arguments)


def test_printed_invite_code_links_to_the_printed_id(app, patient_client):
    output = create_organisation(app, "Europe/London").output

    org_id, code = re.fullmatch(r"ID: (.+)\nInvite code: ([2-9A-HJ-NP-Z]{8})\n", output).groups()

    assert patient_client.post("/org/link", json={"inviteCode": code}).json["id"] == org_id


def test_unknown_time_zone_creates_nothing(app):
    result = create_organisation(app, "Eastern")

    assert "'Eastern' is not an IANA zone name" in result.output
    assert (result.exit_code, count_rows(Organisation)) == (1, 0)


def test_list_prints_one_line_for_each_organisation(app, organisation):
    [line] = app.test_cli_runner().invoke(args="list-organisations").output.splitlines()

    assert line.split("\t") == [
        str(organisation.id),
        organisation.invite_code,
        "America/New_York",
        "Riverside Family Health",
    ]
