from tests.support.clients import connect_socket
from tests.support.notifications import list_topics
from tests.support.responses import get_error, get_synced
from tests.support.run_api import patch_request, patch_run


def test_delivery_before_done_returns_409(owner_client, item):
    response = patch_request(owner_client, item["requestId"], status="delivered")

    assert get_error(response) == (409, "runNotDone")


def test_repeated_delivery_notifies_once(owner_client, member, run, checked_item):
    patch_run(owner_client, run, status="done")

    patch_request(owner_client, checked_item["requestId"], status="delivered")
    response = patch_request(owner_client, checked_item["requestId"], status="delivered")

    assert (response.status_code, list_topics(member)) == (200, ["delivered"])


def test_delivery_emits_request_to_requester(owner_client, member_client, run, checked_item):
    patch_run(owner_client, run, status="done")
    socket = connect_socket(member_client.token)

    patch_request(owner_client, checked_item["requestId"], status="delivered")

    assert socket.pop_payloads("request:update") == get_synced(member_client, "requests")


def test_delivery_does_not_notify_requester_who_blocked_runner(
    owner, owner_client, member, member_client, run, checked_item
):
    patch_run(owner_client, run, status="done")
    member_client.put(f"/blocks/{owner.id}")

    response = patch_request(owner_client, checked_item["requestId"], status="delivered")

    assert (response.status_code, list_topics(member)) == (200, [])
