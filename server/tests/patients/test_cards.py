import pytest

from checkahead.patients.images import photo_converter
from checkahead.patients.models import CardImage
from checkahead.web.bodies import MAX_UPLOAD_BYTES
from tests.support.accounts import get_field_errors
from tests.support.appointments import insert_submission
from tests.support.child_processes import record_connection_counts
from tests.support.database import count_rows
from tests.support.factories import AppointmentFactory
from tests.support.photos import encode_image, upload_card


def test_upload_sets_only_its_side(patient_client):
    profile = upload_card(patient_client, side="back").json

    assert profile["cardFrontId"] is None
    assert patient_client.get(f"/card-images/{profile['cardBackId']}").mimetype == "image/jpeg"


@pytest.mark.parametrize(
    ("client_name", "expected_status"),
    [
        ("patient_client", 200),
        ("staff_client", 200),
        ("other_patient_client", 404),
        ("other_staff_client", 404),
        ("kiosk_client", 403),
        ("anonymous_client", 401),
    ],
)
def test_only_the_patient_and_their_clinic_get_a_photo(
    request, patient_client, client_name, expected_status
):
    image_id = upload_card(patient_client).json["cardFrontId"]

    response = request.getfixturevalue(client_name).get(f"/card-images/{image_id}")

    assert response.status_code == expected_status


def test_replaced_photo_is_deleted(patient_client):
    old_image_id = upload_card(patient_client).json["cardFrontId"]

    upload_card(patient_client)

    assert patient_client.get(f"/card-images/{old_image_id}").status_code == 404


def test_removal_deletes_only_its_side(patient_client):
    upload_card(patient_client, side="front")
    back_id = upload_card(patient_client, side="back").json["cardBackId"]

    profile = patient_client.delete("/profile/insurance-card/front").json

    assert (profile["cardFrontId"], profile["cardBackId"]) == (None, back_id)
    assert count_rows(CardImage) == 1


def test_removing_an_absent_photo_succeeds(patient_client):
    assert patient_client.delete("/profile/insurance-card/front").status_code == 200


def test_photo_in_a_submission_survives_removal(patient, patient_client, provider, location):
    image_id = upload_card(patient_client).json["cardFrontId"]
    appointment = AppointmentFactory(patient=patient, provider=provider, location=location)
    insert_submission(appointment, card_front_id=image_id)

    patient_client.delete("/profile/insurance-card/front")

    assert patient_client.get(f"/card-images/{image_id}").status_code == 200


def test_rejected_upload_keeps_the_previous_photo(patient_client):
    image_id = upload_card(patient_client).json["cardFrontId"]

    upload_card(patient_client, b"not a photo")

    assert patient_client.get("/profile").json["cardFrontId"] == image_id


def test_conversion_holds_no_database_connection(patient_client, monkeypatch):
    connection_counts = record_connection_counts(photo_converter, monkeypatch)

    upload_card(patient_client)

    assert connection_counts == [0]


def test_file_of_exactly_10_mib_is_accepted(patient_client):
    content = encode_image().ljust(MAX_UPLOAD_BYTES, b"\0")

    assert upload_card(patient_client, content).status_code == 200


@pytest.mark.parametrize("byte_count", [MAX_UPLOAD_BYTES + 1, 2 * MAX_UPLOAD_BYTES])
def test_larger_file_gets_413_that_names_the_limit(patient_client, byte_count):
    response = upload_card(patient_client, bytes(byte_count))

    assert response.status_code == 413
    assert "10 MiB" in response.json["message"]


@pytest.mark.parametrize(
    "content_type", ["application/json", "multipart/form-data", "multipart/form-data; boundary=x"]
)
def test_body_without_a_file_is_a_field_error(patient_client, content_type):
    response = patient_client.put(
        "/profile/insurance-card/front", data="{}", content_type=content_type
    )

    assert list(get_field_errors(response)) == ["file"]
