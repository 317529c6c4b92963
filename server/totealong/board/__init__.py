"""The pins on a circle's board."""
