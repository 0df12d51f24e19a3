from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from checkahead.database import Base, UuidPrimaryKey
from checkahead.versions import RecordVersion


class Profile(Base):
    """Every patient has one. An empty string is a field that was not given."""

    __tablename__ = "profiles"
    __table_args__ = (
        Index(
            "ix_profiles_phone_trigram",
            "phone",
            postgresql_using="gin",
            postgresql_ops={"phone": "gin_trgm_ops"},
        ),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    address_line: Mapped[str] = mapped_column(default="")
    city: Mapped[str] = mapped_column(default="")
    postcode: Mapped[str] = mapped_column(default="")
    email: Mapped[str] = mapped_column(default="")
    phone: Mapped[str] = mapped_column(default="")
    insurance_payer: Mapped[str] = mapped_column(default="")
    member_id: Mapped[str] = mapped_column(default="")
    group_number: Mapped[str] = mapped_column(default="")
    card_front_id: Mapped[UUID | None] = mapped_column(ForeignKey("card_images.id"), index=True)
    card_back_id: Mapped[UUID | None] = mapped_column(ForeignKey("card_images.id"), index=True)
    updated_at: Mapped[datetime]
    version: Mapped[RecordVersion] = mapped_column(onupdate=text("version + 1"))


class ProfileChange(Base):
    """The camelCase names of the fields that the patient changed in one save."""

    __tablename__ = "profile_changes"
    __table_args__ = (Index(None, "patient_id", "changed_at"),)

    id: Mapped[UuidPrimaryKey]
    patient_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    field_names: Mapped[list[str]] = mapped_column(ARRAY(Text))
    changed_at: Mapped[datetime]


class NamePrefix(Base):
    """The first one, two or three characters of a word in a user's `search_name`.

    A trigger on `users` maintains the rows. The index lists each prefix's users in sort order, so a
    search stops at the end of its page, however many users match.
    """

    __tablename__ = "name_prefixes"
    __table_args__ = (Index(None, "org_id", "prefix", "search_name", "user_id"),)

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    prefix: Mapped[str] = mapped_column(primary_key=True)
    org_id: Mapped[UUID]
    search_name: Mapped[str]


class CardImage(Base):
    """One side of an insurance card, as JPEG. Immutable, because submissions refer to it."""

    __tablename__ = "card_images"

    id: Mapped[UuidPrimaryKey]
    patient_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    content: Mapped[bytes]
    created_at: Mapped[datetime]
