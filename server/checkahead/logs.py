"""JSON logs that hold no health data, credentials or client input.

Pass values that are safe to log as `extra={"fields": {...}}`. This module imports only the standard
library, because gunicorn's master process loads it before gevent patches the workers.
"""

import json
import logging
import logging.config
import traceback
from collections.abc import Mapping
from contextvars import ContextVar
from datetime import UTC, datetime

REDACTED = "[redacted]"
# gunicorn appends the rejected request line or header to this message.
INVALID_REQUEST_MESSAGE = "Invalid request"

current_request_id: ContextVar[str | None] = ContextVar("current_request_id", default=None)


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "message": format_log_message(record),
            **getattr(record, "fields", {}),
        }
        if request_id := current_request_id.get():
            entry["requestId"] = request_id
        if record.exc_info and record.exc_info[1]:
            entry["exceptions"] = [
                describe_exception(error) for error in list_exception_chain(record.exc_info[1])
            ]
        return json.dumps(entry)


def format_log_message(record: logging.LogRecord) -> str:
    """Libraries put URLs and exception text into the arguments of their warnings and errors."""
    if record.levelno < logging.WARNING:
        return record.getMessage()
    if not isinstance(record.msg, str):
        return REDACTED
    if record.msg.startswith(INVALID_REQUEST_MESSAGE):
        return INVALID_REQUEST_MESSAGE
    if not record.args:
        # The lines after the first of a pydantic warning quote values.
        return record.msg.strip().partition("\n")[0]
    if isinstance(record.args, Mapping):
        return record.msg % {key: redact_argument(value) for key, value in record.args.items()}
    return record.msg % tuple(redact_argument(value) for value in record.args)


def redact_argument(value: object) -> object:
    if isinstance(value, BaseException):
        return type(value).__name__
    return value if isinstance(value, int | float) else REDACTED


def list_exception_chain(error: BaseException | None) -> list[BaseException]:
    chain: list[BaseException] = []
    while error is not None and error not in chain:
        chain.append(error)
        error = error.__cause__ or error.__context__
    return chain


def describe_exception(error: BaseException) -> dict[str, object]:
    """Omit the text of `error`: PostgreSQL, pydantic and built-in errors all quote values in it."""
    description: dict[str, object] = {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "stack": [
            f"{frame.f_code.co_filename}:{line_number} in {frame.f_code.co_name}"
            for frame, line_number in traceback.walk_tb(error.__traceback__)
        ],
    }
    if diagnostic := getattr(error, "diag", None):
        description |= {"sqlState": diagnostic.sqlstate, "constraint": diagnostic.constraint_name}
    return description


LOGGING_CONFIG = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"json": {"()": JsonFormatter}},
    "handlers": {
        "stdout": {
            "class": "logging.StreamHandler",
            "formatter": "json",
            "stream": "ext://sys.stdout",
        }
    },
    # Below WARNING, httpx logs URLs, which hold device tokens.
    "root": {"level": "WARNING", "handlers": ["stdout"]},
    "loggers": {
        "checkahead": {"level": "INFO"},
        "gunicorn.error": {"level": "INFO", "propagate": True},
    },
}


def configure_logging() -> None:
    logging.config.dictConfig(LOGGING_CONFIG)
    logging.captureWarnings(True)
