from datetime import datetime
from http import HTTPStatus
from uuid import UUID

from checkahead.accounts import commands, kiosks, operations, queries, sessions
from checkahead.accounts.actor import Access, Actor
from checkahead.accounts.schemas import (
    KioskPage,
    KioskSessionResponse,
    SessionResponse,
    SignInRequest,
    SignUpRequest,
    StartKioskRequest,
    UserResponse,
)
from checkahead.web.pagination import PageQuery
from checkahead.web.routing import ApiBlueprint

blueprint = ApiBlueprint("accounts")
blueprint.cli.add_command(commands.create_staff)
blueprint.cli.add_command(commands.reset_staff_password)
blueprint.cli.add_command(commands.deactivate_staff)


@blueprint.operation("POST", "/auth/signup", Access.PUBLIC, status=HTTPStatus.CREATED)
def sign_up(body: SignUpRequest, now: datetime) -> SessionResponse:
    """Create a patient account and its first session."""
    return operations.sign_up(body, now)


@blueprint.operation("POST", "/auth/signin", Access.PUBLIC)
def sign_in(body: SignInRequest, now: datetime) -> SessionResponse:
    """Start a session. An unknown username and a wrong password get the same 401."""
    return operations.sign_in(body, now)


@blueprint.operation("POST", "/auth/signout", Access.ANY_SESSION)
def sign_out(actor: Actor) -> None:
    """End this session, with its push registrations and sockets."""
    sessions.revoke_session(actor.session_id)


@blueprint.operation("GET", "/auth/me", Access.ANY_SESSION)
def get_session_user(actor: Actor) -> UserResponse:
    """Return this session's user. A kiosk learns nothing of the staff member who started it."""
    return queries.get_session_user(actor)


@blueprint.operation("POST", "/auth/kiosk", Access.STAFF, returns_secret=True)
def start_kiosk(actor: Actor, body: StartKioskRequest, now: datetime) -> KioskSessionResponse:
    """Replace this staff session with a scan-only one."""
    return kiosks.start_kiosk(actor, body.location_id, now)


@blueprint.operation("GET", "/staff/kiosks", Access.STAFF)
def list_kiosks(actor: Actor, query: PageQuery, now: datetime) -> KioskPage:
    """List the organisation's running kiosks, newest first."""
    return kiosks.list_kiosks(actor, query, now)


@blueprint.operation("DELETE", "/staff/kiosks/<uuid:kiosk_id>", Access.STAFF)
def revoke_kiosk(actor: Actor, kiosk_id: UUID, now: datetime) -> None:
    """End a kiosk's session."""
    kiosks.revoke_kiosk(actor, kiosk_id, now)
