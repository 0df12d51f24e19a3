"""Text formats that messages and exports share."""

import re
from datetime import date, datetime
from zoneinfo import ZoneInfo

NORTH_AMERICAN_PHONE_PATTERN = re.compile(r"(\+1)?([2-9]\d{2})(\d{3})(\d{4})")


def format_full_name(first_name: str, middle_name: str, last_name: str) -> str:
    return " ".join(name for name in (first_name, middle_name, last_name) if name)


def format_date(value: date) -> str:
    """Return text such as "Mar 1, 1956"."""
    return f"{value:%b} {value.day}, {value.year}"


def format_clock_time(instant: datetime, timezone: ZoneInfo) -> str:
    """Return text such as "9:00 AM EST"."""
    return f"{instant.astimezone(timezone):%I:%M %p %Z}".removeprefix("0")


def format_visit_time(instant: datetime, timezone: ZoneInfo) -> str:
    """Return text such as "Mon, Jan 11 at 9:00 AM EST"."""
    local_time = instant.astimezone(timezone)
    return f"{local_time:%a, %b} {local_time.day} at {format_clock_time(instant, timezone)}"


def format_phone_number(phone: str) -> str:
    """Group a normalized North American number. Any other number is returned unchanged."""
    match = NORTH_AMERICAN_PHONE_PATTERN.fullmatch(phone)
    return match.expand(r"\1 (\2) \3-\4").strip() if match else phone
