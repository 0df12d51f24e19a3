"""Providers, weekly hours, time off and bookable slots."""
