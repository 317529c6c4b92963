"""Carries Socket.IO events between processes over Redis."""

import logging
import time
from collections.abc import Iterator
from threading import Event
from typing import Any

from pydantic_core import from_json, to_json
from redis import Redis, RedisError
from socketio import PubSubManager

from totealong.core.dispatcher import BackgroundDispatcher

POLL_INTERVAL_SECONDS = 1
RECONNECT_MESSAGE = b"reconnect"

logger = logging.getLogger(__name__)


class RedisEventBus(PubSubManager):  # type: ignore[misc]
    """Unlike `socketio.RedisManager`, publishes in the background and handles message loss.

    After a loss, every process closes its sockets. Each app then reconnects, which checks its
    session again, and syncs, which fetches the changes that it missed.
    """

    def __init__(self, redis_url: str, channel: str) -> None:
        super().__init__(channel=channel)
        self._redis = Redis.from_url(redis_url, health_check_interval=10)
        self._message_loss = Event()
        self._dispatcher = BackgroundDispatcher(self._publish_batch, on_drop=self._message_loss.set)

    def _publish(self, data: dict[str, Any]) -> None:
        self._dispatcher.submit_message(data)

    def _publish_batch(self, batch: list[dict[str, Any]]) -> None:
        self._redis.publish(self.channel, to_json(batch))
        self._announce_message_loss()

    def _announce_message_loss(self) -> None:
        if self._message_loss.is_set():
            self._message_loss.clear()
            self._redis.publish(self.channel, RECONNECT_MESSAGE)

    def _listen(self) -> Iterator[dict[str, Any]]:
        while True:
            try:
                yield from self._receive_messages()
            except RedisError as error:
                logger.warning("Redis subscription failed with %s", type(error).__name__)
                self._message_loss.set()
                time.sleep(POLL_INTERVAL_SECONDS)

    def _receive_messages(self) -> Iterator[dict[str, Any]]:
        with self._redis.pubsub(ignore_subscribe_messages=True) as subscription:
            subscription.subscribe(self.channel)
            while True:
                message = subscription.get_message(timeout=POLL_INTERVAL_SECONDS)
                self._announce_message_loss()
                if message and message["data"] == RECONNECT_MESSAGE:
                    self.close_local_sockets()
                elif message:
                    yield from from_json(message["data"])

    def close_local_sockets(self) -> None:
        for connection_id in list(self.server.eio.sockets):
            self.server.start_background_task(self.server.eio.disconnect, connection_id)
