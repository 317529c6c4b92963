"""Keeps Redis off the request path, so that a slow or absent Redis never delays a write."""

import logging
import time
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor

MAX_WAIT_SECONDS = 10

logger = logging.getLogger(__name__)


class BackgroundDispatcher:
    """Runs callbacks in order on one thread. One that fails or waits too long is dropped."""

    def __init__(self, on_drop: Callable[[], object] = lambda: None) -> None:
        self._executor = ThreadPoolExecutor(max_workers=1)
        self._on_drop = on_drop

    def submit_callback(self, callback: Callable[[], object]) -> None:
        self._executor.submit(self._run_callback, callback, time.monotonic() + MAX_WAIT_SECONDS)

    def _run_callback(self, callback: Callable[[], object], deadline: float) -> None:
        if time.monotonic() > deadline:
            self._on_drop()
            return
        try:
            callback()
        except Exception as error:
            logger.warning("background dispatch failed with %s", type(error).__name__)
            self._on_drop()
