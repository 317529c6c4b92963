from unittest.mock import ANY
from uuid import uuid4

import pytest

from tests.support.factories import create_circle
from tests.support.lists import BoardPinFactory, ListEntryFactory, get_entries, get_pins
from tests.support.media import upload_media
from tests.support.responses import get_error
from tests.support.run_api import patch_item, patch_request, patch_run, post_items
from tests.support.runs import create_run
from totealong.core.statements import count_rows
from totealong.runs.items.models import RemovedItem
from totealong.runs.requests.models import MAX_REQUEST_ITEMS
from totealong.runs.tasks import delete_unrestorable_items


@pytest.fixture
def removed_item(owner_client, item):
    delete_item(owner_client, item)
    return item


def delete_item(client, item):
    client.delete(f"/items/{item['id']}")


def restore_item(client, item):
    return client.post(f"/items/{item['id']}/restore", json={"id": uuid4()})


def restore_and_deliver(runner_client, run, item):
    patch_item(runner_client, restore_item(runner_client, item).json, checked=True)
    patch_run(runner_client, run, status="done")
    patch_request(runner_client, item["requestId"], status="delivered")


def test_delivering_restored_item_completes_its_entry(owner_client, member, member_client, run):
    fields = {"text": "Milk", "listEntryId": ListEntryFactory(owner_id=member.id).id}
    (item,) = post_items(member_client, run, fields).json["items"]
    delete_item(owner_client, item)

    restore_and_deliver(owner_client, run, item)

    assert [entry["done"] for entry in get_entries(member_client)] == [True]


def test_restoring_deletes_the_entry_that_the_removal_added(
    owner_client, member_client, removed_item
):
    restore_item(owner_client, removed_item)

    assert get_entries(member_client) == []


@pytest.mark.parametrize("entry_text", ["Eggs", "Jam"])
def test_restored_item_does_not_reveal_whether_the_private_list_has_its_text(
    owner_client, member, item, entry_text
):
    ListEntryFactory(owner_id=member.id, text=entry_text)
    delete_item(owner_client, item)

    assert restore_item(owner_client, item).json["listEntryId"] is None


def test_delivering_restored_item_removes_a_pin_that_the_runner_cannot_see(
    owner_client, member, member_client, run
):
    pin = BoardPinFactory(user_id=member.id, circle_id=create_circle(member).id)
    (item,) = post_items(member_client, run, {"text": "Stamps", "boardPinId": pin.id}).json["items"]
    delete_item(owner_client, item)

    restore_and_deliver(owner_client, run, item)

    assert get_pins(member_client) == []


def test_restored_item_keeps_its_content(owner_client, member_client, item):
    patch_item(member_client, item, note="Large", photoId=upload_media(member_client))
    expected = patch_item(owner_client, item, soldOut=True, proposalText="Tofu").json
    delete_item(owner_client, item)

    restored_item = restore_item(owner_client, item).json

    assert restored_item == expected | {"id": ANY, "version": 1}


def test_item_is_restored_after_its_entry_was_deleted(owner_client, member_client, removed_item):
    member_client.delete(f"/list/{get_entries(member_client)[0]['id']}")

    assert restore_item(owner_client, removed_item).json["listEntryId"] is None


def test_item_whose_entry_joined_another_run_is_not_restored(
    owner_client, member_client, other_member, circle, removed_item
):
    fields = {"text": "Eggs", "listEntryId": get_entries(member_client)[0]["id"]}
    post_items(member_client, create_run(other_member, circle), fields)

    assert get_error(restore_item(owner_client, removed_item)) == (409, "itemsAlreadyClaimed")


def test_item_is_restored_only_once(owner_client, removed_item):
    restore_item(owner_client, removed_item)

    assert restore_item(owner_client, removed_item).status_code == 404


def test_runner_cannot_undo_requesters_removal(owner_client, member_client, item):
    delete_item(member_client, item)

    assert restore_item(owner_client, item).status_code == 404


def test_item_is_not_restored_to_a_finished_run(owner_client, run, removed_item):
    patch_run(owner_client, run, status="done")

    assert get_error(restore_item(owner_client, removed_item)) == (409, "runFinished")


def test_item_is_not_restored_to_a_declined_request(owner_client, removed_item):
    patch_request(owner_client, removed_item["requestId"], status="declined")

    assert get_error(restore_item(owner_client, removed_item)) == (409, "requestClosed")


def test_item_is_not_restored_to_a_full_request(owner_client, member_client, run, removed_item):
    post_items(member_client, run, *["Jam"] * MAX_REQUEST_ITEMS)

    assert get_error(restore_item(owner_client, removed_item)) == (422, "tooManyItems")


def test_requesters_account_deletion_erases_a_removed_item(member_client, removed_item):
    member_client.delete("/me")

    assert count_rows(RemovedItem.id == removed_item["id"]) == 0


@pytest.mark.parametrize(("status", "expected_count"), [("arrived", 1), ("done", 0)])
def test_cleanup_keeps_a_removed_item_until_its_run_finishes(
    owner_client, run, removed_item, status, expected_count
):
    patch_run(owner_client, run, status=status)

    delete_unrestorable_items()

    assert count_rows(RemovedItem.id == removed_item["id"]) == expected_count
