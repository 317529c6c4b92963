from uuid import uuid4

from tests.support.responses import get_synced

HEADERS = {"Idempotency-Key": "key-1"}


def post_circle(client, name="Family", circle_id=None, headers=HEADERS):
    return client.post("/circles", json={"id": circle_id or uuid4(), "name": name}, headers=headers)


def test_replay_returns_204_with_replay_header(owner_client):
    post_circle(owner_client)

    response = post_circle(owner_client)

    assert (response.status_code, response.headers["Idempotent-Replayed"]) == (204, "true")


def test_replay_writes_nothing(owner_client):
    post_circle(owner_client)
    post_circle(owner_client)

    assert len(get_synced(owner_client, "circles")) == 1


def test_keys_are_scoped_to_the_user(owner_client, member_client):
    post_circle(owner_client)

    assert post_circle(member_client).status_code == 201


def test_rejected_write_does_not_consume_its_key(owner_client):
    post_circle(owner_client, name="")

    assert post_circle(owner_client).status_code == 201


def test_existing_id_returns_409(stranger_client, circle):
    response = post_circle(stranger_client, circle_id=circle.id)

    assert (response.status_code, response.json["code"]) == (409, "alreadyExists")


def test_oversized_key_returns_400(owner_client):
    assert post_circle(owner_client, headers={"Idempotency-Key": "k" * 101}).status_code == 400
