"""Keeps Redis off the request path, so that a slow or absent Redis never delays a write."""

import logging
import time
from collections import deque
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import Generic, TypeVar

MAX_WAIT_SECONDS = 10

Message = TypeVar("Message")

logger = logging.getLogger(__name__)


class BackgroundDispatcher(Generic[Message]):
    """Sends messages in order on one thread. Those that fail or wait too long are dropped.

    All waiting messages go in one batch: with a round trip for each, the thread would fall behind
    a busy process.
    """

    def __init__(
        self,
        send_batch: Callable[[list[Message]], object],
        on_drop: Callable[[], object] = lambda: None,
        min_interval_seconds: float = 0,
    ) -> None:
        self._executor = ThreadPoolExecutor(max_workers=1)
        self._queue: deque[tuple[Message, float]] = deque()
        self._is_drain_pending = False
        self._send_batch = send_batch
        self._on_drop = on_drop
        self._min_interval_seconds = min_interval_seconds

    def submit_message(self, message: Message) -> None:
        self._queue.append((message, time.monotonic() + MAX_WAIT_SECONDS))
        if not self._is_drain_pending:
            self._is_drain_pending = True
            self._executor.submit(self._drain_queue)

    def _drain_queue(self) -> None:
        # Cleared before the queue is read, so that a later message schedules another drain.
        self._is_drain_pending = False
        entries = [self._queue.popleft() for _ in range(len(self._queue))]
        batch = [message for message, deadline in entries if time.monotonic() <= deadline]
        if len(batch) < len(entries):
            self._on_drop()
        if not batch:
            return
        try:
            self._send_batch(batch)
        except Exception as error:
            logger.warning("background dispatch failed with %s", type(error).__name__)
            self._on_drop()
        time.sleep(self._min_interval_seconds)
