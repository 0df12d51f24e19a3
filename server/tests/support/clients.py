from datetime import UTC, datetime

from flask import current_app, has_app_context
from flask.testing import FlaskClient

from checkahead.accounts.authentication import create_session
from checkahead.database import db


class IsolatedClient(FlaskClient):
    """Gives each request its own app context, and so its own database session, as in production."""

    def open(self, *args, **kwargs):
        with self.application.app_context():
            response = super().open(*args, **kwargs)
        if has_app_context():
            # The test's ORM objects reload what the request changed.
            db.session.expire_all()
        return response


def create_client(user, role=None, kiosk_location_id=None):
    """Return a test client with a new session of `user`. Its bearer token is `client.token`."""
    client = current_app.test_client()
    client.token = create_session(user.id, role or user.role, datetime.now(UTC), kiosk_location_id)
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {client.token}"
    db.session.commit()
    return client
