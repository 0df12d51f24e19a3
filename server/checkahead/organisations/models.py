from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from checkahead.database import Base, UuidPrimaryKey
from checkahead.versions import RecordVersion


class Organisation(Base):
    __tablename__ = "organisations"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    invite_code: Mapped[str] = mapped_column(unique=True)
    timezone: Mapped[str]
    created_at: Mapped[datetime]


class Location(Base):
    __tablename__ = "locations"

    id: Mapped[UuidPrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"), index=True)
    name: Mapped[str]
    address_line: Mapped[str]
    city: Mapped[str]
    postcode: Mapped[str]
    phone: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    active: Mapped[bool] = mapped_column(default=True)
    version: Mapped[RecordVersion]
