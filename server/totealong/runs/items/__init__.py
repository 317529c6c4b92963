"""The items of a request."""
