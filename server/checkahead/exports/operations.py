import json
import pickle
from dataclasses import dataclass
from datetime import datetime
from io import BytesIO
from uuid import UUID

from werkzeug.utils import secure_filename

from checkahead.accounts.actor import Actor
from checkahead.accounts.queries import lock_user
from checkahead.appointments.lifecycle import record_appointment_audit_event
from checkahead.appointments.queries import load_appointment
from checkahead.audit.models import AuditAction
from checkahead.child_process.parent import ChildProcess
from checkahead.database import rollback_transaction
from checkahead.exports.fhir.bundle import build_bundle
from checkahead.exports.pdf.visit_document import build_visit_document
from checkahead.exports.queries import VisitExport, load_card_photos, load_visit_export

pdf_renderer = ChildProcess("checkahead.exports.pdf.document:render_pdf")


@dataclass(frozen=True)
class ExportFile:
    name: str
    content: bytes


def export_pdf(actor: Actor, appointment_id: UUID, now: datetime) -> ExportFile:
    """Call it before the request writes anything.

    Each rollback returns the connection to the pool, so a request holds none while it waits. It
    loads the visit only when the renderer is free, so a queue of requests holds no documents.
    """
    rollback_transaction()
    with pdf_renderer.lock:
        # A concurrent card upload would otherwise delete a photo that the loaded profile names.
        lock_user(load_appointment(actor, appointment_id).patient_id)
        visit = load_visit_export(actor, appointment_id, now)
        document = build_visit_document(visit, load_card_photos(visit))
        rollback_transaction()
        content = pdf_renderer.run_job(BytesIO(pickle.dumps(document)))
    record_export(actor, visit, now)
    return ExportFile(build_file_name(visit, "pdf"), content)


def export_fhir(actor: Actor, appointment_id: UUID, now: datetime) -> ExportFile:
    visit = load_visit_export(actor, appointment_id, now)
    content = json.dumps(build_bundle(visit), ensure_ascii=False, indent=2).encode()
    record_export(actor, visit, now)
    return ExportFile(build_file_name(visit, "json"), content)


def record_export(actor: Actor, visit: VisitExport, now: datetime) -> None:
    patient_id, appointment_id = visit.appointment.patient_id, visit.appointment.id
    record_appointment_audit_event(actor, patient_id, appointment_id, AuditAction.EXPORTED, now)


def build_file_name(visit: VisitExport, extension: str) -> str:
    """Return an ASCII name such as "visit-2027-01-11-quinlan.pdf"."""
    starts_at = visit.appointment.scheduled_at or visit.appointment.preferred_slots[0]
    last_name = secure_filename(visit.profile.last_name).lower()
    stem = f"visit-{starts_at.astimezone(visit.timezone).date()}-{last_name}".rstrip("-")
    return f"{stem}.{extension}"
