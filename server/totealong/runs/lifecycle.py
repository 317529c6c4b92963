"""The state machine of a run. Callers hold the run's row lock, and emit the run afterwards."""

from datetime import datetime
from typing import get_args

from psycopg.errors import UniqueViolation
from sqlalchemy import update
from sqlalchemy.exc import IntegrityError

from totealong.core.database import db
from totealong.core.errors import ApiError
from totealong.core.last_write_wins import get_edited_at
from totealong.core.tasks import enqueue_after_commit
from totealong.runs import signals
from totealong.runs.access import check_unfinished
from totealong.runs.announcements import announce_started_runs
from totealong.runs.models import ACTIVE_RUN_INDEX_NAME, Run, RunCircle, RunStatus
from totealong.runs.requests.transitions import cancel_requests, complete_requests
from totealong.users.models import User

STATUS_ORDER = get_args(RunStatus)


def advance_run(runner: User, run: Run, status: RunStatus) -> bool:
    """Move the run forward to `status`. Return False if it is already there or past it."""
    if {run.status, status} == {"done", "cancelled"}:
        check_unfinished(run)
    if STATUS_ORDER.index(status) <= STATUS_ORDER.index(run.status):
        return False
    edited_at = get_edited_at()
    if status in ("done", "cancelled"):
        _finish_run(runner, run, status, edited_at)
        return True
    run.status = status
    if status != "live":
        run.arrived_at = run.arrived_at or edited_at
    if run.started_at is None:
        start_run(run, edited_at)
    db.session.flush()
    return True


def start_run(run: Run, started_at: datetime) -> None:
    run.started_at = started_at
    run.announcement_due = True
    try:
        db.session.flush()
    except IntegrityError as error:
        if _is_active_run_conflict(error):
            raise ApiError(409, "activeRunExists", "the runner has another active run") from error
        raise
    enqueue_after_commit(announce_started_runs)
    signals.run_started.send(run)


def _is_active_run_conflict(error: IntegrityError) -> bool:
    return (
        isinstance(error.orig, UniqueViolation)
        and error.orig.diag.constraint_name == ACTIVE_RUN_INDEX_NAME
    )


def _finish_run(runner: User, run: Run, status: RunStatus, finished_at: datetime) -> None:
    run.status = status
    run.finished_at = finished_at
    db.session.flush()
    db.session.execute(update(RunCircle).filter_by(run_id=run.id).values(run_finished=True))
    if status == "done":
        complete_requests(runner, run, finished_at)
        signals.run_done.send(run)
    else:
        cancel_requests(runner, run)
        signals.run_cancelled.send(run)
