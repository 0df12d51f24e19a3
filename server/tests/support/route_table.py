"""Every route that the blueprints declare, for tests that must cover all of them."""

from dataclasses import dataclass

from flask import Flask

from checkahead.blueprints import BLUEPRINTS
from checkahead.web.openapi import build_openapi_document

# Callers besides the three session roles.
ANONYMOUS = "anonymous"
UNLINKED_PATIENT = "unlinkedPatient"


@dataclass(frozen=True)
class Route:
    method: str
    path: str
    definition: dict

    def __str__(self):
        return f"{self.method} {self.path}"

    @property
    def operation_id(self):
        return self.definition["operationId"]

    @property
    def is_public(self):
        return "security" not in self.definition

    @property
    def roles(self):
        return [ANONYMOUS] if self.is_public else self.definition["security"][0]["session"]

    def list_id_field_names(self):
        """Return the names of the query parameters and body fields that take a record's ID."""
        query_schemas = {
            parameter["name"]: parameter["schema"]
            for parameter in self.definition["parameters"]
            if parameter["in"] == "query"
        }
        schemas = [{"properties": query_schemas}, self.definition.get("requestBody")]
        return set(find_id_field_names(schemas))


def find_id_field_names(schema, field_name=None):
    match schema:
        case {"format": "uuid"}:
            yield field_name
        case {"$ref": reference}:
            target = DOCUMENT["components"]["schemas"][reference.rpartition("/")[2]]
            yield from find_id_field_names(target, field_name)
        case {"properties": properties}:
            for name, child in properties.items():
                yield from find_id_field_names(child, name)
        case dict():
            yield from find_id_field_names(list(schema.values()), field_name)
        case list():
            for child in schema:
                yield from find_id_field_names(child, field_name)


def build_current_document():
    """pytest parametrizes tests before the `app` fixture exists."""
    app = Flask(__name__)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    return build_openapi_document(app)


DOCUMENT = build_current_document()
ROUTES = [
    Route(method.upper(), path, definition)
    for path, definitions in DOCUMENT["paths"].items()
    for method, definition in definitions.items()
]
ALLOWED_ROUTE_ROLES = [(route, role) for route in ROUTES for role in route.roles]
