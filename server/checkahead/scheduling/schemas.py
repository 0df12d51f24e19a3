import re
from calendar import day_name
from datetime import date, datetime, time
from itertools import pairwise
from typing import Annotated
from uuid import UUID

from pydantic import (
    AfterValidator,
    Field,
    PlainSerializer,
    PlainValidator,
    ValidationInfo,
    field_validator,
)

from checkahead.appointments.schemas import StaffAppointmentResponse
from checkahead.versions import VersionedRequest
from checkahead.web.pagination import Page, PageQuery
from checkahead.web.schemas import NULL_AS_EMPTY, ApiModel, CalendarDate, Line, ResponseModel, Text

CLOCK_TIME_PATTERN = re.compile(
    r"(?P<hour>[01]?\d|2[0-3])(?:[:.]?(?P<minute>[0-5]\d)(?::00)?)?\s*(?:(?P<period>[ap])\.?m?\.?)?"
)


def parse_clock_time(value: object) -> time:
    """Accept 24-hour and 12-hour forms, such as "09:00", "1730" and "5:30 pm"."""
    if isinstance(value, time):
        return value
    match = CLOCK_TIME_PATTERN.fullmatch(value.strip().lower()) if isinstance(value, str) else None
    if match is None or (match["period"] == "a" and int(match["hour"]) > 12):
        raise ValueError("Enter a time such as 9:00 AM or 17:30.")
    hour = int(match["hour"])
    if match["period"]:
        hour = hour % 12 + (12 if match["period"] == "p" else 0)
    return time(hour, int(match["minute"] or 0))


def check_date_order(first_date: date | None, last_date: date) -> date:
    """`first_date` is None when its own validation failed."""
    if first_date and last_date < first_date:
        raise ValueError("The last day can't be before the first day.")
    return last_date


def check_time_order(start_time: time | None, end_time: time) -> time:
    if end_time <= (start_time or time.min):
        raise ValueError("The end time must be after the start time.")
    return end_time


ClockTime = Annotated[
    time,
    PlainValidator(parse_clock_time, json_schema_input_type=str),
    PlainSerializer(lambda value: f"{value:%H:%M}", return_type=str, when_used="json"),
    Field(examples=["09:00"]),
]


class SlotQuery(ApiModel):
    location_id: UUID
    provider_id: UUID
    from_date: CalendarDate = Field(alias="from")
    to_date: CalendarDate = Field(alias="to")
    exclude_appointment_id: UUID | None = Field(
        default=None, description="For staff only: treat this visit's time as free."
    )

    @field_validator("to_date")
    @classmethod
    def check_to_date(cls, to_date: date, info: ValidationInfo) -> date:
        return check_date_order(info.data.get("from_date"), to_date)


class SlotList(ResponseModel):
    items: list[datetime]


class WeeklyInterval(ApiModel):
    """Wall-clock times in the organisation's zone. `weekday` 0 is Monday."""

    location_id: UUID
    weekday: int = Field(ge=0, le=6)
    start_time: ClockTime
    end_time: ClockTime

    @field_validator("end_time")
    @classmethod
    def check_end_time(cls, end_time: time, info: ValidationInfo) -> time:
        return check_time_order(info.data.get("start_time"), end_time)


def reject_overlapping_intervals(intervals: list[WeeklyInterval]) -> list[WeeklyInterval]:
    ordered = sorted(intervals, key=lambda interval: (interval.weekday, interval.start_time))
    for earlier, later in pairwise(ordered):
        if earlier.weekday == later.weekday and later.start_time < earlier.end_time:
            raise ValueError(f"Two sets of hours overlap on {day_name[later.weekday]}.")
    return intervals


class ProviderRequest(VersionedRequest):
    display_name: Annotated[Line, Field(min_length=1, max_length=100)]
    specialty: Annotated[Line, Field(max_length=100), NULL_AS_EMPTY] = ""
    visit_minutes: int = Field(ge=5, le=480)
    active: bool = True
    weekly_hours: Annotated[
        list[WeeklyInterval], Field(max_length=70), AfterValidator(reject_overlapping_intervals)
    ]


class WeeklyIntervalResponse(WeeklyInterval, ResponseModel):
    pass


class StaffProviderResponse(ResponseModel):
    id: UUID
    display_name: str
    specialty: str
    visit_minutes: int
    active: bool
    weekly_hours: list[WeeklyIntervalResponse]
    version: int


class StaffProviderPage(Page[StaffProviderResponse]):
    pass


class TimeOffRange(ApiModel):
    """Wall-clock values in the organisation's zone. A date without its time is a whole day."""

    start_date: CalendarDate
    end_date: CalendarDate
    start_time: ClockTime | None = None
    end_time: ClockTime | None = None

    @field_validator("end_date")
    @classmethod
    def check_end_date(cls, end_date: date, info: ValidationInfo) -> date:
        return check_date_order(info.data.get("start_date"), end_date)

    @field_validator("end_time")
    @classmethod
    def check_end_time(cls, end_time: time | None, info: ValidationInfo) -> time | None:
        if end_time and info.data.get("start_date") == info.data.get("end_date"):
            check_time_order(info.data.get("start_time"), end_time)
        return end_time


class TimeOffRequest(TimeOffRange):
    note: Annotated[Text, Field(max_length=200), NULL_AS_EMPTY] = ""
    cancel_visits: bool = False


class OverlappingVisitsQuery(TimeOffRange, PageQuery):
    pass


class TimeOffResponse(ResponseModel):
    """`startTime` and `endTime` are null where the range covers that whole day."""

    id: UUID
    provider_id: UUID
    starts_at: datetime
    ends_at: datetime
    start_date: date
    end_date: date
    start_time: ClockTime | None
    end_time: ClockTime | None
    note: str


class TimeOffPage(Page[TimeOffResponse]):
    pass


class AffectedVisit(StaffAppointmentResponse):
    """The desk calls `patient.phone` unless `notificationsEnabled` is true."""

    has_account: bool
    notifications_enabled: bool


class AffectedVisitPage(Page[AffectedVisit]):
    pass


class CreatedTimeOff(TimeOffResponse):
    """`affectedVisits` is the first page of GET /staff/time-off/{timeOffId}/visits."""

    cancelled_count: int
    affected_visits: AffectedVisitPage
