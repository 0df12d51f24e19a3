"""PDF and FHIR exports of a visit."""
