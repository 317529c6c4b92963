"""Runs the production entry points on loopback, for tests, benchmarks and the fault command."""
