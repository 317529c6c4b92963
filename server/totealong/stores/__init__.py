"""The chain catalogue and store branches."""
