"""Appointments, their status transitions and reminders."""
