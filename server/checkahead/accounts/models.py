from datetime import date, datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from checkahead.accounts.actor import Role
from checkahead.database import Base, UuidPrimaryKey


class Credentials(Base):
    __tablename__ = "credentials"

    id: Mapped[UuidPrimaryKey]
    username: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("role = 'staff' OR dob IS NOT NULL", name="patient_has_dob"),
        Index(None, "org_id", "search_name", "id"),
        Index(None, "org_id", "dob"),
    )

    id: Mapped[UuidPrimaryKey]
    # Null for a patient registered at the desk, and after account deletion or deactivation.
    auth_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("credentials.id", ondelete="SET NULL"), unique=True
    )
    org_id: Mapped[UUID | None] = mapped_column(ForeignKey("organisations.id"))
    role: Mapped[Role]
    first_name: Mapped[str]
    middle_name: Mapped[str] = mapped_column(default="")
    last_name: Mapped[str]
    # The result of `build_search_name`: the sort key and the words that search matches.
    search_name: Mapped[str]
    dob: Mapped[date | None]
    created_at: Mapped[datetime]
    deactivated_at: Mapped[datetime | None]
    # A merged record keeps its row, without an organisation, because audit events refer to it.
    merged_into_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)


class UserSession(Base):
    """Deleting the row revokes the session."""

    __tablename__ = "sessions"
    __table_args__ = (Index(None, "role"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    role: Mapped[Role]
    kiosk_location_id: Mapped[UUID | None] = mapped_column(ForeignKey("locations.id"))
    created_at: Mapped[datetime]
    last_seen_at: Mapped[datetime]
    expires_at: Mapped[datetime]


class AccessCode(Base):
    """A patient's one unused access code. It is void once they leave the issuing organisation."""

    __tablename__ = "access_codes"

    patient_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"))
    code_hash: Mapped[bytes] = mapped_column(unique=True)
    expires_at: Mapped[datetime]
