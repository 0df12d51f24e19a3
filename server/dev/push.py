"""A stand-in for APNs and Web Push."""

from collections import defaultdict
from datetime import datetime

from checkahead.push.apns import build_apns_payload
from checkahead.push.models import Device, DevicePlatform
from checkahead.push.notification import Notification
from checkahead.push.sender import SendOutcome, SendResult
from checkahead.push.web_push import build_web_push_payload

PAYLOAD_BUILDERS = {
    DevicePlatform.IOS: build_apns_payload,
    DevicePlatform.ANDROID: build_web_push_payload,
}


class FakePushSender:
    """Keeps the payload that the real sender would transmit, and returns `result`."""

    def __init__(self) -> None:
        self.reset()

    def reset(self) -> None:
        self.payloads_by_token: dict[str, list[dict[str, object]]] = defaultdict(list)
        self.result = SendResult(SendOutcome.ACCEPTED)

    def send(self, device: Device, notification: Notification, now: datetime) -> SendResult:
        self.payloads_by_token[device.token].append(PAYLOAD_BUILDERS[device.platform](notification))
        return self.result

    def pop_payloads(self, token: str) -> list[dict[str, object]]:
        return self.payloads_by_token.pop(token, [])


fake_push_sender = FakePushSender()
FAKE_PUSH_SENDERS = dict.fromkeys(DevicePlatform, fake_push_sender)
