"""Field types for names, birth dates and credentials. Each normalizes, then validates."""

from datetime import UTC, date, datetime
from typing import Annotated

import regex
from pydantic import AfterValidator, BeforeValidator, Field

from checkahead.web.schemas import NULL_AS_EMPTY, Line, reject_unix_timestamp

MAX_NAME_LENGTH = 50
MAX_AGE = 120
MAX_PASSWORD_LENGTH = 128

DASH_PATTERN = regex.compile(r"\p{Dash}")
# Some keyboard layouts put an accent key where people look for the apostrophe.
ACCENT_KEY_PATTERN = regex.compile(r"[`´]")
FORBIDDEN_NAME_CHARACTER_PATTERN = regex.compile(r"[^\p{L}\p{M}\p{Join_Control} '‘’-]")
LETTER_PATTERN = regex.compile(r"\p{L}")
DIGIT_PATTERN = regex.compile(r"\d")
USERNAME_PATTERN = regex.compile(r"[a-z0-9._]*")


def normalize_name(value: str) -> str:
    name = ACCENT_KEY_PATTERN.sub("'", DASH_PATTERN.sub("-", value))
    if match := FORBIDDEN_NAME_CHARACTER_PATTERN.search(name):
        raise ValueError(
            f"Remove the “{match[0]}”. Use only letters, spaces, hyphens and apostrophes."
        )
    if name and not LETTER_PATTERN.search(name):
        raise ValueError("A name needs at least one letter.")
    return name


def calculate_age(dob: date, today: date) -> int:
    is_before_birthday = (today.month, today.day) < (dob.month, dob.day)
    return today.year - dob.year - int(is_before_birthday)


def check_birth_date(value: date) -> date:
    today = datetime.now(UTC).date()
    if value >= today:
        raise ValueError("Enter a date of birth in the past.")
    if calculate_age(value, today) > MAX_AGE:
        raise ValueError(f"Check the year. The age can't be over {MAX_AGE}.")
    return value


def normalize_username(value: str) -> str:
    return value.strip().lower()


def check_username_characters(value: str) -> str:
    if not USERNAME_PATTERN.fullmatch(value):
        raise ValueError("Use only letters a to z, numbers, dots and underscores, with no spaces.")
    return value


def check_password_characters(value: str) -> str:
    if not (LETTER_PATTERN.search(value) and DIGIT_PATTERN.search(value)):
        raise ValueError("Include at least one letter and one number.")
    return value


Name = Annotated[Line, Field(max_length=MAX_NAME_LENGTH), AfterValidator(normalize_name)]
RequiredName = Annotated[Name, Field(min_length=1)]
OptionalName = Annotated[Name, NULL_AS_EMPTY]
BirthDate = Annotated[
    date, BeforeValidator(reject_unix_timestamp), AfterValidator(check_birth_date)
]
NewUsername = Annotated[
    Line,
    AfterValidator(normalize_username),
    AfterValidator(check_username_characters),
    Field(min_length=4, max_length=30),
]
NewPassword = Annotated[
    str,
    Field(min_length=8, max_length=MAX_PASSWORD_LENGTH),
    AfterValidator(check_password_characters),
]
# Sign-in skips the format rules, so that a mistyped value gets the usual 401.
Username = Annotated[Line, AfterValidator(normalize_username), Field(min_length=1, max_length=254)]
Password = Annotated[str, Field(min_length=1, max_length=MAX_PASSWORD_LENGTH)]
