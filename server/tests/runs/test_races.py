import pytest

from tests.support.concurrency import call_concurrently
from tests.support.lists import get_entry_texts
from tests.support.notifications import list_topics
from tests.support.responses import get_synced
from tests.support.run_api import patch_item, patch_run, post_items, post_run
from tests.support.runs import create_run
from totealong.core.clock import get_current_time

# Each attempt interleaves differently.
pytestmark = pytest.mark.parametrize("attempt", range(3))


def test_concurrent_runs_of_one_runner_give_one_active_run(owner_client, circle, attempt):
    responses = call_concurrently(*[lambda: post_run(owner_client, circle)] * 3)

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


def test_concurrent_lists_of_one_member_join_one_request(member_client, run, attempt):
    call_concurrently(*[lambda: post_items(member_client, run, "Eggs")] * 4)

    assert [item["position"] for item in get_synced(member_client, "items")] == [0, 1, 2, 3]


def test_list_racing_done_is_rejected_or_returned(owner_client, member_client, run, attempt):
    response, _ = call_concurrently(
        lambda: post_items(member_client, run, "Eggs"),
        lambda: patch_run(owner_client, run, status="done"),
    )

    assert (response.status_code, get_entry_texts(member_client)) in [(201, ["Eggs"]), (409, [])]


def test_removal_racing_done_agrees_with_settlement(
    owner_client, member_client, run, item, attempt
):
    other_item = post_items(member_client, run, "Bread").json["items"][-1]
    patch_item(owner_client, other_item, checked=True, priceCents=100)
    patch_item(owner_client, item, checked=True, priceCents=449)

    response, _ = call_concurrently(
        lambda: member_client.delete(f"/items/{item['id']}"),
        lambda: patch_run(owner_client, run, status="done"),
    )

    (settlement,) = get_synced(member_client, "settlements")
    assert (response.status_code, settlement["totalCents"]) in [(204, 100), (409, 549)]


def test_schedulers_racing_manual_start_notify_once(
    owner_client, owner, member, circle, run_scheduler, attempt
):
    run = create_run(owner, circle, status="scheduled", scheduled_for=get_current_time())

    call_concurrently(
        run_scheduler, run_scheduler, lambda: patch_run(owner_client, run, status="live")
    )

    assert list_topics(member) == ["runLive"]
