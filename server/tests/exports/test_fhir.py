from base64 import b64decode
from xml.etree import ElementTree

import pytest

from checkahead.appointments.models import AppointmentStatus
from tests.support.precheckin import (
    build_question,
    publish_consent_form,
    publish_questionnaire,
    update_consent_form,
)

NOT_AT_ALL = {"system": "http://loinc.org", "code": "LA6568-5", "display": "Not at all"}


def walk_json(value, key=None):
    """Yield each nested value with the key that holds it."""
    yield key, value
    if isinstance(value, dict):
        for child_key, child in value.items():
            yield from walk_json(child, child_key)
    elif isinstance(value, list):
        for child in value:
            yield from walk_json(child, key)


@pytest.fixture
def full_bundle(exports, wizard, staff_client, save_profile):
    save_profile(insurancePayer="Pacific Crest Health", memberId="MX48210375")
    questions = [build_question("intro", "section"), build_question("q1"), build_question("q2")]
    publish_questionnaire(staff_client, *questions)
    publish_consent_form(staff_client)
    wizard.submit_forms({"q1": "None"}, signerName="Mara Quinlan", signerRelationship="Daughter")
    return exports.get_bundle()


def test_bundle_has_the_visit_and_what_it_refers_to(full_bundle):
    assert [entry["resource"]["resourceType"] for entry in full_bundle["entry"]] == [
        "Patient",
        "Coverage",
        "Appointment",
        "QuestionnaireResponse",
        "Consent",
        "Questionnaire",
        "RelatedPerson",
        "Provenance",
        "Organization",
        "Location",
        "Practitioner",
    ]


def test_every_reference_resolves_inside_the_bundle(full_bundle):
    reference_keys = ("reference", "questionnaire")
    references = {value for key, value in walk_json(full_bundle) if key in reference_keys}

    assert references == {
        entry["fullUrl"]
        for entry in full_bundle["entry"]
        if entry["resource"]["resourceType"] not in ("Appointment", "Provenance")
    }


def test_bundle_has_no_empty_value(full_bundle):
    assert [key for key, value in walk_json(full_bundle) if value in (None, "", [], {})] == []


def test_repeated_export_has_the_same_resources(exports, full_bundle):
    assert exports.get_bundle()["entry"] == full_bundle["entry"]


def test_uninsured_visit_without_a_submission_exports_what_exists(exports):
    resource_types = [entry["resource"]["resourceType"] for entry in exports.get_bundle()["entry"]]

    assert resource_types == ["Patient", "Appointment", "Organization", "Location", "Practitioner"]


@pytest.mark.parametrize(
    ("status", "expected_status", "expected_start"),
    [
        (AppointmentStatus.REQUESTED, "proposed", None),
        (AppointmentStatus.DECLINED, "cancelled", None),
        (AppointmentStatus.CONFIRMED, "booked", "2027-01-11T10:00:00-05:00"),
        (AppointmentStatus.PRECHECKIN_READY, "booked", "2027-01-11T10:00:00-05:00"),
        (AppointmentStatus.PRECHECKED_IN, "booked", "2027-01-11T10:00:00-05:00"),
        (AppointmentStatus.ARRIVED, "arrived", "2027-01-11T10:00:00-05:00"),
        (AppointmentStatus.NO_SHOW, "noshow", "2027-01-11T10:00:00-05:00"),
        (AppointmentStatus.CANCELLED, "cancelled", "2027-01-11T10:00:00-05:00"),
    ],
)
def test_appointment_status_and_start(exports, expected_status, expected_start):
    [resource] = exports.list_resources("Appointment")

    assert (resource["status"], resource.get("start")) == (expected_status, expected_start)


def test_patient_has_the_details_that_were_submitted(exports, wizard, save_profile):
    save_profile(middleName="Rose", lastName="李")
    wizard.submit_forms()
    save_profile(middleName="", lastName="Quinlan")

    [resource] = exports.list_resources("Patient")

    assert resource["name"] == [{"text": "Ada Rose 李", "family": "李", "given": ["Ada", "Rose"]}]


def test_coverage_has_the_insurance_details(exports, save_profile):
    save_profile(insurancePayer="Pacific Crest", memberId="MX482", groupNumber="20418")

    [coverage] = exports.list_resources("Coverage")

    assert coverage["payor"] == [{"display": "Pacific Crest"}]
    assert coverage["subscriberId"] == "MX482"
    assert coverage["class"][0]["value"] == "20418"


