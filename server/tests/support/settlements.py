"""Builds runs that are done, and calls the settlement endpoints."""

from tests.support.responses import get_synced
from tests.support.runs import ItemFactory, create_request, create_run
from totealong.core.transactions import commit_transaction
from totealong.runs.settlements.run_lifecycle import open_settlements


def create_priced_request(run, requester, prices):
    """Create a request with one checked item per price, and attach them as `items`."""
    request = create_request(run, requester)
    request.items = [
        ItemFactory(request_id=request.id, checked=True, price_cents=price) for price in prices
    ]
    return request


def create_done_run(runner, prices_by_requester, **run_fields):
    """Return the run's requests, in the order of `prices_by_requester`."""
    run = create_run(runner, status="done", **run_fields)
    requests = [
        create_priced_request(run, requester, prices)
        for requester, prices in prices_by_requester.items()
    ]
    open_settlements(run)
    commit_transaction()
    return requests


def post_settlement(client, request, headers=None, **changes):
    return client.post("/settlements", json={"requestId": request.id, **changes}, headers=headers)


def build_item_prices(request, *prices):
    return [
        {"id": item.id, "priceCents": price}
        for item, price in zip(request.items, prices, strict=False)
    ]


def get_settlement(client, request):
    settlements = {entity["id"]: entity for entity in get_synced(client, "settlements")}
    return settlements[str(request.id)]
