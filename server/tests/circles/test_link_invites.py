from datetime import timedelta

import pytest
import time_machine

from tests.support.circles import list_circle_names, remove_member
from tests.support.clients import connect_socket
from tests.support.factories import create_circle
from tests.support.invites import (
    accept_invite,
    accept_invite_concurrently,
    create_invite,
    post_invite,
)
from totealong.circles import limits


def test_accepting_link_joins_circle(stranger_client, invite):
    accept_invite(stranger_client, invite)

    assert list_circle_names(stranger_client) == ["Maple Street"]


def test_accepting_twice_counts_one_use(owner_client, stranger_client, circle, invite):
    accept_invite(stranger_client, invite)

    response = accept_invite(stranger_client, invite)

    (listed_invite,) = owner_client.get(f"/circles/{circle.id}/invites").json["invites"]
    assert (response.status_code, listed_invite["useCount"]) == (200, 1)


def test_joining_emits_sync_required_to_members(member_client, stranger_client, invite):
    socket = connect_socket(member_client.token)

    accept_invite(stranger_client, invite)

    assert socket.pop_events() == [("sync:required", {})]


def test_preview_reveals_only_circle_name_and_inviter_name(stranger_client, invite):
    response = stranger_client.get(f"/invites/{invite['token']}")

    assert response.json == {
        "circleName": "Maple Street",
        "inviterName": "Ana",
        "isForContacts": False,
        "circleId": None,
    }


def test_preview_does_not_join_circle(stranger_client, invite):
    stranger_client.get(f"/invites/{invite['token']}")

    assert list_circle_names(stranger_client) == []


@pytest.mark.parametrize(
    ("age", "status_code"),
    [(timedelta(days=29, hours=23), 200), (timedelta(days=30, minutes=1), 410)],
)
@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("POST", "/accept")])
def test_link_expires_after_30_days(stranger_client, invite, age, status_code, method, suffix):
    with time_machine.travel(age):
        response = stranger_client.open(f"/invites/{invite['token']}{suffix}", method=method)

    assert response.status_code == status_code


@pytest.mark.parametrize("token", ["0" * 32, "not-a-token", "%00"])
def test_unknown_token_returns_404(stranger_client, token):
    assert accept_invite(stranger_client, {"token": token}).status_code == 404


def test_revoked_link_returns_410(owner_client, stranger_client, invite):
    owner_client.delete(f"/invites/{invite['token']}")

    assert accept_invite(stranger_client, invite).status_code == 410


def test_revoked_link_is_not_listed(owner_client, circle, invite):
    owner_client.delete(f"/invites/{invite['token']}")

    assert owner_client.get(f"/circles/{circle.id}/invites").json == {"invites": []}


def test_removed_member_cannot_return_on_older_invite(
    owner_client, member_client, member, circle, invite
):
    remove_member(owner_client, circle, member)

    assert accept_invite(member_client, invite).status_code == 410


def test_removed_member_can_return_on_newer_invite(owner_client, member_client, member, circle):
    remove_member(owner_client, circle, member)

    assert accept_invite(member_client, create_invite(owner_client, circle)).status_code == 200


def test_member_who_left_can_return_on_older_invite(member_client, member, circle, invite):
    remove_member(member_client, circle, member)

    assert accept_invite(member_client, invite).status_code == 200


def test_link_expires_when_its_inviter_leaves(owner_client, owner, stranger_client, circle, invite):
    remove_member(owner_client, circle, owner)

    assert accept_invite(stranger_client, invite).status_code == 410


def test_link_expires_when_circle_is_transferred(
    owner_client, member, stranger_client, circle, invite
):
    owner_client.put(f"/circles/{circle.id}/owner", json={"userId": member.id})

    assert accept_invite(stranger_client, invite).status_code == 410


def test_link_does_not_admit_user_whom_inviter_blocked(
    owner_client, member_client, member, circle, invite
):
    owner_client.put(f"/blocks/{member.id}")
    remove_member(member_client, circle, member)

    assert accept_invite(member_client, invite).status_code == 410


def test_full_circle_rejection_names_limit(monkeypatch, stranger_client, invite):
    monkeypatch.setattr(limits, "MAX_MEMBERS_PER_CIRCLE", 2)

    error = accept_invite(stranger_client, invite).json

    assert (error["code"], error["details"]) == ("circleFull", {"limit": 2})


def test_concurrent_joins_do_not_exceed_member_limit(monkeypatch, invite):
    monkeypatch.setattr(limits, "MAX_MEMBERS_PER_CIRCLE", 3)

    assert accept_invite_concurrently(invite, user_count=4) == [200, 422, 422, 422]


def test_user_at_circle_limit_cannot_join(stranger, stranger_client, invite):
    for _ in range(limits.MAX_CIRCLES_PER_USER):
        create_circle(stranger)

    assert accept_invite(stranger_client, invite).json["code"] == "tooManyCircles"


def test_active_invites_per_circle_are_limited(monkeypatch, owner_client, circle, invite):
    monkeypatch.setattr(limits, "MAX_ACTIVE_INVITES_PER_CIRCLE", 1)

    assert post_invite(owner_client, circle).json["code"] == "tooManyInvites"


def test_creating_invites_is_rate_limited(owner_client, circle):
    status_codes = [post_invite(owner_client, circle).status_code for _ in range(101)]

    assert status_codes[-2:] == [201, 429]
