from uuid import uuid4

from tests.support.clients import connect_socket


def test_repeated_message_succeeds_after_the_sender_is_removed(
    owner_client, member_client, member, circle
):
    socket = connect_socket(member_client.token)
    message = {"id": str(uuid4()), "threadType": "circle", "threadId": str(circle.id), "body": "Hi"}
    first_acknowledgement = socket.emit("message", message, callback=True)
    owner_client.delete(f"/circles/{circle.id}/members/{member.id}")

    assert socket.emit("message", message, callback=True) == first_acknowledgement
