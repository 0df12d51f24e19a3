"""The OpenAPI 3.1 document, built from the route declarations."""

import inspect
import re
from http import HTTPStatus
from types import NoneType
from typing import Any

from flask import Flask
from pydantic import BaseModel
from pydantic.alias_generators import to_camel
from pydantic.json_schema import JsonSchemaMode, models_json_schema
from werkzeug.routing import Rule

from checkahead.accounts.actor import Access
from checkahead.web.idempotency import IDEMPOTENCY_HEADER, MAX_KEY_LENGTH
from checkahead.web.routing import RouteView
from checkahead.web.schemas import ErrorResponse

JsonObject = dict[str, Any]
SchemaKey = tuple[type[Any], JsonSchemaMode]
SchemaReferences = dict[SchemaKey, JsonObject]

REFERENCE_TEMPLATE = "#/components/schemas/{model}"
PATH_VARIABLE_PATTERN = re.compile(r"<(?:uuid|any\((?P<choices>[^)]+)\)):(?P<name>\w+)>")
BINARY_SCHEMA = {"type": "string", "format": "binary"}
UPLOAD_SCHEMA = {"type": "object", "properties": {"file": BINARY_SCHEMA}, "required": ["file"]}


def list_routes(app: Flask) -> list[tuple[Rule, RouteView]]:
    views = ((rule, app.view_functions[rule.endpoint]) for rule in app.url_map.iter_rules())
    routes = [(rule, view) for rule, view in views if isinstance(view, RouteView)]
    return sorted(routes, key=lambda route: (route[0].rule, route[1].method))


def build_openapi_document(app: Flask) -> JsonObject:
    routes = list_routes(app)
    schema_keys = [key for _rule, view in routes for key in list_schema_keys(view)]
    references, definitions = models_json_schema(schema_keys, ref_template=REFERENCE_TEMPLATE)

    paths: JsonObject = {}
    for rule, view in routes:
        path = PATH_VARIABLE_PATTERN.sub(lambda match: f"{{{to_camel(match['name'])}}}", rule.rule)
        paths.setdefault(path, {})[view.method.lower()] = build_operation(rule, view, references)
    return {
        "openapi": "3.1.0",
        "info": {"title": "CheckAhead API", "version": "1.0.0"},
        "paths": paths,
        "components": {
            "schemas": definitions["$defs"],
            "securitySchemes": {"session": {"type": "http", "scheme": "bearer"}},
        },
    }


def list_schema_keys(view: RouteView) -> list[SchemaKey]:
    hints = view.type_hints
    keys: list[SchemaKey] = [(ErrorResponse, "serialization")]
    keys += [(hints[name], "validation") for name in ("query", "body") if name in hints]
    if issubclass(hints["return"], BaseModel):
        keys.append((hints["return"], "serialization"))
    return keys


def build_operation(rule: Rule, view: RouteView, references: SchemaReferences) -> JsonObject:
    error_content = build_content("application/json", references[ErrorResponse, "serialization"])
    operation: JsonObject = {
        "operationId": to_camel(view.handler.__name__),
        "description": inspect.getdoc(view.handler) or "",
        "tags": [rule.endpoint.split(".")[0]],
        "parameters": list_path_parameters(rule) + list_other_parameters(view),
        "responses": {
            **build_success_response(view, references),
            "default": {"description": "Error", "content": error_content},
        },
    }
    if view.access is not Access.PUBLIC:
        operation["security"] = [{"session": sorted(view.access.value)}]
    if body_schema := view.type_hints.get("body"):
        operation["requestBody"] = {
            "required": any(field.is_required() for field in body_schema.model_fields.values()),
            "content": build_content("application/json", references[body_schema, "validation"]),
        }
    elif view.consumes:
        operation["requestBody"] = {"required": True, "content": build_raw_content(view.consumes)}
    return operation


def list_path_parameters(rule: Rule) -> list[JsonObject]:
    parameters = []
    for match in PATH_VARIABLE_PATTERN.finditer(rule.rule):
        choices = re.findall(r"[\w-]+", match["choices"] or "")
        schema = {"type": "string", **({"enum": choices} if choices else {"format": "uuid"})}
        name = to_camel(match["name"])
        parameters.append({"name": name, "in": "path", "required": True, "schema": schema})
    return parameters


def list_other_parameters(view: RouteView) -> list[JsonObject]:
    parameters = []
    if query_schema := view.type_hints.get("query"):
        query = query_schema.model_json_schema(ref_template=REFERENCE_TEMPLATE)
        for name, schema in query["properties"].items():
            required = name in query.get("required", [])
            parameters.append({"name": name, "in": "query", "required": required, "schema": schema})
    if view.accepts_idempotency_key:
        schema = {"type": "string", "maxLength": MAX_KEY_LENGTH}
        parameters.append({"name": IDEMPOTENCY_HEADER, "in": "header", "schema": schema})
    return parameters


def build_success_response(view: RouteView, references: SchemaReferences) -> JsonObject:
    return_type = view.type_hints["return"]
    if return_type is NoneType:
        return {str(HTTPStatus.NO_CONTENT): {"description": HTTPStatus.NO_CONTENT.phrase}}
    if view.produces:
        content = build_raw_content(view.produces)
    else:
        content = build_content("application/json", references[return_type, "serialization"])
    return {str(view.status): {"description": view.status.phrase, "content": content}}


def build_content(media_type: str, schema: JsonObject) -> JsonObject:
    return {media_type: {"schema": schema}}


def build_raw_content(media_type: str) -> JsonObject:
    if media_type == "multipart/form-data":
        return build_content(media_type, UPLOAD_SCHEMA)
    if media_type.endswith("json"):
        return build_content(media_type, {"type": "object"})
    return build_content(media_type, BINARY_SCHEMA)
