from datetime import timedelta
from uuid import UUID

import httpx
import pytest

from checkahead.messages.models import MessageKind
from checkahead.push.notification import Category, Notification
from tests.support.clock import NOW


class MockPushService:
    """Records each request of `client` and answers with `response`."""

    def __init__(self):
        self.requests = []
        self.response = httpx.Response(200)
        self.client = httpx.Client(transport=httpx.MockTransport(self.handle_request))

    def handle_request(self, request):
        self.requests.append(request)
        return self.response


@pytest.fixture
def push_service():
    return MockPushService()


@pytest.fixture
def notification():
    return Notification(
        message_id=UUID("11111111-1111-4111-8111-111111111111"),
        appointment_id=UUID("22222222-2222-4222-8222-222222222222"),
        kind=MessageKind.REMINDER,
        title="Visit reminder",
        body="You have a visit coming up.",
        unread_count=3,
        category=Category.PRECHECKIN,
        expires_at=NOW + timedelta(hours=2),
    )
