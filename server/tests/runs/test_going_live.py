from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.circles import mute_circle
from tests.support.clients import connect_socket
from tests.support.factories import create_circle
from tests.support.lists import ListEntryFactory
from tests.support.notifications import list_topics
from tests.support.responses import get_error, get_synced
from tests.support.run_api import post_run
from tests.support.runs import create_run
from totealong.core.clock import get_current_time
from totealong.runs.announcements import announce_started_runs


def test_going_live_notifies_member_once_with_runner_store_and_eta(
    owner_client, member, circle, gateways
):
    post_run(owner_client, circle, etaMinutes=30)

    (push,) = gateways.push.notifications
    assert (push["userId"], push["kind"]) == (str(member.id), "runLive")
    assert push["payload"]["title"] == "Ana is heading to Corner Market"
    assert "30 min" in push["payload"]["body"]


def test_going_live_emits_run_to_members(owner_client, member_client, circle):
    socket = connect_socket(member_client.token)

    post_run(owner_client, circle)

    (synced_run,) = get_synced(member_client, "runs")
    assert socket.pop_payloads("run:update") == [synced_run]


def test_member_of_two_posted_circles_is_notified_once(owner_client, owner, member, circle):
    post_run(owner_client, circle, create_circle(owner, member))

    assert list_topics(member) == ["runLive"]


def test_muted_circle_sends_no_notification(owner_client, member_client, member, circle):
    mute_circle(member_client, circle)

    post_run(owner_client, circle)

    assert list_topics(member) == []


def test_notification_counts_tagged_entries(owner_client, member, circle, gateways):
    ListEntryFactory.create_batch(2, owner_id=member.id, store_tag="corner market")

    post_run(owner_client, circle)

    assert "2 items tagged" in gateways.push.notifications[0]["payload"]["body"]


def test_run_received_after_its_eta_notifies_nobody(owner_client, member, circle):
    headers = {"Edited-At": (get_current_time() - timedelta(minutes=31)).isoformat()}

    response = post_run(owner_client, circle, etaMinutes=30, headers=headers)

    assert (response.status_code, list_topics(member)) == (201, [])


@pytest.mark.parametrize("status", ["done", "cancelled"])
def test_run_finished_before_its_announcement_notifies_nobody(owner, member, circle, status):
    create_run(owner, circle, status=status, announcement_due=True)

    announce_started_runs()

    assert list_topics(member) == []


def test_second_active_run_returns_409(owner_client, circle, run):
    assert get_error(post_run(owner_client, circle)) == (409, "activeRunExists")


def test_id_of_another_users_run_returns_409(member_client, circle, run):
    assert get_error(post_run(member_client, circle, id=run.id)) == (409, "alreadyExists")


def test_circle_of_another_user_returns_404(owner_client, circle, stranger):
    assert post_run(owner_client, circle, create_circle(stranger)).status_code == 404


def test_run_to_a_missing_store_is_created_without_it(owner_client, circle):
    assert post_run(owner_client, circle, storeId=uuid4()).json["storeId"] is None


@pytest.mark.parametrize(
    "fields", [{"etaMinutes": 4}, {"etaMinutes": 181}, {"chainName": " "}, {"circleIds": []}]
)
def test_invalid_field_returns_422(owner_client, circle, fields):
    assert get_error(post_run(owner_client, circle, **fields)) == (422, "validationFailed")
