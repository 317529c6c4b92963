from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select

from tests.support.circles import list_circle_names, remove_member
from tests.support.clients import connect_socket, create_client
from tests.support.codes import get_sms_code
from tests.support.factories import UserFactory
from tests.support.invites import (
    accept_invite,
    accept_invite_concurrently,
    create_invite,
    post_invite,
    set_verified_number,
)
from tests.support.responses import get_synced
from totealong.circles import limits
from totealong.circles.models import InviteRecipient
from totealong.circles.tasks import delete_expired_recipients
from totealong.core.database import db
from totealong.users.phone_numbers import hash_phone_number

PHONE_NUMBER = "+14155550134"


@pytest.fixture
def invite(owner_client, circle):
    return create_invite(owner_client, circle, phoneNumbers=[PHONE_NUMBER])


@pytest.fixture
def recipient_client(stranger, stranger_client):
    set_verified_number(stranger, PHONE_NUMBER)
    return stranger_client


def create_verified_client(*, tour_done):
    client = create_client(UserFactory(tour_done=tour_done))
    client.post("/me/phone/codes", json={"phoneNumber": PHONE_NUMBER})
    client.put("/me/phone", json={"phoneNumber": PHONE_NUMBER, "code": get_sms_code()})
    return client


def list_pending_invites(client):
    return get_synced(client, "pendingInvites")


def list_stored_hashes():
    return db.session.scalars(select(InviteRecipient.phone_hash)).all()


@pytest.mark.parametrize("saved_number", ["(415) 555-0134", "415.555.0134", "+1 415 555 0134"])
def test_verifying_invited_number_at_sign_up_joins_circle(owner_client, circle, saved_number):
    create_invite(owner_client, circle, phoneNumbers=[saved_number])

    client = create_verified_client(tour_done=False)

    assert list_circle_names(client) == ["Maple Street"]


def test_existing_user_who_verifies_invited_number_gets_pending_invite(invite):
    snapshot = create_verified_client(tour_done=True).get("/sync").json

    assert snapshot["circles"] == []
    assert [row["token"] for row in snapshot["pendingInvites"]] == [invite["token"]]


def test_full_circle_does_not_fail_verification(monkeypatch, invite):
    monkeypatch.setattr(limits, "MAX_MEMBERS_PER_CIRCLE", 2)

    client = create_verified_client(tour_done=False)

    assert len(list_pending_invites(client)) == 1


def test_revoked_invite_does_not_join_at_sign_up(owner_client, invite):
    owner_client.delete(f"/invites/{invite['token']}")

    assert list_circle_names(create_verified_client(tour_done=False)) == []


def test_verified_recipient_receives_sync_required(owner_client, recipient_client, circle):
    socket = connect_socket(recipient_client.token)

    create_invite(owner_client, circle, phoneNumbers=[PHONE_NUMBER])

    assert socket.pop_events() == [("sync:required", {})]


def test_two_invites_to_one_circle_are_pending_once(owner_client, recipient_client, circle, invite):
    newer_invite = create_invite(owner_client, circle, phoneNumbers=[PHONE_NUMBER])

    assert [row["token"] for row in list_pending_invites(recipient_client)] == [
        newer_invite["token"]
    ]


def test_declined_invite_is_no_longer_pending(recipient_client, invite):
    recipient_client.post(f"/invites/{invite['token']}/decline")

    assert list_pending_invites(recipient_client) == []


def test_accepted_invite_is_not_pending_after_leaving(recipient_client, stranger, circle, invite):
    accept_invite(recipient_client, invite)

    remove_member(recipient_client, circle, stranger)

    assert list_pending_invites(recipient_client) == []


def test_invite_admits_at_most_one_user_per_number(owner_client, circle):
    invite = create_invite(owner_client, circle, phoneNumbers=[PHONE_NUMBER, "415-555-0135"])

    assert accept_invite_concurrently(invite, user_count=4) == [200, 200, 410, 410]


def test_exhausted_invite_admits_verified_recipient(recipient_client, invite):
    accept_invite(create_client(UserFactory()), invite)

    assert accept_invite(recipient_client, invite).status_code == 200


def test_one_number_in_two_formats_counts_once(owner_client, circle):
    invite = create_invite(owner_client, circle, phoneNumbers=[PHONE_NUMBER, "(415) 555-0134"])

    assert invite["maxUses"] == 1


def test_incomplete_number_is_named_in_rejection(owner_client, circle):
    error = post_invite(owner_client, circle, phoneNumbers=[PHONE_NUMBER, "555-0134"]).json

    assert (error["code"], error["details"]) == ("invalidRecipient", {"number": "555-0134"})


def test_empty_number_list_does_not_create_unlimited_link(owner_client, circle):
    assert post_invite(owner_client, circle, phoneNumbers=[]).status_code == 422


def test_more_than_20_numbers_are_rejected(owner_client, circle):
    phone_numbers = [f"+141555501{index:02}" for index in range(21)]

    error = post_invite(owner_client, circle, phoneNumbers=phone_numbers).json

    assert (error["code"], error["details"]) == ("tooManyRecipients", {"limit": 20})


def test_number_is_stored_as_keyed_hash(invite):
    assert list_stored_hashes() == [hash_phone_number(PHONE_NUMBER)]


@pytest.mark.parametrize(("age_days", "hash_count"), [(29, 1), (31, 0)])
def test_hashes_are_deleted_once_invite_expires(invite, age_days, hash_count):
    with time_machine.travel(timedelta(days=age_days)):
        delete_expired_recipients()

    assert len(list_stored_hashes()) == hash_count
