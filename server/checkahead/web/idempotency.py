"""Replay of the stored response when a user repeats a POST with the same Idempotency-Key."""

from collections.abc import Callable
from datetime import datetime, timedelta

from flask import Response, g, request
from flask_limiter import RateLimitExceeded
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from checkahead.accounts.actor import Actor
from checkahead.database import db, rollback_transaction
from checkahead.digests import compute_keyed_digest
from checkahead.errors import ApiError, InvalidInputError
from checkahead.web.bodies import read_json_body
from checkahead.web.models import IdempotencyRecord
from checkahead.web.schemas import ApiModel

IDEMPOTENCY_HEADER = "Idempotency-Key"
MAX_KEY_LENGTH = 255
RETENTION_PERIOD = timedelta(days=7)

# A concurrent request with the same key blocks on this INSERT until the first transaction ends.
INSERT_RECORD = insert(IdempotencyRecord).on_conflict_do_nothing().returning(IdempotencyRecord.key)


def run_idempotently(
    actor: Actor,
    key: str,
    body: ApiModel | None,
    now: datetime,
    run_handler: Callable[[], Response],
) -> Response:
    """Call `run_handler` and store its response under `key`, in the handler's transaction.

    When `key` is already stored, roll the handler's work back and return the stored response.
    Repeats are rare, so they bear this cost, and other requests need no lookup.
    """
    if len(key) > MAX_KEY_LENGTH or not key.isprintable():
        message = f"Use at most {MAX_KEY_LENGTH} printable characters."
        raise InvalidInputError({IDEMPOTENCY_HEADER: message})

    digest = compute_request_digest(actor, body)
    g.request_identity = {"user_id": actor.user_id, "key": key, "request_digest": digest}
    try:
        response = run_handler()
    except (ApiError, RateLimitExceeded):
        # The first request's own change, such as a used token, can make its repeat fail.
        rollback_transaction()
        if db.session.get(IdempotencyRecord, (actor.user_id, key)) is None:
            raise
        return replay_response(actor, key, digest)

    record = {
        **g.request_identity,
        "response_status": response.status_code,
        "response_body": response.get_data(),
        "created_at": now,
    }
    if db.session.connection().scalar(INSERT_RECORD, record) is None:
        rollback_transaction()
        return replay_response(actor, key, digest)
    return response


def is_repeated_request() -> bool:
    """Return whether a request with the current one's key and body has already succeeded."""
    if "request_identity" not in g:
        return False
    statement = select(IdempotencyRecord.key).filter_by(**g.request_identity)
    return db.session.scalar(statement) is not None


def compute_request_digest(actor: Actor, body: ApiModel | None) -> bytes:
    # A client can serialize the same body with another key order when it retries.
    content = body.model_dump_json(exclude_unset=True).encode() if body else read_json_body()
    # The role keeps a kiosk from replaying a response to the staff member who started it.
    return compute_keyed_digest(f"{actor.role} {request.path} ".encode() + content)


def replay_response(actor: Actor, key: str, digest: bytes) -> Response:
    record = db.session.get_one(IdempotencyRecord, (actor.user_id, key))
    if record.request_digest != digest:
        raise InvalidInputError({IDEMPOTENCY_HEADER: "This key was used for a different request."})
    return Response(record.response_body, record.response_status, mimetype="application/json")


def delete_expired_idempotency_records(now: datetime) -> None:
    is_expired = IdempotencyRecord.created_at < now - RETENTION_PERIOD
    db.session.execute(delete(IdempotencyRecord).where(is_expired))
