import re
from dataclasses import replace
from datetime import timedelta

import httpx
import jwt
import pytest

from checkahead.push.keys import decode_public_key, generate_private_key
from checkahead.push.models import Device
from checkahead.push.sender import SendOutcome
from checkahead.push.web_push import WebPushSender, build_web_push_payload
from tests.support.clock import NOW
from tests.support.messaging import WebPushSubscription

SUBSCRIPTION = WebPushSubscription()
KEYS = SUBSCRIPTION.registration["keys"]
DEVICE = Device(token=SUBSCRIPTION.endpoint, public_key=KEYS["p256dh"], auth_secret=KEYS["auth"])


@pytest.fixture
def sender(push_service):
    return WebPushSender(
        lambda: push_service.client, "mailto:it@example.test", generate_private_key()
    )


def test_subscription_decrypts_payload(sender, push_service, notification):
    sender.send(DEVICE, notification, NOW)

    assert SUBSCRIPTION.decrypt_payload(push_service.requests[0].content) == {
        "title": "Visit reminder",
        "body": "You have a visit coming up.",
        "messageId": str(notification.message_id),
        "appointmentId": str(notification.appointment_id),
        "kind": "reminder",
        "unreadCount": 3,
        "category": "precheckin",
    }


def test_payload_omits_absent_category(notification):
    assert "category" not in build_web_push_payload(replace(notification, category=None))


@pytest.mark.parametrize(
    ("name", "expected_value"),
    [
        ("TTL", "7200"),
        ("Urgency", "high"),
        ("Topic", "11111111111141118111111111111111"),
        ("Content-Encoding", "aes128gcm"),
    ],
)
def test_request_header(sender, push_service, notification, name, expected_value):
    sender.send(DEVICE, notification, NOW)

    assert push_service.requests[0].headers[name] == expected_value


def test_vapid_token_is_signed_for_endpoint_origin(sender, push_service, notification):
    sender.send(DEVICE, notification, NOW)

    authorization = push_service.requests[0].headers["Authorization"]
    token, public_key = re.fullmatch(r"vapid t=(\S+), k=(\S+)", authorization).groups()
    origin = "https://push.example.test"
    assert jwt.decode(token, decode_public_key(public_key), ["ES256"], audience=origin) == {
        "aud": origin,
        "exp": (NOW + timedelta(hours=12)).timestamp(),
        "sub": "mailto:it@example.test",
    }


@pytest.mark.parametrize(
    ("status", "expected_outcome"),
    [
        (201, SendOutcome.ACCEPTED),
        (404, SendOutcome.UNREGISTERED),
        (410, SendOutcome.UNREGISTERED),
        (429, SendOutcome.RETRY),
        (500, SendOutcome.RETRY),
        (503, SendOutcome.RETRY),
        (400, SendOutcome.REJECTED),
        (403, SendOutcome.REJECTED),
        (413, SendOutcome.REJECTED),
    ],
)
def test_response_outcome(sender, push_service, notification, status, expected_outcome):
    push_service.response = httpx.Response(status)

    assert sender.send(DEVICE, notification, NOW).outcome is expected_outcome


@pytest.mark.parametrize(
    ("header", "expected_seconds"),
    [("120", 120), ("Sat, 09 Jan 2027 15:05:00 GMT", 300), ("soon", 0), ("9" * 30, 0)],
)
def test_retry_after_sets_delay(sender, push_service, notification, header, expected_seconds):
    push_service.response = httpx.Response(429, headers={"Retry-After": header})

    result = sender.send(DEVICE, notification, NOW)

    assert result.min_retry_delay == timedelta(seconds=expected_seconds)


def test_redirect_is_not_followed(sender, push_service, notification):
    push_service.response = httpx.Response(307, headers={"Location": "https://other.example.test/"})

    sender.send(DEVICE, notification, NOW)

    assert [request.url for request in push_service.requests] == [SUBSCRIPTION.endpoint]
