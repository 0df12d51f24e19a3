from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from checkahead.accounts.fields import BirthDate, RequiredName
from checkahead.accounts.schemas import PersonNames
from checkahead.versions import VersionedRequest
from checkahead.web.contact_fields import Email, PhoneNumber
from checkahead.web.pagination import Page, PageQuery
from checkahead.web.schemas import NULL_AS_EMPTY, CalendarDate, Line, ResponseModel


class ProfileRequest(PersonNames, VersionedRequest):
    """An empty string or null clears an optional field. An omitted field is left unchanged."""

    address_line: Annotated[Line, Field(max_length=200), NULL_AS_EMPTY] = ""
    city: Annotated[Line, Field(max_length=100), NULL_AS_EMPTY] = ""
    postcode: Annotated[Line, Field(max_length=10), NULL_AS_EMPTY] = ""
    email: Annotated[Email, NULL_AS_EMPTY] = ""
    phone: Annotated[PhoneNumber, NULL_AS_EMPTY] = ""
    insurance_payer: Annotated[Line, Field(max_length=100), NULL_AS_EMPTY] = ""
    member_id: Annotated[Line, Field(max_length=50), NULL_AS_EMPTY] = ""
    group_number: Annotated[Line, Field(max_length=50), NULL_AS_EMPTY] = ""

    def get_provided_values(self) -> dict[str, object]:
        return self.model_dump(by_alias=False, exclude_unset=True, exclude={"expected_version"})


class PatientRecordRequest(ProfileRequest):
    dob: BirthDate


class PatientSearchQuery(PageQuery):
    query: Annotated[Line, Field(max_length=200)] = ""


class PatientMatchQuery(PageQuery):
    first_name: RequiredName
    last_name: RequiredName
    dob: CalendarDate


class ProfileResponse(ResponseModel):
    first_name: str
    middle_name: str
    last_name: str
    dob: date
    address_line: str
    city: str
    postcode: str
    email: str
    phone: str
    insurance_payer: str
    member_id: str
    group_number: str
    card_front_id: UUID | None
    card_back_id: UUID | None
    updated_at: datetime


class CurrentProfileResponse(ProfileResponse):
    """The editable profile. Its copy in a submission has no `version`."""

    version: int


class PatientRecordResponse(CurrentProfileResponse):
    id: UUID
    has_account: bool
    username: str | None
    notifications_enabled: bool
    created_at: datetime


class PatientListItem(ResponseModel):
    id: UUID
    first_name: str
    middle_name: str
    last_name: str
    dob: date
    phone: str
    has_account: bool


class PatientPage(Page[PatientListItem]):
    pass
