from datetime import timedelta

import pytest

from tests.support.clients import connect_socket
from tests.support.concurrency import call_concurrently
from tests.support.responses import get_synced, pick_fields
from tests.support.run_api import post_run
from tests.support.runs import create_run
from tests.support.stores import StoreFactory
from totealong.core.clock import get_current_time
from totealong.core.statements import count_rows
from totealong.stores.models import Store


@pytest.fixture
def store(circle, owner):
    return StoreFactory(creator_id=owner.id, chain_name="La Esqina")


@pytest.fixture
def member_favourite(member_client, store):
    body = {"item": "Tacos", "chainName": store.chain_name, "storeId": store.id}
    member_client.put("/favourites/food", json=body)


def rename_store(client, store, name="La Esquina", headers=None):
    return client.patch(f"/stores/{store.id}", json={"chainName": name}, headers=headers)


def test_moved_store_is_emitted_to_friends(owner_client, member_client, store):
    socket = connect_socket(member_client.token)

    owner_client.patch(f"/stores/{store.id}", json={"lat": 40.5, "lon": -90.5})

    (payload,) = socket.pop_payloads("store:update")
    assert pick_fields(payload, "lat", "lon", "version") == (40.5, -90.5, 2)


def test_renamed_store_is_found_by_its_new_name(owner_client, member_client, store):
    rename_store(owner_client, store, "Farm Stand")

    (match,) = member_client.get("/stores?q=farm").json["stores"]
    assert match["id"] == str(store.id)


def test_earlier_rename_does_not_replace_a_later_one(owner_client, store):
    rename_store(owner_client, store)
    headers = {"Edited-At": (get_current_time() - timedelta(hours=1)).isoformat()}

    assert rename_store(owner_client, store, "Kiosk", headers).json["chainName"] == "La Esquina"


@pytest.mark.usefixtures("member_favourite")
def test_rename_reaches_the_favourites_at_that_store(owner_client, member_client, store):
    rename_store(owner_client, store)

    assert get_synced(member_client, "favourites")[0]["chainName"] == "La Esquina"


@pytest.mark.usefixtures("member_favourite")
def test_rename_does_not_reach_a_former_friends_favourite(
    owner, owner_client, member_client, store
):
    member_client.put(f"/blocks/{owner.id}")

    rename_store(owner_client, store)

    assert get_synced(member_client, "favourites")[0]["chainName"] == "La Esqina"


def test_imported_store_cannot_be_renamed(owner_client):
    assert rename_store(owner_client, StoreFactory()).status_code == 403


def test_deletion_is_emitted_to_friends(owner_client, member_client, store):
    socket = connect_socket(member_client.token)

    owner_client.delete(f"/stores/{store.id}")

    assert socket.pop_payloads("store:delete") == [{"id": str(store.id)}]


@pytest.mark.usefixtures("member_favourite")
def test_favourite_keeps_the_name_of_a_deleted_store(owner_client, member_client, store):
    owner_client.delete(f"/stores/{store.id}")

    (favourite,) = get_synced(member_client, "favourites")
    assert pick_fields(favourite, "chainName", "storeId") == ("La Esqina", None)


def test_run_outlives_its_deleted_store(owner_client, member, member_client, circle, store):
    create_run(member, circle, store_id=store.id)

    owner_client.delete(f"/stores/{store.id}")

    (run,) = get_synced(member_client, "runs")
    assert pick_fields(run, "status", "storeId") == ("live", None)


def test_new_run_cannot_refer_to_a_hidden_store(owner_client, circle, stranger):
    hidden_store = StoreFactory(creator_id=stranger.id)

    assert post_run(owner_client, circle, storeId=hidden_store.id).json["storeId"] is None


def test_edited_run_cannot_refer_to_a_hidden_store(owner_client, circle, stranger):
    scheduled_for = (get_current_time() + timedelta(days=1)).isoformat()
    run = post_run(owner_client, circle, scheduledFor=scheduled_for).json
    hidden_store = StoreFactory(creator_id=stranger.id)

    response = owner_client.patch(f"/runs/{run['id']}", json={"storeId": hidden_store.id})

    assert response.json["storeId"] is None


@pytest.mark.usefixtures("member_favourite")
def test_account_deletion_deletes_its_stores(owner_client, store):
    owner_client.delete("/me")

    assert count_rows(Store.id == store.id) == 0


# Each attempt interleaves differently.
@pytest.mark.parametrize("attempt", range(3))
def test_deletion_and_concurrent_favourite_both_succeed(
    owner_client, member_client, store, attempt
):
    body = {"item": "Tacos", "chainName": store.chain_name, "storeId": store.id}

    responses = call_concurrently(
        lambda: member_client.put("/favourites/food", json=body),
        lambda: owner_client.delete(f"/stores/{body['storeId']}"),
    )

    assert [response.status_code for response in responses] == [200, 204]
