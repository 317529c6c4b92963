from tests.support.responses import get_synced
from tests.support.run_api import patch_item, patch_request, patch_run
from tests.support.runs import create_request, create_run


def create_receipts(runner, requester, count):
    """Return the ids of `count` new delivered requests, oldest first."""
    runs = [create_run(runner, status="done") for _ in range(count)]
    return [str(create_request(run, requester, status="delivered").id) for run in runs]


def list_request_ids(client):
    return [request["id"] for request in get_synced(client, "requests")]


def test_snapshot_holds_latest_twenty_receipts(member_client, owner, member):
    request_ids = create_receipts(owner, member, 12) + create_receipts(member, owner, 12)

    assert list_request_ids(member_client) == request_ids[-20:]


def test_snapshot_keeps_old_undelivered_request(member_client, owner, member):
    request = create_request(create_run(owner, status="done"), member)
    create_receipts(owner, member, 20)

    assert str(request.id) in list_request_ids(member_client)


def test_snapshot_keeps_old_unpaid_request(owner_client, member_client, owner, member, run, item):
    patch_item(owner_client, item, checked=True, priceCents=449)
    patch_run(owner_client, run, status="done")
    patch_request(owner_client, item["requestId"], status="delivered")
    create_receipts(owner, member, 20)

    assert item["requestId"] in list_request_ids(member_client)


def test_done_run_leaves_snapshot_of_member_without_request(
    owner_client, other_member_client, run, item
):
    patch_run(owner_client, run, status="done")

    assert get_synced(other_member_client, "runs") == []
