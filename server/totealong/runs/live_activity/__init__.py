"""Lock Screen updates for a run."""
