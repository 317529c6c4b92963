from unittest.mock import Mock
from uuid import uuid4

import pytest

from tests.support.concurrency import call_concurrently
from tests.support.responses import get_error, get_synced
from totealong.circles import service
from totealong.core import idempotency
from totealong.core.errors import ApiError

HEADERS = {"Idempotency-Key": "key-1"}


def post_circle(client, name="Family", circle_id=None, headers=HEADERS):
    return client.post("/circles", json={"id": circle_id or uuid4(), "name": name}, headers=headers)


def patch_circle(client, circle):
    return client.patch(f"/circles/{circle.id}", json={"name": "Book club"}, headers=HEADERS)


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


def test_copy_of_a_rejected_write_gets_the_same_error(owner_client, member_client, member, circle):
    first_response = patch_circle(member_client, circle)
    owner_client.put(f"/circles/{circle.id}/owner", json={"userId": member.id})

    response = patch_circle(member_client, circle)

    assert (response.status_code, response.json) == (403, first_response.json)


def test_rejection_is_not_reported_if_a_concurrent_copy_was_applied(
    owner_client, member_client, member, circle, monkeypatch
):
    store_rejection = idempotency.store_rejection

    def apply_copy():
        owner_client.put(f"/circles/{circle.id}/owner", json={"userId": member.id})
        patch_circle(member_client, circle)

    def store_rejection_after_copy(*arguments):
        call_concurrently(apply_copy)
        return store_rejection(*arguments)

    monkeypatch.setattr(idempotency, "store_rejection", store_rejection_after_copy)

    assert patch_circle(member_client, circle).headers["Idempotent-Replayed"] == "true"


@pytest.mark.parametrize("status", [429, 500, 503])
def test_retryable_failure_does_not_consume_its_key(owner_client, monkeypatch, status):
    with monkeypatch.context() as patch:
        patch.setattr(service, "create_circle", Mock(side_effect=ApiError(status, "code", "text")))
        post_circle(owner_client)

    assert post_circle(owner_client).status_code == 201


def test_rejection_that_quotes_nul_is_returned(owner_client):
    response = owner_client.patch("/me", json={"\x00": 1}, headers=HEADERS)

    assert get_error(response) == (422, "validationFailed")


def test_existing_id_returns_409(stranger_client, circle):
    response = post_circle(stranger_client, circle_id=circle.id)

    assert get_error(response) == (409, "alreadyExists")


def test_oversized_key_returns_400(owner_client):
    assert post_circle(owner_client, headers={"Idempotency-Key": "k" * 101}).status_code == 400
