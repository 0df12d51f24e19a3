from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, Field

from checkahead.appointments.models import AppointmentStatus
from checkahead.appointments.transitions import AppointmentAction
from checkahead.versions import VersionedRequest
from checkahead.web.pagination import Page, PageQuery
from checkahead.web.schemas import ApiModel, CalendarDate, Instant, ResponseModel, Text


class AppointmentScope(StrEnum):
    UPCOMING = "upcoming"
    PAST = "past"


def reject_duplicate_slots(slots: list[datetime]) -> list[datetime]:
    if len(set(slots)) < len(slots):
        raise ValueError("Choose each time only once.")
    return slots


def split_comma_separated(value: object) -> object:
    return [part.strip() for part in value.split(",")] if isinstance(value, str) else value


Reason = Annotated[Text, Field(min_length=1, max_length=200)]
StatusList = Annotated[
    list[AppointmentStatus],
    Field(max_length=len(AppointmentStatus)),
    BeforeValidator(split_comma_separated, json_schema_input_type=str),
]


class AppointmentRequest(ApiModel):
    location_id: UUID
    provider_id: UUID
    reason: Reason
    preferred_slots: Annotated[
        list[Instant], Field(min_length=1, max_length=3), AfterValidator(reject_duplicate_slots)
    ]


class RescheduleRequest(AppointmentRequest, VersionedRequest):
    pass


class AppointmentTimeRequest(VersionedRequest):
    """The visit keeps its provider and location unless new ones are given."""

    scheduled_at: Instant
    provider_id: UUID | None = None
    location_id: UUID | None = None


class DeclineRequest(VersionedRequest):
    reason: Reason


class StaffBookingRequest(ApiModel):
    patient_id: UUID
    location_id: UUID
    provider_id: UUID
    reason: Reason
    scheduled_at: Instant


class AppointmentListQuery(PageQuery):
    scope: AppointmentScope | None = None


class StaffAppointmentFilters(ApiModel):
    status: StatusList | None = Field(default=None, description="Comma-separated statuses.")
    date: CalendarDate | None = None
    scope: AppointmentScope | None = None
    location_id: UUID | None = None
    provider_id: UUID | None = None
    patient_id: UUID | None = None


class StaffAppointmentListQuery(StaffAppointmentFilters, PageQuery):
    pass


class AppointmentProvider(ResponseModel):
    id: UUID
    display_name: str
    specialty: str


class AppointmentLocation(ResponseModel):
    id: UUID
    name: str
    address_line: str
    city: str
    postcode: str
    phone: str
    lat: float
    lng: float


class AppointmentPatient(ResponseModel):
    id: UUID
    first_name: str
    last_name: str
    dob: date
    phone: str


class CheckinTokenResponse(ResponseModel):
    token: str
    expires_at: datetime


class AppointmentFields(ResponseModel):
    id: UUID
    patient_id: UUID
    org_id: UUID
    location_id: UUID
    provider_id: UUID
    reason: str
    preferred_slots: list[datetime]
    scheduled_at: datetime | None
    ends_at: datetime | None
    status: AppointmentStatus
    decline_reason: str | None
    precheckin_at: datetime | None
    arrived_at: datetime | None
    updated_at: datetime
    reschedule_count: int
    version: int
    provider: AppointmentProvider
    location: AppointmentLocation
    allowed_actions: list[AppointmentAction]
    cancellation_cutoff_at: datetime | None
    closes_at: datetime | None


class AppointmentResponse(AppointmentFields):
    """`checkinToken` is set only for the patient of a PreCheckedIn visit."""

    checkin_token: CheckinTokenResponse | None


class AppointmentPage(Page[AppointmentResponse]):
    pass


class StaffAppointmentResponse(AppointmentFields):
    patient: AppointmentPatient
    has_declined_consent: bool
    has_flagged_answer: bool
    arrived_on_other_day: bool
    arrived_at_other_location: bool


class StaffAppointmentPage(Page[StaffAppointmentResponse]):
    pass


class AppointmentInsurance(ResponseModel):
    insurance_payer: str
    member_id: str
    group_number: str
    card_front_id: UUID | None
    card_back_id: UUID | None


class StaffAppointmentDetail(StaffAppointmentResponse):
    has_account: bool
    notifications_enabled: bool
    insurance: AppointmentInsurance
    changed_profile_fields: list[str]
    profile_changed_at: datetime | None


class AppointmentSummary(ResponseModel):
    """`requestedCount` covers the whole organisation and ignores the filters."""

    arrived_count: int
    forms_done_count: int
    forms_to_do_count: int
    requested_count: int
