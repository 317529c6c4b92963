from uuid import uuid4

import pytest

from tests.support.clients import connect_socket
from tests.support.factories import BlockFactory, create_circle
from tests.support.lists import BoardPinFactory, get_pins, post_pin
from tests.support.responses import get_synced
from tests.support.stores import StoreFactory
from totealong.board import claims, service
from totealong.core.database import db
from totealong.core.transactions import commit_transaction


@pytest.fixture
def pin(circle, member):
    return BoardPinFactory(circle_id=circle.id, user_id=member.id)


def claim_pin(pin, runner, requester):
    claimed_ids = claims.claim_pins(
        [pin.id], user_id=runner.id, requester_id=requester.id, run_id=uuid4(), runner_id=runner.id
    )
    commit_transaction()
    return claimed_ids


def test_new_pin_is_emitted_to_members(owner_client, member_client, circle):
    socket = connect_socket(owner_client.token)

    response = post_pin(member_client, circle)

    assert socket.pop_payloads("boardPin:batch") == [
        {"entities": [response.json], "deletedIds": []}
    ]


def test_tag_takes_the_spelling_of_an_imported_store(member_client, circle):
    StoreFactory(chain_name="Hill Hardware")

    response = post_pin(member_client, circle, storeTag="hill hardware")

    assert response.json["storeTag"] == "Hill Hardware"


def test_pin_is_hidden_from_a_blocked_member(owner, owner_client, member, member_client, circle):
    BlockFactory(blocker_id=member.id, blocked_id=owner.id)
    socket = connect_socket(owner_client.token)

    post_pin(member_client, circle)

    assert (socket.pop_events(), get_pins(owner_client)) == ([], [])


@pytest.mark.usefixtures("pin")
def test_pin_is_hidden_from_a_stranger(stranger_client):
    assert get_synced(stranger_client, "boardPins") == []


def test_create_pin_is_rejected_on_a_full_board(owner, owner_client, circle):
    db.session.add_all(
        BoardPinFactory.build_batch(service.MAX_OPEN_PINS, circle_id=circle.id, user_id=owner.id)
    )
    db.session.commit()

    error = post_pin(owner_client, circle).json

    assert (error["code"], error["details"]) == ("tooManyBoardPins", {"limit": 500})


def test_board_can_be_filtered_by_circle(owner, owner_client, circle, pin):
    BoardPinFactory(circle_id=create_circle(owner).id, user_id=owner.id)

    response = owner_client.get(f"/board?circleId={circle.id}")

    assert [listed_pin["id"] for listed_pin in response.json["pins"]] == [str(pin.id)]


def test_author_can_edit_a_pin(owner_client, member_client, pin):
    member_client.patch(f"/board/{pin.id}", json={"storeTag": "Oak Pharmacy"})

    assert get_pins(owner_client)[0]["storeTag"] == "Oak Pharmacy"


def test_removed_pin_is_emitted_to_members(owner_client, member_client, pin):
    socket = connect_socket(owner_client.token)

    member_client.delete(f"/board/{pin.id}")

    assert socket.pop_payloads("boardPin:batch") == [{"entities": [], "deletedIds": [str(pin.id)]}]


def test_pin_can_be_claimed_only_for_its_author(owner, pin):
    assert claim_pin(pin, runner=owner, requester=owner) == set()


def test_stranger_cannot_claim_a_pin(member, stranger, pin):
    assert claim_pin(pin, runner=stranger, requester=member) == set()


def test_released_pin_can_be_claimed_again(owner, member, pin):
    claim_pin(pin, runner=owner, requester=member)

    claims.release_pins([pin.id])

    assert claim_pin(pin, runner=owner, requester=member) == {pin.id}


def test_pins_are_deleted_only_in_circles_that_the_author_left(owner, owner_client, member, pin):
    BoardPinFactory(circle_id=create_circle(owner).id, user_id=member.id)

    service.delete_pins_of_former_members([member.id])
    commit_transaction()

    assert [listed_pin["id"] for listed_pin in get_pins(owner_client)] == [str(pin.id)]
