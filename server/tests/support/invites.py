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
