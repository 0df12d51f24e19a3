from io import BytesIO
from itertools import pairwise

import pytest
from PIL import Image

from checkahead.appointments.models import AppointmentStatus
from checkahead.database import db
from checkahead.exports.pdf.flowables import CardPhotoRow
from checkahead.patients.models import CardImage, Profile
from tests.support.clock import NOW
from tests.support.precheckin import (
    build_question,
    publish_consent_form,
    publish_questionnaire,
    update_consent_form,
)


def set_card_front(patient, size):
    output = BytesIO()
    Image.new("RGB", size, "teal").save(output, "JPEG")
    card = CardImage(patient_id=patient.id, content=output.getvalue(), created_at=NOW)
    db.session.add(card)
    db.session.flush()
    db.session.get_one(Profile, patient.id).card_front_id = card.id
    db.session.commit()


def list_image_widths(page):
    """The operator Do draws an image at the scale of the matrix that precedes it."""
    operation_pairs = pairwise(page.get_contents().operations)
    image_names = page.images.keys()
    return [
        matrix[0]
        for (matrix, _), (operands, operator) in operation_pairs
        if operator == b"Do" and operands[0] in image_names
    ]


def test_visit_time_is_in_the_clinic_zone(exports):
    assert "Time Jan 11, 2027 at 10:00 AM EST" in exports.get_pdf_text()


@pytest.mark.parametrize("status", AppointmentStatus)
def test_visit_without_a_submission_says_so(exports):
    assert "Pre check-in has not been completed" in exports.get_pdf_text()


def test_details_are_those_that_were_submitted(exports, wizard, save_profile):
    save_profile(phone="2025550143")
    wizard.submit_forms()
    save_profile(phone="2025550199")

    assert "Phone (202) 555-0143" in exports.get_pdf_text()


def test_card_photo_is_the_one_that_was_submitted(exports, wizard, patient):
    set_card_front(patient, (320, 200))
    wizard.submit_forms()
    set_card_front(patient, (640, 400))

    sizes = [photo.image.size for page in exports.get_pdf_pages() for photo in page.images]

    assert sizes == [(320, 200)]


@pytest.mark.parametrize("size", [(320, 200), (400, 300), (300, 400)])
def test_card_photo_fills_the_width_of_its_column(exports, patient, size):
    set_card_front(patient, size)

    widths = [width for page in exports.get_pdf_pages() for width in list_image_widths(page)]

    assert widths == [pytest.approx(CardPhotoRow.PHOTO_WIDTH)]


@pytest.mark.parametrize(
    ("question_fields", "answer", "expected"),
    [
        ({"type": "text"}, "penicillin & <latex>", "penicillin & <latex>"),
        ({"type": "text"}, '<img src="x"/> &amp; (\\', '<img src="x"/> &amp; (\\'),
        ({"type": "text"}, "", "Not answered"),
        ({"type": "yesno"}, "no", "No"),
        ({"type": "number"}, "0", "0"),
        ({"type": "date"}, "1956-03-01", "Mar 1, 1956"),
        ({"type": "multichoice", "options": ["A", "B", "C"]}, ["A", "C"], "• A • C"),
    ],
)
def test_answer_is_printed_beside_its_question(
    exports, wizard, staff_client, question_fields, answer, expected
):
    publish_questionnaire(
        staff_client, build_question("q1", **question_fields), build_question("q2")
    )
    wizard.submit_forms({"q1": answer})

    assert f"Question q1 {expected} Question q2" in exports.get_pdf_text()


@pytest.mark.parametrize(
    ("client_name", "expected"), [("exports", True), ("patient_exports", False)]
)
def test_only_staff_see_flags(request, wizard, staff_client, client_name, expected):
    publish_questionnaire(staff_client, build_question("q1", "yesno", flaggedAnswers=["yes"]))
    wizard.submit_forms({"q1": "yes"})

    text = request.getfixturevalue(client_name).get_pdf_text()

    assert ("Yes (flagged)" in text) is expected


