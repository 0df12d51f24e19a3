"""Conversion of a FHIR R4 Questionnaire to questions. docs/fhir-import.md has the rules."""
