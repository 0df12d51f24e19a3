from io import BytesIO

from fhir.resources.R4B.bundle import Bundle
from pypdf import PdfReader


class ExportClient:
    """Downloads and parses the exports of the visit at `visit_path`."""

    def __init__(self, client, visit_path):
        self.client = client
        self.visit_path = visit_path

    def download_file(self, file_format):
        return self.client.get(f"{self.visit_path}/{file_format}")

    def get_pdf_pages(self):
        return PdfReader(BytesIO(self.download_file("pdf").data), strict=True).pages

    def get_pdf_text(self):
        """Return the text of all pages, with each run of white space reduced to one space."""
        return " ".join(" ".join(page.extract_text() for page in self.get_pdf_pages()).split())

    def get_bundle(self):
        """Raise ValidationError unless the FHIR model library accepts the Bundle."""
        response = self.download_file("fhir")
        Bundle.model_validate_json(response.data)
        return response.json

    def list_resources(self, resource_type):
        resources = [entry["resource"] for entry in self.get_bundle()["entry"]]
        return [resource for resource in resources if resource["resourceType"] == resource_type]
