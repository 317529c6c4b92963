import pytest

from tests.support.lists import get_entry_texts
from tests.support.notifications import list_topics
from tests.support.responses import get_error, get_synced
from tests.support.run_api import patch_item, patch_run, post_items, post_run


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


def test_done_leaves_nothing_to_deliver_for_list_without_checked_items(
    owner_client, member_client, run, item
):
    patch_run(owner_client, run, status="done")

    assert member_client.get(f"/requests/{item['requestId']}").json["status"] == "cancelled"


def test_done_notifies_only_requester_without_checked_items(
    owner_client, member, other_member, other_member_client, run, checked_item
):
    post_items(other_member_client, run, "Jam")

    patch_run(owner_client, run, status="done")

    assert (list_topics(member), list_topics(other_member)) == ([], ["nothingBought"])


def test_cancel_returns_checked_items_too(owner_client, member_client, run, item):
    patch_item(owner_client, item, checked=True)

    patch_run(owner_client, run, status="cancelled")

    assert get_entry_texts(member_client) == ["Eggs"]


def test_cancel_does_not_notify_requester_without_items(
    owner_client, member, member_client, run, item
):
    member_client.delete(f"/items/{item['id']}")

    patch_run(owner_client, run, status="cancelled")

    assert list_topics(member) == []
