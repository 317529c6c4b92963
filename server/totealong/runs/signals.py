"""Signals for the subpackages. Each is sent inside the transaction, with the run's row locked."""

from blinker import Signal

# Sent with the Run, after its changes are flushed.
run_started = Signal()
run_done = Signal()
run_cancelled = Signal()
run_tax_changed = Signal()

# Sent with the Request just before its delivery is written, so a receiver may set `on_me`.
request_delivered = Signal()

# Sent with the Run and `actor_id` when an item other than a surprise is added, edited or removed.
run_items_changed = Signal()
