"""The CheckAhead server."""
