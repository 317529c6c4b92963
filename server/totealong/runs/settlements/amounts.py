"""Subtotals and tax shares of a run. The app mirrors them in utils/settlements.js."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from totealong.core.database import db
from totealong.runs.items.models import Item
from totealong.runs.models import Run
from totealong.runs.requests.models import Request, get_request_id
from totealong.runs.settlements.models import Settlement
from totealong.runs.settlements.tax_shares import TaxParticipant, calculate_tax_shares


def load_run_settlements(run: Run) -> Sequence[Settlement]:
    return db.session.scalars(select(Settlement).filter_by(run_id=run.id)).all()


def load_run_items(run: Run) -> Sequence[Item]:
    return db.session.scalars(select(Item).join(Request).where(Request.run_id == run.id)).all()


def recalculate_amounts(run: Run, settlements: Sequence[Settlement], items: Sequence[Item]) -> None:
    """Set the derived columns of `settlements`. Pass all of the run's settlements and items."""
    prices_by_request_id: dict[UUID, list[int | None]] = defaultdict(list)
    for item in items:
        if item.checked:
            prices_by_request_id[item.request_id].append(item.price_cents)

    # The app uses the same order, so both give a tied cent to the same person.
    settlements = sorted(settlements, key=lambda settlement: settlement.id)
    runner_prices = prices_by_request_id[get_request_id(run.id, run.runner_id)]
    participants = [
        TaxParticipant(
            _get_spent_cents(prices_by_request_id[settlement.id], settlement.total_override_cents),
            settlement.tax_cents if settlement.state == "paid" else None,
        )
        for settlement in settlements
    ]
    _, *tax_shares = calculate_tax_shares(
        run.tax_cents, [TaxParticipant(_get_spent_cents(runner_prices)), *participants]
    )

    for settlement, tax_share in zip(settlements, tax_shares, strict=True):
        prices = prices_by_request_id[settlement.id]
        has_override = settlement.total_override_cents is not None
        settlement.items_cents = _sum_prices(prices)
        settlement.missing_price_count = 0 if has_override else prices.count(None)
        settlement.tax_cents = tax_share


def _sum_prices(prices: list[int | None]) -> int:
    return sum(price or 0 for price in prices)


def _get_spent_cents(prices: list[int | None], override_cents: int | None = None) -> int | None:
    """Return None if a price is missing and no total override replaces it."""
    if None not in prices:
        return _sum_prices(prices)
    return None if override_cents is None else max(override_cents, _sum_prices(prices))
