from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

from checkahead.codes import Code
from checkahead.versions import VersionedRequest
from checkahead.web.contact_fields import PhoneNumber
from checkahead.web.pagination import Page
from checkahead.web.schemas import NULL_AS_EMPTY, ApiModel, Line, ResponseModel

UNKNOWN_LOCATION_MESSAGE = "Choose one of the clinic's locations."

RequiredLine = Annotated[Line, Field(min_length=1, max_length=100)]


def check_timezone(value: str) -> str:
    if value not in available_timezones():
        raise ValueError(f"{value!r} is not an IANA zone name, such as America/New_York.")
    return value


class NewOrganisation(ApiModel):
    name: RequiredLine
    timezone: Annotated[Line, AfterValidator(check_timezone)]


class LinkOrganisationRequest(ApiModel):
    invite_code: Code


class LocationRequest(VersionedRequest):
    """An update that omits `active` or `postcode` leaves it unchanged."""

    name: RequiredLine
    address_line: Annotated[Line, Field(min_length=1, max_length=200)]
    city: RequiredLine
    postcode: Annotated[Line, Field(max_length=10), NULL_AS_EMPTY] = ""
    phone: Annotated[PhoneNumber, Field(min_length=1)]
    lat: float = Field(ge=-90, le=90, allow_inf_nan=False)
    lng: float = Field(ge=-180, le=180, allow_inf_nan=False)
    active: bool = True


class LocationResponse(ResponseModel):
    id: UUID
    name: str
    address_line: str
    city: str
    postcode: str
    phone: str
    lat: float
    lng: float
    active: bool
    version: int


class LocationPage(Page[LocationResponse]):
    pass


class OrganisationProvider(ResponseModel):
    id: UUID
    display_name: str
    specialty: str
    visit_minutes: int
    location_ids: list[UUID]


class OrganisationSummary(ResponseModel):
    id: UUID
    name: str
    timezone: str


class OrganisationResponse(OrganisationSummary):
    locations: list[LocationResponse]
    providers: list[OrganisationProvider]


class ClinicResponse(OrganisationSummary):
    invite_code: str
