import pytest

from tests.support.responses import get_synced, pick_fields
from tests.support.run_api import patch_request, patch_run
from tests.support.runs import create_run
from tests.support.settlements import create_priced_request, get_settlement, post_settlement


@pytest.fixture
def on_me_request(owner, owner_client, member, circle):
    """A request whose run was done while On me was enabled."""
    owner_client.put(f"/on-me/{member.id}")
    run = create_run(owner, circle)
    request = create_priced_request(run, member, [1240])
    patch_run(owner_client, run, status="done")
    return request


def deliver_request(client, request):
    patch_request(client, request.id, status="delivered")
    return get_settlement(client, request)


def test_on_me_waives_settlement_on_delivery(owner_client, member, unpaid_request):
    owner_client.put(f"/on-me/{member.id}")

    settlement = deliver_request(owner_client, unpaid_request)

    assert pick_fields(settlement, "state", "giftCents", "netCents") == ("waived", 2000, 0)


def test_on_me_waives_settlement_when_run_is_done(member_client, on_me_request):
    assert get_settlement(member_client, on_me_request)["state"] == "waived"


def test_on_me_leaves_paid_settlement_unchanged(owner_client, member, unpaid_request):
    post_settlement(owner_client, unpaid_request, state="paid")
    owner_client.put(f"/on-me/{member.id}")

    assert deliver_request(owner_client, unpaid_request)["state"] == "paid"


def test_reopened_settlement_is_not_waived_again(owner_client, on_me_request):
    post_settlement(owner_client, on_me_request, state="open")

    assert deliver_request(owner_client, on_me_request)["state"] == "open"


def test_disabled_on_me_waives_nothing(owner_client, member, unpaid_request):
    owner_client.put(f"/on-me/{member.id}")
    owner_client.delete(f"/on-me/{member.id}")

    assert deliver_request(owner_client, unpaid_request)["state"] == "open"


def test_on_me_applies_in_one_direction(owner, owner_client, member_client, unpaid_request):
    member_client.put(f"/on-me/{owner.id}")

    assert deliver_request(owner_client, unpaid_request)["state"] == "open"


@pytest.mark.usefixtures("on_me_request")
def test_giver_sees_on_me_flag(owner_client):
    assert [request["onMe"] for request in get_synced(owner_client, "requests")] == [True]


@pytest.mark.usefixtures("on_me_request")
def test_receiver_cannot_see_on_me_flag(member_client):
    assert [request["onMe"] for request in get_synced(member_client, "requests")] == [False]


@pytest.mark.usefixtures("on_me_request")
def test_receiver_cannot_see_relation(member_client):
    assert get_synced(member_client, "onMeRelations") == []


@pytest.mark.usefixtures("circle")
def test_enabling_twice_creates_one_relation(owner_client, member):
    owner_client.put(f"/on-me/{member.id}")
    owner_client.put(f"/on-me/{member.id}")

    assert len(get_synced(owner_client, "onMeRelations")) == 1
