"""Totealong server."""
