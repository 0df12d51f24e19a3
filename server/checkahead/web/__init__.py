"""HTTP infrastructure that every feature package uses."""
