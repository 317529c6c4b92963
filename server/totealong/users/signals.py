"""Signals for packages that `users` may not import."""

from blinker import Signal

# Sent with the User, inside the transaction that changed the profile.
profile_updated = Signal()
