"""Web pages for people without the app."""
