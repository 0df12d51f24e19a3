"""Translation of pydantic's errors into field messages for the app's user."""

from collections.abc import Iterator
from contextlib import contextmanager

from pydantic import ValidationError
from pydantic_core import ErrorDetails

from checkahead.errors import InvalidInputError

MAX_REPORTED_FIELD_COUNT = 200
REQUIRED_MESSAGE = "This is required."


@contextmanager
def translate_validation_errors() -> Iterator[None]:
    """Raise InvalidInputError, keyed by dotted field path, in place of a ValidationError."""
    try:
        yield
    except ValidationError as error:
        fields: dict[str, str] = {}
        for details in error.errors(include_url=False)[:MAX_REPORTED_FIELD_COUNT]:
            field_path = ".".join(str(part) for part in details["loc"]) or "body"
            fields.setdefault(field_path, describe_error(details))
        raise InvalidInputError(fields) from None


def describe_error(details: ErrorDetails) -> str:
    context = details.get("ctx", {})
    unit = "characters" if isinstance(details["input"], str) else "items"
    match details["type"]:
        case "value_error":
            return str(context["error"])
        case "missing":
            return REQUIRED_MESSAGE
        case "too_short" | "string_too_short" if context["min_length"] == 1:
            return REQUIRED_MESSAGE
        case "too_short" | "string_too_short":
            return f"Use at least {context['min_length']:,} {unit}."
        case "too_long" | "string_too_long":
            return f"Use at most {context['max_length']:,} {unit}."
        case "greater_than_equal":
            return f"Enter {context['ge']} or more."
        case "less_than_equal":
            return f"Enter {context['le']} or less."
        case "enum" | "literal_error":
            return f"Choose {context['expected']}."
        case "json_invalid":
            return "The request is not valid JSON."
        case "timezone_aware":
            return "Include a time zone offset."
        case error_type if error_type.startswith("date"):
            return "Enter a valid date."
        case _:
            return "This value is not valid."
