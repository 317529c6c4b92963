"""Two API processes on loopback that share the test database and Redis keys."""

import os
import socket
import subprocess
import sys
from contextlib import contextmanager
from threading import Event

import httpx
import pytest
from socketio import Client

TIMEOUT_SECONDS = 60


@contextmanager
def start_api_process(settings):
    """Yield an HTTP client. Its requests wait in the listen backlog until the process is ready."""
    environment = os.environ | {
        "DATABASE_URL": settings.database_url,
        "REDIS_KEY_PREFIX": settings.redis_key_prefix,
    }
    with socket.create_server(("127.0.0.1", 0)) as listener:
        options = [f"--bind=fd://{listener.fileno()}", "--worker-class=gevent", "--log-level=error"]
        command = [sys.executable, "-m", "gunicorn", *options, "dev.app:create_app()"]
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        process = subprocess.Popen(command, env=environment, pass_fds=[listener.fileno()])
    with process, httpx.Client(base_url=url, timeout=TIMEOUT_SECONDS, trust_env=False) as client:
        try:
            yield client
        finally:
            process.terminate()


@pytest.fixture(scope="module")
def api_clients(app):
    settings = app.extensions["settings"]
    with start_api_process(settings) as first, start_api_process(settings) as second:
        first.get("/health").raise_for_status()
        yield first, second


def test_sign_out_closes_socket_held_by_another_process(api_clients, owner_client):
    first, second = api_clients
    disconnected = Event()
    client = Client(reconnection=False, handle_sigint=False)
    client.on("disconnect", lambda _reason: disconnected.set())
    client.connect(
        str(first.base_url),
        auth={"token": owner_client.token},
        transports=["websocket"],
        wait_timeout=TIMEOUT_SECONDS,
    )

    second.delete("/auth/session", headers={"Authorization": f"Bearer {owner_client.token}"})

    assert disconnected.wait(TIMEOUT_SECONDS)


def test_code_rate_limit_is_shared_between_processes(api_clients):
    body = {"email": "ana@example.com"}

    responses = [client.post("/auth/codes", json=body) for client in api_clients * 3]

    assert [response.status_code for response in responses] == [202] * 5 + [429]
