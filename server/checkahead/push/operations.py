"""Registration of a phone for push notifications."""

import re
from datetime import datetime

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from checkahead.accounts.actor import Actor
from checkahead.accounts.queries import lock_session
from checkahead.config import get_settings
from checkahead.database import db
from checkahead.errors import InvalidInputError
from checkahead.push.models import Device, DevicePlatform
from checkahead.push.schemas import PushTokenRequest
from checkahead.realtime.events import Event, publish_event

APNS_TOKEN_PATTERN = re.compile(r"[0-9a-fA-F]{64,200}")
PRINTABLE_ASCII_PATTERN = re.compile(r"[!-~]+")


def register_device(actor: Actor, body: PushTokenRequest, now: datetime) -> None:
    """Replace the session's registration. A token that another user holds moves to `actor`."""
    token = normalize_push_token(body)
    lock_session(actor)
    values = {
        "user_id": actor.user_id,
        "session_id": actor.session_id,
        "platform": body.platform,
        "public_key": body.keys.p256dh if body.keys else "",
        "auth_secret": body.keys.auth if body.keys else "",
        "model": body.model,
        "os_version": body.os_version,
        "app_version": body.app_version,
        "registered_at": now,
    }
    db.session.execute(
        delete(Device).where(Device.session_id == actor.session_id, Device.token != token)
    )
    db.session.execute(
        insert(Device)
        .values(token=token, **values)
        .on_conflict_do_update(index_elements=[Device.token], set_=values)
    )
    publish_registration_change(actor)


def unregister_device(actor: Actor) -> None:
    db.session.execute(delete(Device).where(Device.session_id == actor.session_id))
    publish_registration_change(actor)


def publish_registration_change(actor: Actor) -> None:
    """The patient's page tells staff whether notifications are on."""
    if actor.membership:
        publish_event(Event.PATIENT_CHANGED, actor.user_id, org_id=actor.org_id)


def normalize_push_token(body: PushTokenRequest) -> str:
    """Raise InvalidInputError unless the token is safe to use in a request's URL."""
    if body.platform is DevicePlatform.IOS:
        if not APNS_TOKEN_PATTERN.fullmatch(body.token):
            raise InvalidInputError({"token": "Use 64 to 200 hexadecimal digits."})
        return body.token.lower()

    prefix = get_settings().web_push_endpoint_prefix
    if not is_allowed_endpoint(body.token, prefix):
        raise InvalidInputError({"token": f"Use a push address that starts with {prefix}"})
    if body.keys is None:
        raise InvalidInputError({"keys": "This is required on Android."})
    return body.token


def is_allowed_endpoint(endpoint: str, prefix: str) -> bool:
    return endpoint.startswith(prefix) and bool(PRINTABLE_ASCII_PATTERN.fullmatch(endpoint))
