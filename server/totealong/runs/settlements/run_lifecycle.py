"""Keeps settlements consistent with their run."""

from uuid import UUID

from sqlalchemy import select

from totealong.core.database import db
from totealong.runs.models import Run
from totealong.runs.requests.models import Request
from totealong.runs.requests.serialization import emit_request_update
from totealong.runs.settlements import access, amounts, persistence
from totealong.runs.settlements.models import OnMeRelation, Settlement
from totealong.runs.settlements.transitions import waive_settlement


def open_settlements(run: Run) -> None:
    """Create a settlement for each request of a done run that is payable to its runner."""
    requests = db.session.scalars(
        select(Request).where(
            Request.run_id == run.id,
            Request.requester_id != run.runner_id,
            Request.status.in_(["open", "delivered"]),
            ~Request.surprise,
        )
    ).all()
    settlements = [_build_settlement(request) for request in requests]
    amounts.recalculate_amounts(run, settlements, amounts.load_run_items(run))
    receiver_ids = _load_on_me_receiver_ids(run.runner_id)
    for request, settlement in zip(requests, settlements, strict=True):
        _apply_on_me(request, settlement, receiver_ids)
    modified_requests = persistence.prepare_batch_update(requests)
    persistence.insert_settlements(settlements)
    for request in modified_requests:
        emit_request_update(request)


def update_tax_shares(run: Run) -> None:
    settlements = amounts.load_run_settlements(run)
    amounts.recalculate_amounts(run, settlements, amounts.load_run_items(run))
    persistence.save_settlements(settlements)


def record_delivery(request: Request) -> None:
    settlement = db.session.get(Settlement, request.id)
    if settlement is not None:
        _apply_on_me(request, settlement, _load_on_me_receiver_ids(request.runner_id))
        settlement.photo_released = True
        persistence.save_settlements([settlement])


def waive_unpriced_settlements(runner_id: UUID) -> None:
    """For account deletion: nobody else can add the prices without which they cannot be paid."""
    statement = select(Settlement).where(
        Settlement.runner_id == runner_id,
        Settlement.payee_id.is_not(None),
        Settlement.state == "open",
        Settlement.missing_price_count > 0,
    )
    settlement_ids = db.session.scalars(statement.with_only_columns(Settlement.id)).all()
    if not settlement_ids:
        return
    access.lock_runs_of_settlements(runner_id, settlement_ids)
    settlements = db.session.scalars(statement).all()
    for settlement in settlements:
        waive_settlement(settlement)
    persistence.save_settlements(settlements)


def _build_settlement(request: Request) -> Settlement:
    return Settlement(
        id=request.id,
        run_id=request.run_id,
        runner_id=request.runner_id,
        requester_id=request.requester_id,
        state="open",
        entered_tip_cents=0,
        entered_gift_cents=0,
        photo_released=request.status == "delivered",
    )


def _load_on_me_receiver_ids(giver_id: UUID) -> set[UUID]:
    return set(db.session.scalars(select(OnMeRelation.receiver_id).filter_by(giver_id=giver_id)))


def _apply_on_me(request: Request, settlement: Settlement, receiver_ids: set[UUID]) -> None:
    """Waive at most once per request, so that a settlement that the runner reopened stays open."""
    if request.requester_id in receiver_ids and settlement.state == "open" and not request.on_me:
        request.on_me = True
        waive_settlement(settlement)
