from datetime import datetime
from http import HTTPStatus
from uuid import UUID

from checkahead.accounts import (
    access_codes,
    commands,
    kiosks,
    limits,
    merge,
    operations,
    queries,
    sessions,
)
from checkahead.accounts.actor import Access, Actor
from checkahead.accounts.schemas import (
    AccessCodeRequest,
    AccessCodeResponse,
    ChangePasswordRequest,
    DeleteAccountRequest,
    KioskPage,
    KioskSessionResponse,
    RedeemAccessCodeRequest,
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
    limits.count_sign_up()
    return operations.sign_up(body, now)


@blueprint.operation("POST", "/auth/signin", Access.PUBLIC)
def sign_in(body: SignInRequest, now: datetime) -> SessionResponse:
    """Start a session. An unknown username and a wrong password get the same 401."""
    with limits.limit_sign_in_failures(body.username):
        return operations.sign_in(body, now)


@blueprint.operation("POST", "/auth/signout", Access.ANY_SESSION)
def sign_out(actor: Actor) -> None:
    """End this session, with its push registrations and sockets."""
    sessions.revoke_own_session(actor)


@blueprint.operation("GET", "/auth/me", Access.ANY_SESSION, read_only=True)
def get_session_user(actor: Actor) -> UserResponse:
    """Return this session's user. A kiosk learns nothing of the staff member who started it."""
    return queries.get_session_user(actor)


@blueprint.operation("POST", "/auth/password", Access.PATIENT_OR_STAFF)
def change_password(actor: Actor, body: ChangePasswordRequest, now: datetime) -> None:
    """Change the password, and end the user's other sessions and their push registrations."""
    with limits.limit_password_failures(actor.user_id):
        operations.change_password(actor, body, now)


@blueprint.operation("POST", "/auth/delete-account", Access.PATIENT, replayable=False)
def delete_account(actor: Actor, body: DeleteAccountRequest, now: datetime) -> None:
    """Delete the patient's login, sessions and push registrations. The clinic keeps its records."""
    with limits.limit_password_failures(actor.user_id):
        operations.delete_account(actor, body.password, now)


@blueprint.operation(
    "POST",
    "/staff/patients/<uuid:patient_id>/access-code",
    Access.STAFF,
    status=HTTPStatus.CREATED,
    replayable=False,
)
def issue_access_code(actor: Actor, patient_id: UUID, now: datetime) -> AccessCodeResponse:
    """Issue a single-use code that lasts 24 hours and replaces the patient's previous one."""
    return access_codes.issue_access_code(actor, patient_id, now)


@blueprint.operation("POST", "/auth/redeem", Access.PUBLIC)
def redeem_access_code(body: RedeemAccessCodeRequest, now: datetime) -> SessionResponse:
    """Set new credentials on an access code's record, end its sessions, and start a new one."""
    with limits.limit_code_failures(body.code):
        return operations.redeem_access_code(body, now)


@blueprint.operation("POST", "/auth/merge", Access.PATIENT)
def merge_patient_record(actor: Actor, body: AccessCodeRequest, now: datetime) -> UserResponse:
    """Move the desk-registered record of an access code into this account, and link its clinic."""
    with limits.limit_code_failures(actor.user_id):
        merge.merge_patient_record(actor, body, now)
    return queries.get_user(actor.user_id)


@blueprint.operation("POST", "/auth/kiosk", Access.STAFF, replayable=False)
def start_kiosk(actor: Actor, body: StartKioskRequest, now: datetime) -> KioskSessionResponse:
    """Replace this staff session with a scan-only one."""
    return kiosks.start_kiosk(actor, body.location_id, now)


@blueprint.operation("GET", "/staff/kiosks", Access.STAFF, read_only=True)
def list_kiosks(actor: Actor, query: PageQuery, now: datetime) -> KioskPage:
    """List the organisation's running kiosks, newest first."""
    return kiosks.list_kiosks(actor, query, now)


@blueprint.operation("DELETE", "/staff/kiosks/<uuid:kiosk_id>", Access.STAFF)
def revoke_kiosk(actor: Actor, kiosk_id: UUID, now: datetime) -> None:
    """End a kiosk's session."""
    kiosks.revoke_kiosk(actor, kiosk_id, now)
