"""One person's list on a run."""
