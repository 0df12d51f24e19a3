"""Builders of FHIR data types. They may return empty elements, which `prune_empty` removes."""

from base64 import b64encode
from datetime import datetime
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

Element = dict[str, Any]

TERMINOLOGY_URL = "http://terminology.hl7.org/CodeSystem"
EMPTY_VALUES: tuple[object, ...] = (None, "", [], {})


def prune_empty(value: Any) -> Any:
    """FHIR's JSON format forbids null, empty strings, empty arrays and empty objects."""
    if isinstance(value, dict):
        children = {key: prune_empty(child) for key, child in value.items()}
        return {key: child for key, child in children.items() if child not in EMPTY_VALUES}
    if isinstance(value, list):
        return [child for child in map(prune_empty, value) if child not in EMPTY_VALUES]
    return value


def format_urn(resource_id: UUID | str) -> str:
    return f"urn:uuid:{resource_id}"


def format_instant(instant: datetime | None, timezone: ZoneInfo) -> str | None:
    return instant.astimezone(timezone).isoformat(timespec="seconds") if instant else None


def encode_base64(text: str) -> str:
    return b64encode(text.encode()).decode()


def build_reference(resource_id: UUID | str, display: str | None = None) -> Element:
    return {"reference": format_urn(resource_id), "display": display}


def build_identifier(record_id: UUID) -> Element:
    return {"system": "urn:ietf:rfc:3986", "value": format_urn(record_id)}


def build_concept(system: str, code: str) -> Element:
    return {"coding": [{"system": system, "code": code}]}


def build_address(address_line: str, city: str, postcode: str) -> Element:
    return {"line": [address_line], "city": city, "postalCode": postcode}


def build_telecom(**values_by_system: str) -> list[Element]:
    return [
        {"system": system, "value": value} for system, value in values_by_system.items() if value
    ]
