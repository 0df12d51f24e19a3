"""Helpers for tests of accounts, sessions and access codes."""

from uuid import UUID, uuid4

from flask import current_app
from flask_jwt_extended import decode_token

from checkahead.accounts.models import Credentials
from checkahead.database import db
from checkahead.push.models import Device, DevicePlatform
from tests.support.clock import NOW
from tests.support.factories import PASSWORD

NEW_PASSWORD = "battery staple 7"
SIGN_UP_BODY = {
    "firstName": "Ada",
    "lastName": "Quill",
    "dob": "1956-03-01",
    "username": "ada.quill",
    "password": PASSWORD,
}


def post_sign_up(**overrides):
    return current_app.test_client().post("/auth/signup", json=SIGN_UP_BODY | overrides)


def post_sign_in(username, password=PASSWORD):
    body = {"username": username, "password": password}
    return current_app.test_client().post("/auth/signin", json=body)


def create_token_client(session_response):
    client = current_app.test_client()
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {session_response.json['token']}"
    return client


def is_signed_in(client):
    return {200: True, 401: False}[client.get("/auth/me").status_code]


def get_username(user):
    return db.session.get_one(Credentials, user.auth_id).username


def get_session_id(client):
    return UUID(decode_token(client.token)["sub"])


def add_device(user, client=None):
    """Register a device of `user`. Without `client`, its session has expired."""
    device = Device(
        user_id=user.id,
        session_id=get_session_id(client) if client else None,
        platform=DevicePlatform.IOS,
        token=uuid4().hex,
        registered_at=NOW,
    )
    db.session.add(device)
    db.session.commit()
    return device.id


def issue_access_code(staff_client, patient):
    return staff_client.post(f"/staff/patients/{patient.id}/access-code").json["code"]


def get_field_errors(response):
    assert response.status_code == 422
    return response.json["fields"]
