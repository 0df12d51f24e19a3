"""Disconnection of sockets whose session was revoked by another process, or has expired.

Revocations travel by PostgreSQL's NOTIFY, so they commit with their transaction and do not depend
on Redis. A periodic query covers expiry, and notifications missed while reconnecting.
"""

import logging
import time
from datetime import UTC, datetime
from typing import Any
from uuid import UUID

import psycopg
from flask import Flask
from sqlalchemy import ARRAY, Text, Uuid, any_, func, literal, select

from checkahead.accounts.models import UserSession
from checkahead.database import db, open_autocommit_connection
from checkahead.realtime.sockets import disconnect_local_sockets, list_connected_session_ids

CHANNEL = "session_revoked"
SESSION_CHECK_INTERVAL_SECONDS = 5
RECONNECT_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)


def notify_revocations(session_ids: list[UUID]) -> None:
    payloads = literal([str(session_id) for session_id in session_ids], ARRAY(Text))
    db.session.execute(select(func.pg_notify(CHANNEL, func.unnest(payloads))))


def watch_sessions(app: Flask) -> None:
    """Run for the life of an API process, on one database connection outside the pool."""
    while True:
        with app.app_context():
            try:
                with open_autocommit_connection() as connection:
                    handle_revocations(connection)
            except Exception:
                logger.exception("Session watcher failed and will reconnect")
                # After a database restart, a pooled connection would fail the next request.
                db.engine.dispose()
        time.sleep(RECONNECT_DELAY_SECONDS)


def handle_revocations(connection: psycopg.Connection[Any]) -> None:
    connection.execute(f"LISTEN {CHANNEL}")
    while True:
        disconnect_ended_sessions(datetime.now(UTC))
        for notification in connection.notifies(timeout=SESSION_CHECK_INTERVAL_SECONDS):
            disconnect_local_sockets({UUID(notification.payload)})


def disconnect_ended_sessions(now: datetime) -> None:
    connected_ids = list_connected_session_ids()
    if not connected_ids:
        return
    statement = select(UserSession.id).where(
        UserSession.id == any_(literal(list(connected_ids), ARRAY(Uuid))),
        UserSession.expires_at > now,
    )
    with db.engine.connect() as connection:
        active_ids = set(connection.scalars(statement))
    disconnect_local_sockets(connected_ids - active_ids)
