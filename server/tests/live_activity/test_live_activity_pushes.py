import json

import pytest

from tests.support.clients import create_client
from tests.support.notifications import register_device
from tests.support.run_api import patch_item, patch_run, post_items, post_run, post_surprise
from tests.support.runs import create_run
from totealong.core.clock import get_current_time
from totealong.core.transactions import commit_transaction
from totealong.notifications.relay_messages import build_live_activity_message
from totealong.runs.tasks import start_due_runs

REGISTRATION = {"startToken": "start", "updateToken": "update", "buddyUri": "file:///fox.png"}


@pytest.fixture(autouse=True)
def registration(owner_client):
    assert owner_client.put("/me/live-activity", json=REGISTRATION).status_code == 204


@pytest.fixture
def pushes(gateways):
    return gateways.push.live_activity_pushes


@pytest.fixture
def run(owner, circle):
    return create_run(owner, circle, status="arrived")


def list_events(pushes):
    return [(push.event, push.token) for push in pushes]


def start_scheduled_run(runner, circle):
    create_run(runner, circle, status="scheduled", scheduled_for=get_current_time())
    start_due_runs()
    commit_transaction()


def test_new_list_updates_the_activity(run, member_client, pushes):
    post_items(member_client, run, "Eggs", "Bread")

    assert list_events(pushes) == [("update", "update")]


def test_update_carries_the_state_of_the_run(run, member_client, pushes):
    post_items(member_client, run, "Eggs", "Bread")

    assert pushes[0].props == {
        "buddyUri": "file:///fox.png",
        "caption": "Corner Market · next for Rosa",
        "headline": "Eggs",
        "countText": "0/2",
        "progress": 0,
        "cartText": "",
        "newItemsText": "New: Rosa added 2 items",
        "countdownStartMs": 0,
        "countdownEndMs": 0,
    }


def test_new_list_updates_the_android_notification(run, owner, member_client, pushes):
    register_device(owner, "pixel", "android")

    post_items(member_client, run, "Eggs")

    assert [push.token for push in pushes if push.platform == "android"] == ["pixel"]


def test_runners_own_change_is_not_pushed(run, owner_client, pushes):
    post_items(owner_client, run, "Coffee")

    assert pushes == []


def test_runners_own_items_are_not_reported_as_new(run, owner_client, member_client, pushes):
    post_items(owner_client, run, "Coffee")

    post_items(member_client, run, "Eggs")

    assert pushes[0].props["newItemsText"] == "New: Rosa added 1 item"


def test_surprise_is_excluded_from_the_activity(run, member, owner_client, member_client, pushes):
    post_surprise(owner_client, member, runId=run.id)

    post_items(member_client, run, "Eggs")

    assert (pushes[0].props["headline"], pushes[0].props["countText"]) == ("Eggs", "0/1")


@pytest.mark.parametrize("status", ["done", "cancelled"])
def test_finished_run_ends_the_activity(run, owner_client, pushes, status):
    patch_run(owner_client, run, status=status)

    assert list_events(pushes) == [("end", "update")]


def test_cancelling_a_scheduled_run_keeps_the_active_runs_activity(
    run, owner, circle, owner_client, pushes
):
    scheduled_run = create_run(owner, circle, status="scheduled", scheduled_for=get_current_time())

    patch_run(owner_client, scheduled_run, status="cancelled")

    assert list_events(pushes) == [("update", "update")]


def test_due_scheduled_run_starts_the_activity(owner, circle, pushes):
    start_scheduled_run(owner, circle)

    assert list_events(pushes) == [("start", "start")]


def test_run_started_in_the_app_is_not_started_by_push(circle, owner_client, pushes):
    post_run(owner_client, circle)

    assert pushes == []


def test_start_token_moves_to_the_account_that_signs_in(owner, member, circle, pushes):
    create_client(member).put("/me/live-activity", json=REGISTRATION)

    start_scheduled_run(owner, circle)

    assert pushes == []


@pytest.mark.parametrize("character", ["🥑", '"', "\x01"])
def test_state_stays_under_4_kb_with_300_long_items(
    owner, member, circle, owner_client, member_client, pushes, character
):
    owner_client.put("/me/live-activity", json=REGISTRATION | {"buddyUri": "file://" + "a" * 393})
    member.display_name = character * 40
    run = create_run(owner, circle, chain_name=character * 80)
    request = post_items(member_client, run, *[character * 120] * 150).json
    for item in request["items"][:10]:
        patch_item(owner_client, item, checked=True)

    post_items(member_client, run, *[character * 120] * 150)

    message = build_live_activity_message(pushes[-1], "com.totealong.app")
    assert pushes[-1].props["countText"] == "10/300"
    assert len(json.dumps(message, ensure_ascii=False).encode()) < 4096
