from datetime import timedelta

import pytest

from tests.support.clients import connect_socket
from tests.support.lists import get_entry_texts
from tests.support.notifications import list_topics
from tests.support.responses import get_error, get_synced
from tests.support.run_api import patch_request, patch_run, post_items
from tests.support.runs import create_run
from totealong.core.clock import get_current_time


@pytest.fixture
def stale_run(owner, circle):
    return create_run(owner, circle, started_at=get_current_time() - timedelta(hours=12))


def list_texts(request):
    return [item["text"] for item in request["items"]]


def test_list_is_emitted_to_runner_in_order(owner_client, member_client, run):
    socket = connect_socket(owner_client.token)

    post_items(member_client, run, "eggs", "bread", "milk")

    (payload,) = socket.pop_payloads("request:new")
    assert list_texts(payload) == ["eggs", "bread", "milk"]


def test_second_list_joins_existing_request(member_client, run, item):
    request = post_items(member_client, run, "Bread").json

    assert (request["id"], list_texts(request)) == (item["requestId"], ["Eggs", "Bread"])


def test_second_list_returns_the_current_state_of_earlier_items(member_client, run, checked_item):
    assert post_items(member_client, run, "Bread").json["items"][0] == checked_item


def test_second_list_emits_only_its_own_items(owner_client, member_client, run, item):
    socket = connect_socket(owner_client.token)

    post_items(member_client, run, "Bread")

    (request,) = socket.pop_payloads("request:new")
    assert list_texts(request) == ["Bread"]


def test_deleted_item_does_not_count_towards_the_limit(member_client, run, item):
    member_client.delete(f"/items/{item['id']}")

    assert post_items(member_client, run, *["Eggs"] * 300).status_code == 201


def test_each_list_notifies_runner_once(member_client, owner, run):
    post_items(member_client, run, "Eggs", "Bread")
    post_items(member_client, run, "Milk", "Jam")

    assert list_topics(owner) == ["listAdded", "listAdded"]


def test_replayed_list_notifies_once(member_client, owner, run):
    for _ in range(2):
        post_items(member_client, run, "Eggs", headers={"Idempotency-Key": "same-key"})

    assert list_topics(owner) == ["listAdded"]


def test_runners_own_list_notifies_nobody(owner_client, owner, run):
    post_items(owner_client, run, "Limes")

    assert list_topics(owner) == []


def test_member_sees_items_that_runner_added_for_them(owner_client, member_client, member, run):
    request = post_items(owner_client, run, "Stamps", requesterId=member.id).json

    assert list_texts(member_client.get(f"/requests/{request['id']}").json) == ["Stamps"]


def test_item_limit_counts_earlier_lists(member_client, run):
    post_items(member_client, run, *["Eggs"] * 300)

    response = post_items(member_client, run, "Bread")

    assert (get_error(response), response.json["details"]) == (
        (422, "tooManyItems"),
        {"limit": 300},
    )


@pytest.mark.parametrize("text", [" ", "x" * 121, "a\x00b"])
def test_invalid_item_text_returns_422(member_client, run, text):
    assert post_items(member_client, run, text).status_code == 422


def test_run_that_stopped_accepting_requests_returns_409(owner_client, member_client, run):
    patch_run(owner_client, run, acceptsRequests=False)

    assert get_error(post_items(member_client, run, "Eggs")) == (409, "runNotAcceptingRequests")


def test_stale_run_rejects_lists_from_members(member_client, stale_run):
    response = post_items(member_client, stale_run, "Eggs")

    assert get_error(response) == (409, "runNotAcceptingRequests")


def test_stale_run_accepts_items_from_runner(owner_client, stale_run):
    assert post_items(owner_client, stale_run, "Eggs").status_code == 201


def test_items_added_after_seen_are_unseen(owner_client, member_client, run, item):
    patch_request(owner_client, item["requestId"], seenItemCount=1)

    request = post_items(member_client, run, "Bread").json

    assert (request["seenItemCount"], request["addedItemCount"]) == (1, 2)


def test_seen_count_is_capped_at_added_count(owner_client, item):
    response = patch_request(owner_client, item["requestId"], seenItemCount=10**12)

    assert response.json["seenItemCount"] == 1


def test_decline_moves_items_to_requesters_list(owner_client, member_client, item):
    patch_request(owner_client, item["requestId"], status="declined")

    assert get_entry_texts(member_client) == ["Eggs"]


def test_decline_deletes_items(owner_client, member_client, item):
    patch_request(owner_client, item["requestId"], status="declined")

    assert get_synced(member_client, "items") == []


def test_repeated_decline_notifies_once(owner_client, member, item):
    for _ in range(2):
        patch_request(owner_client, item["requestId"], status="declined")

    assert list_topics(member) == ["listDeclined"]


def test_new_list_reopens_declined_request(owner_client, member_client, run, item):
    patch_request(owner_client, item["requestId"], status="declined")

    request = post_items(member_client, run, "Bread").json

    assert (request["status"], list_texts(request)) == ("open", ["Bread"])


def test_decline_after_done_returns_409(owner_client, run, checked_item):
    patch_run(owner_client, run, status="done")

    response = patch_request(owner_client, checked_item["requestId"], status="declined")

    assert get_error(response) == (409, "runFinished")
