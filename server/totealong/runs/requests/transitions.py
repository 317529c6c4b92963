"""Status changes of requests. Callers hold the row lock of the run."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any

from sqlalchemy import ColumnElement, ColumnExpressionArgument, delete, exists, func, select, update

from totealong.circles.access import exclude_blocked
from totealong.core.database import db
from totealong.core.errors import ApiError
from totealong.core.events import BatchEvent, emit_after_commit, emit_sync_required
from totealong.core.last_write_wins import get_edited_at
from totealong.notifications.contents import (
    Delivered,
    ListDeclined,
    NothingBought,
    RunCancelled,
    RunContent,
    SurpriseDelivered,
)
from totealong.notifications.service import create_notifications
from totealong.runs.access import check_unfinished
from totealong.runs.items.claims import complete_sources, return_items
from totealong.runs.items.models import Item
from totealong.runs.models import Run
from totealong.runs.requests.access import get_request_viewer_ids
from totealong.runs.requests.models import Request
from totealong.runs.requests.serialization import emit_request_update
from totealong.runs.signals import request_delivered
from totealong.users.models import User


def complete_requests(runner: User, run: Run, done_at: datetime) -> None:
    """Turn the lists of a done run into receipts, and return what was not bought."""
    is_list = (Request.run_id == run.id) & ~Request.surprise
    is_own = Request.requester_id == runner.id
    _cancel_empty_requests(run)
    _detach_surprises(run, _match_any_item(Item.sold_out))
    content = NothingBought(run_id=run.id, chain_name=run.chain_name)
    _cancel_lists(runner, content, is_list, ~is_own, ~_match_any_item(Item.checked))
    requests = _update_open_requests({"completed_at": done_at}, is_list)
    return_items(requests, ~Item.checked)
    mark_delivered(done_at, is_list, is_own)


def cancel_requests(runner: User, run: Run) -> None:
    """Return every list of a cancelled run. Its surprises stay with the giver, without a run."""
    _cancel_empty_requests(run)
    _detach_surprises(run)
    content = RunCancelled(run_id=run.id, chain_name=run.chain_name)
    _cancel_lists(runner, content, Request.run_id == run.id)


def decline_request(runner: User, request: Request, run: Run) -> None:
    check_unfinished(run)
    return_items([request])
    item_ids = db.session.scalars(delete(Item).filter_by(request_id=request.id).returning(Item.id))
    event = BatchEvent(deleted_ids=item_ids.all())
    emit_after_commit("item:batch", event, get_request_viewer_ids(request))
    _update_open_requests({"status": "declined"}, Request.id == request.id)
    content = ListDeclined(run_id=run.id, chain_name=run.chain_name)
    create_notifications(runner, {request.requester_id: content})


def deliver_request(runner: User, request: Request, run: Run) -> None:
    """Deliver a list, and with it the run's surprises for the same person."""
    if run.status != "done":
        raise ApiError(409, "runNotDone", f"run status must be 'done', got {run.status!r}")
    request_delivered.send(request)
    mark_delivered(
        get_edited_at(), Request.run_id == run.id, Request.requester_id == request.requester_id
    )
    # A receipt outlives a block, which ends every other source of notifications.
    if db.session.scalar(select(exclude_blocked(runner.id, request.requester_id))):
        content = Delivered(request_id=request.id, chain_name=run.chain_name)
        create_notifications(runner, {request.requester_id: content})


def deliver_surprise(giver: User, request: Request) -> None:
    mark_delivered(get_edited_at(), Request.id == request.id)
    create_notifications(giver, {request.requester_id: SurpriseDelivered(request_id=request.id)})


def mark_delivered(delivered_at: datetime, *conditions: ColumnElement[bool]) -> None:
    """Deliver the matching open requests without notifying anyone."""
    values = {
        "status": "delivered",
        "delivered_at": delivered_at,
        "completed_at": func.coalesce(Request.completed_at, delivered_at),
    }
    requests = _update_open_requests(values, *conditions)
    if requests:
        complete_sources(requests)
    surprises = [request for request in requests if request.surprise]
    if surprises:
        _reveal_surprises(surprises)


def _match_any_item(*conditions: ColumnExpressionArgument[bool]) -> ColumnElement[bool]:
    return exists().where(Item.request_id == Request.id, *conditions)


def _cancel_empty_requests(run: Run) -> None:
    _update_open_requests({"status": "cancelled"}, Request.run_id == run.id, ~_match_any_item())


def _cancel_lists(runner: User, content: RunContent, *conditions: ColumnElement[bool]) -> None:
    """Cancel the matching lists, return all their items, and notify their requesters."""
    requests = _update_open_requests({"status": "cancelled"}, *conditions)
    if requests:
        return_items(requests)
        create_notifications(runner, {request.requester_id: content for request in requests})


def _detach_surprises(run: Run, *conditions: ColumnElement[bool]) -> None:
    """Clear `run_id` of the matching surprises, so that delivering a list cannot reveal them."""
    _update_open_requests(
        {"run_id": None}, Request.run_id == run.id, Request.surprise.is_(True), *conditions
    )


def _reveal_surprises(surprises: Sequence[Request]) -> None:
    db.session.execute(
        update(Item)
        .where(Item.request_id.in_(surprise.id for surprise in surprises))
        .values(checked=True, sold_out=False)
    )
    # The recipient gains the item, and perhaps a run that they could not see before.
    emit_sync_required(
        viewer_id for surprise in surprises for viewer_id in get_request_viewer_ids(surprise)
    )


def _update_open_requests(
    values: dict[str, Any], *conditions: ColumnElement[bool]
) -> Sequence[Request]:
    requests = db.session.scalars(
        update(Request)
        .where(Request.status == "open", *conditions)
        .values(values)
        .returning(Request),
        execution_options={"populate_existing": True},
    ).all()
    for request in requests:
        emit_request_update(request)
    return requests
