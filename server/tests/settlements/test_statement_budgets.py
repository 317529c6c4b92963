from tests.support.factories import UserFactory
from tests.support.run_api import patch_run
from tests.support.runs import create_run
from tests.support.settlements import (
    build_item_prices,
    create_done_run,
    create_priced_request,
    post_settlement,
)
from tests.support.statements import count_statements


def test_done_statement_count_is_independent_of_requesters(owner, owner_client):
    def count_statements_for(requester_count):
        run = create_run(owner, tax_cents=500)
        for requester in UserFactory.create_batch(requester_count):
            create_priced_request(run, requester, [100])
        return count_statements(patch_run, owner_client, run, status="done")

    assert count_statements_for(6) == count_statements_for(1)


def test_pricing_statement_count_is_independent_of_run_size(owner, owner_client):
    def count_statements_for(size):
        prices_by_requester = {UserFactory(): [100] * size for _ in range(size)}
        request, *_ = create_done_run(owner, prices_by_requester, tax_cents=500)
        prices = build_item_prices(request, *[900] * size)
        return count_statements(post_settlement, owner_client, request, itemPrices=prices)

    assert count_statements_for(6) == count_statements_for(1)


def test_payment_statement_count_is_independent_of_settlements(owner, owner_client, member):
    def count_statements_for(run_count):
        requests = [create_done_run(owner, {member: [100]})[0] for _ in range(run_count)]
        body = {"settlements": [{"requestId": row.id, "paidCents": 100} for row in requests]}
        return count_statements(owner_client.post, "/payments", json=body)

    assert count_statements_for(6) == count_statements_for(1)
