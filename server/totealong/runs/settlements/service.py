from collections.abc import Sequence
from uuid import UUID

from totealong.core.database import db
from totealong.core.errors import ForbiddenError, NotFoundError
from totealong.media.service import reserve_media
from totealong.runs import signals
from totealong.runs.access import check_unfinished, get_owned_run
from totealong.runs.items.events import emit_updated_items
from totealong.runs.items.models import Item
from totealong.runs.requests.models import get_request_id
from totealong.runs.settlements import access, amounts, persistence, run_lifecycle, transitions
from totealong.runs.settlements.models import Settlement
from totealong.runs.settlements.schemas import (
    ItemPricesUpdate,
    PaymentCreate,
    SettlementResponse,
    SettlementUpdate,
)
from totealong.runs.settlements.serialization import SELECT_SETTLEMENTS, serialize_settlement
from totealong.users.models import User

PRICE_FIELDS = {"item_prices", "total_override_cents"}
AMOUNT_FIELDS = PRICE_FIELDS | {"gift_cents", "tip_cents"}
RUNNER_FIELDS = PRICE_FIELDS | {"gift_cents", "photo_id"}
COLUMN_NAME_BY_FIELD = {
    "total_override_cents": "total_override_cents",
    "tip_cents": "entered_tip_cents",
    "gift_cents": "entered_gift_cents",
    "photo_id": "photo_id",
}

signals.run_done.connect(run_lifecycle.open_settlements)
signals.run_tax_changed.connect(run_lifecycle.update_tax_shares)
signals.request_delivered.connect(run_lifecycle.record_delivery)


def update_settlement(user: User, fields: SettlementUpdate) -> dict[str, object]:
    """Reopen first and pay or waive last, so that one call can also change the amounts."""
    (run,) = access.lock_runs_of_settlements(user.id, [fields.request_id])
    settlements = amounts.load_run_settlements(run)
    items = amounts.load_run_items(run)
    (settlement,) = (candidate for candidate in settlements if candidate.id == fields.request_id)
    _check_role(user, settlement, fields)
    if fields.photo_id and fields.photo_id != settlement.photo_id:
        reserve_media(user.id, fields.photo_id, "photo")

    if fields.state == "open":
        transitions.reopen_settlement(settlement, user.id)
    _apply_fields(settlement, fields)
    priced_items = _apply_item_prices(items, settlement.id, fields)
    if fields.state == "open" or fields.model_fields_set & PRICE_FIELDS:
        amounts.recalculate_amounts(run, settlements, items)
    if fields.state == "paid":
        transitions.record_payment(settlement, user.id, fields.method, fields.paid_cents)
    if fields.state == "waived":
        transitions.waive_settlement(settlement)

    modified_items = persistence.prepare_batch_update(priced_items)
    modified_settlements = persistence.save_settlements(settlements)
    emit_updated_items(modified_items, [settlement.runner_id, settlement.requester_id])
    return dict(
        serialize_settlement(settlement, user.id),
        items=priced_items,
        related_settlements=[
            serialize_settlement(related, user.id)
            for related in modified_settlements
            if related is not settlement and user.id == run.runner_id
        ],
    )


def update_own_prices(user: User, run_id: UUID, fields: ItemPricesUpdate) -> dict[str, object]:
    """The runner's own items have no settlement, but their prices change everyone's tax share."""
    run = get_owned_run(user, run_id)
    if run.status != "done":
        check_unfinished(run)
    settlements = amounts.load_run_settlements(run)
    items = amounts.load_run_items(run)
    priced_items = _apply_item_prices(items, get_request_id(run.id, user.id), fields)
    amounts.recalculate_amounts(run, settlements, items)
    emit_updated_items(persistence.prepare_batch_update(priced_items), [user.id])
    return {"items": priced_items, "settlements": persistence.save_settlements(settlements)}


def create_payment(user: User, payment: PaymentCreate) -> list[SettlementResponse]:
    """Mark several settlements paid, in either direction. If one is rejected, none changes."""
    paid_cents_by_id = {part.request_id: part.paid_cents for part in payment.settlements}
    request_ids = list(paid_cents_by_id)
    access.lock_runs_of_settlements(user.id, request_ids)
    settlements = db.session.scalars(SELECT_SETTLEMENTS, {"request_ids": request_ids}).all()
    for settlement in settlements:
        paid_cents = paid_cents_by_id[settlement.id]
        transitions.record_payment(settlement, user.id, payment.method, paid_cents)
    persistence.save_settlements(settlements)
    return [serialize_settlement(settlement, user.id) for settlement in settlements]


def _check_role(user: User, settlement: Settlement, fields: SettlementUpdate) -> None:
    is_runner = user.id == settlement.runner_id
    if is_runner and "tip_cents" in fields.model_fields_set:
        raise ForbiddenError("only the requester can set tipCents")
    if not is_runner and (fields.state == "waived" or fields.model_fields_set & RUNNER_FIELDS):
        raise ForbiddenError("only the runner can waive, or set prices, giftCents or photoId")


def _apply_fields(settlement: Settlement, fields: SettlementUpdate) -> None:
    if fields.model_fields_set & AMOUNT_FIELDS:
        transitions.check_unpaid(settlement)
    changes = fields.model_dump(include=set(COLUMN_NAME_BY_FIELD), exclude_unset=True)
    settlement.apply_changes({COLUMN_NAME_BY_FIELD[name]: changes[name] for name in changes})


def _apply_item_prices(
    run_items: Sequence[Item], request_id: UUID, fields: ItemPricesUpdate
) -> list[Item]:
    prices_by_id = {price.id: price.price_cents for price in fields.item_prices}
    items = [
        item for item in run_items if item.id in prices_by_id and item.request_id == request_id
    ]
    if len(items) < len(prices_by_id):
        raise NotFoundError("Item")
    for item in items:
        item.apply_changes({"price_cents": prices_by_id[item.id]})
    return items
