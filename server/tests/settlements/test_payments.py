from tests.support.responses import get_error, pick_fields
from tests.support.settlements import create_done_run, get_settlement, post_settlement


def post_payment(client, paid_cents_by_request):
    settlements = [
        {"requestId": request.id, "paidCents": cents}
        for request, cents in paid_cents_by_request.items()
    ]
    return client.post("/payments", json={"method": "venmo", "settlements": settlements})


def test_payment_records_who_marked_it(member, member_client, unpaid_request):
    response = post_settlement(member_client, unpaid_request, state="paid", method="zelle")

    fields = pick_fields(response.json, "state", "method", "paidCents", "stateChangedById")
    assert fields == ("paid", "zelle", 2000, str(member.id))


def test_missing_price_blocks_payment(owner, member, member_client):
    (request,) = create_done_run(owner, {member: [None]})

    assert get_error(post_settlement(member_client, request, state="paid")) == (409, "priceMissing")


def test_underpayment_stays_owed_to_runner(owner, member_client, unpaid_request):
    response = post_settlement(member_client, unpaid_request, state="paid", paidCents=1500)

    assert pick_fields(response.json, "balanceCents", "payeeId") == (500, str(owner.id))


def test_overpayment_makes_requester_the_payee(member, member_client, unpaid_request):
    response = post_settlement(member_client, unpaid_request, state="paid", paidCents=2500)

    assert pick_fields(response.json, "balanceCents", "payeeId") == (-500, str(member.id))


def test_payment_above_limit_is_rejected(member_client, unpaid_request):
    response = post_settlement(member_client, unpaid_request, state="paid", paidCents=2**40)

    assert get_error(response) == (422, "paymentTooLarge")


def test_stale_report_does_not_replace_full_payment(owner_client, member_client, unpaid_request):
    post_settlement(member_client, unpaid_request, tipCents=300, state="paid", paidCents=2300)

    response = post_settlement(owner_client, unpaid_request, state="paid", paidCents=2000)

    assert response.json["paidCents"] == 2300


def test_paid_settlement_rejects_amount_changes(owner_client, unpaid_request):
    post_settlement(owner_client, unpaid_request, state="paid")

    response = post_settlement(owner_client, unpaid_request, giftCents=100)

    assert get_error(response) == (409, "settlementPaid")


def test_paid_settlement_cannot_be_waived(owner_client, unpaid_request):
    post_settlement(owner_client, unpaid_request, state="paid")

    response = post_settlement(owner_client, unpaid_request, state="waived")

    assert get_error(response) == (409, "settlementPaid")


def test_requester_reopens_runner_payment(owner_client, member_client, unpaid_request):
    post_settlement(owner_client, unpaid_request, state="paid")

    response = post_settlement(member_client, unpaid_request, state="open")

    assert pick_fields(response.json, "state", "paidCents", "balanceCents") == ("open", None, 2000)


def test_waiving_sets_gift_to_total_and_tip_to_zero(owner_client, member_client, unpaid_request):
    post_settlement(member_client, unpaid_request, tipCents=300)

    response = post_settlement(owner_client, unpaid_request, state="waived")

    fields = pick_fields(response.json, "giftCents", "tipCents", "netCents", "method")
    assert fields == (2000, 0, 0, "gift")


def test_waiving_needs_no_prices(owner, owner_client, member):
    (request,) = create_done_run(owner, {member: [None]})

    response = post_settlement(owner_client, request, state="waived")

    assert pick_fields(response.json, "state", "payeeId") == ("waived", None)


def test_reopening_waiver_restores_gift(owner_client, unpaid_request):
    post_settlement(owner_client, unpaid_request, giftCents=500, state="waived")

    assert post_settlement(owner_client, unpaid_request, state="open").json["netCents"] == 1500


def test_payment_after_waiver_gives_negative_balance(owner_client, member_client, unpaid_request):
    post_settlement(owner_client, unpaid_request, state="waived")

    response = post_settlement(member_client, unpaid_request, state="paid", paidCents=2000)

    assert pick_fields(response.json, "netCents", "balanceCents") == (0, -2000)


def test_one_payment_settles_both_directions(owner, member, member_client, unpaid_request):
    (reverse_request,) = create_done_run(member, {owner: [600]})

    response = post_payment(member_client, {unpaid_request: 2000, reverse_request: 600})

    results = [pick_fields(entity, "state", "payeeId") for entity in response.json["settlements"]]
    assert results == [("paid", None), ("paid", None)]


def test_rejected_payment_changes_no_settlement(owner, member, member_client, unpaid_request):
    (unpriced_request,) = create_done_run(member, {owner: [None]})

    post_payment(member_client, {unpaid_request: 2000, unpriced_request: 0})

    assert get_settlement(member_client, unpaid_request)["state"] == "open"
