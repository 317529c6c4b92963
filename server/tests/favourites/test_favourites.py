import pytest

from tests.support.clients import connect_socket
from tests.support.factories import create_circle
from tests.support.responses import get_error, get_synced, pick_fields
from tests.support.stores import StoreFactory


def put_favourite(client, slot="drink", item="Oat latte", **store_fields):
    body = {"item": item, "chainName": "Typed Name", "storeId": StoreFactory(**store_fields).id}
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
    assert (payload["chainName"], payload["version"]) == ("Bluebird Coffee", 2)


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


def test_favourite_can_use_a_store_by_name(owner_client):
    owner_client.put("/favourites/food", json={"item": "Tacos", "chainName": "La Esquina"})

    (favourite,) = get_synced(owner_client, "favourites")
    assert pick_fields(favourite, "chainName", "store") == ("La Esquina", None)


def test_favourite_without_a_name_takes_that_of_its_store(owner_client):
    body = {"item": "Tacos", "storeId": StoreFactory(chain_name="La Esquina").id}

    assert owner_client.put("/favourites/food", json=body).json["chainName"] == "La Esquina"


def test_hidden_store_without_a_name_returns_404(owner_client, stranger):
    body = {"item": "Tacos", "storeId": StoreFactory(creator_id=stranger.id).id}

    assert get_error(owner_client.put("/favourites/food", json=body)) == (404, "notFound")


def test_favourite_without_a_store_or_a_name_is_rejected(owner_client):
    response = owner_client.put("/favourites/food", json={"item": "Tacos"})

    assert get_error(response) == (422, "validationFailed")


def test_hidden_store_is_replaced_by_the_typed_name(owner_client, stranger):
    favourite = put_favourite(owner_client, creator_id=stranger.id).json

    assert pick_fields(favourite, "chainName", "storeId") == ("Typed Name", None)


@pytest.mark.usefixtures("circle")
def test_favourite_does_not_reveal_a_store_position_beyond_its_creators_friends(
    owner, member, member_client, stranger, stranger_client
):
    create_circle(member, stranger)

    put_favourite(member_client, creator_id=owner.id, lat=39.123456)

    assert "39.123456" not in stranger_client.get("/sync").text
