"""Time arithmetic for slots and time off. Nothing here reads the database."""

from collections.abc import Iterable, Iterator, Sequence
from datetime import UTC, date, datetime, time, timedelta
from typing import NamedTuple
from zoneinfo import ZoneInfo

from checkahead.scheduling.schemas import TimeOffRange

ONE_DAY = timedelta(days=1)


class Interval(NamedTuple):
    """UTC instants. `start` is included and `end` is not."""

    start: datetime
    end: datetime


class WorkingHours(NamedTuple):
    weekday: int
    start_time: time
    end_time: time


def resolve_wall_clock(day: date, clock_time: time, timezone: ZoneInfo) -> set[datetime]:
    """Return one UTC instant, or two when a DST change skips or repeats `clock_time`."""
    local_time = datetime.combine(day, clock_time, timezone)
    return {local_time.replace(fold=fold).astimezone(UTC) for fold in (0, 1)}


def resolve_time_off(time_off: TimeOffRange, timezone: ZoneInfo) -> Interval:
    """Take the widest reading of a bound that a DST change makes ambiguous."""
    end_date = time_off.end_date if time_off.end_time else time_off.end_date + ONE_DAY
    return Interval(
        min(resolve_wall_clock(time_off.start_date, time_off.start_time or time.min, timezone)),
        max(resolve_wall_clock(end_date, time_off.end_time or time.min, timezone)),
    )


def list_dates(first_date: date, last_date: date) -> list[date]:
    return [first_date + offset * ONE_DAY for offset in range((last_date - first_date).days + 1)]


def generate_slots(
    weekly_hours: Sequence[WorkingHours],
    visit_duration: timedelta,
    days: Iterable[date],
    timezone: ZoneInfo,
) -> Iterator[Interval]:
    """Yield consecutive visits, taking the narrowest reading of an ambiguous bound."""
    for day in days:
        for hours in weekly_hours:
            if hours.weekday != day.weekday():
                continue
            start = max(resolve_wall_clock(day, hours.start_time, timezone))
            end = min(resolve_wall_clock(day, hours.end_time, timezone))
            while start + visit_duration <= end:
                yield Interval(start, start + visit_duration)
                start += visit_duration


def remove_busy_slots(slots: Iterable[Interval], busy: Iterable[Interval]) -> list[Interval]:
    """Return, in order, the `slots` that overlap no `busy` interval."""
    remaining = sorted(busy, reverse=True)
    free_slots = []
    for slot in sorted(slots):
        while remaining and remaining[-1].end <= slot.start:
            remaining.pop()
        if not remaining or slot.end <= remaining[-1].start:
            free_slots.append(slot)
    return free_slots
