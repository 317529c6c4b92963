from uuid import uuid4

import pytest

from tests.support.clients import connect_socket
from tests.support.lists import HouseholdFactory, ListEntryFactory, get_entries, get_entry_texts
from totealong.core.transactions import commit_transaction
from totealong.shopping_list import claims


@pytest.fixture
def entry(owner):
    return ListEntryFactory(owner_id=owner.id, store_tag="Trader Joe's")


def claim_entry(entry, user):
    claimed_ids = claims.claim_entries(
        [entry.id], user_id=user.id, run_id=uuid4(), runner_id=user.id
    )
    commit_transaction()
    return claimed_ids


def test_claim_is_emitted_with_the_runner_and_the_next_version(owner, owner_client, entry):
    socket = connect_socket(owner_client.token)

    claim_entry(entry, owner)

    (payload,) = socket.pop_payloads("listEntry:batch")
    (claimed_entry,) = payload["entities"]
    assert (claimed_entry["claimedById"], claimed_entry["version"]) == (str(owner.id), 2)


def test_claimed_entry_cannot_be_claimed_again(owner, entry):
    claim_entry(entry, owner)

    assert claim_entry(entry, owner) == set()


def test_entry_on_another_list_cannot_be_claimed(stranger, entry):
    assert claim_entry(entry, stranger) == set()


def test_checked_entry_cannot_be_claimed(owner):
    assert claim_entry(ListEntryFactory(owner_id=owner.id, done=True), owner) == set()


def test_released_entry_can_be_claimed_again(owner, entry):
    claim_entry(entry, owner)

    claims.release_entries([entry.id])

    assert claim_entry(entry, owner) == {entry.id}


def test_completed_entry_is_checked_and_unclaimed(owner, owner_client, entry):
    claim_entry(entry, owner)

    claims.complete_entries([entry.id])
    commit_transaction()

    (completed_entry,) = get_entries(owner_client)
    assert (completed_entry["done"], completed_entry["claimedRunId"]) == (True, None)


@pytest.mark.usefixtures("entry")
def test_returned_texts_are_listed_once(owner, owner_client):
    claims.return_texts([(owner.id, "MILK"), (owner.id, "Piña"), (owner.id, "pina")])
    commit_transaction()

    assert get_entry_texts(owner_client) == ["Milk", "Piña"]


def test_text_returned_to_both_partners_is_listed_once(owner, member, member_client):
    HouseholdFactory(inviter_id=owner.id, invitee_id=member.id, status="active")

    claims.return_texts([(owner.id, "Eggs"), (member.id, "eggs")])
    commit_transaction()

    assert get_entry_texts(member_client) == ["Eggs"]


@pytest.mark.usefixtures("entry")
def test_tagged_count_includes_shared_entries(owner, member):
    ListEntryFactory(owner_id=member.id, shared_with_id=owner.id, store_tag="Trader Joe's")

    counts = claims.count_tagged_entries([owner.id, member.id], "Trader Joe's", uuid4())

    assert counts == {owner.id: 2, member.id: 1}


def test_tagged_count_skips_entries_shared_with_the_runner(owner, member):
    ListEntryFactory(owner_id=member.id, shared_with_id=owner.id, store_tag="Costco")

    assert claims.count_tagged_entries([member.id], "Costco", owner.id) == {}


@pytest.mark.usefixtures("entry")
def test_tagged_count_compares_normalized_names(owner):
    assert claims.count_tagged_entries([owner.id], "TRADER  JOES", uuid4())[owner.id] == 1


@pytest.mark.parametrize(
    "fields", [{"done": True}, {"claimed_run_id": uuid4()}, {"store_tag": "Costco Gas"}]
)
def test_tagged_count_skips_entries_that_cannot_join_the_run(owner, fields):
    ListEntryFactory(**{"owner_id": owner.id, "store_tag": "Costco", **fields})

    assert claims.count_tagged_entries([owner.id], "Costco", uuid4())[owner.id] == 0
