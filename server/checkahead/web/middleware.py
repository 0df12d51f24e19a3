"""The request ID, the headers of every response and the access log."""

import logging
import secrets
import time
from collections.abc import Callable, Iterable
from dataclasses import dataclass
from typing import Any
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from flask import has_request_context, request

from checkahead.logs import current_request_id

PRIVACY_HEADERS = [("Cache-Control", "no-store"), ("X-Content-Type-Options", "nosniff")]

logger = logging.getLogger("checkahead.access")


@dataclass(frozen=True)
class RequestMiddleware:
    """Wraps the whole WSGI app, because Socket.IO's responses bypass Flask's request hooks."""

    wsgi_app: WSGIApplication

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        request_id = secrets.token_hex(12)
        start_time = time.perf_counter()

        def start_logged_response(
            status: str, headers: list[tuple[str, str]], exc_info: Any = None, /
        ) -> Callable[[bytes], object]:
            log_request(environ["REQUEST_METHOD"], status, time.perf_counter() - start_time)
            headers = [*headers, *PRIVACY_HEADERS, ("X-Request-ID", request_id)]
            return start_response(status, headers, exc_info)

        context_token = current_request_id.set(request_id)
        try:
            return self.wsgi_app(environ, start_logged_response)
        finally:
            current_request_id.reset(context_token)


def log_request(method: str, status: str, duration_seconds: float) -> None:
    # The rule stands for the path, which is client input and can identify a patient.
    rule = request.url_rule if has_request_context() else None
    fields = {
        "method": method,
        "route": rule.rule if rule else None,
        "status": int(status[:3]),
        "durationMs": round(duration_seconds * 1000, 1),
    }
    logger.info("Request handled", extra={"fields": fields})
