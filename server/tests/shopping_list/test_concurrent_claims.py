from concurrent.futures import ThreadPoolExecutor
from threading import Barrier
from uuid import uuid4

import pytest
from sqlalchemy import event

from tests.support.lists import BoardPinFactory, ListEntryFactory
from tests.support.runs import create_run
from totealong.core.database import db


@pytest.fixture
def claim_concurrently(owner, owner_client, member, member_client, circle):
    """Return a function that adds one item to two runs, with both claims in flight at once."""
    barrier = Barrier(2, timeout=30)
    runs = [create_run(owner, circle), create_run(member, circle)]

    def synchronize_claims(_connection, _cursor, statement, *_arguments):
        if statement.startswith(("UPDATE list_entries", "UPDATE board_pins")):
            barrier.wait()

    def post_claims(item_fields, **request_fields):
        def post_claim(client, run):
            items = [{"id": uuid4(), "text": "Milk", **item_fields}]
            return client.post(f"/runs/{run.id}/requests", json={"items": items, **request_fields})

        with ThreadPoolExecutor() as executor:
            responses = executor.map(post_claim, [owner_client, member_client], runs)
        return [response.json for response in responses]

    event.listen(db.engine, "before_cursor_execute", synchronize_claims)
    yield post_claims
    event.remove(db.engine, "before_cursor_execute", synchronize_claims)


def count_added_and_skipped(bodies):
    return sorted((len(body["items"]), len(body["skippedItemIds"])) for body in bodies)


def test_simultaneous_claims_on_one_entry_give_one_item(owner, member, claim_concurrently):
    entry = ListEntryFactory(owner_id=owner.id, shared_with_id=member.id)

    bodies = claim_concurrently({"listEntryId": entry.id})

    assert count_added_and_skipped(bodies) == [(0, 1), (1, 0)]


def test_simultaneous_claims_on_one_pin_give_one_item(owner, circle, claim_concurrently):
    pin = BoardPinFactory(circle_id=circle.id, user_id=owner.id)

    bodies = claim_concurrently({"boardPinId": pin.id}, requesterId=owner.id)

    assert count_added_and_skipped(bodies) == [(0, 1), (1, 0)]
