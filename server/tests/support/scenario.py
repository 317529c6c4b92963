"""One circle with a user in every role and an entity of every kind, created through the API."""

from datetime import timedelta
from uuid import uuid4

from flask import current_app

from tests.support.chat import ChatClient
from tests.support.clients import create_client
from tests.support.factories import UserFactory, create_circle
from tests.support.media import upload_media
from totealong.core.clock import get_current_time

# `friend` shares another circle with `runner` and `requester`, who have both blocked `blocked`.
USER_ROLES = ["stranger", "friend", "removed", "blocked", "member", "requester", "runner", "owner"]
ROLES = ["signed_out", *USER_ROLES]


class Scenario:
    """`clients` has an HTTP client for each role, and `ids` the id of each user and entity."""

    def __init__(self):
        self._users = {
            role: UserFactory(email=f"{role}@example.com", address=f"address of {role}")
            for role in USER_ROLES
        }
        self.ids = {role: str(user.id) for role, user in self._users.items()}
        self.clients = {role: create_client(user) for role, user in self._users.items()}
        self.clients["signed_out"] = current_app.test_client()
        self._create_circles()
        self._create_private_runs()
        self._create_receipt()
        self._create_live_run()
        self._create_lists()
        self._create_messages()

    def _send_request(self, role, method, path, **body):
        response = self.clients[role].open(path.format(**self.ids), method=method, json=body)
        assert response.status_code < 300, response.text
        return response.json if response.data else None

    def _create_id(self, name):
        return self.ids.setdefault(name, str(uuid4()))

    def _create_entity(self, name, role, path, **body):
        self._send_request(role, "POST", path, id=self._create_id(name), **body)

    def _create_circle(self, name, *roles):
        users = [self._users[role] for role in roles]
        self.ids[name] = str(create_circle(*users, name=f"name of {name}").id)

    def _create_circles(self):
        self._create_circle(
            "circle", "owner", "removed", "blocked", "member", "requester", "runner"
        )
        self._create_circle("other_circle", "friend", "requester", "runner")
        invite = self._send_request("owner", "POST", "/invites", circleId=self.ids["circle"])
        self.ids["invite"] = invite["token"]
        self._send_request("owner", "DELETE", "/circles/{circle}/members/{removed}")
        self._send_request("runner", "PUT", "/blocks/{blocked}")
        self._send_request("requester", "PUT", "/blocks/{blocked}")

    def _create_private_runs(self):
        """Give each user a circle that only they are in, and a scheduled run in it."""
        tomorrow = (get_current_time() + timedelta(days=1)).isoformat()
        fields = {"chainName": "Kiosk", "etaMinutes": 30, "scheduledFor": tomorrow}
        for role in USER_ROLES:
            self._create_circle(f"{role}_circle", role)
            circle_ids = [self.ids[f"{role}_circle"]]
            self._create_entity(f"{role}_run", role, "/runs", circleIds=circle_ids, **fields)

    def _create_run(self, name):
        fields = {"chainName": "Corner Market", "circleIds": [self.ids["circle"]], "etaMinutes": 30}
        self._create_entity(name, "runner", "/runs", **fields)

    def _add_item(self, name, role, run_name):
        """Return the id of the item's request."""
        item = {"id": self._create_id(name), "text": f"text of {name}"}
        path = f"/runs/{self.ids[run_name]}/requests"
        return self._send_request(role, "POST", path, items=[item])["id"]

    def _create_receipt(self):
        self._create_run("done_run")
        self._add_item("runner_item", "runner", "done_run")
        self.ids["receipt"] = self._add_item("bought_item", "requester", "done_run")
        self._send_request("runner", "PATCH", "/items/{runner_item}", checked=True)
        self._send_request("runner", "PATCH", "/items/{bought_item}", checked=True, priceCents=250)
        self._send_request("runner", "PATCH", "/runs/{done_run}", status="done")

    def _create_live_run(self):
        self._create_run("run")
        self.ids["request"] = self._add_item("item", "requester", "run")
        self._add_item("removed_item", "requester", "run")
        self._send_request("runner", "DELETE", "/items/{removed_item}")
        self.ids["photo"] = upload_media(self.clients["requester"])
        self._send_request("requester", "PATCH", "/items/{item}", photoId=self.ids["photo"])
        self._send_request("runner", "PATCH", "/items/{item}", soldOut=True, proposalText="Tofu")
        self.ids["private_photo"] = upload_media(self.clients["requester"])
        fields = {"recipientId": self.ids["requester"], "runId": self.ids["run"]}
        self._create_entity("surprise", "runner", "/surprises", text="text of surprise", **fields)
        self._send_request("runner", "PUT", "/on-me/{requester}")
        snapshot = self._send_request("runner", "GET", "/sync")
        self.ids["notification"] = snapshot["notifications"][0]["id"]

    def _create_lists(self):
        entry = {"id": self._create_id("entry"), "text": "text of entry"}
        self._send_request("requester", "POST", "/list", entries=[entry])
        circle_id = self.ids["circle"]
        self._create_entity("pin", "requester", "/board", circleId=circle_id, text="text of pin")
        self._create_entity("household", "runner", "/households", inviteeId=self.ids["requester"])
        self._create_entity("store", "runner", "/stores", chainName="Farm Stand", lat=40, lon=-90)
        favourite = {"item": "text of favourite", "chainName": "Farm Stand"}
        self._send_request(
            "runner", "PUT", "/favourites/drink", storeId=self.ids["store"], **favourite
        )

    def _create_messages(self):
        for thread_type, id_name in {"circle": "circle", "run": "run", "direct": "runner"}.items():
            name = f"{thread_type}_message"
            client = ChatClient(self._users["requester"], thread_type, self.ids[id_name])
            assert client.send_message(f"text of {name}", id=self._create_id(name))["status"] == 200
            client.socket.disconnect()
