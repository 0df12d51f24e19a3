"""The append-only log of access to patient records."""
