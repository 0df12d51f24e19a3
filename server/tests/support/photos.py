from io import BytesIO

from PIL import Image

from checkahead.checkin.models import Submission
from checkahead.database import db
from tests.support.clock import NOW


def encode_image(image=None, image_format="JPEG", **options):
    output = BytesIO()
    (image or Image.new("RGB", (64, 40), "teal")).save(output, image_format, **options)
    return output.getvalue()


def upload_card(client, content=None, side="front"):
    file = (BytesIO(encode_image() if content is None else content), "card.jpg")
    return client.put(f"/profile/insurance-card/{side}", data={"file": file})


def add_card_submission(appointment, **card_ids):
    submission = Submission(
        appointment_id=appointment.id,
        patient_id=appointment.patient_id,
        profile={},
        signature_path="M0 0L1 1",
        signer_name="Ada Quinlan",
        submitted_at=NOW,
        **card_ids,
    )
    db.session.add(submission)
    db.session.commit()
    return submission
