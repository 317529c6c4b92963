from datetime import timedelta

import pytest

from tests.support.clients import connect_socket
from tests.support.factories import create_circle
from tests.support.notifications import list_topics
from tests.support.responses import get_error, get_synced
from tests.support.run_api import patch_run, post_items, post_run
from tests.support.runs import create_run
from totealong.core.clock import get_current_time
from totealong.runs.service import MAX_SCHEDULED_RUNS_PER_USER


def get_time_after(**duration):
    return get_current_time() + timedelta(**duration)


def list_statuses(client):
    return [run["status"] for run in get_synced(client, "runs")]


@pytest.fixture
def schedule_run(owner, circle):
    return lambda **duration: create_run(
        owner, circle, status="scheduled", scheduled_for=get_time_after(**duration)
    )


def test_scheduling_sends_no_push_by_default(owner_client, circle, gateways):
    response = post_run(owner_client, circle, scheduledFor=get_time_after(days=1).isoformat())

    assert (response.json["status"], gateways.push.notifications) == ("scheduled", [])


@pytest.mark.parametrize("hours", [-1, 7 * 24 + 1])
def test_time_outside_next_seven_days_returns_422(owner_client, circle, hours):
    response = post_run(owner_client, circle, scheduledFor=get_time_after(hours=hours).isoformat())

    assert get_error(response) == (422, "scheduleOutOfRange")


def test_scheduled_run_accepts_lists(member_client, schedule_run):
    assert post_items(member_client, schedule_run(days=1), "Eggs").status_code == 201


def test_scheduler_starts_only_due_runs(owner_client, schedule_run, run_scheduler):
    schedule_run(minutes=1)
    schedule_run(seconds=-1)

    run_scheduler()

    assert list_statuses(owner_client) == ["scheduled", "live"]


def test_repeated_scheduler_pass_notifies_once(member, schedule_run, run_scheduler):
    schedule_run(seconds=-1)

    run_scheduler()
    run_scheduler()

    assert list_topics(member) == ["runLive"]


def test_scheduler_starts_earliest_of_two_due_runs(owner_client, schedule_run, run_scheduler):
    schedule_run(minutes=-1)
    schedule_run(minutes=-2)

    run_scheduler()

    assert list_statuses(owner_client) == ["scheduled", "live"]


def test_due_run_waits_for_active_run(owner_client, run, schedule_run, run_scheduler):
    schedule_run(minutes=-1)

    run_scheduler()

    assert list_statuses(owner_client) == ["live", "scheduled"]


def test_due_run_starts_after_active_run_ends(owner_client, run, schedule_run, run_scheduler):
    schedule_run(minutes=-1)
    patch_run(owner_client, run, status="done")

    run_scheduler()

    assert list_statuses(owner_client) == ["live"]


def test_cancelled_run_is_never_started(owner_client, member, schedule_run, run_scheduler):
    patch_run(owner_client, schedule_run(minutes=-1), status="cancelled")

    run_scheduler()

    assert list_topics(member) == []


def test_manual_start_notifies_members(owner_client, member, schedule_run):
    patch_run(owner_client, schedule_run(days=1), status="live")

    assert list_topics(member) == ["runLive"]


def test_manual_start_during_active_run_returns_409(owner_client, run, schedule_run):
    response = patch_run(owner_client, schedule_run(days=1), status="live")

    assert get_error(response) == (409, "activeRunExists")


def test_postponed_run_is_not_started(owner_client, schedule_run, run_scheduler):
    new_time = get_time_after(hours=1).isoformat()
    patch_run(owner_client, schedule_run(minutes=-1), scheduledFor=new_time)

    run_scheduler()

    assert list_statuses(owner_client) == ["scheduled"]


def test_circle_change_increments_version(owner_client, owner, schedule_run):
    new_circle = create_circle(owner)

    response = patch_run(owner_client, schedule_run(days=1), circleIds=[new_circle.id])

    assert (response.json["circleIds"], response.json["version"]) == ([str(new_circle.id)], 2)


def test_dropped_circle_receives_only_sync_required(
    owner_client, member_client, owner, schedule_run
):
    socket = connect_socket(member_client.token)

    patch_run(owner_client, schedule_run(days=1), circleIds=[create_circle(owner).id])

    assert socket.pop_events() == [("sync:required", {})]


@pytest.fixture
def runs_at_limit(schedule_run):
    return [schedule_run(days=1) for _ in range(MAX_SCHEDULED_RUNS_PER_USER)]


def test_scheduling_past_limit_names_limit(owner_client, circle, runs_at_limit):
    error = post_run(owner_client, circle, scheduledFor=get_time_after(days=1).isoformat()).json

    assert (error["code"], error["details"]) == ("tooManyScheduledRuns", {"limit": 20})


def test_cancelled_run_does_not_count_towards_limit(owner_client, circle, runs_at_limit):
    patch_run(owner_client, runs_at_limit[0], status="cancelled")

    response = post_run(owner_client, circle, scheduledFor=get_time_after(days=1).isoformat())

    assert response.status_code == 201


def test_runner_at_limit_can_still_go_live(owner_client, circle, runs_at_limit):
    assert post_run(owner_client, circle).status_code == 201
