"""One module for each production process."""
