import pytest

from tests.support.factories import UserFactory
from tests.support.run_api import post_surprise
from tests.support.settlements import create_done_run
from totealong.runs.settlements import receipts


@pytest.fixture(autouse=True)
def small_page_size(monkeypatch):
    monkeypatch.setattr(receipts, "PAGE_SIZE", 2)


def list_page_request_ids(client):
    pages = [client.get("/receipts").json]
    while before := pages[-1]["nextBefore"]:
        pages.append(client.get("/receipts", query_string={"before": before}).json)
    return [[request["id"] for request in page["requests"]] for page in pages]


def test_pages_cover_both_roles_newest_first(owner, owner_client, member):
    runs = [(owner, member), (member, owner), (owner, member)]
    ids = [str(create_done_run(runner, {requester: [100]})[0].id) for runner, requester in runs]

    assert list_page_request_ids(owner_client) == [[ids[2], ids[1]], [ids[0]]]


def test_page_never_splits_a_run(owner, owner_client):
    create_done_run(owner, {UserFactory(): [100] for _ in range(3)})

    assert len(list_page_request_ids(owner_client)[0]) == 3


def test_page_omits_requests_of_others(owner, member, member_client):
    request, _ = create_done_run(owner, {member: [100], UserFactory(): [200]})

    assert list_page_request_ids(member_client) == [[str(request.id)]]


def test_page_shows_only_the_name_of_a_former_friend(owner, member, member_client):
    create_done_run(owner, {member: [100]})

    users = member_client.get("/receipts").json["users"]

    assert {"id": str(owner.id), "displayName": "Ana"} in users


def test_single_receipt_includes_items_and_settlement(member_client, unpaid_request):
    receipt = member_client.get(f"/receipts/{unpaid_request.id}").json

    assert (len(receipt["items"]), receipt["settlements"][0]["netCents"]) == (2, 2000)


@pytest.mark.usefixtures("circle")
def test_undelivered_surprise_returns_404(owner_client, member, member_client):
    surprise = post_surprise(owner_client, member).json

    assert member_client.get(f"/receipts/{surprise['id']}").status_code == 404
