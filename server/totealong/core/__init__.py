"""Infrastructure that every subject package uses."""
