"""HTTP and Socket.IO clients of a running API process, and checks of its database."""

from datetime import UTC, datetime

import httpx
import socketio
from sqlalchemy import exists, select

from checkahead.accounts.authentication import create_session
from checkahead.database import db
from checkahead.push.models import PushDelivery
from system_tests.support.processes import wait_until

# The phone app's own timeout.
REQUEST_TIMEOUT_SECONDS = 15


class SessionClient(httpx.Client):
    """Calls `api` with a new session of `user`."""

    def __init__(self, api, user):
        self.token = create_session(user.id, user.role, datetime.now(UTC))
        db.session.commit()
        headers = {"Authorization": f"Bearer {self.token}"}
        super().__init__(base_url=api.url, headers=headers, timeout=REQUEST_TIMEOUT_SECONDS)


class RecordingSocket(socketio.Client):
    """Like the Android app, it sends the API's own origin as Origin, and offers compression.

    It cannot decompress, so it connects only while the server declines that offer.
    """

    def __init__(self, api, token):
        super().__init__(reconnection=False)
        self.received_events = []
        self.disconnect_reasons = []
        self.on("disconnect", self.disconnect_reasons.append)
        self.on("*", lambda name, payload: self.received_events.append((name, payload["id"])))
        self.connect(
            api.url,
            headers={"Sec-WebSocket-Extensions": "permessage-deflate"},
            auth={"token": token},
            transports=["websocket"],
            wait_timeout=REQUEST_TIMEOUT_SECONDS,
        )

    def wait_for_disconnect(self):
        """Return the reason."""
        wait_until(lambda: self.disconnect_reasons, "the socket is disconnected")
        return self.disconnect_reasons[0]


def wait_until_deliveries_finish():
    has_pending_delivery = select(exists().where(PushDelivery.finished_at.is_(None)))
    wait_until(lambda: not db.session.scalar(has_pending_delivery), "no delivery is pending")
