from uuid import uuid4

from sqlalchemy import select

from tests.support.circles import list_circle_names, mute_circle, remove_member
from tests.support.clients import connect_socket
from tests.support.factories import UserFactory, create_circle
from tests.support.responses import get_synced
from tests.support.statements import count_statements
from totealong.circles.limits import MAX_CIRCLES_PER_USER
from totealong.circles.models import Circle
from totealong.core.database import db


def get_membership_values(client, field_name):
    """Return one field of each synced membership, in order of joining."""
    return [membership[field_name] for membership in get_synced(client, "memberships")]


def test_creating_circle_past_limit_names_limit(owner, owner_client):
    for _ in range(MAX_CIRCLES_PER_USER):
        create_circle(owner)

    error = owner_client.post("/circles", json={"id": str(uuid4()), "name": "One more"}).json

    assert (error["code"], error["details"]) == ("tooManyCircles", {"limit": 50})


def test_removed_member_syncs_nothing_of_circle(owner_client, member_client, member, circle):
    remove_member(owner_client, circle, member)

    snapshot = member_client.get("/sync").json

    assert (snapshot["circles"], snapshot["memberships"], snapshot["users"]) == ([], [], [])


def test_removed_member_socket_receives_only_sync_required(
    owner_client, member_client, member, circle
):
    socket = connect_socket(member_client.token)

    remove_member(owner_client, circle, member)
    owner_client.patch(f"/circles/{circle.id}", json={"name": "Book club"})
    owner_client.patch("/me", json={"address": "9 Oak Ave"})

    assert socket.pop_events() == [("sync:required", {})]


def test_removing_unknown_user_returns_404(owner_client, circle):
    assert owner_client.delete(f"/circles/{circle.id}/members/{uuid4()}").status_code == 404


def test_member_can_leave(member_client, member, circle):
    remove_member(member_client, circle, member)

    assert list_circle_names(member_client) == []


def test_leaving_owner_passes_circle_to_longest_standing_member(
    owner, owner_client, member, member_client, stranger
):
    circle = create_circle(owner, member, stranger)

    remove_member(owner_client, circle, owner)

    assert get_synced(member_client, "circles")[0]["ownerId"] == str(member.id)


def test_last_member_leaving_deletes_circle(owner, owner_client):
    remove_member(owner_client, create_circle(owner), owner)

    assert db.session.scalars(select(Circle.id)).all() == []


def test_transfer_swaps_roles(owner_client, member, circle):
    owner_client.put(f"/circles/{circle.id}/owner", json={"userId": str(member.id)})

    assert get_membership_values(owner_client, "role") == ["member", "owner"]


def test_previous_owner_cannot_delete_transferred_circle(owner_client, member, circle):
    owner_client.put(f"/circles/{circle.id}/owner", json={"userId": str(member.id)})

    assert owner_client.delete(f"/circles/{circle.id}").status_code == 403


def test_transfer_to_non_member_returns_404(owner_client, stranger, circle):
    response = owner_client.put(f"/circles/{circle.id}/owner", json={"userId": str(stranger.id)})

    assert response.status_code == 404


def test_deleted_circle_leaves_members_snapshots(owner_client, member_client, circle):
    owner_client.delete(f"/circles/{circle.id}")

    assert list_circle_names(member_client) == []


def test_deleting_circle_emits_sync_required_to_members(owner_client, member_client, circle):
    socket = connect_socket(member_client.token)

    owner_client.delete(f"/circles/{circle.id}")

    assert socket.pop_events() == [("sync:required", {})]


def test_circle_deletion_statement_count_is_independent_of_member_count(owner, owner_client):
    def count_statements_for(member_count):
        circle = create_circle(owner, *UserFactory.create_batch(member_count))
        return count_statements(owner_client.delete, f"/circles/{circle.id}")

    assert count_statements_for(20) == count_statements_for(1)


def test_mute_is_visible_only_to_that_member(owner_client, member_client, circle):
    mute_circle(member_client, circle)

    assert get_membership_values(member_client, "muted") == [False, True]
    assert get_membership_values(owner_client, "muted") == [False, False]


def test_mute_emits_nothing_to_other_members(owner_client, member_client, circle):
    socket = connect_socket(owner_client.token)

    mute_circle(member_client, circle)

    assert socket.pop_events() == []
