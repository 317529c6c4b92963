"""The state machine of a settlement. The app mirrors it in state/settlements/optimistic.js."""

from uuid import UUID

from totealong.core.errors import ApiError, ForbiddenError, check_limit
from totealong.core.last_write_wins import get_edited_at
from totealong.core.schemas import MAX_AMOUNT_CENTS
from totealong.runs.settlements.models import PaymentMethod, Settlement, SettlementState


def check_unpaid(settlement: Settlement) -> None:
    if settlement.state == "paid":
        raise ApiError(409, "settlementPaid", f"settlement {settlement.id} is already paid")


def reopen_settlement(settlement: Settlement, actor_id: UUID) -> None:
    if settlement.state == "waived" and actor_id != settlement.runner_id:
        raise ForbiddenError("only the runner can reopen a waived settlement")
    if settlement.state != "open":
        _set_state(settlement, actor_id, "open")


def waive_settlement(settlement: Settlement) -> None:
    check_unpaid(settlement)
    if settlement.state == "open":
        _set_state(settlement, settlement.runner_id, "waived", "gift")


def record_payment(
    settlement: Settlement, actor_id: UUID, method: PaymentMethod, paid_cents: int | None
) -> None:
    """Record `paid_cents`, which defaults to the net amount. A difference stays as the balance."""
    # Both parties can report the same payment; the first complete report is kept.
    if settlement.state == "paid" and settlement.balance_cents == 0:
        return
    if settlement.state == "open" and settlement.missing_price_count > 0:
        message = f"{settlement.missing_price_count} checked items have no priceCents"
        raise ApiError(409, "priceMissing", message)
    if paid_cents is None:
        paid_cents = settlement.net_cents
    max_paid_cents = max(MAX_AMOUNT_CENTS, settlement.net_cents)
    check_limit("paymentTooLarge", "paidCents", paid_cents, max_paid_cents)
    if settlement.state == "waived":
        if paid_cents == 0:
            return
        # The payer had not seen the waiver. The gift is kept, so the balance becomes negative.
        settlement.entered_gift_cents = settlement.total_cents
        settlement.entered_tip_cents = 0
    _set_state(settlement, actor_id, "paid", method, paid_cents)


def _set_state(
    settlement: Settlement,
    actor_id: UUID,
    state: SettlementState,
    method: PaymentMethod | None = None,
    paid_cents: int | None = None,
) -> None:
    settlement.state = state
    settlement.method = method
    settlement.paid_cents = paid_cents
    settlement.state_changed_by_id = actor_id
    settlement.state_changed_at = get_edited_at()
