"""Injects faults into a production deployment on loopback. See docs/deployment.md."""
