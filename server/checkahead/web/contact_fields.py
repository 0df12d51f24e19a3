"""Phone number and email field types. Both accept an empty string."""

import unicodedata
from typing import Annotated

import regex
from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field

from checkahead.web.schemas import Line

PHONE_SEPARATOR_PATTERN = regex.compile(r"[\s\p{Dash}\p{Format}()./]")
PHONE_PATTERN = regex.compile(r"\+?(?P<digits>[0-9]*)")
MIN_PHONE_DIGIT_COUNT = 7
MAX_PHONE_DIGIT_COUNT = 15


def convert_digits_to_ascii(value: str) -> str:
    """Keyboards for Arabic, Hindi or Japanese type digits of their own."""
    return regex.sub(r"\d", lambda match: str(unicodedata.decimal(match[0], match[0])), value)


def normalize_phone_number(value: str) -> str:
    if not value:
        return value
    ascii_value = convert_digits_to_ascii(unicodedata.normalize("NFKC", value))
    match = PHONE_PATTERN.fullmatch(PHONE_SEPARATOR_PATTERN.sub("", ascii_value))
    if match is None:
        raise ValueError("Enter one phone number using digits only, without an extension.")
    if not MIN_PHONE_DIGIT_COUNT <= len(match["digits"]) <= MAX_PHONE_DIGIT_COUNT:
        raise ValueError(
            f"Enter a phone number with {MIN_PHONE_DIGIT_COUNT} to {MAX_PHONE_DIGIT_COUNT} digits, "
            "including the area code."
        )
    return match[0]


def normalize_email(value: str) -> str:
    if not value:
        return value
    try:
        # Only the format matters, because no mail is sent. The last option allows `.test` domains.
        return validate_email(value, check_deliverability=False, test_environment=True).normalized
    except EmailNotValidError:
        raise ValueError("Enter a full email address, like name@example.com.") from None


PhoneNumber = Annotated[Line, Field(max_length=50), AfterValidator(normalize_phone_number)]
Email = Annotated[Line, Field(max_length=254), AfterValidator(normalize_email)]
