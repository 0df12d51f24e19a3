"""Device registrations and push delivery."""
