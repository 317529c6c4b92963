from collections.abc import Iterable
from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import delete, insert, literal, select

from totealong.circles.models import Membership
from totealong.core.clock import get_current_time
from totealong.core.database import db
from totealong.core.errors import ApiError, NotFoundError, check_limit
from totealong.core.events import emit_sync_required
from totealong.core.last_write_wins import get_edited_at
from totealong.core.statements import count_rows
from totealong.runs import access
from totealong.runs.announcements import announce_scheduled_run
from totealong.runs.lifecycle import advance_run, start_run
from totealong.runs.models import Run, RunCircle
from totealong.runs.schemas import RunCreate, RunResponse
from totealong.runs.serialization import emit_run_update
from totealong.runs.signals import run_tax_changed
from totealong.stores.access import find_visible_store
from totealong.users.models import User
from totealong.users.service import lock_user

MAX_SCHEDULED_RUNS_PER_USER = 20
MAX_SCHEDULE_DAYS = 7
# Allows for a time that passed while the form was open, and for a device clock that runs ahead.
SCHEDULE_TOLERANCE = timedelta(minutes=5)
SCHEDULED_ONLY_FIELDS = {"chain_name", "store_id", "circle_ids", "scheduled_for"}


def create_run(user: User, fields: RunCreate) -> RunResponse:
    if fields.scheduled_for:
        _check_scheduled_run_limit(user)
    store = find_visible_store(user.id, fields.store_id)
    run = Run(
        id=fields.id,
        runner_id=user.id,
        chain_name=fields.chain_name,
        store_id=store.id if store else None,
        eta_minutes=fields.eta_minutes,
        scheduled_for=fields.scheduled_for and _validate_scheduled_time(fields.scheduled_for),
        status="scheduled" if fields.scheduled_for else "live",
    )
    db.session.add(run)
    db.session.flush()
    _add_circles(run, fields.circle_ids)
    if run.scheduled_for:
        announce_scheduled_run(user, run)
    else:
        start_run(run, get_edited_at())
    return emit_run_update(run)


def update_run(user: User, run_id: UUID, changes: dict[str, Any]) -> RunResponse:
    run = access.get_owned_run(user, run_id)
    status = changes.pop("status", None)
    if changes:
        _apply_run_changes(run, changes)
    if status:
        advance_run(user, run, status)
    return emit_run_update(run)


def _apply_run_changes(run: Run, changes: dict[str, Any]) -> None:
    is_tax_correction = run.status == "done" and changes.keys() == {"tax_cents"}
    if not is_tax_correction:
        access.check_unfinished(run)
    if run.status != "scheduled" and not SCHEDULED_ONLY_FIELDS.isdisjoint(changes):
        message = f"store, circles and time need status 'scheduled', got {run.status!r}"
        raise ApiError(409, "runAlreadyStarted", message)

    # Deleting a store locks it before its runs, so locking this run's own store could deadlock.
    is_new_store = changes.get("store_id") not in (None, run.store_id)
    if is_new_store and not find_visible_store(run.runner_id, changes["store_id"]):
        changes["store_id"] = None
    if "scheduled_for" in changes:
        changes["scheduled_for"] = _validate_scheduled_time(changes["scheduled_for"])
    if "departed" in changes:
        changes["departed_at"] = get_edited_at() if changes.pop("departed") else None
    if "circle_ids" in changes:
        _replace_circles(run, changes.pop("circle_ids"))
    run.apply_changes(changes)
    db.session.flush()
    if is_tax_correction:
        run_tax_changed.send(run)


def _check_scheduled_run_limit(user: User) -> None:
    lock_user(user)
    run_count = count_rows(
        Run.runner_id == user.id, Run.started_at.is_(None), Run.finished_at.is_(None)
    )
    check_limit(
        "tooManyScheduledRuns", "scheduled runs", run_count + 1, MAX_SCHEDULED_RUNS_PER_USER
    )


def _validate_scheduled_time(scheduled_for: datetime) -> datetime:
    earliest_time = get_edited_at() - SCHEDULE_TOLERANCE
    latest_time = get_current_time() + timedelta(days=MAX_SCHEDULE_DAYS) + SCHEDULE_TOLERANCE
    if not earliest_time <= scheduled_for <= latest_time:
        message = (
            f"scheduledFor must be within the next {MAX_SCHEDULE_DAYS} days, "
            f"got {scheduled_for.isoformat()}"
        )
        raise ApiError(422, "scheduleOutOfRange", message, limit=MAX_SCHEDULE_DAYS)
    return scheduled_for.astimezone(UTC)


def _add_circles(run: Run, circle_ids: Iterable[UUID]) -> None:
    """Post the run to `circle_ids`, or raise NotFoundError unless the runner is in all of them."""
    unique_ids = set(circle_ids)
    own_circles = select(literal(run.id), Membership.circle_id).where(
        Membership.user_id == run.runner_id, Membership.circle_id.in_(unique_ids)
    )
    added_ids = db.session.scalars(
        insert(RunCircle)
        .from_select(["run_id", "circle_id"], own_circles)
        .returning(RunCircle.circle_id)
    )
    if set(added_ids) != unique_ids:
        raise NotFoundError("Circle")


def _replace_circles(run: Run, circle_ids: Iterable[UUID]) -> None:
    emit_sync_required(access.run_visibility.get_viewer_ids(run.id))
    db.session.execute(delete(RunCircle).filter_by(run_id=run.id))
    _add_circles(run, circle_ids)
    run.version += 1
