"""Imports branches from USDA, All The Places and OpenStreetMap files."""
