"""Development tooling. The production server does not import it."""
