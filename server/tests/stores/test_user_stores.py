from uuid import uuid4

from tests.support.clients import connect_socket
from tests.support.responses import get_synced
from tests.support.runs import create_run
from tests.support.stores import StoreFactory
from totealong.stores import service


def post_store(client):
    body = {"id": str(uuid4()), "chainName": "La Esquina", "lat": 39.7, "lon": -89.6}
    return client.post("/stores", json=body)


def list_synced_store_ids(client):
    return [store["id"] for store in get_synced(client, "stores")]


def test_created_store_is_synced_to_friends(circle, owner_client, member_client):
    store = post_store(owner_client).json

    assert list_synced_store_ids(member_client) == [store["id"]]


def test_created_store_is_not_synced_to_strangers(circle, owner_client, stranger_client):
    post_store(owner_client)

    assert list_synced_store_ids(stranger_client) == []


def test_created_store_is_emitted_to_friends(circle, owner_client, member_client):
    socket = connect_socket(member_client.token)

    store = post_store(owner_client).json

    assert socket.pop_payloads("store:update") == [store]


def test_creating_a_store_past_the_limit_is_rejected(monkeypatch, owner_client):
    monkeypatch.setattr(service, "MAX_STORES_PER_USER", 1)
    post_store(owner_client)

    assert post_store(owner_client).json["code"] == "tooManyStores"


def test_sync_includes_only_the_imported_stores_of_synced_runs(circle, owner, member_client):
    store = StoreFactory()
    StoreFactory()
    create_run(owner, circle, store_id=store.id)

    assert list_synced_store_ids(member_client) == [str(store.id)]
