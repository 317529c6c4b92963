from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.circles import mute_circle
from totealong.core.clock import get_current_time


def test_member_receives_message(sender, reader):
    acknowledgement = sender.send_message("Anyone need eggs?")

    assert reader.socket.pop_payloads("message:new") == [acknowledgement["body"]]


def test_resent_message_is_delivered_once(sender, reader):
    message_id = str(uuid4())

    statuses = [sender.send_message("Hi", id=message_id)["status"] for _ in range(2)]

    assert (statuses, reader.pop_received_bodies()) == ([200, 200], ["Hi"])


def test_id_of_another_users_message_returns_409(sender, reader):
    message_id = sender.send_message()["body"]["id"]

    assert reader.send_message(id=message_id)["status"] == 409


def test_body_of_1000_emoji_is_accepted(sender):
    assert sender.send_message("🥑" * 1000)["status"] == 200


@pytest.mark.parametrize("body", ["", " \n", "a" * 1001, "a\x00", "\ud83d", 7, None], ids=ascii)
def test_invalid_body_returns_422(sender, body):
    assert sender.send_message(body)["status"] == 422


def test_messages_are_rate_limited(sender, time_machine):
    time_machine.move_to(get_current_time(), tick=False)

    statuses = [sender.send_message()["status"] for _ in range(21)]

    assert statuses == [200] * 20 + [429]


def test_expired_session_cannot_send(sender, time_machine):
    time_machine.move_to(get_current_time() + timedelta(days=181))

    assert sender.send_message()["status"] == 401


def test_message_is_not_pushed_by_default(sender, reader, gateways):
    sender.send_message()

    assert gateways.push.notifications == []


def test_message_is_pushed_after_opting_in(sender, reader, member, gateways):
    reader.http.patch("/me", json={"pushChatMessages": True})

    sender.send_message()

    assert [push["userId"] for push in gateways.push.notifications] == [str(member.id)]


def test_message_is_not_pushed_from_muted_circle(sender, reader, circle, gateways):
    reader.http.patch("/me", json={"pushChatMessages": True})
    mute_circle(reader.http, circle)

    sender.send_message()

    assert gateways.push.notifications == []
