"""Demo data: two clinics whose recent history is replayed through the real operations."""

from dev.demo.seed import seed_demo_data

__all__ = ["seed_demo_data"]
