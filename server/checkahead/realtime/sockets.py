"""The Socket.IO server: authentication, rooms, and the sockets that this process holds."""

import logging
from collections.abc import Collection, Iterable
from datetime import UTC, datetime
from uuid import UUID
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from flask import Flask
from flask_socketio import SocketIO
from pydantic import ValidationError
from socketio import RedisManager
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError
from sqlalchemy.exc import SQLAlchemyError

from checkahead.accounts.actor import Actor, Role
from checkahead.accounts.authentication import authenticate_token
from checkahead.config import REDIS_TIMEOUT_OPTIONS, Settings
from checkahead.errors import UnauthorizedError
from checkahead.web.schemas import ApiModel, Text

# A client sends only its token and heartbeats.
MAX_PACKET_BYTES = 4096

socketio = SocketIO()
session_ids_by_socket_id: dict[str, UUID] = {}


class SocketCredentials(ApiModel):
    token: Text


def get_patient_room(patient_id: UUID) -> str:
    return f"user:{patient_id}"


def get_staff_room(org_id: UUID) -> str:
    return f"staff:{org_id}"


def init_sockets(app: Flask, settings: Settings) -> None:
    client_manager = None
    if settings.redis_url:
        client_manager = RedisManager(settings.redis_url, redis_options=REDIS_TIMEOUT_OPTIONS)
    socketio.init_app(
        app,
        async_mode="gevent",
        client_manager=client_manager,
        # Without HTTP long-polling, a load balancer needs no sticky sessions.
        transports=["websocket"],
        max_http_buffer_size=MAX_PACKET_BYTES,
        # Without these, both libraries add a plain-text handler that bypasses the log's redaction.
        logger=logging.getLogger("socketio"),
        engineio_logger=logging.getLogger("engineio"),
    )
    app.wsgi_app = disable_websocket_compression(app.wsgi_app)  # type: ignore[assignment]

    def accept_socket(socket_id: str, _environ: object, auth: object) -> None:
        # Leaving the context returns the database connection to the pool.
        with app.app_context():
            actor = authenticate_socket(auth)
        socketio.server.enter_room(socket_id, select_room(actor))
        session_ids_by_socket_id[socket_id] = actor.session_id

    socketio.server.on("connect", accept_socket)
    socketio.server.on("disconnect", unregister_socket)


def disable_websocket_compression(wsgi_app: WSGIApplication) -> WSGIApplication:
    """Android offers compression, and simple-websocket has no option to decline it.

    Its buffers take 100 KB for each socket, while an event is under 100 bytes.
    """

    def handle_request(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        environ.pop("HTTP_SEC_WEBSOCKET_EXTENSIONS", None)
        return wsgi_app(environ, start_response)

    return handle_request


def authenticate_socket(auth: object) -> Actor:
    try:
        return authenticate_token(SocketCredentials.model_validate(auth).token, datetime.now(UTC))
    except (ValidationError, UnauthorizedError):
        raise SocketRefusedError("unauthorized") from None
    except SQLAlchemyError:
        raise SocketRefusedError("unavailable") from None


def select_room(actor: Actor) -> str:
    match actor.role:
        case Role.PATIENT:
            return get_patient_room(actor.user_id)
        case Role.STAFF:
            return get_staff_room(actor.org_id)
        case Role.KIOSK:
            raise SocketRefusedError("forbidden")


def unregister_socket(socket_id: str, _reason: str) -> None:
    session_ids_by_socket_id.pop(socket_id, None)


def list_connected_session_ids() -> set[UUID]:
    return set(session_ids_by_socket_id.values())


def disconnect_local_sockets(session_ids: Collection[UUID]) -> None:
    for socket_id, session_id in list(session_ids_by_socket_id.items()):
        if session_id in session_ids:
            socketio.server.disconnect(socket_id, ignore_queue=True)
