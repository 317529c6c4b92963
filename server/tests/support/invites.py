from functools import partial

from tests.support.clients import create_client
from tests.support.concurrency import call_concurrently
from tests.support.factories import UserFactory
from totealong.core.database import db
from totealong.users.phone_numbers import hash_phone_number


def post_invite(client, circle, **fields):
    return client.post("/invites", json={"circleId": str(circle.id), **fields})


def create_invite(client, circle, **fields):
    return post_invite(client, circle, **fields).json


def accept_invite(client, invite):
    return client.post(f"/invites/{invite['token']}/accept")


def set_verified_number(user, e164_number):
    user.phone_hash = hash_phone_number(e164_number)
    db.session.commit()


def accept_invite_concurrently(invite, user_count):
    """Return the sorted status codes that `user_count` new users get."""
    clients = [create_client(user) for user in UserFactory.create_batch(user_count)]
    responses = call_concurrently(*(partial(accept_invite, client, invite) for client in clients))
    return sorted(response.status_code for response in responses)
