import pytest

from tests.support.clients import create_client
from tests.support.factories import UserFactory, create_circle
from tests.support.lists import ListEntryFactory
from tests.support.run_api import patch_item, patch_run, post_items, post_run
from tests.support.runs import create_run
from tests.support.statements import count_statements


def create_runner_with_members(member_count):
    runner, *members = UserFactory.create_batch(member_count + 1)
    return runner, members, create_circle(runner, *members)


def test_reading_request_stays_within_budget(member_client, run):
    request = post_items(member_client, run, *["Eggs"] * 30).json

    assert count_statements(member_client.get, f"/requests/{request['id']}") <= 3


def test_adding_item_stays_within_budget(member_client, run):
    assert count_statements(post_items, member_client, run, "Eggs") <= 9


def test_adding_fifty_items_takes_as_many_statements_as_one(member_client, run):
    mixed_items = ["Eggs", {"text": "Milk", "note": "Whole"}] * 25

    expected_count = count_statements(post_items, member_client, run, "Eggs")

    assert count_statements(post_items, member_client, run, *mixed_items) == expected_count


def test_first_checked_item_stays_within_budget(owner_client, item):
    assert count_statements(patch_item, owner_client, item, checked=True) <= 7


def test_going_live_statement_count_is_independent_of_member_count():
    def count_statements_for(member_count):
        runner, _members, circle = create_runner_with_members(member_count)
        return count_statements(post_run, create_client(runner), circle)

    assert count_statements_for(8) == count_statements_for(2)


@pytest.mark.parametrize("status", ["done", "cancelled"])
def test_finishing_statement_count_is_independent_of_request_count(status):
    def count_statements_for(request_count):
        runner, members, circle = create_runner_with_members(request_count)
        run = create_run(runner, circle)
        for member in members:
            entry_fields = {"text": "Milk", "listEntryId": ListEntryFactory(owner_id=member.id).id}
            post_items(create_client(member), run, "Eggs", entry_fields)
        return count_statements(patch_run, create_client(runner), run, status=status)

    assert count_statements_for(6) == count_statements_for(2)
