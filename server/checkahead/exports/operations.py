import json
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from gevent.lock import BoundedSemaphore
from werkzeug.utils import secure_filename

from checkahead.accounts.actor import Actor
from checkahead.appointments.lifecycle import record_appointment_audit_event
from checkahead.audit.models import AuditAction
from checkahead.exports.fhir.bundle import build_bundle
from checkahead.exports.queries import VisitExport, load_card_photos, load_visit_export
from checkahead.threadpool import run_in_thread_pool

# `render_pdf` changes reportlab's global font registry, so a process renders one PDF at a time.
render_semaphore = BoundedSemaphore(1)


@dataclass(frozen=True)
class ExportFile:
    name: str
    content: bytes


def export_pdf(actor: Actor, appointment_id: UUID, now: datetime) -> ExportFile:
    # Imported here, so that a process that renders no PDF does not load reportlab and HarfBuzz.
    from checkahead.exports.pdf.document import render_pdf

    visit = start_export(actor, appointment_id, now)
    card_photos = load_card_photos(visit)
    with render_semaphore:
        content = run_in_thread_pool(lambda: render_pdf(visit, card_photos))
    return ExportFile(build_file_name(visit, "pdf"), content)


def export_fhir(actor: Actor, appointment_id: UUID, now: datetime) -> ExportFile:
    visit = start_export(actor, appointment_id, now)
    content = json.dumps(build_bundle(visit), ensure_ascii=False, indent=2).encode()
    return ExportFile(build_file_name(visit, "json"), content)


def start_export(actor: Actor, appointment_id: UUID, now: datetime) -> VisitExport:
    """Load the visit and write the audit event of its export."""
    visit = load_visit_export(actor, appointment_id, now)
    patient_id = visit.appointment.patient_id
    record_appointment_audit_event(actor, patient_id, appointment_id, AuditAction.EXPORTED, now)
    return visit


def build_file_name(visit: VisitExport, extension: str) -> str:
    """Return an ASCII name such as "visit-2027-01-11-quinlan.pdf"."""
    starts_at = visit.appointment.scheduled_at or visit.appointment.preferred_slots[0]
    last_name = secure_filename(visit.profile.last_name).lower()
    stem = f"visit-{starts_at.astimezone(visit.timezone).date()}-{last_name}".rstrip("-")
    return f"{stem}.{extension}"
