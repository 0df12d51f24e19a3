"""Parsing of a file's bytes into its one Questionnaire and the terminology that comes with it."""

import json
from dataclasses import dataclass
from typing import Any, TypeVar

from pydantic import ValidationError

from checkahead.errors import InvalidInputError
from checkahead.forms.fhir_import.resources import (
    FhirCodeSystem,
    FhirConcept,
    FhirElement,
    FhirQuestionnaire,
    FhirValueSet,
)
from checkahead.web.validation import describe_error

MAX_NESTING_DEPTH = 10
# A 1 MiB body can hold 350,000 empty objects, and each parsed element takes about 1 KB of memory.
MAX_OBJECT_COUNT = 20_000

JsonObject = dict[str, Any]
Resource = TypeVar("Resource", bound=FhirElement)


class InvalidFileError(InvalidInputError):
    def __init__(self, message: str) -> None:
        super().__init__({"file": message})


@dataclass(frozen=True)
class FhirDocument:
    questionnaire: FhirQuestionnaire
    # Keyed by canonical URL and by "#id".
    value_sets: dict[str, FhirValueSet]
    concepts_by_system: dict[str, list[FhirConcept]]


def parse_document(content: bytes) -> FhirDocument:
    root = parse_root_resource(content)
    resources = [root, *list_children(list_children([root], "entry"), "resource")]
    questionnaire = select_questionnaire(resources)
    check_nesting_depth(questionnaire)
    resources += list_children([questionnaire], "contained")

    value_sets = {}
    for resource in filter_resources(resources, "ValueSet"):
        value_set = parse_resource(FhirValueSet, resource)
        value_sets[f"#{value_set.id}"] = value_set
        if value_set.url:
            value_sets[value_set.url] = value_set
    concepts_by_system = {}
    for resource in filter_resources(resources, "CodeSystem"):
        code_system = parse_resource(FhirCodeSystem, resource)
        concepts_by_system[code_system.url] = code_system.concept
    return FhirDocument(
        parse_resource(FhirQuestionnaire, questionnaire), value_sets, concepts_by_system
    )


def parse_root_resource(content: bytes) -> JsonObject:
    if not content.strip():
        raise InvalidFileError("This file is empty.")
    if content.count(b"{") > MAX_OBJECT_COUNT:
        raise InvalidFileError(
            f"This file is too complex. The limit is {MAX_OBJECT_COUNT:,} elements."
        )
    try:
        root = json.loads(content)
    except json.JSONDecodeError as error:
        raise InvalidFileError(
            f"This file is not valid JSON (line {error.lineno}, column {error.colno}). "
            "Choose a FHIR Questionnaire saved as JSON."
        ) from None
    except UnicodeDecodeError:
        raise InvalidFileError(
            "This file is not UTF-8 text. Choose a FHIR Questionnaire saved as JSON in UTF-8."
        ) from None
    except ValueError:
        raise InvalidFileError("This file has a number with too many digits.") from None
    except RecursionError:
        raise build_depth_error() from None
    if not isinstance(root, dict) or root.get("resourceType") not in ("Questionnaire", "Bundle"):
        raise InvalidFileError("This file is not a FHIR Questionnaire, or a Bundle that holds one.")
    return root


def list_children(parents: list[JsonObject], element_name: str) -> list[JsonObject]:
    """Return the JSON objects under `element_name` in `parents`, whether it repeats or not."""
    children: list[object] = []
    for parent in parents:
        element = parent.get(element_name)
        children += element if isinstance(element, list) else [element]
    return [child for child in children if isinstance(child, dict)]


def filter_resources(resources: list[JsonObject], resource_type: str) -> list[JsonObject]:
    return [resource for resource in resources if resource.get("resourceType") == resource_type]


def select_questionnaire(resources: list[JsonObject]) -> JsonObject:
    questionnaires = filter_resources(resources, "Questionnaire")
    if not questionnaires:
        raise InvalidFileError("This FHIR Bundle has no Questionnaire in it.")
    if len(questionnaires) > 1:
        raise InvalidFileError(
            f"This file has {len(questionnaires)} questionnaires. Save each in its own file."
        )
    return questionnaires[0]


def check_nesting_depth(questionnaire: JsonObject) -> None:
    items = list_children([questionnaire], "item")
    for _depth in range(MAX_NESTING_DEPTH):
        items = list_children(items, "item")
    if items:
        raise build_depth_error()


def build_depth_error() -> InvalidFileError:
    return InvalidFileError(
        f"This file's items are nested too deeply. The limit is {MAX_NESTING_DEPTH} levels."
    )


def parse_resource(model: type[Resource], resource: JsonObject) -> Resource:
    try:
        return model.model_validate(resource)
    except ValidationError as error:
        details = error.errors(include_url=False)[0]
        path = ".".join(str(part) for part in (resource["resourceType"], *details["loc"]))
        message = f"This file can't be read at {path}. {describe_error(details)}"
        raise InvalidFileError(message) from None
