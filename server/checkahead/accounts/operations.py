from datetime import datetime

from sqlalchemy import select

from checkahead.accounts.authentication import create_session
from checkahead.accounts.credentials import create_credentials, verify_password
from checkahead.accounts.models import Credentials, User
from checkahead.accounts.queries import get_user
from checkahead.accounts.schemas import SessionResponse, SignInRequest, SignUpRequest
from checkahead.database import db
from checkahead.errors import UnauthorizedError
from checkahead.patients.operations import create_patient


def sign_up(details: SignUpRequest, now: datetime) -> SessionResponse:
    credentials = create_credentials(details.username, details.password)
    user = create_patient(details, details.dob, now, auth_id=credentials.id)
    return start_session(user, now)


def sign_in(details: SignInRequest, now: datetime) -> SessionResponse:
    # The lock makes a concurrent password change wait, so that it also revokes this session.
    credentials = db.session.scalar(
        select(Credentials).filter_by(username=details.username).with_for_update(read=True)
    )
    if not verify_password(credentials, details.password) or credentials is None:
        raise UnauthorizedError("invalid_credentials", "Incorrect username or password")
    user = db.session.scalars(select(User).filter_by(auth_id=credentials.id)).one()
    return start_session(user, now)


def start_session(user: User, now: datetime) -> SessionResponse:
    return SessionResponse(token=create_session(user.id, user.role, now), user=get_user(user.id))
