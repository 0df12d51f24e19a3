from checkahead.exports.fhir.datatypes import Element, format_instant, format_urn, prune_empty
from checkahead.exports.fhir.submission import SubmissionMapper
from checkahead.exports.fhir.visit import (
    build_appointment,
    build_clinic_resources,
    build_coverages,
    build_patient,
)
from checkahead.exports.queries import VisitExport


def build_bundle(visit: VisitExport) -> Element:
    signed_resources: list[Element] = []
    related_resources: list[Element] = []
    if visit.submission:
        mapper = SubmissionMapper(visit, visit.submission)
        signed_resources = mapper.build_signed_resources()
        related_resources = mapper.build_related_resources(signed_resources)
    coverages = build_coverages(visit)
    resources = [
        build_patient(visit),
        *coverages,
        build_appointment(visit, [*coverages, *signed_resources]),
        *signed_resources,
        *related_resources,
        *build_clinic_resources(visit),
    ]
    return {
        "resourceType": "Bundle",
        "type": "collection",
        "timestamp": format_instant(visit.exported_at, visit.timezone),
        "entry": [
            {"fullUrl": format_urn(resource["id"]), "resource": prune_empty(resource)}
            for resource in resources
        ],
    }
