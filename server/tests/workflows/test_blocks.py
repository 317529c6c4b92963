from tests.support.circles import find_synced_user, remove_member
from tests.support.clients import connect_socket
from tests.support.responses import get_synced


def test_block_is_listed_only_for_blocker(owner_client, member, member_client, circle):
    owner_client.put(f"/blocks/{member.id}")

    assert [block["blockedId"] for block in get_synced(owner_client, "blocks")] == [str(member.id)]
    assert get_synced(member_client, "blocks") == []


def test_block_emits_sync_required_to_blocked_user(owner_client, member, member_client, circle):
    socket = connect_socket(member_client.token)

    owner_client.put(f"/blocks/{member.id}")

    assert socket.pop_events() == [("sync:required", {})]


def test_blocking_twice_returns_same_block(owner_client, member, circle):
    block = owner_client.put(f"/blocks/{member.id}").json

    assert owner_client.put(f"/blocks/{member.id}").json["id"] == block["id"]


def test_blocking_stranger_returns_404(owner_client, stranger):
    assert owner_client.put(f"/blocks/{stranger.id}").status_code == 404


def test_blocking_self_returns_404(owner, owner_client, circle):
    assert owner_client.put(f"/blocks/{owner.id}").status_code == 404


def test_blocker_keeps_name_of_blocked_user_who_left(owner_client, member, member_client, circle):
    owner_client.put(f"/blocks/{member.id}")

    remove_member(member_client, circle, member)

    assert find_synced_user(owner_client, member)["displayName"] == "Rosa"


def test_unblocking_restores_friendship(owner_client, member, circle):
    owner_client.put(f"/blocks/{member.id}")

    owner_client.delete(f"/blocks/{member.id}")

    assert find_synced_user(owner_client, member)["isRestricted"] is False


def test_blocked_user_cannot_remove_block(owner, owner_client, member, member_client, circle):
    owner_client.put(f"/blocks/{member.id}")

    member_client.delete(f"/blocks/{owner.id}")

    assert find_synced_user(member_client, owner)["isRestricted"] is True
