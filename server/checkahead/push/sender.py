"""The interface between push delivery and a platform's push service."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum
from typing import Protocol

from checkahead.push.models import Device, DevicePlatform
from checkahead.push.notification import Notification


class SendOutcome(StrEnum):
    ACCEPTED = "accepted"
    RETRY = "retry"
    REJECTED = "rejected"
    UNREGISTERED = "unregistered"


@dataclass(frozen=True)
class SendResult:
    outcome: SendOutcome
    # Logged, so it never holds a token or an endpoint.
    detail: str = ""
    min_retry_delay: timedelta = timedelta()


class PushSender(Protocol):
    def send(self, device: Device, notification: Notification, now: datetime) -> SendResult:
        """Make one attempt. The caller treats an exception as `SendOutcome.RETRY`."""


PushSenders = Mapping[DevicePlatform, PushSender]
