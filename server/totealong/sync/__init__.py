"""`GET /sync`: the caller's whole working set in one response."""
