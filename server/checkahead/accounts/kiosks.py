"""Scan-only sessions for devices in a clinic's lobby."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select

from checkahead.accounts.actor import Actor, Role
from checkahead.accounts.authentication import create_session
from checkahead.accounts.models import User, UserSession
from checkahead.accounts.queries import USER_DISPLAY_NAME
from checkahead.accounts.schemas import KioskPage, KioskSessionResponse
from checkahead.accounts.sessions import delete_sessions, revoke_own_session
from checkahead.database import db
from checkahead.errors import InvalidInputError, NotFoundError
from checkahead.organisations.models import Location, Organisation
from checkahead.organisations.schemas import UNKNOWN_LOCATION_MESSAGE
from checkahead.realtime.events import Event, publish_event
from checkahead.web.pagination import PageQuery, Paginator

SELECT_KIOSKS = (
    select(
        UserSession.id,
        UserSession.created_at,
        UserSession.last_seen_at,
        Location.id.label("location_id"),
        Location.name.label("location_name"),
        USER_DISPLAY_NAME.label("started_by_name"),
    )
    .join_from(UserSession, User)
    .outerjoin(Location, Location.id == UserSession.kiosk_location_id)
    .where(
        User.org_id == bindparam("org_id"),
        UserSession.role == Role.KIOSK,
        UserSession.expires_at > bindparam("now"),
    )
)
KIOSK_PAGINATOR = Paginator(SELECT_KIOSKS, UserSession.created_at, UserSession.id, descending=True)


def start_kiosk(actor: Actor, location_id: UUID | None, now: datetime) -> KioskSessionResponse:
    location = db.session.scalar(
        select(Location).filter_by(id=location_id, org_id=actor.org_id, active=True)
    )
    if location_id and location is None:
        raise InvalidInputError({"locationId": UNKNOWN_LOCATION_MESSAGE})
    revoke_own_session(actor)
    publish_event(Event.CLINIC_CHANGED, actor.org_id, org_id=actor.org_id)
    return KioskSessionResponse(
        token=create_session(actor.user_id, Role.KIOSK, now, location_id),
        organisation=db.session.get_one(Organisation, actor.org_id),
        location=location,
    )


def list_kiosks(actor: Actor, page: PageQuery, now: datetime) -> KioskPage:
    rows, next_cursor = KIOSK_PAGINATOR.fetch_page(page, org_id=actor.org_id, now=now)
    return KioskPage(items=rows, next_cursor=next_cursor)


def revoke_kiosk(actor: Actor, kiosk_id: UUID, now: datetime) -> None:
    statement = SELECT_KIOSKS.where(UserSession.id == kiosk_id)
    if db.session.scalar(statement, {"org_id": actor.org_id, "now": now}) is None:
        raise NotFoundError("kiosk")
    delete_sessions(UserSession.id == kiosk_id)
    publish_event(Event.CLINIC_CHANGED, actor.org_id, org_id=actor.org_id)
