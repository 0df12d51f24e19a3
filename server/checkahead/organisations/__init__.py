"""Organisations, their locations and invite codes."""
