from uuid import uuid5

import pytest

from tests.support.clients import connect_socket
from tests.support.lists import get_entries
from tests.support.notifications import list_topics
from tests.support.responses import get_error, get_synced
from tests.support.run_api import patch_item, patch_request, patch_run, post_surprise


@pytest.fixture
def surprise(owner_client, member, run):
    return post_surprise(owner_client, member, runId=run.id).json


def test_surprise_leaves_recipients_snapshot_identical(
    owner_client, member_client, member, run, item
):
    expected_body = member_client.get("/sync").data

    surprise = post_surprise(owner_client, member, runId=run.id).json
    response = patch_item(owner_client, surprise, checked=True)

    assert response.status_code == 200
    assert member_client.get("/sync").data == expected_body


def test_surprise_emits_nothing_to_recipient(owner_client, member_client, member, run):
    socket = connect_socket(member_client.token)

    surprise = post_surprise(owner_client, member, runId=run.id).json
    patch_item(owner_client, surprise, soldOutPreference="ask", soldOut=True)
    patch_item(owner_client, surprise, checked=True)
    owner_client.delete(f"/surprises/{surprise['id']}")

    assert socket.pop_events() == []


@pytest.mark.parametrize("status", ["done", "cancelled"])
def test_finishing_run_emits_only_run_to_recipient(
    owner_client, member_client, run, surprise, status
):
    socket = connect_socket(member_client.token)

    patch_run(owner_client, run, status=status)

    assert [name for name, _payload in socket.pop_events()] == ["run:update"]


def test_unbought_surprise_is_not_added_to_recipients_list(
    owner_client, member_client, run, surprise
):
    patch_run(owner_client, run, status="done")

    assert get_entries(member_client) == []


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "requests"),
        ("PATCH", "requests"),
        ("PATCH", "items"),
        ("DELETE", "items"),
        ("DELETE", "surprises"),
    ],
)
def test_undelivered_surprise_returns_404_to_recipient(member_client, surprise, method, path):
    response = member_client.open(f"/{path}/{surprise['id']}", method=method, json={})

    assert response.status_code == 404


def test_surprise_outlives_cancelled_run(owner_client, run, surprise):
    patch_run(owner_client, run, status="cancelled")

    (request,) = get_synced(owner_client, "requests")
    assert (request["status"], request["runId"]) == ("open", None)


def test_delivery_reveals_surprise_without_run(owner_client, member_client, member, circle):
    surprise = post_surprise(owner_client, member).json

    patch_request(owner_client, surprise["id"], status="delivered")

    assert [item["text"] for item in get_synced(member_client, "items")] == ["Oat latte"]


def test_delivered_surprise_notifies_recipient_once(owner_client, member, surprise):
    patch_request(owner_client, surprise["id"], status="delivered")

    assert list_topics(member) == ["surpriseDelivered"]


def test_surprise_opens_no_settlement(owner_client, run, surprise):
    patch_item(owner_client, surprise, checked=True)

    patch_run(owner_client, run, status="done")

    assert get_synced(owner_client, "settlements") == []


def test_delivering_list_reveals_surprise_for_same_person(
    owner_client, member_client, run, checked_item, surprise
):
    patch_run(owner_client, run, status="done")

    patch_request(owner_client, checked_item["requestId"], status="delivered")

    assert member_client.get(f"/requests/{surprise['id']}").json["status"] == "delivered"


def test_delivering_list_keeps_sold_out_surprise_hidden(
    owner_client, member_client, run, checked_item, surprise
):
    patch_item(owner_client, surprise, soldOut=True)
    patch_run(owner_client, run, status="done")

    patch_request(owner_client, checked_item["requestId"], status="delivered")

    assert member_client.get(f"/requests/{surprise['id']}").status_code == 404


def test_price_on_surprise_returns_403(owner_client, surprise):
    assert patch_item(owner_client, surprise, priceCents=500).status_code == 403


@pytest.mark.parametrize("path", ["surprises", "items"])
def test_cancelled_surprise_leaves_no_request(owner_client, surprise, path):
    owner_client.delete(f"/{path}/{surprise['id']}")

    assert get_synced(owner_client, "requests") == []


def test_cancel_after_delivery_returns_409(owner_client, surprise):
    patch_request(owner_client, surprise["id"], status="delivered")

    assert get_error(owner_client.delete(f"/surprises/{surprise['id']}")) == (409, "requestClosed")


def test_list_cannot_be_deleted_as_surprise(owner_client, item):
    assert owner_client.delete(f"/surprises/{item['requestId']}").status_code == 404


def test_surprise_cannot_take_id_of_future_list(member_client, owner, other_member, run):
    list_id = uuid5(run.id, str(other_member.id))

    assert post_surprise(member_client, owner, id=list_id).status_code == 422
