from uuid import uuid4

import pytest
from celery import Task

from tests.support.clients import create_client
from tests.support.factories import UserFactory, create_circle
from tests.support.lists import ListEntryFactory
from tests.support.run_api import patch_item, patch_run, post_items, post_run
from tests.support.runs import create_run
from tests.support.statements import record_statements


@pytest.fixture(autouse=True)
def skip_worker_tasks(monkeypatch):
    """Tests run tasks inline, which would add the worker's statements to the request's."""
    monkeypatch.setattr(Task, "apply_async", lambda *_arguments, **_options: None)


def count_statements(send_request, *arguments, **fields):
    with record_statements() as statements:
        response = send_request(*arguments, headers={"Idempotency-Key": str(uuid4())}, **fields)
    assert response.status_code < 300
    return len(statements)


def create_runner_with_members(member_count):
    runner, *members = UserFactory.create_batch(member_count + 1)
    return runner, members, create_circle(runner, *members)


def test_reading_request_stays_within_budget(member_client, run):
    request = post_items(member_client, run, *["Eggs"] * 30).json

    assert count_statements(member_client.get, f"/requests/{request['id']}") <= 3


def test_adding_item_stays_within_budget(member_client, run):
    assert count_statements(post_items, member_client, run, "Eggs") <= 9


def test_adding_fifty_items_costs_same_as_one(member_client, run):
    mixed_items = ["Eggs", {"text": "Milk", "note": "Whole"}] * 25

    expected_count = count_statements(post_items, member_client, run, "Eggs")

    assert count_statements(post_items, member_client, run, *mixed_items) == expected_count


def test_first_checked_item_stays_within_budget(owner_client, item):
    assert count_statements(patch_item, owner_client, item, checked=True) <= 7


def test_going_live_cost_is_independent_of_member_count():
    def count_for_members(member_count):
        runner, _members, circle = create_runner_with_members(member_count)
        return count_statements(post_run, create_client(runner), circle)

    assert count_for_members(8) == count_for_members(2)


@pytest.mark.parametrize("status", ["done", "cancelled"])
def test_finishing_cost_is_independent_of_request_count(status):
    def count_for_requests(request_count):
        runner, members, circle = create_runner_with_members(request_count)
        run = create_run(runner, circle)
        for member in members:
            entry_fields = {"text": "Milk", "listEntryId": ListEntryFactory(owner_id=member.id).id}
            post_items(create_client(member), run, "Eggs", entry_fields)
        return count_statements(patch_run, create_client(runner), run, status=status)

    assert count_for_requests(6) == count_for_requests(2)
