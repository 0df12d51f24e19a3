"""Messages from a clinic to its patients."""
