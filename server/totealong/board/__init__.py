"""Needs pinned to a circle's board."""
