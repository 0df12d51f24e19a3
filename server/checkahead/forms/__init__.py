"""Versioned consent forms and questionnaires."""
