"""Cleanup of runs and requests when a friendship ends, or an account or a store is deleted."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, delete, or_, select, update

from totealong.circles.access import exclude_friends
from totealong.core.clock import get_current_time
from totealong.core.database import db
from totealong.core.events import emit_sync_required
from totealong.runs.items.claims import return_items
from totealong.runs.lifecycle import advance_run
from totealong.runs.models import Run
from totealong.runs.requests.access import get_request_viewer_ids
from totealong.runs.requests.models import Request
from totealong.runs.requests.transitions import mark_delivered
from totealong.runs.serialization import emit_run_update
from totealong.runs.settlements.run_lifecycle import waive_unpriced_settlements
from totealong.stores.access import store_visibility
from totealong.stores.models import Store
from totealong.stores.signals import store_deleting
from totealong.users.models import User


def end_requests_without_friendship(user_ids: Collection[UUID]) -> None:
    """Delete the unfinished lists and surprises between `user_ids` and their former friends."""
    _delete_incomplete_requests(
        user_ids,
        Request.runner_id != Request.requester_id,
        exclude_friends(Request.runner_id, Request.requester_id),
    )


def erase_user_runs(user: User) -> None:
    """Cancel the user's runs and delete their unfinished requests. Receipts stay."""
    unfinished_runs = db.session.scalars(
        select(Run)
        .filter_by(runner_id=user.id, finished_at=None)
        .order_by(Run.id)
        .with_for_update(key_share=True)
    )
    for run in unfinished_runs.all():
        advance_run(user, run, "cancelled")
        emit_run_update(run)
    _delete_incomplete_requests([user.id])
    # With no runner or no address, these would stay open and hold their claims forever.
    mark_delivered(
        get_current_time(), or_(Request.runner_id == user.id, Request.requester_id == user.id)
    )
    waive_unpriced_settlements(user.id)


@store_deleting.connect
def detach_store_from_runs(store: Store) -> None:
    db.session.execute(update(Run).filter_by(store_id=store.id).values(store_id=None))
    emit_sync_required(store_visibility.get_viewer_ids(store.id))


def _delete_incomplete_requests(
    user_ids: Collection[UUID], *conditions: ColumnElement[bool]
) -> None:
    select_requests = select(Request).where(
        or_(Request.runner_id.in_(user_ids), Request.requester_id.in_(user_ids)),
        Request.completed_at.is_(None),
        *conditions,
    )
    db.session.execute(
        select(Run.id)
        .where(Run.id.in_(select_requests.with_only_columns(Request.run_id)))
        .order_by(Run.id)
        .with_for_update(key_share=True)
    )
    requests = db.session.scalars(
        select_requests.order_by(Request.id).with_for_update(of=Request)
    ).all()
    return_items(
        [request for request in requests if request.status == "open" and not request.surprise]
    )
    db.session.execute(delete(Request).where(Request.id.in_(request.id for request in requests)))
    emit_sync_required(
        viewer_id for request in requests for viewer_id in get_request_viewer_ids(request)
    )
