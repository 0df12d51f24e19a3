"""Construction of the real push senders from the settings."""

import logging
from functools import cache

import httpx

from checkahead.config import Settings
from checkahead.push.apns import ApnsSender
from checkahead.push.models import DevicePlatform
from checkahead.push.sender import PushSender, PushSenders
from checkahead.push.web_push import WebPushSender

REQUEST_TIMEOUT_SECONDS = 5
# APNs treats frequent reconnection as abuse, and httpx's default is 5 seconds.
KEEPALIVE_SECONDS = 300

logger = logging.getLogger(__name__)


@cache
def get_http_client() -> httpx.Client:
    """Create the client on first use, so that forked worker processes share no connection."""
    limits = httpx.Limits(keepalive_expiry=KEEPALIVE_SECONDS)
    return httpx.Client(http2=True, timeout=REQUEST_TIMEOUT_SECONDS, limits=limits)


def create_push_senders(settings: Settings) -> PushSenders:
    """Return a sender for each platform that has keys, and log the others once."""
    senders: dict[DevicePlatform, PushSender] = {}
    if settings.apns_private_key and settings.apns_key_id and settings.apns_team_id:
        senders[DevicePlatform.IOS] = ApnsSender(
            get_http_client,
            url=settings.apns_url.rstrip("/"),
            topic=settings.apns_topic,
            team_id=settings.apns_team_id,
            key_id=settings.apns_key_id,
            private_key=settings.apns_private_key,
        )
    if settings.vapid_private_key and settings.vapid_subject:
        senders[DevicePlatform.ANDROID] = WebPushSender(
            get_http_client, subject=settings.vapid_subject, private_key=settings.vapid_private_key
        )
    if disabled_platforms := [platform for platform in DevicePlatform if platform not in senders]:
        logger.warning(
            "Push is disabled for platforms without keys. Messages still appear in the app.",
            extra={"fields": {"platforms": disabled_platforms}},
        )
    return senders
