"""The sender for Android: Web Push (RFC 8030), encrypted (RFC 8291) and signed (RFC 8292)."""

import json
from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from http import HTTPStatus
from urllib.parse import urlsplit

import http_ece
import httpx
import jwt
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePrivateKey
from jwt.utils import base64url_decode
from werkzeug.http import parse_age, parse_date

from checkahead.push.keys import encode_public_key, generate_private_key
from checkahead.push.models import Device
from checkahead.push.notification import Notification
from checkahead.push.sender import SendOutcome, SendResult

# RFC 8292 allows at most 24 hours.
VAPID_TOKEN_LIFETIME = timedelta(hours=12)
# The longest that Google Play services stores a message.
MAX_TIME_TO_LIVE = timedelta(days=28)


@dataclass(frozen=True)
class WebPushSender:
    get_client: Callable[[], httpx.Client]
    subject: str
    private_key: EllipticCurvePrivateKey

    def send(self, device: Device, notification: Notification, now: datetime) -> SendResult:
        time_to_live = min(notification.expires_at - now, MAX_TIME_TO_LIVE)
        response = self.get_client().post(
            device.token,
            content=encrypt_payload(build_web_push_payload(notification), device),
            headers={
                "Authorization": self.build_authorization(device.token, now),
                "Content-Encoding": "aes128gcm",
                "Content-Type": "application/octet-stream",
                "TTL": str(int(time_to_live.total_seconds())),
                "Topic": notification.message_id.hex,
                "Urgency": "high",
            },
            # A redirect could lead outside the allowed endpoint prefix.
            follow_redirects=False,
        )
        return classify_web_push_response(response, now)

    def build_authorization(self, endpoint: str, now: datetime) -> str:
        url = urlsplit(endpoint)
        claims = {
            "aud": f"{url.scheme}://{url.netloc}",
            "exp": now + VAPID_TOKEN_LIFETIME,
            "sub": self.subject,
        }
        token = jwt.encode(claims, self.private_key, "ES256")
        return f"vapid t={token}, k={encode_public_key(self.private_key.public_key())}"


def build_web_push_payload(notification: Notification) -> dict[str, object]:
    payload = {"title": notification.title, "body": notification.body, **notification.data_fields}
    if notification.category:
        payload["category"] = notification.category
    return payload


def encrypt_payload(payload: dict[str, object], device: Device) -> bytes:
    ciphertext: bytes = http_ece.encrypt(
        json.dumps(payload).encode(),
        private_key=generate_private_key(),
        dh=base64url_decode(device.public_key),
        auth_secret=base64url_decode(device.auth_secret),
    )
    return ciphertext


def classify_web_push_response(response: httpx.Response, now: datetime) -> SendResult:
    detail = str(response.status_code)
    if response.is_success:
        return SendResult(SendOutcome.ACCEPTED, detail)
    if response.status_code in (HTTPStatus.NOT_FOUND, HTTPStatus.GONE):
        return SendResult(SendOutcome.UNREGISTERED, detail)
    if response.status_code == HTTPStatus.TOO_MANY_REQUESTS or response.is_server_error:
        delay = parse_retry_after(response.headers.get("Retry-After"), now)
        return SendResult(SendOutcome.RETRY, detail, delay)
    return SendResult(SendOutcome.REJECTED, detail)


def parse_retry_after(header: str | None, now: datetime) -> timedelta:
    """`header` is an HTTP date or a number of seconds. Any other value means no delay."""
    if retry_at := parse_date(header):
        return retry_at - now
    return parse_age(header) or timedelta()
