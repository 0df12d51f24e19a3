"""Draws sample insurance cards, in place of the photos that a patient would take."""

from datetime import datetime
from io import BytesIO

from PIL import Image, ImageDraw

from checkahead.accounts.actor import Actor
from checkahead.patients.cards import save_card_photo
from checkahead.patients.queries import get_profile

CARD_WIDTH, CARD_HEIGHT = 856, 540
BANNER_HEIGHT = 130
ROW_HEIGHT = 116
MARGIN = 48
BRAND_COLOR = "#1F4E8C"


def draw_card(title: str, values_by_label: dict[str, str]) -> bytes:
    image = Image.new("RGB", (CARD_WIDTH, CARD_HEIGHT), "#EDF2F9")
    drawing = ImageDraw.Draw(image)
    drawing.rectangle((0, 0, CARD_WIDTH, BANNER_HEIGHT), BRAND_COLOR)
    drawing.text((MARGIN, BANNER_HEIGHT / 2), title, "white", anchor="lm", font_size=52)
    for index, (label, value) in enumerate(values_by_label.items()):
        top = BANNER_HEIGHT + MARGIN + index * ROW_HEIGHT
        drawing.text((MARGIN, top), label.upper(), BRAND_COLOR, font_size=24)
        drawing.text((MARGIN, top + 30), value, "black", font_size=44)
    corner = (CARD_WIDTH - MARGIN, CARD_HEIGHT - MARGIN)
    drawing.text(corner, "SAMPLE", BRAND_COLOR, anchor="rs", font_size=32)
    output = BytesIO()
    image.save(output, "PNG")
    return output.getvalue()


def add_card_photos(patient: Actor, now: datetime) -> None:
    profile = get_profile(patient.user_id)
    front = {
        "Member": f"{profile.first_name} {profile.last_name}",
        "Member ID": profile.member_id,
        "Group": profile.group_number,
    }
    back = {"Member services": "(800) 555-0110", "Nurse line": "(800) 555-0111"}
    save_card_photo(patient, "front", BytesIO(draw_card(profile.insurance_payer, front)), now)
    save_card_photo(patient, "back", BytesIO(draw_card("Questions about your plan", back)), now)
