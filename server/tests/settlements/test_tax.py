import pytest
from hypothesis import assume, given, settings
from hypothesis import strategies as st

from tests.support.factories import UserFactory
from tests.support.settlements import (
    build_item_prices,
    create_done_run,
    get_settlement,
    post_settlement,
)
from totealong.core.schemas import MAX_AMOUNT_CENTS
from totealong.runs.settlements.tax_shares import TaxParticipant, calculate_tax_shares

AMOUNTS = st.integers(0, MAX_AMOUNT_CENTS)
REQUESTERS = st.lists(st.builds(TaxParticipant, AMOUNTS, st.none() | AMOUNTS), max_size=12)


def get_tax_shares(client, requests):
    return [get_settlement(client, request)["taxCents"] for request in requests]


@pytest.mark.parametrize(
    ("tax_cents", "subtotals", "expected_shares"),
    [(700, [6000, 3000, 1000], [420, 210, 70]), (100, [500, 500, 500], [34, 33, 33])],
)
def test_tax_is_shared_in_proportion(tax_cents, subtotals, expected_shares):
    participants = [TaxParticipant(subtotal) for subtotal in subtotals]

    assert calculate_tax_shares(tax_cents, participants) == expected_shares


@settings(deadline=None)
@given(AMOUNTS, st.none() | AMOUNTS, REQUESTERS)
def test_shares_add_up_to_the_tax(unfixed_cents, runner_cents, requesters):
    tax_cents = unfixed_cents + sum(fixed_share or 0 for _, fixed_share in requesters)

    shares = calculate_tax_shares(tax_cents, [TaxParticipant(runner_cents), *requesters])

    assert sum(shares) == tax_cents


@settings(deadline=None)
@given(AMOUNTS, st.none() | AMOUNTS, REQUESTERS)
def test_no_share_is_negative(tax_cents, runner_cents, requesters):
    assert min(calculate_tax_shares(tax_cents, [TaxParticipant(runner_cents), *requesters])) >= 0


@settings(deadline=None)
@given(AMOUNTS, st.lists(AMOUNTS, min_size=1))
def test_each_share_is_within_one_cent_of_exact(tax_cents, subtotals):
    assume(sum(subtotals) > 0)

    shares = calculate_tax_shares(tax_cents, [TaxParticipant(cents) for cents in subtotals])

    exact_shares = [tax_cents * cents / sum(subtotals) for cents in subtotals]
    assert all(abs(share - exact) < 1 for share, exact in zip(shares, exact_shares, strict=True))


def test_runner_items_take_a_share(owner, owner_client, member):
    request, _ = create_done_run(owner, {member: [1000], owner: [3000]}, tax_cents=400)

    assert get_tax_shares(owner_client, [request]) == [100]


def test_tax_is_not_shared_while_runner_price_is_missing(owner, owner_client, member):
    request, _ = create_done_run(owner, {member: [1000], owner: [500, None]}, tax_cents=400)

    assert get_tax_shares(owner_client, [request]) == [0]


@pytest.mark.parametrize("state", ["open", "waived"])
def test_payment_includes_no_tax_while_another_settlement_is_unpriced(
    owner, owner_client, member, member_client, state
):
    requests = create_done_run(owner, {member: [1000], UserFactory(): [None]}, tax_cents=400)
    post_settlement(owner_client, requests[1], state=state)

    response = post_settlement(member_client, requests[0], state="paid")

    assert response.json["paidCents"] == 1000


def test_prices_completed_after_a_payment_overcharge_no_other_requester(
    owner, owner_client, member
):
    requests = create_done_run(owner, {member: [1000], UserFactory(): [None]}, tax_cents=400)
    post_settlement(owner_client, requests[0], state="paid")

    post_settlement(owner_client, requests[1], itemPrices=build_item_prices(requests[1], 3000))

    assert get_tax_shares(owner_client, requests) == [0, 300]


def test_cleared_price_leaves_a_paid_share_unchanged(owner, owner_client, member):
    requests = create_done_run(owner, {member: [1000], UserFactory(): [3000]}, tax_cents=400)
    post_settlement(owner_client, requests[0], state="paid")

    post_settlement(owner_client, requests[1], itemPrices=build_item_prices(requests[1], None))

    assert get_tax_shares(owner_client, requests) == [100, 0]


def test_own_prices_typed_after_done_take_a_share(owner, owner_client, member):
    request, own_request = create_done_run(owner, {member: [1000], owner: [None]}, tax_cents=400)

    body = {"itemPrices": build_item_prices(own_request, 3000)}
    owner_client.patch(f"/runs/{request.run_id}/own-prices", json=body)

    assert get_tax_shares(owner_client, [request]) == [100]


@pytest.mark.parametrize("state", ["open", "waived"])
def test_total_override_takes_the_share_of_missing_prices(owner, owner_client, member, state):
    requests = create_done_run(owner, {member: [1000], UserFactory(): [None]}, tax_cents=400)
    post_settlement(owner_client, requests[1], state=state)

    post_settlement(owner_client, requests[1], totalOverrideCents=3000)

    assert get_tax_shares(owner_client, requests) == [100, 300]


def test_total_override_below_known_prices_moves_no_tax_to_others(owner, owner_client, member):
    requests = create_done_run(owner, {member: [1000], UserFactory(): [3000, None]}, tax_cents=400)

    post_settlement(owner_client, requests[1], totalOverrideCents=100)

    assert get_tax_shares(owner_client, requests) == [100, 300]


@pytest.mark.parametrize(
    ("initial_tax_cents", "tax_cents", "expected_shares"),
    [(0, 120, [0, 60]), (100, 120, [50, 60]), (100, 80, [50, 30])],
)
def test_tax_changed_after_a_payment_overcharges_no_other_requester(
    owner, owner_client, initial_tax_cents, tax_cents, expected_shares
):
    prices = {UserFactory(): [1000], UserFactory(): [1000]}
    requests = create_done_run(owner, prices, tax_cents=initial_tax_cents)
    post_settlement(owner_client, requests[0], state="paid")

    owner_client.patch(f"/runs/{requests[0].run_id}", json={"taxCents": tax_cents})

    assert get_tax_shares(owner_client, requests) == expected_shares
