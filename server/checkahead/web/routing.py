"""The request pipeline: authenticate, validate, run the handler, commit, serialize.

A handler declares what it needs by parameter name: `actor`, `now`, `query` and `body` (both
annotated with a schema), and the rule's path variables. It returns a schema instance, None for
204, or a Flask response when the route sets `produces`.
"""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, datetime
from functools import cached_property, update_wrapper
from http import HTTPStatus
from typing import Any, Literal, TypeVar, get_type_hints

from flask import Blueprint, Response, request

from checkahead.accounts.actor import Access, Actor
from checkahead.accounts.authentication import authenticate_request
from checkahead.database import commit_transaction, enable_autocommit
from checkahead.web.bodies import read_json_body
from checkahead.web.idempotency import IDEMPOTENCY_HEADER, run_idempotently
from checkahead.web.validation import translate_validation_errors

Handler = TypeVar("Handler", bound=Callable[..., Any])
HttpMethod = Literal["GET", "POST", "PUT", "DELETE"]


@dataclass
class RouteView:
    """A Flask view function that keeps its declaration for the OpenAPI document."""

    handler: Callable[..., Any]
    method: HttpMethod
    access: Access
    status: HTTPStatus
    consumes: str | None
    produces: str | None
    replayable: bool
    read_only: bool

    @cached_property
    def type_hints(self) -> dict[str, Any]:
        return get_type_hints(self.handler)

    @property
    def accepts_idempotency_key(self) -> bool:
        is_authenticated = self.access is not Access.PUBLIC
        return self.method == "POST" and is_authenticated and self.replayable

    def __call__(self, **path_arguments: Any) -> Response:
        now = datetime.now(UTC)
        if self.read_only:
            enable_autocommit()
        actor = None if self.access is Access.PUBLIC else authenticate_request(self.access, now)
        arguments = path_arguments | self.build_arguments(actor, now)
        key = request.headers.get(IDEMPOTENCY_HEADER) if self.accepts_idempotency_key else None
        if actor and key:
            body = arguments.get("body")
            response = run_idempotently(actor, key, body, now, lambda: self.run_handler(arguments))
        else:
            response = self.run_handler(arguments)
        commit_transaction()
        return response

    def build_arguments(self, actor: Actor | None, now: datetime) -> dict[str, Any]:
        arguments: dict[str, Any] = {}
        if "actor" in self.type_hints:
            arguments["actor"] = actor
        if "now" in self.type_hints:
            arguments["now"] = now
        with translate_validation_errors():
            if query_schema := self.type_hints.get("query"):
                arguments["query"] = query_schema.model_validate(request.args.to_dict())
            if body_schema := self.type_hints.get("body"):
                arguments["body"] = body_schema.model_validate_json(read_json_body() or b"{}")
        return arguments

    def run_handler(self, arguments: dict[str, Any]) -> Response:
        result = self.handler(**arguments)
        if result is None:
            return Response(status=HTTPStatus.NO_CONTENT)
        if isinstance(result, Response):
            return result
        return Response(result.model_dump_json(), self.status, mimetype="application/json")


class ApiBlueprint(Blueprint):
    def __init__(self, name: str) -> None:
        super().__init__(name, __name__, cli_group=None)

    def operation(
        self,
        method: HttpMethod,
        rule: str,
        access: Access,
        *,
        status: HTTPStatus = HTTPStatus.OK,
        consumes: str | None = None,
        produces: str | None = None,
        replayable: bool = True,
        read_only: bool = False,
    ) -> Callable[[Handler], Handler]:
        """Register the decorated handler as one API operation.

        `consumes` is the media type of a body that the handler reads from `flask.request`; a
        multipart body has one part, named `file`. `produces` is the media type of a Flask response
        that the handler returns. `replayable=False` keeps the response out of the idempotency
        table, for a route that returns a secret or deletes the caller. `read_only` runs the route
        without a transaction, so its handler must neither write nor lock a row.
        """

        def register_handler(handler: Handler) -> Handler:
            view = RouteView(
                handler, method, access, status, consumes, produces, replayable, read_only
            )
            update_wrapper(view, handler)
            self.add_url_rule(rule, handler.__name__, view, methods=[method])
            return handler

        return register_handler
