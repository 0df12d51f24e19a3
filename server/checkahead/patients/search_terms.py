"""Interpretation of the text that staff type into patient search."""

from contextlib import suppress
from dataclasses import dataclass
from datetime import date

import regex

from checkahead.accounts.search_names import fold_text, split_name
from checkahead.web.contact_fields import convert_digits_to_ascii

MONTH_NAMES = (
    "january february march april may june july august september october november december"
)
MONTH_NUMBERS = {
    spelling: number
    for number, name in enumerate(MONTH_NAMES.split(), start=1)
    for spelling in (name, name[:3])
} | {"sept": 9}

DAY = r"(?P<day>[0-9]{1,2})(?:st|nd|rd|th)?"
MONTH = rf"(?P<month>[0-9]{{1,2}}|{'|'.join(MONTH_NUMBERS)})"
YEAR = r"(?P<year>[0-9]{4}|[0-9]{2})"
SEPARATOR = r"[\s\p{Dash}/.,]+"
# "3/4/1956" matches two patterns, and search returns the patients born on either date.
DATE_PATTERNS = [
    regex.compile(rf"(?P<before>\D*)\b{date_pattern}\b(?P<after>\D*)")
    for date_pattern in (
        SEPARATOR.join((MONTH, DAY, YEAR)),
        SEPARATOR.join((DAY, MONTH, YEAR)),
        SEPARATOR.join((r"(?P<year>[0-9]{4})", MONTH, DAY)),
        r"(?P<month>[0-9]{2})(?P<day>[0-9]{2})" + YEAR,
        r"(?P<day>[0-9]{2})(?P<month>[0-9]{2})" + YEAR,
        r"(?P<year>[0-9]{4})(?P<month>[0-9]{2})(?P<day>[0-9]{2})",
    )
]
NON_NAME_PATTERN = regex.compile(r"[0-9/.,()+]")
# Fewer digits than a number with its country code has, so either form finds the other.
PHONE_SUFFIX_LENGTH = 10


@dataclass(frozen=True)
class SearchTerms:
    """A patient matches every name word, and also a birth date or the phone digits, if any."""

    name_words: list[str]
    birth_dates: set[date]
    phone_digits: str = ""


def parse_search_terms(query: str) -> SearchTerms:
    text = convert_digits_to_ascii(fold_text(query)).replace("'", "")
    name_text = text
    birth_dates: set[date] = set()
    for pattern in DATE_PATTERNS:
        if match := pattern.fullmatch(text):
            birth_dates |= build_dates(match["year"], match["month"], match["day"])
            name_text = f"{match['before']} {match['after']}"
    phone_digits = regex.sub(r"[^0-9]", "", text)[-PHONE_SUFFIX_LENGTH:]
    # "030456" can be a date or part of a phone number, but "3/4/56" is only a date.
    if birth_dates and phone_digits not in text:
        phone_digits = ""
    name_words = split_name(NON_NAME_PATTERN.sub(" ", name_text))
    return SearchTerms(name_words, birth_dates, phone_digits)


def build_dates(year: str, month: str, day: str) -> set[date]:
    """Return the dates that exist. A two-digit `year` stands for both centuries."""
    full_years = [year] if len(year) == 4 else [f"19{year}", f"20{year}"]
    dates = set()
    for full_year in full_years:
        with suppress(ValueError):
            dates.add(date(int(full_year), MONTH_NUMBERS.get(month) or int(month), int(day)))
    return dates
