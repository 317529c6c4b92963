import pytest

from tests.support.clients import connect_socket
from tests.support.lists import ListEntryFactory, get_entries, get_entry_texts, post_entries
from tests.support.responses import get_synced
from tests.support.statements import record_statements
from tests.support.stores import StoreFactory
from totealong.shopping_list.service import MAX_DONE_ENTRIES, MAX_OPEN_ENTRIES


def build_texts(count):
    return [f"Item {index}" for index in range(count)]


@pytest.fixture
def entry(owner):
    return ListEntryFactory(owner_id=owner.id, store_tag="Corner Market")


def test_list_keeps_the_order_of_a_paste(owner_client):
    post_entries(owner_client, *build_texts(50))

    assert get_entry_texts(owner_client) == build_texts(50)


def test_statement_count_does_not_grow_with_created_entries(owner_client):
    with record_statements() as single_statements:
        post_entries(owner_client, "Milk")
    with record_statements() as bulk_statements:
        post_entries(owner_client, *build_texts(50))

    assert len(bulk_statements) == len(single_statements) <= 9


@pytest.mark.parametrize(
    ("store_tag", "expected"), [("oak pharmacy", "Oak Pharmacy"), ("la esquina", "la esquina")]
)
def test_new_tag_takes_the_spelling_of_an_imported_store(owner_client, store_tag, expected):
    StoreFactory(chain_name="Oak Pharmacy")

    post_entries(owner_client, "Aspirin", storeTag=store_tag)

    assert get_entries(owner_client)[0]["storeTag"] == expected


def test_edited_tag_takes_the_spelling_of_an_imported_store(owner_client, entry):
    StoreFactory(chain_name="Oak Pharmacy")

    response = owner_client.patch(f"/list/{entry.id}", json={"storeTag": "oak pharmacy"})

    assert response.json["storeTag"] == "Oak Pharmacy"


def test_tag_does_not_reveal_another_users_store(owner, stranger_client):
    StoreFactory(chain_name="La Esquina", creator_id=owner.id)

    post_entries(stranger_client, "Bread", storeTag="la esquina")

    assert get_entries(stranger_client)[0]["storeTag"] == "la esquina"


@pytest.mark.parametrize("text", ["", "   ", "x" * 121, "a\x00b"])
def test_create_entries_rejects_invalid_text(owner_client, text):
    assert post_entries(owner_client, text).json["code"] == "validationFailed"


def test_create_entries_does_not_overwrite_an_existing_id(stranger_client, entry):
    response = post_entries(stranger_client, "Tea", id=str(entry.id))

    assert response.status_code == 409


def test_create_entries_names_the_open_limit(owner_client):
    error = post_entries(owner_client, *build_texts(MAX_OPEN_ENTRIES + 1)).json

    assert (error["code"], error["details"]) == ("tooManyListEntries", {"limit": 2000})


def test_create_entries_adds_nothing_past_the_open_limit(owner_client):
    post_entries(owner_client, *build_texts(MAX_OPEN_ENTRIES - 1))

    post_entries(owner_client, "Milk", "Eggs")

    assert len(get_entries(owner_client)) == MAX_OPEN_ENTRIES - 1


def test_unchecking_is_rejected_at_the_open_limit(owner, owner_client):
    done_entry = ListEntryFactory(owner_id=owner.id, done=True)
    post_entries(owner_client, *build_texts(MAX_OPEN_ENTRIES))

    response = owner_client.patch(f"/list/{done_entry.id}", json={"done": False})

    assert response.json["code"] == "tooManyListEntries"


def test_create_entries_prunes_the_oldest_checked_entries(owner_client):
    texts = build_texts(MAX_DONE_ENTRIES + 2)
    post_entries(owner_client, *texts, done=True)

    post_entries(owner_client, "Milk")

    assert get_entry_texts(owner_client) == [*texts[2:], "Milk"]


@pytest.mark.usefixtures("circle", "entry")
def test_list_is_hidden_from_a_friend(member_client):
    assert get_synced(member_client, "listEntries") == []


@pytest.mark.usefixtures("circle")
@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_entry_write_returns_404_for_a_friend(member_client, entry, method):
    response = member_client.open(f"/list/{entry.id}", method=method, json={"done": True})

    assert response.status_code == 404


def test_update_entry_clears_the_store_tag(owner_client, entry):
    response = owner_client.patch(f"/list/{entry.id}", json={"storeTag": None})

    assert response.json["storeTag"] is None


def test_update_entry_keeps_the_later_edit_of_each_field(owner_client, entry):
    url = f"/list/{entry.id}"
    owner_client.patch(url, json={"text": "Oat milk"}, headers={"Edited-At": "2020-01-02T00:00Z"})

    response = owner_client.patch(
        url, json={"text": "Soy milk", "done": True}, headers={"Edited-At": "2020-01-01T00:00Z"}
    )

    assert (response.json["text"], response.json["done"]) == ("Oat milk", True)


def test_delete_entry_emits_its_id(owner_client, entry):
    socket = connect_socket(owner_client.token)

    owner_client.delete(f"/list/{entry.id}")

    assert socket.pop_payloads("listEntry:batch") == [
        {"entities": [], "deletedIds": [str(entry.id)]}
    ]


def test_bulk_delete_removes_only_the_callers_entries(
    owner_client, stranger, stranger_client, entry
):
    other_entry = ListEntryFactory(owner_id=stranger.id, text="Tea")

    owner_client.post("/list/deletions", json={"ids": [entry.id, other_entry.id]})

    assert (get_entry_texts(owner_client), get_entry_texts(stranger_client)) == ([], ["Tea"])
