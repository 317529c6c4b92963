import pytest

from tests.support.stores import StoreFactory
from totealong.core.database import db
from totealong.stores.catalogue import seed_chains

POSITION = {"lat": 39.78, "lon": -89.64}


@pytest.fixture
def catalogue():
    seed_chains()
    db.session.commit()


def search_stores(client, text, field="chainName"):
    response = client.get("/stores", query_string={"q": text, **POSITION})
    return [store[field] for store in response.json["stores"]]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("costc", "Costco"),
        ("cosco", "Costco"),
        ("trader joes", "Trader Joe's"),
        ("heb", "H-E-B"),
        ("cvs", "CVS Pharmacy"),
        ("WAL MART", "Walmart"),
        ("wlamart", "Walmart"),
        ("aldy", "Aldi"),
        ("stop and shop", "Stop & Shop"),
        ("711", "7-Eleven"),
        ("home depot", "The Home Depot"),
        ("haagen", "Häagen-Dazs"),
        ("starbuks", "Starbucks"),
    ],
)
def test_search_ranks_the_intended_chain_first(catalogue, owner_client, text, expected):
    response = owner_client.get("/stores", query_string={"q": text})

    assert response.json["chains"][0]["name"] == expected


@pytest.mark.parametrize(
    "text", ["pa", "PANADERIA", "peña", "pena panaderia", "panadreia", "panaderia elm"]
)
def test_search_finds_an_independent_store(owner_client, text):
    StoreFactory(chain_name="Panadería Peña", branch_name="12 Elm St")
    StoreFactory(chain_name="Corner Market", branch_name="14 Elm St")

    assert search_stores(owner_client, text) == ["Panadería Peña"]


@pytest.mark.parametrize("text", ["seven eleven", "7 elevn"])
def test_search_finds_branches_by_alias_or_typo_of_their_chain(catalogue, owner_client, text):
    StoreFactory(chain_name="7-Eleven")

    assert search_stores(owner_client, text) == ["7-Eleven"]


def test_typo_matches_only_the_most_similar_chain(catalogue, owner_client):
    StoreFactory(chain_name="Jewel-Osco")
    StoreFactory(chain_name="Costco")

    assert search_stores(owner_client, "cosco") == ["Costco"]


def test_search_orders_branches_by_ground_distance(owner_client):
    StoreFactory(branch_name="11 km north", lat=39.88, lon=-89.64)
    StoreFactory(branch_name="Another state", lat=34.05, lon=-118.24)
    StoreFactory(branch_name="9 km east", lat=39.78, lon=-89.53)

    branch_names = search_stores(owner_client, "corner", "branchName")

    assert branch_names == ["9 km east", "11 km north", "Another state"]


def test_search_works_without_a_position(owner_client):
    store = StoreFactory()

    response = owner_client.get("/stores?q=corner&lat=&lon=")

    assert [row["id"] for row in response.json["stores"]] == [str(store.id)]


def test_empty_search_suggests_nearby_stores_other_than_convenience_and_fast_food(owner_client):
    StoreFactory(chain_name="Oak Pharmacy", category="pharmacy")
    StoreFactory(chain_name="Quick Gas", category="convenience")
    StoreFactory(chain_name="Burger Barn", category="fastFood")

    assert search_stores(owner_client, "") == ["Oak Pharmacy"]


def test_search_omits_closed_stores(owner_client):
    StoreFactory(closed=True)

    assert search_stores(owner_client, "corner") == []


@pytest.mark.parametrize("text", ["%", "_", ".*", "(((((", "\\", "\x00", "🛒"])
def test_search_treats_pattern_characters_as_text(owner_client, text):
    StoreFactory()

    assert search_stores(owner_client, text) == []


def test_search_finds_a_store_that_a_friend_created(circle, owner, member_client):
    StoreFactory(chain_name="La Esquina", creator_id=owner.id)

    assert search_stores(member_client, "esquina") == ["La Esquina"]


@pytest.mark.parametrize("text", ["", "esquina", "esqiuna", "esquina elm"])
def test_search_omits_a_store_that_a_stranger_created(owner, stranger_client, text):
    StoreFactory(chain_name="La Esquina", creator_id=owner.id)

    assert search_stores(stranger_client, text) == []


@pytest.mark.parametrize("lat", ["91", "nan", "north"])
def test_search_rejects_an_invalid_latitude(owner_client, lat):
    response = owner_client.get("/stores", query_string={"lat": lat, "lon": 0})

    assert response.status_code == 422


def test_branches_are_the_nearest_twenty_of_that_chain(owner_client):
    branches = [StoreFactory(lat=39.78 + index / 100) for index in range(21)]
    StoreFactory(chain_name="Corner Market Express", lat=39.78)

    query = {"chainName": "corner MARKET", **POSITION}
    stores = owner_client.get("/stores/branches", query_string=query).json["stores"]

    assert [store["id"] for store in stores] == [str(branch.id) for branch in branches[:20]]
