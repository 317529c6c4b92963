import dataclasses
import json

import pytest
from pytest_httpserver import HTTPServer
from werkzeug import Response

from totealong.notifications.relay_gateway import RelayPushGateway


class LoopbackRelay:
    """Answers `POST /api/push` as gorush does in sync mode, and records the messages."""

    def __init__(self):
        self.messages = []
        self.error_by_token = {}
        self.fixed_response = None
        self.server = HTTPServer(host="127.0.0.1")
        self.server.expect_request("/api/push", method="POST").respond_with_handler(
            self.handle_push
        )

    def handle_push(self, request):
        messages = request.json["notifications"]
        self.messages += messages
        logs = [
            {"notif_id": message.get("notif_id"), "type": "failed-push", "error": error}
            for message in messages
            if (error := self.error_by_token.get(message["tokens"][0]))
        ]
        reply = {"success": "ok", "counts": len(messages), "logs": logs}
        return self.fixed_response or Response(json.dumps(reply), mimetype="application/json")

    def list_tokens(self):
        return [message["tokens"][0] for message in self.messages]


@pytest.fixture
def relay(app, gateways):
    """Replace the fake push gateway with the real one, pointed at a LoopbackRelay."""
    relay = LoopbackRelay()
    with relay.server:
        relay.gateway = RelayPushGateway(relay.server.url_for("/"), "com.totealong.app")
        app.extensions["gateways"] = dataclasses.replace(gateways, push=relay.gateway)
        yield relay
