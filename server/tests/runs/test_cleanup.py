import pytest

from tests.support.circles import remove_member
from tests.support.factories import create_circle
from tests.support.lists import get_entry_texts
from tests.support.responses import get_synced
from tests.support.run_api import patch_run, post_surprise
from tests.support.settlements import create_done_run, get_settlement


def test_removed_member_loses_unfinished_run(owner_client, member_client, item, member, circle):
    remove_member(owner_client, circle, member)

    assert get_synced(member_client, "runs") == []


def test_removed_member_gets_items_back_without_surprises(
    owner_client, member_client, member, item, circle
):
    post_surprise(owner_client, member)

    remove_member(owner_client, circle, member)

    assert get_entry_texts(member_client) == ["Eggs"]


def test_removed_member_keeps_receipt(
    owner_client, member_client, run, checked_item, member, circle
):
    patch_run(owner_client, run, status="done")

    remove_member(owner_client, circle, member)

    assert get_synced(member_client, "items") == [checked_item]


def test_removed_member_who_is_still_friend_keeps_request(
    owner_client, member_client, owner, member, item, circle
):
    create_circle(owner, member)

    remove_member(owner_client, circle, member)

    assert get_synced(member_client, "items") == [item]


def test_deleting_runner_returns_items_to_requester(owner_client, member_client, item):
    owner_client.delete("/me")

    assert get_entry_texts(member_client) == ["Eggs"]


@pytest.mark.parametrize(("price_cents", "expected_state"), [(None, "waived"), (449, "open")])
def test_deleting_runner_waives_only_unpriced_settlements(
    owner, owner_client, member, member_client, price_cents, expected_state
):
    (request,) = create_done_run(owner, {member: [price_cents]})

    owner_client.delete("/me")

    assert get_settlement(member_client, request)["state"] == expected_state


def test_deleting_giver_never_reveals_surprise(owner_client, member_client, member, circle):
    post_surprise(owner_client, member)

    assert owner_client.delete("/me").status_code == 204
    assert get_synced(member_client, "requests") == []


def test_deleting_requester_closes_their_delivery(owner, owner_client, member, member_client):
    create_done_run(owner, {member: [449]})

    member_client.delete("/me")

    assert [request["status"] for request in get_synced(owner_client, "requests")] == ["delivered"]


def test_deleting_requester_removes_their_list_from_run(owner_client, member_client, item):
    member_client.delete("/me")

    assert get_synced(owner_client, "items") == []
