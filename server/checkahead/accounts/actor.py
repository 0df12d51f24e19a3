"""The authenticated caller of an operation, and the access rules that routes declare."""

from dataclasses import dataclass
from enum import Enum, StrEnum
from uuid import UUID
from zoneinfo import ZoneInfo

from checkahead.errors import ConflictError


class Role(StrEnum):
    """A user is a patient or staff. Only a session has the kiosk role."""

    PATIENT = "patient"
    STAFF = "staff"
    KIOSK = "kiosk"


class Access(Enum):
    """The session roles that may call a route. PUBLIC needs no session."""

    PUBLIC = frozenset[Role]()
    PATIENT = frozenset({Role.PATIENT})
    STAFF = frozenset({Role.STAFF})
    PATIENT_OR_STAFF = frozenset({Role.PATIENT, Role.STAFF})
    STAFF_OR_KIOSK = frozenset({Role.STAFF, Role.KIOSK})
    ANY_SESSION = frozenset(Role)


@dataclass(frozen=True)
class Membership:
    org_id: UUID
    timezone: ZoneInfo


@dataclass(frozen=True)
class Actor:
    """`org_id` and `timezone` raise ConflictError for a patient who has not linked a clinic."""

    session_id: UUID
    user_id: UUID
    role: Role
    membership: Membership | None
    kiosk_location_id: UUID | None = None

    @property
    def org_id(self) -> UUID:
        return self.require_membership().org_id

    @property
    def timezone(self) -> ZoneInfo:
        return self.require_membership().timezone

    def require_membership(self) -> Membership:
        if self.membership is None:
            raise ConflictError("not_linked", "Link your account to a clinic first.")
        return self.membership
