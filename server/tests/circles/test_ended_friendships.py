"""Each test runs once for every way in which a friendship can end."""

import pytest

from tests.support.chat import ChatClient
from tests.support.circles import find_synced_user, remove_member
from tests.support.clients import connect_socket
from tests.support.factories import UserFactory
from tests.support.lists import post_entries, post_invitation, post_pin
from tests.support.responses import get_synced, pick_fields
from tests.support.run_api import patch_item, patch_run, post_items
from tests.support.runs import create_run


@pytest.fixture
def owner():
    return UserFactory(display_name="Ana", address="24 Maple St", venmo_handle="ana-torres")


@pytest.fixture(params=["removal", "leaving", "circle_deletion", "owner_blocks", "member_blocks"])
def end_friendship(request, owner, owner_client, member, member_client, circle):
    return {
        "removal": lambda: remove_member(owner_client, circle, member),
        "leaving": lambda: remove_member(member_client, circle, member),
        "circle_deletion": lambda: owner_client.delete(f"/circles/{circle.id}"),
        "owner_blocks": lambda: owner_client.put(f"/blocks/{member.id}"),
        "member_blocks": lambda: member_client.put(f"/blocks/{owner.id}"),
    }[request.param]


@pytest.fixture
def unpaid_request(owner, owner_client, member_client, circle):
    """A request on which the member owes the owner 450 cents."""
    run = create_run(owner, circle)
    request = post_items(member_client, run, "Eggs").json
    patch_item(owner_client, request["items"][0], checked=True, priceCents=450)
    patch_run(owner_client, run, status="done")
    return request


@pytest.fixture
def direct_chat(owner, member, circle):
    """The member's side of a chat in which the owner has written."""
    ChatClient(owner, "direct", member.id).send_message("Before")
    return ChatClient(member, "direct", owner.id)


def test_debt_stays_visible_to_both(owner_client, member_client, unpaid_request, end_friendship):
    end_friendship()

    for client in (owner_client, member_client):
        assert [row["netCents"] for row in get_synced(client, "settlements")] == [450]


def test_payer_keeps_name_and_handle_but_not_address(
    owner, member_client, unpaid_request, end_friendship
):
    end_friendship()

    payee = find_synced_user(member_client, owner)
    assert (payee["displayName"], payee["venmoHandle"], payee["address"]) == (
        "Ana",
        "ana-torres",
        None,
    )


def test_handle_is_hidden_once_debt_is_paid(owner, member_client, unpaid_request, end_friendship):
    end_friendship()

    payment = {"state": "paid", "method": "venmo", "paidCents": 450}
    member_client.post("/settlements", json={"requestId": unpaid_request["id"], **payment})

    payee = find_synced_user(member_client, owner)
    assert (payee["displayName"], payee["venmoHandle"]) == ("Ana", None)


def test_payer_receives_sync_required_instead_of_profile(
    owner_client, member_client, unpaid_request, end_friendship
):
    end_friendship()
    socket = connect_socket(member_client.token)

    owner_client.patch("/me", json={"address": "9 Oak Ave", "venmoHandle": "ana-t-2"})

    assert socket.pop_events() == [("sync:required", {})]


def test_live_run_is_hidden(owner, member_client, circle, end_friendship):
    post_items(member_client, create_run(owner, circle), "Eggs")

    end_friendship()

    assert get_synced(member_client, "runs") == []


def test_on_me_ends(owner_client, member, end_friendship):
    assert owner_client.put(f"/on-me/{member.id}").status_code == 200

    end_friendship()

    assert get_synced(owner_client, "onMeRelations") == []


def test_list_sharing_ends(owner_client, member, member_client, end_friendship):
    household = post_invitation(owner_client, member).json
    member_client.post(f"/households/{household['id']}/accept")

    end_friendship()
    post_entries(owner_client, "Milk")

    assert get_synced(member_client, "listEntries") == []


def test_pins_are_hidden(owner_client, member_client, circle, end_friendship):
    assert post_pin(member_client, circle).status_code == 201

    end_friendship()

    assert get_synced(owner_client, "boardPins") == []


def test_direct_chat_keeps_name_but_not_address(owner, member_client, direct_chat, end_friendship):
    end_friendship()

    sender = find_synced_user(member_client, owner)
    assert pick_fields(sender, "displayName", "address") == ("Ana", None)


def test_sender_of_direct_message_can_be_blocked(owner, member_client, direct_chat, end_friendship):
    end_friendship()

    assert member_client.put(f"/blocks/{owner.id}").status_code == 200


def test_direct_chat_rejects_new_messages(direct_chat, end_friendship):
    end_friendship()

    assert direct_chat.send_message()["body"]["code"] == "threadReadOnly"
