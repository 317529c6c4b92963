import json
import re
from typing import NamedTuple
from uuid import uuid4

import pytest

from tests.api.access_matrix import PUBLIC_ROWS, ROWS
from tests.api.access_rules import ALLOWED, READERS_BY_TEXT, Row
from tests.support.clients import connect_socket
from tests.support.media import build_photo, put_media
from tests.support.scenario import ROLES, USER_ROLES
from totealong.core.rate_limits import limiter

PLACEHOLDER = re.compile(r"\{(\w+)\}")
# An upload is left out because it creates the media whose id is missing.
HIDDEN_ENTITY_ROWS = [
    row
    for row in ROWS
    if row.rule["removed"] == 404 and row not in PUBLIC_ROWS and "PUT /media/" not in row.call
]


class RowResult(NamedTuple):
    row: Row
    outcome_by_role: dict
    # The response that each role got, and the events that it got from the calls of all roles.
    received_text_by_role: dict


def emit_event(client, event_name, payload):
    socket = connect_socket(getattr(client, "token", None))
    if not socket.is_connected():
        return 401, ""
    acknowledgement = {"status": 200}
    if event_name != "connect":
        acknowledgement = socket.emit(event_name, payload, callback=True)
    socket.disconnect()
    return acknowledgement["status"], json.dumps(acknowledgement)


def send_call(scenario, row, role, **replaced_ids):
    """Return the status and the text of the response."""
    values = {**scenario.ids, "role": role, **replaced_ids}
    if role in USER_ROLES:
        values["caller"] = scenario.ids[role]
        values["own_circle"] = scenario.ids[f"{role}_circle"]
        values["own_run"] = scenario.ids[f"{role}_run"]
    template = json.dumps([*row.call.split(), row.body])
    unused_ids = dict.fromkeys(["new", "caller", "own_circle", "own_run"], str(uuid4()))
    call = PLACEHOLDER.sub(lambda match: (unused_ids | values)[match[1]], template)
    method, target, body = json.loads(call)

    client = scenario.clients[role]
    if method == "EVENT":
        return emit_event(client, target, body)
    if row.call.startswith("PUT /media/"):
        response = put_media(client, *target.split("/")[2:], build_photo())
    else:
        response = client.open(target, method=method, json=body, buffered=True)
    return response.status_code, response.data.decode(errors="replace")


def get_row_id(row):
    return " ".join([row.call, *PLACEHOLDER.findall(json.dumps(row.body))])


@pytest.fixture(scope="module", params=ROWS, ids=get_row_id)
def result(request, app, saved_scenario):
    row, scenario = request.param, saved_scenario
    outcomes, texts = {}, {}
    with app.app_context(), pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setattr(limiter, "enabled", False)
        scenario.restore_state()
        sockets = {role: connect_socket(scenario.clients[role].token) for role in USER_ROLES}
        # Restoring unregisters the sockets, so that they outlast a call that ends their session.
        scenario.restore_state()
        for role in ROLES:
            status, texts[role] = send_call(scenario, row, role)
            outcomes[role] = ALLOWED if status < 400 else status
            if status < 400 and not row.call.startswith("GET"):
                scenario.restore_state()
        for role, socket in sockets.items():
            texts[role] += json.dumps(socket.pop_events())
            socket.disconnect()
    return RowResult(row, outcomes, texts)


def test_each_role_gets_its_expected_outcome(result):
    assert result.outcome_by_role == result.row.rule


def test_private_text_reaches_only_its_readers(result):
    leaks = [
        (text, role)
        for text, readers in READERS_BY_TEXT.items()
        for role, received_text in result.received_text_by_role.items()
        if text in received_text and role not in readers and text != result.row.published_text
    ]

    assert leaks == []


def test_sync_gives_private_text_to_exactly_its_readers(scenario):
    snapshots = {role: client.get("/sync").text for role, client in scenario.clients.items()}

    readers_by_text = {
        text: {role for role in ROLES if text in snapshots[role]} for text in READERS_BY_TEXT
    }
    assert readers_by_text == READERS_BY_TEXT


@pytest.mark.parametrize("row", HIDDEN_ENTITY_ROWS, ids=get_row_id)
def test_hidden_entity_answers_as_a_missing_one(scenario, row):
    missing_ids = {name: str(uuid4()) for name in scenario.ids}

    assert send_call(scenario, row, "removed") == send_call(scenario, row, "removed", **missing_ids)


@pytest.mark.parametrize(
    "row",
    [
        Row("POST /list/deletions", {}, {"ids": ["{entry}"]}),
        Row("POST /notifications/read", {}, {"ids": ["{notification}"]}),
        Row("DELETE /blocks/{blocked}", {}),
        Row("DELETE /on-me/{requester}", {}),
        Row("DELETE /favourites/drink", {}),
        *(row for row in ROWS if row.call == "POST /runs/{own_run}/requests"),
    ],
    ids=get_row_id,
)
def test_call_that_ignores_foreign_ids_changes_nothing_for_their_owners(scenario, row):
    clients = [scenario.clients["runner"], scenario.clients["requester"]]
    expected = [client.get("/sync").json for client in clients]

    send_call(scenario, row, "stranger")

    assert [client.get("/sync").json for client in clients] == expected
