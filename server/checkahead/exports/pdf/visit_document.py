from checkahead.exports.pdf.content import Document, PageText
from checkahead.exports.pdf.submission_sections import build_submission_sections
from checkahead.exports.pdf.visit_sections import (
    build_insurance_section,
    build_patient_section,
    build_title_section,
    build_visit_section,
    format_timestamp,
    get_document_title,
)
from checkahead.exports.queries import VisitExport
from checkahead.formatting import format_date


def build_visit_document(visit: VisitExport, card_photos: dict[str, bytes]) -> Document:
    blocks = [
        *build_visit_section(visit),
        *build_patient_section(visit),
        *build_insurance_section(visit, card_photos),
    ]
    if visit.submission:
        blocks += build_submission_sections(visit.submission, visit.timezone)
    page_text = PageText(
        clinic_name=visit.clinic_name,
        clinic_caption="Confidential patient information",
        patient_name=visit.patient_name,
        patient_caption=f"Born {format_date(visit.profile.dob)}",
        footer=f"Exported from CheckAhead on {format_timestamp(visit.exported_at, visit.timezone)}",
    )
    return Document(get_document_title(visit), page_text, build_title_section(visit), blocks)
