"""The FHIR R4 Bundle of a visit."""
