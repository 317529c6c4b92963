"""Signals for packages that `users` may not import."""

from blinker import Signal

# Sent with the User, inside the transaction that changed the profile.
profile_updated = Signal()

# Sent with the locked User, whose `phone_hash` is flushed. `tour_done` is False during sign-up.
phone_verified = Signal()
