"""The drawn signature and its signer. A ValueError holds text for the app's user."""

import re
from datetime import date

from checkahead.accounts.fields import calculate_age
from checkahead.checkin.schemas import SignatureRequest, Signer
from checkahead.formatting import format_full_name
from checkahead.patients.schemas import ProfileResponse
from checkahead.web.validation import translate_validation_errors

ADULT_AGE = 18
MIN_DISTINCT_POINT_COUNT = 10
MAX_POINT_COUNT = 10_000
MAX_COORDINATE = 1_000_000
UNREADABLE_MESSAGE = "We couldn't read the signature. Please clear it and sign again."

# Every quantifier is possessive, so matching never backtracks and takes linear time.
NUMBER = r"[+-]?+(?:[0-9]++\.?+[0-9]*+|\.[0-9]++)(?:[eE][+-]?+[0-9]++)?+"
SEPARATOR = r"[ \t\r\n,]*+"
POINT_PATTERN = re.compile(
    rf"{SEPARATOR}(?P<command>[ML]?+){SEPARATOR}(?P<x>{NUMBER}){SEPARATOR}(?P<y>{NUMBER}){SEPARATOR}"
)

Point = tuple[float, float]


def parse_signature_path(svg_path: str) -> list[list[Point]]:
    """Return the strokes of SVG path data that has only absolute M and L commands."""
    strokes: list[list[Point]] = []
    offset = 0
    point_count = 0
    while offset < len(svg_path):
        match = POINT_PATTERN.match(svg_path, offset)
        if match is None:
            raise ValueError(UNREADABLE_MESSAGE)
        if match["command"] == "M":
            strokes.append([])
        x, y = float(match["x"]), float(match["y"])
        if not strokes or max(abs(x), abs(y)) > MAX_COORDINATE:
            raise ValueError(UNREADABLE_MESSAGE)
        strokes[-1].append((x, y))
        offset = match.end()
        point_count += 1
        if point_count > MAX_POINT_COUNT:
            raise ValueError(
                f"A signature can have at most {MAX_POINT_COUNT:,} points. Please sign again."
            )
    return strokes


def check_signature_path(svg_path: str) -> None:
    distinct_points = {point for stroke in parse_signature_path(svg_path) for point in stroke}
    if not distinct_points:
        raise ValueError("Please sign in the box.")
    if len(distinct_points) < MIN_DISTINCT_POINT_COUNT:
        raise ValueError("That signature is too short. Please sign your full name.")


def is_minor(dob: date, today: date) -> bool:
    return calculate_age(dob, today) < ADULT_AGE


def resolve_signer(signature: SignatureRequest, profile: ProfileResponse, today: date) -> Signer:
    """Raise InvalidInputError, keyed by `signerName` or `signerRelationship`, for a bad signer."""
    name = (signature.signer_name or "").strip()
    relationship = (signature.signer_relationship or "").strip()
    with translate_validation_errors():
        if is_minor(profile.dob, today):
            return Signer.model_validate({"signerName": name, "signerRelationship": relationship})
        patient_name = format_full_name(profile.first_name, profile.middle_name, profile.last_name)
        return Signer.model_validate(
            {"signerName": name or patient_name, "signerRelationship": relationship or None}
        )
