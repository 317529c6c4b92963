import pytest

from tests.support.clients import connect_socket
from tests.support.factories import BlockFactory, create_circle
from tests.support.lists import (
    HouseholdFactory,
    get_entries,
    get_entry_texts,
    post_entries,
    post_invitation,
)
from tests.support.responses import get_synced
from totealong.core.transactions import commit_transaction
from totealong.shopping_list import households

pytestmark = pytest.mark.usefixtures("circle")


@pytest.fixture
def invitation(owner, member):
    return HouseholdFactory(inviter_id=owner.id, invitee_id=member.id)


@pytest.fixture
def household(owner, member):
    return HouseholdFactory(inviter_id=owner.id, invitee_id=member.id, status="active")


def test_invitation_reaches_the_invitee(owner_client, member, member_client):
    socket = connect_socket(member_client.token)

    post_invitation(owner_client, member)

    (payload,) = socket.pop_payloads("household:update")
    assert payload["status"] == "pending"


@pytest.mark.usefixtures("invitation")
def test_second_invitation_replaces_the_first(owner, owner_client, member_client, stranger):
    create_circle(owner, stranger)

    post_invitation(owner_client, stranger)

    assert get_synced(member_client, "households") == []


@pytest.mark.usefixtures("invitation")
def test_list_stays_private_until_the_invitee_accepts(owner_client, member_client):
    post_entries(owner_client, "Milk")

    assert get_entries(member_client) == []


def test_accepting_merges_both_lists_without_duplicates(owner_client, member_client, invitation):
    post_entries(owner_client, "Milk", "Eggs")
    post_entries(member_client, "milk", "Tea")

    member_client.post(f"/households/{invitation.id}/accept")

    assert get_entry_texts(owner_client) == ["Milk", "Eggs", "Tea"]


def test_accepting_shows_both_partners_the_same_entries(owner_client, member_client, invitation):
    post_entries(owner_client, "Milk")
    post_entries(member_client, "Tea")

    member_client.post(f"/households/{invitation.id}/accept")

    assert get_entries(member_client) == get_entries(owner_client)


def test_accepting_keeps_one_of_two_equal_checked_entries(owner_client, member_client, invitation):
    post_entries(owner_client, "Milk", done=True)
    post_entries(member_client, "Milk", done=True)

    member_client.post(f"/households/{invitation.id}/accept")

    assert get_entry_texts(owner_client) == ["Milk"]


def test_accepting_drops_other_invitations(
    member, member_client, stranger, stranger_client, invitation
):
    HouseholdFactory(inviter_id=stranger.id, invitee_id=member.id)

    member_client.post(f"/households/{invitation.id}/accept")

    assert get_synced(stranger_client, "households") == []


@pytest.mark.usefixtures("household")
def test_partner_cannot_join_a_second_household(member, member_client, stranger):
    other_invitation = HouseholdFactory(inviter_id=stranger.id, invitee_id=member.id)

    response = member_client.post(f"/households/{other_invitation.id}/accept")

    assert response.json["code"] == "alreadySharingList"


@pytest.mark.usefixtures("household")
def test_new_entry_is_emitted_to_the_partner_with_its_author(owner, owner_client, member_client):
    socket = connect_socket(member_client.token)

    post_entries(owner_client, "Milk")

    (payload,) = socket.pop_payloads("listEntry:batch")
    assert [entry["ownerId"] for entry in payload["entities"]] == [str(owner.id)]


@pytest.mark.usefixtures("household")
def test_partner_can_check_an_entry(owner_client, member_client):
    (entry,) = post_entries(owner_client, "Milk").json["entries"]

    member_client.patch(f"/list/{entry['id']}", json={"done": True})

    assert get_entries(owner_client)[0]["done"] is True


def test_leaving_gives_each_partner_an_independent_copy(owner_client, member_client, household):
    post_entries(owner_client, "Milk")
    post_entries(member_client, "Tea")

    member_client.delete(f"/households/{household.id}")
    post_entries(owner_client, "Eggs")

    assert get_entry_texts(owner_client) == ["Milk", "Tea", "Eggs"]
    assert get_entry_texts(member_client) == ["Milk", "Tea"]


def test_former_partner_cannot_edit_the_original_entry(owner_client, member_client, household):
    (entry,) = post_entries(owner_client, "Milk").json["entries"]

    owner_client.delete(f"/households/{household.id}")

    assert member_client.patch(f"/list/{entry['id']}", json={"done": True}).status_code == 404


@pytest.mark.usefixtures("household")
def test_sharing_ends_with_the_friendship(owner, owner_client, member):
    BlockFactory(blocker_id=member.id, blocked_id=owner.id)

    households.end_households_without_friendship([member.id])
    commit_transaction()

    assert get_synced(owner_client, "households") == []


@pytest.mark.usefixtures("household")
def test_sharing_continues_between_friends(owner_client, member):
    households.end_households_without_friendship([member.id])
    commit_transaction()

    assert len(get_synced(owner_client, "households")) == 1


@pytest.mark.usefixtures("household")
def test_erase_user_list_leaves_only_the_partners_copy(owner, owner_client, member_client):
    post_entries(owner_client, "Milk")

    households.erase_user_list(owner.id)
    commit_transaction()

    assert (get_entry_texts(owner_client), get_entry_texts(member_client)) == ([], ["Milk"])
