"""The sender for iOS: Apple Push Notification service with token-based authentication."""

from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from http import HTTPStatus

import httpx
import jwt
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePrivateKey

from checkahead.push.models import Device
from checkahead.push.notification import Notification
from checkahead.push.sender import SendOutcome, SendResult

# APNs refuses a provider token that is renewed within 20 minutes or is older than 60.
PROVIDER_TOKEN_LIFETIME = timedelta(minutes=40)
SERVER_ERROR_RETRY_DELAY = timedelta(minutes=15)
EXPIRED_TOKEN_REASON = "ExpiredProviderToken"
RETRY_REASONS = {EXPIRED_TOKEN_REASON, "IdleTimeout"}
UNREGISTERED_REASONS = {"BadDeviceToken", "DeviceTokenNotForTopic"}


@dataclass(frozen=True)
class ProviderToken:
    value: str
    renew_at: datetime


@dataclass
class ApnsSender:
    get_client: Callable[[], httpx.Client]
    url: str
    topic: str
    team_id: str
    key_id: str
    private_key: EllipticCurvePrivateKey
    provider_token: ProviderToken | None = field(default=None, init=False, repr=False)

    def send(self, device: Device, notification: Notification, now: datetime) -> SendResult:
        response = self.get_client().post(
            f"{self.url}/3/device/{device.token}",
            json=build_apns_payload(notification),
            headers={
                "authorization": f"bearer {self.get_provider_token(now)}",
                "apns-topic": self.topic,
                "apns-push-type": "alert",
                "apns-priority": "10",
                "apns-expiration": str(int(notification.expires_at.timestamp())),
                "apns-collapse-id": str(notification.message_id),
            },
        )
        reason = read_error_reason(response)
        if reason == EXPIRED_TOKEN_REASON:
            self.provider_token = None
        return classify_apns_response(response, reason)

    def get_provider_token(self, now: datetime) -> str:
        if self.provider_token is None or now >= self.provider_token.renew_at:
            claims = {"iss": self.team_id, "iat": now}
            value = jwt.encode(claims, self.private_key, "ES256", headers={"kid": self.key_id})
            self.provider_token = ProviderToken(value, now + PROVIDER_TOKEN_LIFETIME)
        return self.provider_token.value


def build_apns_payload(notification: Notification) -> dict[str, object]:
    aps = {
        "alert": {"title": notification.title, "body": notification.body},
        "badge": notification.unread_count,
        "sound": "default",
    }
    if notification.category:
        aps["category"] = notification.category
    return {"aps": aps, **notification.data_fields}


def read_error_reason(response: httpx.Response) -> str:
    """Return "" for a success, which has no body, and for an intermediary's error page."""
    try:
        return str(response.json().get("reason", ""))
    except ValueError:
        return ""


def classify_apns_response(response: httpx.Response, reason: str) -> SendResult:
    detail = f"{response.status_code} {reason}".strip()
    if response.is_success:
        return SendResult(SendOutcome.ACCEPTED, detail)
    if response.status_code == HTTPStatus.GONE or reason in UNREGISTERED_REASONS:
        return SendResult(SendOutcome.UNREGISTERED, detail)
    if response.is_server_error:
        return SendResult(SendOutcome.RETRY, detail, SERVER_ERROR_RETRY_DELAY)
    if response.status_code == HTTPStatus.TOO_MANY_REQUESTS or reason in RETRY_REASONS:
        return SendResult(SendOutcome.RETRY, detail)
    return SendResult(SendOutcome.REJECTED, detail)
