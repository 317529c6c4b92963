"""Circle, run and direct messages."""
