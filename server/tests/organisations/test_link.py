import pytest

from tests.support.accounts import get_field_errors
from tests.support.clients import create_client
from tests.support.factories import AppointmentFactory, OrganisationFactory, PatientFactory


@pytest.fixture
def unlinked_client():
    return create_client(PatientFactory())


def post_link(client, invite_code):
    return client.post("/org/link", json={"inviteCode": invite_code})


@pytest.mark.parametrize(
    "typed_code", ["ABCD2345", " abcd-2345\n", "ABCD 2345", "ＡＢＣＤ２３４５"]
)
def test_link_accepts_the_code_as_people_type_it(unlinked_client, typed_code):
    organisation = OrganisationFactory(invite_code="ABCD2345")

    post_link(unlinked_client, typed_code)

    assert unlinked_client.get("/auth/me").json["orgId"] == str(organisation.id)


def test_link_returns_the_organisation(unlinked_client, organisation, provider):
    response = post_link(unlinked_client, organisation.invite_code)

    assert (response.status_code, response.json) == (200, unlinked_client.get("/org").json)


def test_unknown_code_is_a_field_error(unlinked_client):
    assert "couldn't find" in get_field_errors(post_link(unlinked_client, "WRONG"))["inviteCode"]


def test_unlinked_patient_has_no_organisation(unlinked_client):
    response = unlinked_client.get("/org")

    assert (response.status_code, response.json["code"]) == (409, "not_linked")


def test_patient_without_visits_can_change_clinic(patient, patient_client):
    other_organisation = OrganisationFactory()

    post_link(patient_client, other_organisation.invite_code)

    assert patient.org_id == other_organisation.id


class TestPatientWithVisits:
    @pytest.fixture(autouse=True)
    def appointment(self, patient, provider, location):
        return AppointmentFactory(patient=patient, provider=provider, location=location)

    def test_cannot_change_clinic(self, patient_client):
        assert post_link(patient_client, OrganisationFactory().invite_code).status_code == 409

    def test_can_enter_their_own_clinics_code_again(self, patient_client, organisation):
        assert post_link(patient_client, organisation.invite_code).status_code == 200


def test_rotation_replaces_the_invite_code(staff_client, unlinked_client):
    old_code = staff_client.get("/staff/clinic").json["inviteCode"]

    new_code = staff_client.post("/staff/clinic/invite-code").json["inviteCode"]

    assert post_link(unlinked_client, old_code).status_code == 422
    assert post_link(unlinked_client, new_code).status_code == 200
