"""Invite and access codes, which people read aloud and type."""

import secrets
import unicodedata
from typing import Annotated

import regex
from pydantic import AfterValidator, Field

from checkahead.errors import InvalidInputError
from checkahead.web.schemas import Text

# Omits 0, O, 1 and I, which are easily confused.
CODE_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"
CODE_LENGTH = 8
SEPARATOR_PATTERN = regex.compile(r"[\s\p{Dash}\p{Format}]")


class InvalidCodeError(InvalidInputError):
    """The code matches no record. Rate limits count this error as a failed attempt."""


def generate_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


def normalize_code(value: str) -> str:
    return SEPARATOR_PATTERN.sub("", unicodedata.normalize("NFKC", value)).upper()


Code = Annotated[Text, AfterValidator(normalize_code), Field(min_length=1, max_length=50)]
