"""Builders of small FHIR Questionnaires."""

import json

from checkahead.forms.fhir_import.converter import import_questionnaire

SYSTEM = "https://forms.example/frequency"
NEVER = {"code": "never", "display": "Never"}
OFTEN = {"code": "often", "display": "Often"}
CODED_OPTIONS = [{"valueCoding": {"system": SYSTEM, **concept}} for concept in (NEVER, OFTEN)]


def build_item(link_id, item_type="string", **elements):
    return {"linkId": link_id, "type": item_type, "text": f"Item {link_id}", **elements}


def build_extension(name, **value):
    return {"url": f"http://hl7.org/fhir/StructureDefinition/{name}", **value}


def build_fhir_questionnaire(*items, **elements):
    return {"resourceType": "Questionnaire", "title": "Sleep", "item": list(items), **elements}


def wrap_in_bundle(*resources):
    return {"resourceType": "Bundle", "entry": [{"resource": resource} for resource in resources]}


def import_resource(resource):
    return import_questionnaire(json.dumps(resource).encode())


def import_items(*items, **elements):
    return import_resource(build_fhir_questionnaire(*items, **elements))


def list_link_ids(entries):
    return [entry.link_id for entry in entries]
