from datetime import UTC, datetime
from zoneinfo import ZoneInfo

CLINIC_TIMEZONE = ZoneInfo("America/New_York")


def parse_clinic_time(wall_clock_time):
    """Return the UTC instant of text such as "2027-01-11 10:00" in the clinic's zone."""
    return datetime.fromisoformat(wall_clock_time).replace(tzinfo=CLINIC_TIMEZONE).astimezone(UTC)


# A Saturday.
NOW = parse_clinic_time("2027-01-09 10:00")