def test_consent_has_the_signed_version_with_its_decision(exports, wizard, staff_client):
    form = publish_consent_form(staff_client, title="Research", body="Purpose\nThe first text.")
    wizard.submit_forms(decision="declined")
    update_consent_form(staff_client, form, body="The second text.")

    assert (
        "Research · Version 1 Decision Declined on Jan 9, 2027 at 10:00 AM EST "
        "Purpose The first text."
    ) in exports.get_pdf_text()


def test_signer_and_relationship_are_printed(exports, wizard):
    wizard.submit_forms(signerName="Mara Quinlan", signerRelationship="Daughter")

    assert "Signed by Mara Quinlan Relationship Daughter" in exports.get_pdf_text()


def test_every_page_has_the_patient_name_and_its_number(exports, wizard, staff_client):
    publish_consent_form(staff_client, body="A line of the form.\n" * 70)
    wizard.submit_forms()

    page_texts = [page.extract_text() for page in exports.get_pdf_pages()]

    assert [
        "Ada Quinlan" in text and f"Page {page_number} of 3" in text
        for page_number, text in enumerate(page_texts, start=1)
    ] == [True, True, True]


@pytest.mark.parametrize(
    "last_name", ["O’Dell", "Nguyễn", "Παπαδόπουλος", "Шевченко", "李", "さとう", "김", "ተስፋዬ"]
)
def test_name_is_printed_as_text(exports, save_profile, last_name):
    save_profile(lastName=last_name)

    assert f"Name Ada {last_name} Date of birth" in exports.get_pdf_text()


def test_text_after_a_shaped_word_is_visible_and_unscaled(exports, save_profile):
    save_profile(insurancePayer="The محمد Mutual")
    last_operands = {}

    for operands, operator in exports.get_pdf_pages()[0].get_contents().operations:
        last_operands[operator] = operands
        if operands == [" Mutual"]:
            break

    # The text, its rendering mode and its horizontal scale.
    assert [last_operands[name] for name in (b"Tj", b"Tr", b"Tz")] == [[" Mutual"], [0], [100]]


def test_next_export_gets_its_own_glyphs(exports, save_profile):
    save_profile(lastName="李")
    exports.download_file("pdf")
    save_profile(lastName="王")

    assert "Name Ada 王 Date of birth" in exports.get_pdf_text()


def test_unprintable_character_is_replaced_and_named(exports, wizard, staff_client):
    publish_questionnaire(staff_client, build_question("q1"))
    wizard.submit_forms({"q1": "Allergic to 🥜"})

    text = exports.get_pdf_text()

    assert "Allergic to □" in text
    assert "could not be printed and appear as □: U+1F95C peanuts." in text


def test_longest_questionnaire_loses_no_character(exports, wizard, staff_client):
    question_ids = [f"q{index}" for index in range(200)]
    publish_questionnaire(staff_client, *map(build_question, question_ids))
    wizard.submit_forms(dict.fromkeys(question_ids, "Z" * 2000))

    assert exports.get_pdf_text().count("Z") == 200 * 2000


@pytest.mark.parametrize("repeated_text", ["Z", "ZZZZ ", "ZZZZZZZZZ\n", "ZZZZ\nZZZ\n\n"])
def test_longest_consent_loses_no_character(exports, wizard, staff_client, repeated_text):
    body = repeated_text * (50_000 // len(repeated_text))
    publish_consent_form(staff_client, body=body)
    wizard.submit_forms()

    assert exports.get_pdf_text().count("Z") == body.count("Z")


@pytest.mark.parametrize(
    "points",
    [
        pytest.param([(index, index * 37 % 101) for index in range(10_000)], id="longest"),
        pytest.param([(5, index) for index in range(10)], id="vertical"),
        pytest.param([(index, -5) for index in range(10)], id="horizontal"),
    ],
)
def test_signature_is_drawn_with_all_its_points(exports, wizard, points):
    wizard.submit_forms(svgPath="M" + "L".join(f"{x} {y}" for x, y in points))

    operations = exports.get_pdf_pages()[-1].get_contents().operations

    # Move, one line to each point, stroke.
    expected_operators = b"m" + b"l" * len(points) + b"S"
    assert expected_operators in b"".join(operator for _operands, operator in operations)
