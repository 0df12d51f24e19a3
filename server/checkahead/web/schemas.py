"""Base classes and field types of request and response schemas."""

import re
import unicodedata
from datetime import UTC, date, datetime
from typing import Annotated, TypeVar

from pydantic import AfterValidator, AwareDatetime, BaseModel, BeforeValidator, ConfigDict
from pydantic.alias_generators import to_camel

MIN_YEAR = 1900
MAX_YEAR = 2200

# PostgreSQL cannot store NUL, and FHIR forbids the other C0 controls but tab and line ends.
CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x08\x0e-\x1f]")
# Word processors put a vertical tab or form feed into pasted text for a line or page break.
LINE_BREAK_PATTERN = re.compile(r"\r\n|[\r\x0b\x0c]")
# Soft hyphen, zero-width space, direction marks and byte-order mark, which copied text carries.
# The zero-width joiner and non-joiner are absent, because Persian and Indic spelling needs them.
INVISIBLE_MARK_PATTERN = re.compile(
    r"[\xad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]"
)
ISO_DATE_PATTERN = re.compile(r"\d{4}-\d{2}-\d{2}")

DateOrDatetime = TypeVar("DateOrDatetime", bound=date)


class ApiModel(BaseModel):
    """A schema with snake_case attributes and camelCase JSON keys."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        # Each schema is compiled on its first use, which shortens start-up.
        defer_build=True,
    )


class ResponseModel(ApiModel):
    """A response schema. `model_validate` also accepts an ORM object."""

    model_config = ConfigDict(
        from_attributes=True, json_schema_serialization_defaults_required=True
    )


class ErrorResponse(ApiModel):
    code: str
    message: str
    fields: dict[str, str] | None = None


def normalize_text(value: str) -> str:
    if CONTROL_CHARACTER_PATTERN.search(value):
        raise ValueError("This has a hidden character that can't be saved. Please retype it.")
    return unicodedata.normalize("NFC", LINE_BREAK_PATTERN.sub("\n", value)).strip()


def normalize_line(value: str) -> str:
    """Return single-line text without invisible marks or repeated whitespace."""
    return " ".join(normalize_text(INVISIBLE_MARK_PATTERN.sub("", value)).split())


def convert_null_to_empty(value: object) -> object:
    return "" if value is None else value


def reject_unix_timestamp(value: object) -> object:
    """Pydantic would read a number such as 19560301 as seconds since 1970."""
    if isinstance(value, date) or (isinstance(value, str) and ISO_DATE_PATTERN.match(value)):
        return value
    raise ValueError("Enter a valid date.")


def check_year_range(value: DateOrDatetime) -> DateOrDatetime:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"Enter a year from {MIN_YEAR} to {MAX_YEAR}.")
    return value


def convert_to_utc(value: datetime) -> datetime:
    return value.astimezone(UTC)


# A validator's ValueError reaches the user unchanged, so it is written in the user's words.
Text = Annotated[str, AfterValidator(normalize_text)]
Line = Annotated[str, AfterValidator(normalize_line)]
NULL_AS_EMPTY = BeforeValidator(convert_null_to_empty)
CalendarDate = Annotated[
    date, BeforeValidator(reject_unix_timestamp), AfterValidator(check_year_range)
]
Instant = Annotated[
    AwareDatetime,
    BeforeValidator(reject_unix_timestamp),
    AfterValidator(check_year_range),
    AfterValidator(convert_to_utc),
]
