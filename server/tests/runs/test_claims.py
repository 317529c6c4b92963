import pytest

from tests.support.lists import (
    BoardPinFactory,
    ListEntryFactory,
    get_entries,
    get_entry_texts,
    get_pins,
)
from tests.support.notifications import list_topics
from tests.support.run_api import patch_item, patch_request, patch_run, post_items
from tests.support.runs import create_run


@pytest.fixture
def entry_fields(member):
    return {"text": "Milk", "listEntryId": ListEntryFactory(owner_id=member.id).id}


@pytest.fixture
def pin_fields(member, circle):
    pin = BoardPinFactory(user_id=member.id, circle_id=circle.id)
    return {"text": "Stamps", "boardPinId": pin.id}


@pytest.fixture
def claiming_request(member_client, run, entry_fields, pin_fields):
    return post_items(member_client, run, entry_fields, pin_fields).json


@pytest.fixture
def bought_request(owner_client, run, claiming_request):
    for item in claiming_request["items"]:
        patch_item(owner_client, item, checked=True)
    patch_run(owner_client, run, status="done")
    return claiming_request


def list_claimed_run_ids(client):
    return [source["claimedRunId"] for source in get_entries(client) + get_pins(client)]


def test_items_claim_their_entry_and_pin(member_client, run, claiming_request):
    assert list_claimed_run_ids(member_client) == [str(run.id)] * 2


def test_item_of_claimed_entry_is_skipped(
    member_client, other_member, circle, entry_fields, claiming_request
):
    request = post_items(member_client, create_run(other_member, circle), entry_fields, "Jam").json

    assert [item["text"] for item in request["items"]] == ["Jam"]
    assert len(request["skippedItemIds"]) == 1


def test_two_items_of_one_entry_give_one_item(member_client, run, entry_fields):
    assert len(post_items(member_client, run, entry_fields, entry_fields).json["items"]) == 1


def test_fully_skipped_list_notifies_nobody(other_member_client, owner, run, entry_fields):
    post_items(other_member_client, run, entry_fields)

    assert list_topics(owner) == []


def test_item_with_both_entry_and_pin_returns_422(member_client, run, entry_fields, pin_fields):
    assert post_items(member_client, run, entry_fields | pin_fields).status_code == 422


def test_removing_items_releases_claims(member_client, claiming_request):
    for item in claiming_request["items"]:
        member_client.delete(f"/items/{item['id']}")

    assert list_claimed_run_ids(member_client) == [None, None]


def test_removal_by_runner_releases_claims(owner_client, member_client, claiming_request):
    for item in claiming_request["items"]:
        owner_client.delete(f"/items/{item['id']}")

    assert list_claimed_run_ids(member_client) == [None, None]


def test_item_removed_by_runner_returns_to_requesters_list(owner_client, member_client, item):
    owner_client.delete(f"/items/{item['id']}")

    assert get_entry_texts(member_client) == ["Eggs"]


def test_item_removed_by_requester_does_not_return_to_list(member_client, item):
    member_client.delete(f"/items/{item['id']}")

    assert get_entries(member_client) == []


def test_decline_releases_claims(owner_client, member_client, claiming_request):
    patch_request(owner_client, claiming_request["id"], status="declined")

    assert list_claimed_run_ids(member_client) == [None, None]


@pytest.mark.parametrize("status", ["done", "cancelled"])
def test_finishing_releases_claims_of_unbought_items(
    owner_client, member_client, run, claiming_request, status
):
    patch_run(owner_client, run, status=status)

    assert list_claimed_run_ids(member_client) == [None, None]


def test_released_sources_can_join_next_run(
    owner_client, member_client, owner, circle, run, entry_fields, pin_fields, claiming_request
):
    patch_run(owner_client, run, status="done")

    response = post_items(member_client, create_run(owner, circle), entry_fields, pin_fields)

    assert response.json["skippedItemIds"] == []


def test_bought_items_keep_claims_until_delivery(member_client, run, bought_request):
    assert list_claimed_run_ids(member_client) == [str(run.id)] * 2


def test_delivery_completes_entry(owner_client, member_client, bought_request):
    patch_request(owner_client, bought_request["id"], status="delivered")

    assert [entry["done"] for entry in get_entries(member_client)] == [True]


def test_delivery_removes_pin(owner_client, member_client, bought_request):
    patch_request(owner_client, bought_request["id"], status="delivered")

    assert get_pins(member_client) == []
