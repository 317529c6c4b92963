from uuid import uuid4

from tests.support.chat import ChatClient
from totealong.chat import service

MESSAGE_ID = str(uuid4())


def test_repeated_message_succeeds_after_the_sender_is_removed(owner_client, member, circle):
    chat = ChatClient(member, "circle", circle.id)
    first_acknowledgement = chat.send_message(id=MESSAGE_ID)
    owner_client.delete(f"/circles/{circle.id}/members/{member.id}")

    assert chat.send_message(id=MESSAGE_ID) == first_acknowledgement


def test_copy_of_a_rejected_message_is_rejected_after_the_sender_joins(stranger, circle, invite):
    chat = ChatClient(stranger, "circle", circle.id)
    chat.send_message(id=MESSAGE_ID)
    chat.http.post(f"/invites/{invite['token']}/accept")

    assert chat.send_message(id=MESSAGE_ID)["status"] == 404


def test_rate_limited_message_can_be_sent_again(member, circle, monkeypatch):
    chat = ChatClient(member, "circle", circle.id)
    with monkeypatch.context() as patch:
        patch.setattr(service, "MAX_MESSAGES_PER_WINDOW", 0)
        chat.send_message(id=MESSAGE_ID)

    assert chat.send_message(id=MESSAGE_ID)["status"] == 200
