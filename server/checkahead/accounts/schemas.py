from datetime import date, datetime
from uuid import UUID

from checkahead.accounts.actor import Role
from checkahead.accounts.fields import (
    BirthDate,
    NewPassword,
    NewUsername,
    OptionalName,
    Password,
    RequiredName,
    Username,
)
from checkahead.codes import Code
from checkahead.organisations.schemas import LocationResponse, OrganisationSummary
from checkahead.web.pagination import Page
from checkahead.web.schemas import ApiModel, CalendarDate, ResponseModel


class PersonNames(ApiModel):
    first_name: RequiredName
    middle_name: OptionalName = ""
    last_name: RequiredName


class NewCredentials(ApiModel):
    username: NewUsername
    password: NewPassword


class SignUpRequest(NewCredentials, PersonNames):
    dob: BirthDate


class NewStaffAccount(NewCredentials, PersonNames):
    org_id: UUID


class SignInRequest(ApiModel):
    username: Username
    password: Password


class ChangePasswordRequest(ApiModel):
    current_password: Password
    new_password: NewPassword


class DeleteAccountRequest(ApiModel):
    password: Password


class AccessCodeRequest(ApiModel):
    code: Code
    dob: CalendarDate


class RedeemAccessCodeRequest(NewCredentials, AccessCodeRequest):
    pass


class StartKioskRequest(ApiModel):
    location_id: UUID | None = None


class UserResponse(ResponseModel):
    """For a kiosk, `id` and `createdAt` are the session's, and the names are empty."""

    id: UUID
    username: str = ""
    first_name: str = ""
    middle_name: str = ""
    last_name: str = ""
    dob: date | None = None
    role: Role
    org_id: UUID | None
    org_name: str | None
    timezone: str | None
    created_at: datetime


class SessionResponse(ResponseModel):
    token: str
    user: UserResponse


class AccessCodeResponse(ResponseModel):
    code: str
    expires_at: datetime


class KioskSessionResponse(ResponseModel):
    token: str
    organisation: OrganisationSummary
    location: LocationResponse | None


class KioskResponse(ResponseModel):
    id: UUID
    location_id: UUID | None
    location_name: str | None
    started_by_name: str
    created_at: datetime
    last_seen_at: datetime


class KioskPage(Page[KioskResponse]):
    pass
