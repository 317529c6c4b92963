from uuid import UUID

import pytest
from sqlalchemy import delete

from tests.support.chat import ChatClient
from tests.support.factories import BlockFactory, MembershipFactory, create_circle
from tests.support.runs import create_run
from totealong.chat.access import get_visible_message
from totealong.circles.models import Membership
from totealong.core.database import db
from totealong.core.errors import NotFoundError


def remove_memberships(user):
    db.session.execute(delete(Membership).filter_by(user_id=user.id))
    db.session.commit()


def list_visible_bodies(client):
    """Return what the client sees over the socket, in the history and in the inbox."""
    last_messages = [thread["lastMessage"] for thread in client.get_snapshot()["threads"]]
    previews = [message["body"] for message in last_messages if message]
    return [*client.pop_received_bodies(), *client.list_bodies(), *previews]


@pytest.fixture
def run_id(owner, circle, stranger):
    """A run posted to the circle of `member` and to another one, of `stranger`."""
    return str(create_run(owner, circle, create_circle(owner, stranger, name="Family")).id)


def test_member_can_join_thread(reader):
    assert reader.join_thread() == {"status": 200, "body": {"isReadOnly": False}}


def test_stranger_cannot_address_message_by_id(sender, stranger):
    message_id = UUID(sender.send_message()["body"]["id"])

    with pytest.raises(NotFoundError):
        get_visible_message(stranger, message_id)


def test_member_can_address_message_by_id(sender, member):
    message_id = UUID(sender.send_message("Hi")["body"]["id"])

    assert get_visible_message(member, message_id).body == "Hi"


def test_removed_member_loses_inbox_thread(sender, reader, member):
    sender.send_message()

    remove_memberships(member)

    assert reader.get_snapshot()["threads"] == []


def test_block_hides_messages_in_both_directions(sender, reader, owner, member):
    BlockFactory(blocker_id=owner.id, blocked_id=member.id)

    sender.send_message("From Ana")
    reader.send_message("From Rosa")

    assert set(list_visible_bodies(sender)) == {"From Ana"}
    assert set(list_visible_bodies(reader)) == {"From Rosa"}


def test_block_removes_earlier_messages_from_inbox(sender, reader, owner, member):
    sender.send_message()

    BlockFactory(blocker_id=member.id, blocked_id=owner.id)

    thread = reader.get_inbox_thread()
    assert (thread["lastMessage"], thread["unreadCount"]) == (None, 0)


def test_block_changes_message_cache_key(sender, reader, owner, member):
    sender.send_message()
    cache_key = reader.get_snapshot()["messageCacheKey"]

    BlockFactory(blocker_id=owner.id, blocked_id=member.id)

    assert reader.get_snapshot()["messageCacheKey"] != cache_key


def test_run_message_from_runner_reaches_every_circle(run_id, owner, member, stranger):
    readers = [ChatClient(user, "run", run_id) for user in (member, stranger)]

    ChatClient(owner, "run", run_id).send_message("Leaving now")

    assert [list_visible_bodies(reader) for reader in readers] == [["Leaving now"] * 3] * 2


def test_run_message_stays_hidden_when_sender_joins_other_circle(run_id, circle, member, stranger):
    ChatClient(stranger, "run", run_id).send_message()

    MembershipFactory(circle_id=circle.id, user_id=stranger.id)

    assert ChatClient(member, "run", run_id).list_bodies() == []


def test_circle_with_id_of_run_does_not_expose_run_thread(run_id, member, stranger):
    ChatClient(member, "run", run_id).send_message()
    client = ChatClient(stranger, "circle", run_id)

    client.http.post("/circles", json={"id": run_id, "name": "Copy"})

    assert client.list_bodies() == []


def test_direct_message_names_sender_as_thread(circle, owner, member):
    recipient = ChatClient(member, "direct", owner.id)

    ChatClient(owner, "direct", member.id).send_message()

    (message,) = recipient.socket.pop_payloads("message:new")
    assert message["threadId"] == recipient.get_inbox_thread()["threadId"] == str(owner.id)


def test_direct_message_is_hidden_from_mutual_friend(circle, owner, member, stranger):
    MembershipFactory(circle_id=circle.id, user_id=stranger.id)
    mutual_friend = ChatClient(stranger, "direct", member.id)

    ChatClient(owner, "direct", member.id).send_message()

    assert list_visible_bodies(mutual_friend) == []


def test_direct_message_to_stranger_returns_404(owner, stranger):
    assert ChatClient(owner, "direct", stranger.id).send_message()["status"] == 404


def test_direct_thread_stays_readable_after_friendship_ends(circle, owner, member):
    client = ChatClient(owner, "direct", member.id)
    client.send_message("Before")

    remove_memberships(member)

    assert client.list_bodies() == ["Before"]
