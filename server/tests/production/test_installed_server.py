"""One module, so that all of its tests share two API processes and a worker."""

import json
import logging
import re
from queue import Queue
from uuid import uuid4

import httpx
import pytest
from socketio import Client

from dev.production.clients import TIMEOUT_SECONDS, Account, wait_until
from dev.production.processes import run_module, run_server
from totealong.core.events import MAX_SOCKET_PAYLOAD_BYTES


class Socket(Client):
    def __init__(self, server, account):
        # The default logger keeps a stream that pytest closes when the first test ends.
        logger = logging.getLogger(__name__)
        logger.addHandler(logging.NullHandler())
        super().__init__(reconnection=False, handle_sigint=False, engineio_logger=logger)
        self.events = Queue()
        self.on("*", lambda name, payload: self.events.put((name, payload)))
        options = {"transports": ["websocket"], "wait_timeout": TIMEOUT_SECONDS}
        self.connect(server.url, auth={"token": account.token}, **options)

    def wait_until_closed(self):
        return wait_until(lambda: not self.connected)


@pytest.fixture
def account(servers, smtp_server):
    """An account that sends its requests to the first process."""
    return Account(servers[0].url, smtp_server)


@pytest.fixture
def socket(servers, account):
    """The account's socket on the second process."""
    socket = Socket(servers[1], account)
    yield socket
    socket.disconnect()


def test_wheel_holds_no_development_code(wheel):
    top_level_names = {name.split("/")[0] for name in wheel.namelist() if ".dist-info" not in name}

    assert top_level_names == {"totealong", "migrations"}


def test_run_goes_from_live_to_paid(account, servers, smtp_server):
    requester = Account(servers[1].url, smtp_server)
    run_id = account.create_run(account.create_circle(requester))
    request = requester.add_items(run_id, item_count=2)
    for item in request["items"]:
        account.send_request("PATCH", f"/items/{item['id']}", checked=True, priceCents=250)
    account.send_request("PATCH", f"/runs/{run_id}", status="done")
    account.send_request("PATCH", f"/requests/{request['id']}", status="delivered")

    receipt = requester.send_request("POST", "/settlements", requestId=request["id"], state="paid")

    assert (receipt["state"], receipt["paidCents"]) == ("paid", 500)


def test_worker_sends_a_push_to_the_relay(account, servers, smtp_server, relay):
    runner = Account(servers[1].url, smtp_server)
    account.send_request("PUT", "/me/device", platform="ios", token="device-token")

    runner.create_run(runner.create_circle(account))

    assert wait_until(relay.list_notifications)[0]["tokens"] == ["device-token"]


def test_photo_is_downloaded_from_another_process(account, servers):
    media_id = str(uuid4())
    account.upload_photo(media_id)

    response = account.http.get(f"{servers[1].url}/media/{media_id}/photo")

    assert (response.status_code, response.headers["Content-Type"]) == (200, "image/jpeg")


@pytest.mark.parametrize(
    ("path", "expected"),
    [
        ("/account-deletion?lang=es", "cuenta"),
        ("/assets/pages.css", "font-family"),
        ("/stores?q=costco", "Costco"),
    ],
    ids=["templates and translations", "assets", "chain catalogue"],
)
def test_bundled_data_is_served(account, path, expected):
    assert expected in account.http.get(path).text


def test_there_is_no_test_login(account):
    assert account.http.post("/dev/sessions", json={"email": account.email}).status_code == 404


def test_event_reaches_a_socket_on_another_process(account, socket):
    profile = account.send_request("PATCH", "/me", displayName="Ana")

    assert socket.events.get(timeout=TIMEOUT_SECONDS) == ("profile:update", profile)


@pytest.mark.parametrize("path", ["/auth/session", "/me"], ids=["sign-out", "account deletion"])
class TestEndedSession:
    def test_token_is_rejected_by_another_process(self, account, servers, path):
        account.send_request("DELETE", path)

        assert account.http.get(f"{servers[1].url}/sync").status_code == 401

    def test_socket_is_closed_by_another_process(self, account, socket, path):
        account.send_request("DELETE", path)

        assert socket.wait_until_closed()


def test_rate_limit_is_shared_between_processes(servers):
    body = {"email": "ana@example.com"}

    with httpx.Client(timeout=TIMEOUT_SECONDS, trust_env=False) as client:
        responses = [client.post(f"{server.url}/auth/codes", json=body) for server in servers * 3]

    assert [response.status_code for response in responses] == [202] * 5 + [429]


def test_oversized_socket_payload_closes_the_socket(socket):
    socket.emit("message", "a" * MAX_SOCKET_PAYLOAD_BYTES)

    assert socket.wait_until_closed()


def test_logs_hold_no_private_data(account, socket, servers, worker):
    circle_id = account.create_entity("/circles", name="Maple Street")
    invite_token = account.send_request("POST", "/invites", circleId=circle_id)["token"]
    account.send_request("PATCH", "/me", address="12 Elm St")
    account.send_request("GET", "/stores?lat=39.7812&lon=-89.6412")
    account.http.get(f"/invite/{invite_token}")
    # gunicorn rejects a lower-case method before the app sees the request.
    invalid_request = account.http.build_request("GET", "/me")
    invalid_request.method = "private-method"
    account.http.send(invalid_request)
    thread = {"threadType": "circle", "threadId": circle_id}
    socket.call("message", {"id": str(uuid4()), "body": "Spare key", **thread})

    log_text = "".join(process.log_path.read_text() for process in [*servers, worker])

    private_values = [account.token, account.code, account.email, invite_token]
    private_values += ["12 Elm St", "39.7812", "private-method", "Spare key"]
    # The lookarounds keep the code from matching digits of a timestamp or a request id.
    pattern = "|".join(rf"(?<![\w.]){re.escape(value)}(?!\w)" for value in private_values)
    assert re.findall(pattern, log_text) == []


def test_log_line_is_json_with_the_request_id(account, servers):
    request_id = account.http.get("/me").headers["X-Request-Id"]

    entries = [json.loads(line) for line in servers[0].log_path.read_text().splitlines()]

    assert (entries[-1]["requestId"], entries[-1]["route"]) == (request_id, "/me")


def test_shutdown_finishes_a_request_in_flight(account, settings, installation):
    with run_server(settings, installation=installation) as server:
        socket = Socket(server, account)
        account.http.get(f"{server.url}/me")

        def send_body_across_shutdown():
            yield b'{"displayName":'
            server.handle.terminate()
            socket.wait_until_closed()
            yield b'"Ana"}'

        response = account.http.patch(
            f"{server.url}/me",
            content=send_body_across_shutdown(),
            headers={"Content-Type": "application/json"},
        )

    assert response.json()["displayName"] == "Ana"


def test_weak_setting_stops_gunicorn_with_its_name(settings, installation):
    weak_settings = settings.model_copy(update={"secret_key": "changeme"})
    arguments = ["gunicorn", "--config=python:totealong.gunicorn_config", "--bind=127.0.0.1:0"]

    with run_module(weak_settings, installation, arguments) as process:
        process.handle.wait(TIMEOUT_SECONDS)

        assert "SECRET_KEY" in process.log_path.read_text()
