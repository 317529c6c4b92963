import pytest

from tests.support.clients import connect_socket
from tests.support.lists import get_entry_texts
from tests.support.notifications import list_topics
from tests.support.responses import get_error, get_synced
from tests.support.run_api import patch_item, patch_request, patch_run, post_items, post_run


@pytest.mark.parametrize("status", ["done", "cancelled"])
def test_item_edit_on_finished_run_returns_409(owner_client, run, item, status):
    patch_run(owner_client, run, status=status)

    response = patch_item(owner_client, item, checked=True)

    assert (response.status_code, response.json["message"]) == (409, "This run has finished")


def test_item_delete_on_done_run_returns_409(owner_client, member_client, run, item):
    patch_run(owner_client, run, status="done")

    assert get_error(member_client.delete(f"/items/{item['id']}")) == (409, "runFinished")


def test_list_sent_to_done_run_returns_409(owner_client, member_client, run):
    patch_run(owner_client, run, status="done")

    assert get_error(post_items(member_client, run, "Eggs")) == (409, "runFinished")


@pytest.mark.parametrize(("first", "second"), [("done", "cancelled"), ("cancelled", "done")])
def test_final_status_cannot_be_replaced(owner_client, run, first, second):
    patch_run(owner_client, run, status=first)

    assert get_error(patch_run(owner_client, run, status=second)) == (409, "runFinished")


def test_runner_can_go_live_again_after_done(owner_client, circle, run):
    patch_run(owner_client, run, status="done")

    assert post_run(owner_client, circle).status_code == 201


def test_done_opens_settlement_for_checked_prices(owner_client, member_client, run, item):
    patch_item(owner_client, item, checked=True, priceCents=449)

    patch_run(owner_client, run, status="done")

    (settlement,) = get_synced(member_client, "settlements")
    assert settlement["totalCents"] == 449


def test_tax_correction_after_done_updates_settlement(owner_client, member_client, run, item):
    patch_item(owner_client, item, checked=True, priceCents=400)
    patch_run(owner_client, run, status="done")

    patch_run(owner_client, run, taxCents=35)

    (settlement,) = get_synced(member_client, "settlements")
    assert settlement["totalCents"] == 435


def test_done_returns_only_unchecked_items_to_list(owner_client, member_client, run, item):
    post_items(member_client, run, "Bread")
    patch_item(owner_client, item, checked=True)

    patch_run(owner_client, run, status="done")

    assert get_entry_texts(member_client) == ["Bread"]


def test_repeated_done_does_not_return_items_again(owner_client, member_client, run, item):
    patch_run(owner_client, run, status="done")
    (entry,) = get_synced(member_client, "listEntries")
    member_client.delete(f"/list/{entry['id']}")

    patch_run(owner_client, run, status="done")

    assert get_entry_texts(member_client) == []


def test_done_delivers_runners_own_list(owner_client, run):
    post_items(owner_client, run, "Limes")

    patch_run(owner_client, run, status="done")

    assert [request["status"] for request in get_synced(owner_client, "requests")] == ["delivered"]


def test_done_opens_no_settlement_for_emptied_list(owner_client, member_client, run, item):
    member_client.delete(f"/items/{item['id']}")

    patch_run(owner_client, run, status="done")

    assert get_synced(owner_client, "settlements") == []


def test_cancel_returns_checked_items_too(owner_client, member_client, run, item):
    patch_item(owner_client, item, checked=True)

    patch_run(owner_client, run, status="cancelled")

    assert get_entry_texts(member_client) == ["Eggs"]


def test_cancel_notifies_only_requesters(owner_client, member, other_member, run, item):
    patch_run(owner_client, run, status="cancelled")

    assert (list_topics(member), list_topics(other_member)) == (["runCancelled"], [])


def test_cancel_does_not_notify_requester_without_items(
    owner_client, member, member_client, run, item
):
    member_client.delete(f"/items/{item['id']}")

    patch_run(owner_client, run, status="cancelled")

    assert list_topics(member) == []


def test_delivery_before_done_returns_409(owner_client, item):
    response = patch_request(owner_client, item["requestId"], status="delivered")

    assert get_error(response) == (409, "runNotDone")


def test_repeated_delivery_notifies_once(owner_client, member, run, item):
    patch_run(owner_client, run, status="done")

    patch_request(owner_client, item["requestId"], status="delivered")
    response = patch_request(owner_client, item["requestId"], status="delivered")

    assert (response.status_code, list_topics(member)) == (200, ["delivered"])


def test_delivery_emits_request_to_requester(owner_client, member_client, run, item):
    patch_run(owner_client, run, status="done")
    socket = connect_socket(member_client.token)

    patch_request(owner_client, item["requestId"], status="delivered")

    assert socket.pop_payloads("request:update") == get_synced(member_client, "requests")


def test_on_me_flag_is_visible_to_giver_only(owner_client, member_client, member, run, item):
    patch_run(owner_client, run, status="done")
    owner_client.put(f"/on-me/{member.id}")

    response = patch_request(owner_client, item["requestId"], status="delivered")

    (received_request,) = get_synced(member_client, "requests")
    assert (response.json["onMe"], received_request["onMe"]) == (True, False)
