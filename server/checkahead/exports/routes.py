from datetime import datetime
from uuid import UUID

from flask import Response

from checkahead.accounts.actor import Access, Actor
from checkahead.exports.operations import ExportFile, export_fhir, export_pdf
from checkahead.web.routing import ApiBlueprint

PDF_MEDIA_TYPE = "application/pdf"
FHIR_MEDIA_TYPE = "application/fhir+json"

blueprint = ApiBlueprint("exports")


def build_attachment_response(file: ExportFile, media_type: str) -> Response:
    response = Response(file.content, mimetype=media_type)
    response.headers.set("Content-Disposition", "attachment", filename=file.name)
    return response


@blueprint.operation(
    "GET", "/appointments/<uuid:appointment_id>/pdf", Access.PATIENT, produces=PDF_MEDIA_TYPE
)
def download_own_visit_pdf(actor: Actor, appointment_id: UUID, now: datetime) -> Response:
    """Download the patient's own visit and signed pre check-in as a PDF."""
    return build_attachment_response(export_pdf(actor, appointment_id, now), PDF_MEDIA_TYPE)


@blueprint.operation(
    "GET", "/staff/appointments/<uuid:appointment_id>/pdf", Access.STAFF, produces=PDF_MEDIA_TYPE
)
def download_visit_pdf(actor: Actor, appointment_id: UUID, now: datetime) -> Response:
    """Download a visit and its signed pre check-in as a PDF."""
    return build_attachment_response(export_pdf(actor, appointment_id, now), PDF_MEDIA_TYPE)


@blueprint.operation(
    "GET", "/staff/appointments/<uuid:appointment_id>/fhir", Access.STAFF, produces=FHIR_MEDIA_TYPE
)
def download_visit_bundle(actor: Actor, appointment_id: UUID, now: datetime) -> Response:
    """Download a visit and its signed pre check-in as a FHIR R4 Bundle."""
    return build_attachment_response(export_fhir(actor, appointment_id, now), FHIR_MEDIA_TYPE)
