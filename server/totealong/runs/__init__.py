"""Store runs."""
