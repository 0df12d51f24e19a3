import json
from datetime import timedelta

import httpx
import jwt
import pytest

from checkahead.push.apns import ApnsSender
from checkahead.push.keys import generate_private_key
from checkahead.push.models import Device
from checkahead.push.sender import SendOutcome
from tests.support.clock import NOW
from tests.support.messaging import APNS_TOKEN

DEVICE = Device(token=APNS_TOKEN)


@pytest.fixture
def sender(push_service):
    return ApnsSender(
        lambda: push_service.client,
        url="https://apns.example.test",
        topic="org.checkahead.app",
        team_id="TEAM123456",
        key_id="KEY1234567",
        private_key=generate_private_key(),
    )


def count_provider_tokens(push_service):
    return len({request.headers["authorization"] for request in push_service.requests})


def test_request_addresses_device(sender, push_service, notification):
    sender.send(DEVICE, notification, NOW)

    assert push_service.requests[0].url == f"https://apns.example.test/3/device/{APNS_TOKEN}"


def test_request_has_apns_headers(sender, push_service, notification):
    sender.send(DEVICE, notification, NOW)

    headers = push_service.requests[0].headers
    assert {name: headers[name] for name in headers if name.startswith("apns-")} == {
        "apns-topic": "org.checkahead.app",
        "apns-push-type": "alert",
        "apns-priority": "10",
        "apns-expiration": str(int(NOW.timestamp()) + 7200),
        "apns-collapse-id": str(notification.message_id),
    }


def test_payload_holds_alert_badge_and_ids(sender, push_service, notification):
    sender.send(DEVICE, notification, NOW)

    assert json.loads(push_service.requests[0].content) == {
        "aps": {
            "alert": {"title": "Visit reminder", "body": "You have a visit coming up."},
            "badge": 3,
            "sound": "default",
            "category": "precheckin",
        },
        "messageId": str(notification.message_id),
        "appointmentId": str(notification.appointment_id),
        "kind": "reminder",
        "unreadCount": 3,
    }


def test_provider_token_is_signed_with_key(sender, push_service, notification):
    sender.send(DEVICE, notification, NOW)

    token = push_service.requests[0].headers["authorization"].removeprefix("bearer ")
    decoded = jwt.decode_complete(token, sender.private_key.public_key(), ["ES256"])
    assert decoded["header"]["kid"] == "KEY1234567"
    assert decoded["payload"] == {"iss": "TEAM123456", "iat": NOW.timestamp()}


@pytest.mark.parametrize(("age_minutes", "expected_token_count"), [(20, 1), (59, 2)])
def test_provider_token_is_renewed_between_20_and_60_minutes(
    sender, push_service, notification, age_minutes, expected_token_count
):
    sender.send(DEVICE, notification, NOW)
    sender.send(DEVICE, notification, NOW + timedelta(minutes=age_minutes))

    assert count_provider_tokens(push_service) == expected_token_count


def test_expired_provider_token_is_replaced(sender, push_service, notification):
    push_service.response = httpx.Response(403, json={"reason": "ExpiredProviderToken"})

    sender.send(DEVICE, notification, NOW)
    sender.send(DEVICE, notification, NOW + timedelta(seconds=10))

    assert count_provider_tokens(push_service) == 2


def test_success_is_accepted(sender, notification):
    assert sender.send(DEVICE, notification, NOW).outcome is SendOutcome.ACCEPTED


@pytest.mark.parametrize(
    ("status", "reason", "expected_outcome"),
    [
        (410, "Unregistered", SendOutcome.UNREGISTERED),
        (410, "ExpiredToken", SendOutcome.UNREGISTERED),
        (400, "BadDeviceToken", SendOutcome.UNREGISTERED),
        (400, "DeviceTokenNotForTopic", SendOutcome.UNREGISTERED),
        (400, "IdleTimeout", SendOutcome.RETRY),
        (403, "ExpiredProviderToken", SendOutcome.RETRY),
        (429, "TooManyRequests", SendOutcome.RETRY),
        (500, "InternalServerError", SendOutcome.RETRY),
        (503, "Shutdown", SendOutcome.RETRY),
        (400, "BadTopic", SendOutcome.REJECTED),
        (403, "InvalidProviderToken", SendOutcome.REJECTED),
        (413, "PayloadTooLarge", SendOutcome.REJECTED),
    ],
)
def test_error_outcome(sender, push_service, notification, status, reason, expected_outcome):
    push_service.response = httpx.Response(status, json={"reason": reason})

    assert sender.send(DEVICE, notification, NOW).outcome is expected_outcome


@pytest.mark.parametrize("body", ['{"reason": "ServiceUnavailable"}', "<html>Unavailable</html>"])
def test_server_error_is_retried_after_15_minutes(sender, push_service, notification, body):
    push_service.response = httpx.Response(503, text=body)

    assert sender.send(DEVICE, notification, NOW).min_retry_delay == timedelta(minutes=15)
