"""Conversion of every exception to the API's one error shape."""

import logging
from http import HTTPStatus

from flask import Flask, Response, request
from sqlalchemy.exc import OperationalError
from werkzeug.exceptions import HTTPException, RequestEntityTooLarge

from checkahead.database import rollback_transaction
from checkahead.errors import ApiError, ContentTooLargeError
from checkahead.web.schemas import ErrorResponse

BYTES_PER_MEBIBYTE = 1024 * 1024

logger = logging.getLogger(__name__)


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(RequestEntityTooLarge, handle_oversized_body)
    app.register_error_handler(HTTPException, handle_http_exception)
    app.register_error_handler(OperationalError, handle_database_outage)
    app.register_error_handler(Exception, handle_unexpected_error)


def build_error_response(status: int, body: ErrorResponse) -> Response:
    rollback_transaction()
    return Response(body.model_dump_json(exclude_none=True), status, mimetype="application/json")


def handle_api_error(error: ApiError) -> Response:
    body = ErrorResponse(code=error.code, message=error.message, fields=error.fields)
    return build_error_response(error.status, body)


def handle_oversized_body(_error: RequestEntityTooLarge) -> Response:
    limit = (request.max_content_length or 0) // BYTES_PER_MEBIBYTE
    return handle_api_error(ContentTooLargeError(f"That is too large. The limit is {limit} MiB."))


def handle_http_exception(error: HTTPException) -> Response:
    default_response = error.get_response()
    body = ErrorResponse(code=error.name.lower().replace(" ", "_"), message=f"{error.name}.")
    response = build_error_response(default_response.status_code, body)
    response.allow.update(default_response.allow)
    return response


def handle_database_outage(error: OperationalError) -> Response:
    logger.error("Database operation failed", exc_info=error)
    body = ErrorResponse(code="unavailable", message="The service is unavailable. Please retry.")
    return build_error_response(HTTPStatus.SERVICE_UNAVAILABLE, body)


def handle_unexpected_error(error: Exception) -> Response:
    logger.error("Unhandled exception", exc_info=error)
    body = ErrorResponse(code="internal_error", message="Something went wrong. Please try again.")
    return build_error_response(HTTPStatus.INTERNAL_SERVER_ERROR, body)