def test_member_id_without_a_payer_is_kept(exports, save_profile):
    save_profile(memberId="MX482")

    assert exports.list_resources("Coverage")[0]["subscriberId"] == "MX482"


@pytest.mark.parametrize(
    ("question_fields", "answer", "expected"),
    [
        ({"type": "text"}, "penicillin & <latex>", [{"valueString": "penicillin & <latex>"}]),
        ({"type": "yesno"}, "no", [{"valueBoolean": False}]),
        ({"type": "number"}, "72,5", [{"valueDecimal": 72.5}]),
        ({"type": "number", "isInteger": True}, "0", [{"valueInteger": 0}]),
        ({"type": "number", "isInteger": True}, "3.0", [{"valueInteger": 3}]),
        ({"type": "date"}, "1956-03-01", [{"valueDate": "1956-03-01"}]),
        (
            {"type": "choice", "options": ["No", "Daily"], "optionCodings": {"No": NOT_AT_ALL}},
            "No",
            [{"valueCoding": NOT_AT_ALL}],
        ),
        (
            {"type": "multichoice", "options": ["A", "B", "C"]},
            ["A", "C"],
            [{"valueString": "A"}, {"valueString": "C"}],
        ),
    ],
)
def test_answer_has_its_fhir_type(exports, wizard, staff_client, question_fields, answer, expected):
    publish_questionnaire(staff_client, build_question("q1", **question_fields))
    wizard.submit_forms({"q1": answer})

    [response] = exports.list_resources("QuestionnaireResponse")

    assert response["item"] == [{"linkId": "q1", "text": "Question q1", "answer": expected}]


@pytest.mark.parametrize(
    ("link_ids", "expected"),
    [
        pytest.param(["/44250-9", None], ["/44250-9", "q2"], id="imported"),
        pytest.param(["/44250-9", "/44250-9"], ["q1", "q2"], id="duplicated"),
    ],
)
def test_items_have_unique_link_ids(exports, wizard, staff_client, link_ids, expected):
    questions = [build_question("q1", linkId=link_ids[0]), build_question("q2", linkId=link_ids[1])]
    publish_questionnaire(staff_client, *questions)
    wizard.submit_forms({"q1": "A", "q2": "B"})

    [response] = exports.list_resources("QuestionnaireResponse")

    assert [item["linkId"] for item in response["item"]] == expected


def test_questionnaire_names_the_form_that_it_was_imported_from(exports, wizard, staff_client):
    source_url = "http://example.org/Questionnaire/phq-9|1.0"
    publish_questionnaire(staff_client, build_question("q1"), sourceUrl=source_url)
    wizard.submit_forms()

    assert exports.list_resources("Questionnaire")[0]["derivedFrom"] == [source_url]


@pytest.mark.parametrize(
    ("decision", "expected"), [("accepted", "active"), ("declined", "rejected")]
)
def test_consent_status_is_the_decision(exports, wizard, staff_client, decision, expected):
    publish_consent_form(staff_client)
    wizard.submit_forms(decision=decision)

    assert exports.list_resources("Consent")[0]["status"] == expected


def test_consent_has_the_text_that_was_signed(exports, wizard, staff_client):
    form = publish_consent_form(staff_client, body="Él acepta.")
    wizard.submit_forms()
    update_consent_form(staff_client, form, body="The second text.")

    [consent] = exports.list_resources("Consent")

    assert b64decode(consent["sourceAttachment"]["data"]).decode() == "Él acepta."


def test_patient_who_signs_is_the_consent_performer(exports, wizard, staff_client, patient):
    publish_consent_form(staff_client)
    wizard.submit_forms()

    [consent] = exports.list_resources("Consent")

    assert consent["performer"][0]["reference"] == f"urn:uuid:{patient.id}"


def test_signature_is_an_svg_image_of_the_strokes(exports, wizard):
    wizard.submit_forms(svgPath="M" + "L".join(f"{100 + index} 50" for index in range(11)))

    [provenance] = exports.list_resources("Provenance")

    [path] = ElementTree.fromstring(b64decode(provenance["signature"][0]["data"]))
    assert path.get("d") == "M0.00 0.00" + "".join(f"L{26 * index}.00 0.00" for index in range(11))
