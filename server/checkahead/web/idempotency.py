"""Replay of the stored response when a user repeats a POST with the same Idempotency-Key."""

from collections.abc import Callable
from datetime import datetime, timedelta

from flask import Response, request
from sqlalchemy import bindparam, delete, update
from sqlalchemy.dialects.postgresql import insert

from checkahead.accounts.actor import Actor
from checkahead.database import db
from checkahead.digests import compute_keyed_digest
from checkahead.errors import InvalidInputError
from checkahead.web.bodies import read_json_body
from checkahead.web.models import IdempotencyRecord
from checkahead.web.schemas import ApiModel

IDEMPOTENCY_HEADER = "Idempotency-Key"
MAX_KEY_LENGTH = 255
RETENTION_PERIOD = timedelta(days=7)

# A concurrent request with the same key blocks on this INSERT until the first transaction ends.
CLAIM_KEY = insert(IdempotencyRecord).on_conflict_do_nothing().returning(IdempotencyRecord.key)
STORE_RESPONSE = update(IdempotencyRecord).where(
    IdempotencyRecord.user_id == bindparam("owner_id"),
    IdempotencyRecord.key == bindparam("claimed_key"),
)


def run_idempotently(
    actor: Actor,
    key: str,
    body: ApiModel | None,
    now: datetime,
    run_handler: Callable[[], Response],
) -> Response:
    """Call `run_handler` unless `key` is stored. The key shares the handler's transaction."""
    if len(key) > MAX_KEY_LENGTH or not key.isprintable():
        message = f"Use at most {MAX_KEY_LENGTH} printable characters."
        raise InvalidInputError({IDEMPOTENCY_HEADER: message})

    digest = compute_request_digest(actor, body)
    connection = db.session.connection()
    claim = {"user_id": actor.user_id, "key": key, "request_digest": digest, "created_at": now}
    if connection.scalar(CLAIM_KEY, claim) is None:
        return replay_response(actor, key, digest)

    response = run_handler()
    result = {"response_status": response.status_code, "response_body": response.get_data()}
    connection.execute(STORE_RESPONSE, {"owner_id": actor.user_id, "claimed_key": key, **result})
    return response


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
