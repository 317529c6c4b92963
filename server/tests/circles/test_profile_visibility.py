from tests.support.circles import find_synced_user, remove_member
from tests.support.clients import connect_socket
from tests.support.factories import create_circle


def test_friend_sees_address_and_handles_but_not_email_or_phone(
    owner, owner_client, member_client, circle
):
    owner_client.patch("/me", json={"address": "24 Maple St", "venmoHandle": "ana-torres"})

    assert find_synced_user(member_client, owner) == {
        "id": str(owner.id),
        "version": 2,
        "displayName": "Ana",
        "address": "24 Maple St",
        "venmoHandle": "ana-torres",
        "zelleHandle": None,
        "isRestricted": False,
    }


def test_friend_of_friend_syncs_nothing_of_profile(
    owner, member, stranger, stranger_client, circle
):
    create_circle(member, stranger)

    assert str(owner.id) not in stranger_client.get("/sync").text


def test_friend_of_friend_receives_no_profile_change(
    owner_client, member, stranger, stranger_client, circle
):
    create_circle(member, stranger)
    socket = connect_socket(stranger_client.token)

    owner_client.patch("/me", json={"address": "9 Oak Ave"})

    assert socket.pop_events() == []


def test_friendship_continues_through_second_shared_circle(
    owner, owner_client, member, member_client, circle
):
    create_circle(owner, member, name="Family")

    remove_member(owner_client, circle, member)

    assert find_synced_user(member_client, owner)["isRestricted"] is False
