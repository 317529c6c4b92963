from uuid import uuid4

import pytest

from tests.support.clients import connect_socket
from tests.support.factories import UserFactory
from tests.support.media import upload_media
from tests.support.run_api import patch_request
from tests.support.settlements import (
    build_item_prices,
    create_done_run,
    get_settlement,
    post_settlement,
)


def test_stranger_gets_404(stranger_client, unpaid_request):
    assert post_settlement(stranger_client, unpaid_request, state="paid").status_code == 404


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


def test_runner_cannot_set_tip(owner_client, unpaid_request):
    assert post_settlement(owner_client, unpaid_request, tipCents=1).status_code == 403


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


def test_photo_is_hidden_from_requester_before_delivery(
    owner_client, member_client, unpaid_request
):
    post_settlement(owner_client, unpaid_request, photoId=uuid4())

    assert get_settlement(member_client, unpaid_request)["photoId"] is None


def test_delivery_shows_photo_to_requester(owner_client, member_client, unpaid_request):
    photo_id = str(uuid4())
    post_settlement(owner_client, unpaid_request, photoId=photo_id)

    patch_request(owner_client, unpaid_request.id, status="delivered")

    assert get_settlement(member_client, unpaid_request)["photoId"] == photo_id


def test_requester_downloads_photo_only_after_delivery(owner_client, member_client, unpaid_request):
    photo_id = upload_media(owner_client)
    post_settlement(owner_client, unpaid_request, photoId=photo_id)
    status_before = member_client.get(f"/media/{photo_id}/photo").status_code

    patch_request(owner_client, unpaid_request.id, status="delivered")

    assert (status_before, member_client.get(f"/media/{photo_id}/photo").status_code) == (404, 200)


def test_photo_of_another_user_returns_404(owner_client, stranger_client, unpaid_request):
    photo_id = upload_media(stranger_client)

    assert post_settlement(owner_client, unpaid_request, photoId=photo_id).status_code == 404
