import pytest

from tests.support.clients import connect_socket
from tests.support.responses import get_error, get_synced
from tests.support.stores import StoreFactory


def put_favourite(client, slot="drink", item="Oat latte", **store_fields):
    body = {"item": item, "storeId": StoreFactory(**store_fields).id}
    return client.put(f"/favourites/{slot}", json=body)


def test_favourite_carries_store_position(owner_client):
    store = put_favourite(owner_client, lat=39.5, lon=-89.5).json["store"]

    assert (store["lat"], store["lon"]) == (39.5, -89.5)


def test_second_favourite_replaces_slot(owner_client):
    put_favourite(owner_client)

    put_favourite(owner_client, item="Green tea")

    assert [entity["item"] for entity in get_synced(owner_client, "favourites")] == ["Green tea"]


@pytest.mark.usefixtures("circle")
def test_friend_receives_event_with_new_store(owner_client, member_client):
    put_favourite(owner_client)
    socket = connect_socket(member_client.token)

    put_favourite(owner_client, chain_name="Bluebird Coffee")

    (payload,) = socket.pop_payloads("favourite:update")
    assert (payload["store"]["chainName"], payload["version"]) == ("Bluebird Coffee", 2)


@pytest.mark.usefixtures("circle")
def test_friend_syncs_favourite(owner_client, member_client):
    favourite = put_favourite(owner_client).json

    assert get_synced(member_client, "favourites") == [favourite]


def test_stranger_syncs_no_favourites(owner_client, stranger_client):
    put_favourite(owner_client)

    assert get_synced(stranger_client, "favourites") == []


def test_delete_empties_only_its_slot(owner_client):
    put_favourite(owner_client, "drink")
    put_favourite(owner_client, "food")

    owner_client.delete("/favourites/drink")

    assert [entity["slot"] for entity in get_synced(owner_client, "favourites")] == ["food"]


def test_unknown_slot_is_rejected(owner_client):
    assert get_error(put_favourite(owner_client, "dessert")) == (422, "validationFailed")


def test_store_created_by_stranger_returns_404(owner_client, stranger):
    assert put_favourite(owner_client, creator_id=stranger.id).status_code == 404
