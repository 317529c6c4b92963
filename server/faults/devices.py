"""Clients that follow the app's sync protocol, except for its sync every 30 seconds."""

import random
import time
from collections import Counter
from contextlib import suppress
from dataclasses import dataclass
from itertools import count, cycle
from threading import Event, Lock, Thread
from typing import Any
from uuid import uuid4

import httpx
import socketio
from socketio.exceptions import SocketIOError

from dev.production.clients import Account, wait_until
from faults.deployment import Deployment

# More than one fault's writes, so that no later event makes up for a missed one.
ITEM_COUNT = 150
WRITE_INTERVAL_SECONDS = 0.2
MESSAGE_INTERVAL_SECONDS = 1
RETRY_INTERVAL_SECONDS = 0.5
ACKNOWLEDGEMENT_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class ItemWrite:
    start_time: float
    end_time: float


class RequesterDevice:
    """Sends chat messages, and caches the versions of its items from events and syncs."""

    def __init__(self, deployment: Deployment, server_index: int) -> None:
        self.account = Account(deployment.servers[1].url, deployment.smtp_server)
        self.item_versions: dict[str, int] = {}
        self.acknowledged_bodies: list[str] = []
        self._deployment = deployment
        self._server_indexes = cycle([server_index, 1 - server_index])
        self._cache_lock = Lock()
        self._socket = socketio.Client(handle_sigint=False)

    def start_socket(self) -> None:
        Thread(target=self._keep_connected, daemon=True).start()
        wait_until(lambda: self.item_versions)

    def _keep_connected(self) -> None:
        """Like the app, reconnect only once the transport has closed."""
        for server_index in self._server_indexes:
            self._socket = socket = socketio.Client(reconnection=False, handle_sigint=False)
            socket.on("connect", lambda: wait_until(self._sync_items))
            socket.on("item:update", self._cache_item)
            url = self._deployment.servers[server_index].url
            with suppress(SocketIOError):
                auth = {"token": self.account.token}
                socket.connect(url, auth=auth, transports=["websocket"], wait=False)
            while socket.eio.state == "connected":
                time.sleep(RETRY_INTERVAL_SECONDS)
            time.sleep(RETRY_INTERVAL_SECONDS)

    def _cache_item(self, item: dict[str, Any]) -> None:
        with self._cache_lock:
            cached_version = self.item_versions.get(item["id"], 0)
            self.item_versions[item["id"]] = max(cached_version, item["version"])

    def _sync_items(self) -> bool:
        response = self.account.http.get("/sync")
        for item in response.json().get("items", []):
            self._cache_item(item)
        return response.is_success

    def send_messages(self, run_id: str, stop: Event) -> None:
        while not stop.wait(MESSAGE_INTERVAL_SECONDS):
            body = str(uuid4())
            self._send_message({"id": body, "threadType": "run", "threadId": run_id, "body": body})
            self.acknowledged_bodies.append(body)

    def _send_message(self, message: dict[str, str]) -> None:
        def attempt_message() -> bool:
            try:
                reply = self._socket.call(
                    "message", message, timeout=ACKNOWLEDGEMENT_TIMEOUT_SECONDS
                )
            except SocketIOError:
                return False
            return reply["status"] == 200

        wait_until(attempt_message, RETRY_INTERVAL_SECONDS)


class RunnerDevice:
    """Checks and unchecks the requester's items. Each write raises its item's version by one."""

    def __init__(self, deployment: Deployment, requester: RequesterDevice) -> None:
        self.account = Account(deployment.servers[1].url, deployment.smtp_server)
        self.requester = requester
        self.run_id = self.account.create_run(self.account.create_circle(requester.account))
        items = requester.account.add_items(self.run_id, ITEM_COUNT)["items"]
        self.expected_versions = Counter({item["id"]: item["version"] for item in items})
        self._deployment = deployment
        self._pending_writes = zip(count(), cycle(list(self.expected_versions)))

    def write_items(self, stop: Event) -> list[ItemWrite]:
        writes = []
        while not stop.wait(WRITE_INTERVAL_SECONDS):
            write_index, item_id = next(self._pending_writes)
            start_time = time.monotonic()
            self._send_write(item_id, checked=write_index // ITEM_COUNT % 2 == 0)
            writes.append(ItemWrite(start_time, time.monotonic()))
            self.expected_versions[item_id] += 1
        return writes

    def _send_write(self, item_id: str, checked: bool) -> None:
        headers = {"Idempotency-Key": str(uuid4())}

        def attempt_write() -> bool:
            url = f"{random.choice(self._deployment.servers).url}/items/{item_id}"
            try:
                response = self.account.http.patch(url, json={"checked": checked}, headers=headers)
            except httpx.TransportError:
                return False
            return response.is_success

        wait_until(attempt_write, RETRY_INTERVAL_SECONDS)
