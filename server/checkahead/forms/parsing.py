"""Parsers of typed numbers and dates. A ValueError holds text for the app's user."""

import re
import unicodedata
from contextlib import suppress
from datetime import UTC, date, datetime
from decimal import Decimal

from checkahead.formatting import format_date
from checkahead.web.schemas import check_year_range

# A FHIR integer has 32 bits.
MAX_NUMBER_MAGNITUDE = 1_000_000_000
MAX_DECIMAL_PLACES = 6

PLAIN_NUMBER_PATTERN = re.compile(r"[+-]?(\d+([.,]\d*)?|[.,]\d+)")
GROUPED_NUMBER_PATTERN = re.compile(r"[+-]?\d{1,3}([, ]\d{3})+(\.\d*)?")
AMBIGUOUS_NUMBER_PATTERN = re.compile(r"[+-]?[1-9]\d{0,2},\d{3}")

DATE_SEPARATOR_PATTERN = re.compile(r"[\s,./\u2010-\u2015-]+")
ORDINAL_SUFFIX_PATTERN = re.compile(r"(?<=\d)(st|nd|rd|th)\b", re.IGNORECASE)
DATE_FORMATS = ("%Y %m %d", "%m %d %Y", "%d %m %Y", "%b %d %Y", "%B %d %Y", "%d %b %Y", "%d %B %Y")


def parse_number(text: str) -> Decimal:
    """Accept a decimal point or comma ("72,5") and grouped thousands ("1,200.5", "1 200")."""
    text = unicodedata.normalize("NFKC", text).replace("\N{MINUS SIGN}", "-").strip()
    if AMBIGUOUS_NUMBER_PATTERN.fullmatch(text):
        as_integer, as_fraction = text.replace(",", ""), text.replace(",", ".")
        raise ValueError(f"The comma can be read two ways. Enter {as_integer} or {as_fraction}.")
    if PLAIN_NUMBER_PATTERN.fullmatch(text):
        digits = text.replace(",", ".")
    elif GROUPED_NUMBER_PATTERN.fullmatch(text):
        digits = text.replace(",", "").replace(" ", "")
    else:
        raise ValueError("Enter a number without words or units, such as 12 or 72.5.")

    number = Decimal(digits)
    if abs(number) > MAX_NUMBER_MAGNITUDE:
        raise ValueError(f"That number is too large. The limit is {MAX_NUMBER_MAGNITUDE:,}.")
    if len(digits.partition(".")[2]) > MAX_DECIMAL_PLACES:
        raise ValueError(f"Use at most {MAX_DECIMAL_PLACES} decimal places.")
    return number


def parse_date(text: str) -> date:
    """Accept any of DATE_FORMATS, unless two of them read `text` as different dates."""
    text = ORDINAL_SUFFIX_PATTERN.sub("", unicodedata.normalize("NFKC", text))
    text = DATE_SEPARATOR_PATTERN.sub(" ", text).strip()
    candidates = set()
    for date_format in DATE_FORMATS:
        with suppress(ValueError):
            candidates.add(datetime.strptime(text, date_format).replace(tzinfo=UTC).date())

    if not candidates:
        raise ValueError("Enter a real date with a four-digit year, such as Mar 14, 2021.")
    if len(candidates) > 1:
        readings = " or ".join(format_date(candidate) for candidate in sorted(candidates))
        raise ValueError(f"This date can be read two ways. Enter {readings}.")
    return check_year_range(candidates.pop())
