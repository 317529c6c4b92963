from datetime import datetime, timedelta

from tests.support.clients import connect_socket
from tests.support.responses import get_error, get_synced
from tests.support.run_api import patch_item, patch_run
from totealong.core.clock import get_current_time


def test_arrival_is_dated_by_edited_at(owner_client, member_client, run):
    arrival_time = get_current_time() - timedelta(minutes=7)

    patch_run(owner_client, run, status="arrived", headers={"Edited-At": arrival_time.isoformat()})

    (synced_run,) = get_synced(member_client, "runs")
    assert datetime.fromisoformat(synced_run["arrivedAt"]) == arrival_time


def test_earlier_status_changes_nothing(owner_client, run):
    shopping_run = patch_run(owner_client, run, status="shopping").json

    assert patch_run(owner_client, run, status="arrived").json == shopping_run


def test_only_first_checked_item_emits_shopping_status(owner_client, other_member_client, item):
    socket = connect_socket(other_member_client.token)

    for checked in (True, False, True):
        patch_item(owner_client, item, checked=checked)

    assert [run["status"] for run in socket.pop_payloads("run:update")] == ["shopping"]


def test_departure_is_emitted_to_members(owner_client, member_client, run):
    socket = connect_socket(member_client.token)

    patch_run(owner_client, run, departed=True)

    (payload,) = socket.pop_payloads("run:update")
    assert payload["departedAt"] is not None


def test_returning_to_store_clears_departure(owner_client, run):
    patch_run(owner_client, run, departed=True)

    assert patch_run(owner_client, run, departed=False).json["departedAt"] is None


def test_store_change_after_start_returns_409(owner_client, run):
    response = patch_run(owner_client, run, chainName="Oak Pharmacy")

    assert get_error(response) == (409, "runAlreadyStarted")


def test_edit_of_done_run_returns_409(owner_client, run):
    patch_run(owner_client, run, status="done")

    assert get_error(patch_run(owner_client, run, etaMinutes=10)) == (409, "runFinished")
