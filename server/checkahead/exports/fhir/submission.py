"""The resources of a signed pre check-in. Their IDs are the same in every export of it."""

from dataclasses import dataclass
from uuid import UUID, uuid5

from checkahead.checkin.models import Decision
from checkahead.checkin.schemas import SubmissionRecord, SubmittedConsent, SubmittedQuestionnaire
from checkahead.exports.fhir.datatypes import (
    TERMINOLOGY_URL,
    Element,
    build_concept,
    build_reference,
    encode_base64,
    format_instant,
    format_urn,
)
from checkahead.exports.fhir.questionnaires import build_questionnaire, build_response_items
from checkahead.exports.fhir.visit import build_clinic_reference, build_patient_reference
from checkahead.exports.queries import VisitExport
from checkahead.exports.signature import render_signature_svg

PATIENT_CONSENT_CATEGORY = build_concept("http://loinc.org", "59284-0")
# R4 requires a scope, and a form does not say whether it is for treatment, privacy or research.
UNKNOWN_SCOPE = build_concept(f"{TERMINOLOGY_URL}/v3-NullFlavor", "UNK")
CONSENT_SIGNATURE_TYPE = {"system": "urn:iso-astm:E1762-95:2013", "code": "1.2.840.10065.1.12.1.7"}


@dataclass(frozen=True)
class SubmissionMapper:
    visit: VisitExport
    submission: SubmissionRecord

    @property
    def signed_at(self) -> str | None:
        return format_instant(self.submission.signature.signed_at, self.visit.timezone)

    @property
    def is_signed_by_patient(self) -> bool:
        signature = self.submission.signature
        return (
            not signature.signer_relationship and signature.signer_name == self.visit.patient_name
        )

    def derive_id(self, resource_type: str, form_id: UUID | None = None) -> UUID:
        return uuid5(self.submission.id, f"{resource_type}/{form_id}")

    def build_signer_reference(self) -> Element:
        if self.is_signed_by_patient:
            return build_patient_reference(self.visit)
        signer_name = self.submission.signature.signer_name
        return build_reference(self.derive_id("RelatedPerson"), signer_name)

    def build_signed_resources(self) -> list[Element]:
        return [
            *map(self.build_response, self.submission.questionnaires),
            *map(self.build_consent, self.submission.consents),
        ]

    def build_related_resources(self, signed_resources: list[Element]) -> list[Element]:
        """Return the questionnaires, the signer and the signature of `signed_resources`."""
        questionnaires = [
            build_questionnaire(self.derive_id("Questionnaire", questionnaire.id), questionnaire)
            for questionnaire in self.submission.questionnaires
        ]
        signers = [] if self.is_signed_by_patient else [self.build_related_person()]
        return [*questionnaires, *signers, self.build_provenance(signed_resources)]

    def build_response(self, questionnaire: SubmittedQuestionnaire) -> Element:
        return {
            "resourceType": "QuestionnaireResponse",
            "id": str(self.derive_id("QuestionnaireResponse", questionnaire.id)),
            "questionnaire": format_urn(self.derive_id("Questionnaire", questionnaire.id)),
            "status": "completed",
            "subject": build_patient_reference(self.visit),
            "authored": self.signed_at,
            "source": self.build_signer_reference(),
            "item": build_response_items(questionnaire),
        }

    def build_consent(self, consent: SubmittedConsent) -> Element:
        return {
            "resourceType": "Consent",
            "id": str(self.derive_id("Consent", consent.form_id)),
            "status": "active" if consent.decision is Decision.ACCEPTED else "rejected",
            "scope": UNKNOWN_SCOPE | {"text": consent.title},
            "category": [PATIENT_CONSENT_CATEGORY],
            "patient": build_patient_reference(self.visit),
            "dateTime": format_instant(consent.decided_at, self.visit.timezone),
            "performer": [self.build_signer_reference()],
            "organization": [build_clinic_reference(self.visit)],
            "sourceAttachment": {
                "contentType": "text/plain; charset=utf-8",
                "data": encode_base64(consent.body),
                "title": consent.title,
            },
            "policyRule": {"text": f"{consent.title}, version {consent.form_version}"},
        }

    def build_related_person(self) -> Element:
        signature = self.submission.signature
        return {
            "resourceType": "RelatedPerson",
            "id": str(self.derive_id("RelatedPerson")),
            "patient": build_patient_reference(self.visit),
            "relationship": [{"text": signature.signer_relationship}],
            "name": [{"text": signature.signer_name}],
        }

    def build_provenance(self, signed_resources: list[Element]) -> Element:
        signer = self.build_signer_reference()
        return {
            "resourceType": "Provenance",
            "id": str(self.derive_id("Provenance")),
            "target": [
                build_patient_reference(self.visit),
                *(build_reference(resource["id"]) for resource in signed_resources),
            ],
            "recorded": self.signed_at,
            "agent": [{"who": signer}],
            "signature": [
                {
                    "type": [CONSENT_SIGNATURE_TYPE],
                    "when": self.signed_at,
                    "who": signer,
                    "sigFormat": "image/svg+xml",
                    "data": encode_base64(render_signature_svg(self.submission.signature.svg_path)),
                }
            ],
        }
