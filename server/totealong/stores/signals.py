"""Signals for packages that `stores` may not import. Each is sent with a user-created Store."""

from blinker import Signal

store_renamed = Signal()

# Receivers must clear their references to the store.
store_deleting = Signal()
