"""An SMTP server, an S3 server and a push relay on loopback."""

import logging
import socket
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from email import message_from_bytes, policy
from email.message import EmailMessage
from typing import Any

import httpx
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import Envelope
from moto.server import ThreadedMotoServer
from pytest_httpserver import HTTPServer

from dev.production.processes import HOST, STARTUP_TIMEOUT_SECONDS

# The S3 server and the relay would print a line for each request.
logging.getLogger("werkzeug").setLevel(logging.ERROR)


@dataclass
class SmtpServer:
    port: int
    messages: list[EmailMessage] = field(default_factory=list)
    data_reply: str = "250 OK"

    @property
    def url(self) -> str:
        return f"smtp://{HOST}:{self.port}"

    async def handle_DATA(self, _server: object, _session: object, envelope: Envelope) -> str:  # noqa: N802
        content = envelope.original_content or b""
        self.messages.append(message_from_bytes(content, policy=policy.default))
        return self.data_reply

    def list_subjects(self, recipient: str) -> list[str]:
        return [message["Subject"] for message in self.messages if message["To"] == recipient]


@dataclass
class PushRelay:
    """A stand-in for gorush that accepts every notification."""

    server: HTTPServer

    @property
    def url(self) -> str:
        return f"http://{HOST}:{self.server.port}"

    def list_notifications(self) -> list[dict[str, Any]]:
        bodies = [request.get_json() for request, _response in self.server.log]
        return [notification for body in bodies for notification in body["notifications"]]


@contextmanager
def run_smtp_server() -> Iterator[SmtpServer]:
    with socket.create_server((HOST, 0)) as listener:
        server = SmtpServer(listener.getsockname()[1])
    controller = Controller(server, HOST, server.port, ready_timeout=STARTUP_TIMEOUT_SECONDS)
    controller.start()
    try:
        yield server
    finally:
        controller.stop()


@contextmanager
def run_s3_server(bucket: str) -> Iterator[str]:
    """Yield the URL of a server that has the empty, private `bucket` and accepts any key."""
    server = ThreadedMotoServer(HOST, port=0, verbose=False)
    server.start()
    url = f"http://{HOST}:{server.get_host_and_port()[1]}"
    with httpx.Client(base_url=url, timeout=STARTUP_TIMEOUT_SECONDS, trust_env=False) as client:
        try:
            client.put(f"/{bucket}").raise_for_status()
            yield url
        finally:
            client.post("/moto-api/reset")
            server.stop()


@contextmanager
def run_push_relay() -> Iterator[PushRelay]:
    with HTTPServer(HOST, threaded=True) as server:
        server.expect_request("/api/push").respond_with_json({"logs": []})
        yield PushRelay(server)
