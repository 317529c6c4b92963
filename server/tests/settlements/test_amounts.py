import pytest

from tests.support.responses import get_error, get_synced, pick_fields
from tests.support.run_api import patch_run
from tests.support.runs import ItemFactory, create_run
from tests.support.settlements import (
    build_item_prices,
    create_done_run,
    create_priced_request,
    get_settlement,
    post_settlement,
)


def test_net_is_total_plus_tip_minus_gift(owner_client, member_client, unpaid_request):
    post_settlement(member_client, unpaid_request, tipCents=300)

    response = post_settlement(owner_client, unpaid_request, giftCents=500)

    assert pick_fields(response.json, "totalCents", "netCents") == (2000, 1800)


def test_net_is_floored_at_zero(owner_client, unpaid_request):
    assert post_settlement(owner_client, unpaid_request, giftCents=5000).json["netCents"] == 0


def test_settlement_totals_only_checked_items(owner, owner_client, member, circle):
    run = create_run(owner, circle)
    request = create_priced_request(run, member, [449])
    ItemFactory(request_id=request.id, price_cents=999)

    patch_run(owner_client, run, status="done")

    assert get_settlement(owner_client, request)["totalCents"] == 449


def test_corrected_price_changes_total(owner_client, unpaid_request):
    prices = build_item_prices(unpaid_request, 100)

    response = post_settlement(owner_client, unpaid_request, itemPrices=prices)

    assert response.json["totalCents"] == 900


def test_total_override_replaces_missing_prices_and_tax(owner, owner_client, member):
    (request,) = create_done_run(owner, {member: [None, 500]}, tax_cents=70)

    response = post_settlement(owner_client, request, totalOverrideCents=1250)

    assert pick_fields(response.json, "totalCents", "missingPriceCount") == (1250, 0)


def test_clearing_total_override_restores_item_prices(owner_client, unpaid_request):
    post_settlement(owner_client, unpaid_request, totalOverrideCents=1)

    response = post_settlement(owner_client, unpaid_request, totalOverrideCents=None)

    assert response.json["totalCents"] == 2000


def test_earlier_edit_does_not_overwrite_later_one(owner_client, unpaid_request):
    post_settlement(owner_client, unpaid_request, giftCents=500)

    headers = {"Edited-At": "2020-01-01T00:00:00Z"}
    response = post_settlement(owner_client, unpaid_request, headers, giftCents=100)

    assert response.json["giftCents"] == 500


@pytest.mark.parametrize("cents", [-1, 1.5, "300", None, 1_000_001])
def test_invalid_tip_is_rejected(member_client, unpaid_request, cents):
    response = post_settlement(member_client, unpaid_request, tipCents=cents)

    assert get_error(response) == (422, "validationFailed")


def test_runners_own_items_have_no_settlement(owner, owner_client, run):
    create_priced_request(run, owner, [449])

    patch_run(owner_client, run, status="done")

    assert get_synced(owner_client, "settlements") == []
