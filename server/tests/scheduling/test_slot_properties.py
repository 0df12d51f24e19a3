from datetime import date, time, timedelta
from itertools import pairwise
from zoneinfo import ZoneInfo

from hypothesis import given, seed, settings
from hypothesis import strategies as st

from checkahead.scheduling.intervals import (
    Interval,
    WorkingHours,
    generate_slots,
    remove_busy_slots,
)
from tests.support.clock import CLINIC_TIMEZONE, NOW

ORDINARY_DAY = date(2027, 1, 18)
DST_DAYS = [
    ("America/New_York", date(2027, 3, 14)),
    ("America/New_York", date(2027, 11, 7)),
    ("Europe/London", date(2027, 3, 28)),
    # The change is 30 minutes.
    ("Australia/Lord_Howe", date(2027, 10, 3)),
    # The changes are at midnight.
    ("America/Santiago", date(2027, 4, 3)),
    ("America/Santiago", date(2027, 9, 5)),
]

zoned_days = st.sampled_from([("Asia/Kathmandu", ORDINARY_DAY), *DST_DAYS])
durations = st.integers(5, 120).map(lambda minutes: timedelta(minutes=minutes))
minutes_of_day = st.integers(0, 95).map(lambda quarter_hour: quarter_hour * 15)
boundary_lists = st.lists(minutes_of_day, min_size=2, max_size=6, unique=True).map(sorted)
intervals = st.builds(
    lambda start, duration: Interval(start, start + duration),
    minutes_of_day.map(lambda minutes: NOW + timedelta(minutes=minutes)),
    durations,
)


def build_adjacent_hours(day, boundary_minutes):
    clock_times = [time(*divmod(minutes, 60)) for minutes in boundary_minutes]
    return [WorkingHours(day.weekday(), start, end) for start, end in pairwise(clock_times)]


@seed(1)
@settings(deadline=None, max_examples=300)
@given(zoned_days, boundary_lists, durations)
def test_slots_never_overlap(zoned_day, boundary_minutes, duration):
    zone_name, day = zoned_day
    hours = build_adjacent_hours(day, boundary_minutes)

    slots = sorted(generate_slots(hours, duration, [day], ZoneInfo(zone_name)))

    assert all(earlier.end <= later.start for earlier, later in pairwise(slots))


@seed(1)
@settings(deadline=None, max_examples=300)
@given(zoned_days, boundary_lists, durations)
def test_slots_start_within_wall_clock_hours(zoned_day, boundary_minutes, duration):
    zone_name, day = zoned_day
    hours = build_adjacent_hours(day, boundary_minutes)[0]

    for slot in generate_slots([hours], duration, [day], ZoneInfo(zone_name)):
        local_start = slot.start.astimezone(ZoneInfo(zone_name))
        assert local_start.date() == day
        assert hours.start_time <= local_start.time() < hours.end_time


@seed(1)
@settings(deadline=None)
@given(boundary_lists, durations)
def test_every_whole_visit_in_the_hours_is_a_slot(boundary_minutes, duration):
    hours = build_adjacent_hours(ORDINARY_DAY, boundary_minutes)

    slots = list(generate_slots(hours, duration, [ORDINARY_DAY], CLINIC_TIMEZONE))

    assert len(slots) == sum(
        timedelta(minutes=end - start) // duration for start, end in pairwise(boundary_minutes)
    )


@seed(1)
@settings(deadline=None, max_examples=300)
@given(st.lists(intervals), st.lists(intervals))
def test_removing_busy_slots_matches_pairwise_comparison(slots, busy):
    expected_slots = [
        slot
        for slot in sorted(slots)
        if not any(other.start < slot.end and slot.start < other.end for other in busy)
    ]

    assert remove_busy_slots(slots, busy) == expected_slots
