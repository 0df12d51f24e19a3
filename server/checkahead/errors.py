"""Errors that become an HTTP response. `message` and `fields` hold text for the app's user."""

from http import HTTPStatus


class ApiError(Exception):
    status = HTTPStatus.INTERNAL_SERVER_ERROR

    def __init__(self, code: str, message: str, fields: dict[str, str] | None = None) -> None:
        super().__init__(code)
        self.code = code
        self.message = message
        self.fields = fields


class UnauthorizedError(ApiError):
    status = HTTPStatus.UNAUTHORIZED

    def __init__(self, code: str = "unauthorized", message: str = "Please sign in again.") -> None:
        super().__init__(code, message)


class ForbiddenError(ApiError):
    status = HTTPStatus.FORBIDDEN

    def __init__(self) -> None:
        super().__init__("forbidden", "Your account is not allowed to do that.")


class NotFoundError(ApiError):
    """The record is absent, or belongs to another patient or organisation."""

    status = HTTPStatus.NOT_FOUND

    def __init__(self, record_name: str) -> None:
        super().__init__("not_found", f"We couldn't find that {record_name}.")


class ConflictError(ApiError):
    """The current state forbids the request."""

    status = HTTPStatus.CONFLICT


class ContentTooLargeError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE

    def __init__(self, message: str) -> None:
        super().__init__("too_large", message)


class InvalidInputError(ApiError):
    """`fields` maps a camelCase field name, a dotted path or a question ID to its message."""

    status = HTTPStatus.UNPROCESSABLE_ENTITY

    def __init__(self, fields: dict[str, str]) -> None:
        first_message, *other_messages = fields.values()
        message = "Please correct the highlighted fields." if other_messages else first_message
        super().__init__("invalid_input", message, fields)


class RateLimitError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS

    def __init__(self, message: str) -> None:
        super().__init__("rate_limited", message)
