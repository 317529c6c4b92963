import pytest

from tests.support.clients import connect_socket
from tests.support.factories import UserFactory
from tests.support.settlements import (
    build_item_prices,
    create_done_run,
    post_settlement,
)


@pytest.mark.parametrize(
    "changes",
    [
        {"giftCents": 1},
        {"totalOverrideCents": 1},
        {"itemPrices": []},
        {"photoId": None},
        {"state": "waived"},
    ],
)
def test_requester_cannot_set_runner_fields(member_client, unpaid_request, changes):
    assert post_settlement(member_client, unpaid_request, **changes).status_code == 403


def test_requester_cannot_reopen_waiver(owner_client, member_client, unpaid_request):
    post_settlement(owner_client, unpaid_request, state="waived")

    assert post_settlement(member_client, unpaid_request, state="open").status_code == 403


def test_price_of_item_in_other_request_returns_404(owner, owner_client, member):
    request, other_request = create_done_run(owner, {member: [100], UserFactory(): [200]})

    prices = build_item_prices(other_request, 1)

    assert post_settlement(owner_client, request, itemPrices=prices).status_code == 404


def test_requester_receives_events_for_own_settlement_only(
    owner, owner_client, member, member_client
):
    request, _ = create_done_run(owner, {member: [100], UserFactory(): [200]})
    socket = connect_socket(member_client.token)

    owner_client.patch(f"/runs/{request.run_id}", json={"taxCents": 30})

    (event,) = socket.pop_payloads("settlement:batch")
    assert [(entity["id"], entity["version"]) for entity in event["entities"]] == [
        (str(request.id), 2)
    ]


def test_requester_response_omits_other_settlements(owner, owner_client, member, member_client):
    request, _ = create_done_run(owner, {member: [100], UserFactory(): [200]})
    post_settlement(member_client, request, state="paid")
    owner_client.patch(f"/runs/{request.run_id}", json={"taxCents": 30})

    response = post_settlement(member_client, request, state="open")

    assert (response.json["taxCents"], response.json["relatedSettlements"]) == (10, [])
