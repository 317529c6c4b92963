from sqlalchemy import bindparam, delete, exists, select
from sqlalchemy.orm import aliased

from totealong.core.clock import get_current_time
from totealong.core.database import db
from totealong.core.tasks import CLEANUP_INTERVAL_SECONDS, register_task
from totealong.runs.items.models import RemovedItem
from totealong.runs.lifecycle import advance_run
from totealong.runs.models import Run
from totealong.runs.requests.models import Request
from totealong.runs.serialization import emit_run_update
from totealong.users.models import User

DUE_RUN_BATCH_SIZE = 200

_other_run = aliased(Run)

LOCK_DUE_RUNS = (
    select(Run, User)
    .join(User, User.id == Run.runner_id)
    .where(
        Run.started_at.is_(None),
        Run.finished_at.is_(None),
        Run.scheduled_for <= bindparam("current_time"),
        ~exists().where(
            _other_run.runner_id == Run.runner_id,
            _other_run.started_at.is_not(None),
            _other_run.finished_at.is_(None),
        ),
    )
    .order_by(Run.scheduled_for)
    .limit(DUE_RUN_BATCH_SIZE)
    .with_for_update(of=Run, key_share=True, skip_locked=True)
)


@register_task(interval_seconds=5)
def start_due_runs() -> None:
    """Start the earliest due run of each runner who has no active run."""
    started_runner_ids = set()
    due_runs = db.session.execute(LOCK_DUE_RUNS, {"current_time": get_current_time()}).all()
    for run, runner in due_runs:
        if runner.id not in started_runner_ids:
            started_runner_ids.add(runner.id)
            advance_run(runner, run, "live")
            emit_run_update(run)


@register_task(interval_seconds=CLEANUP_INTERVAL_SECONDS)
def delete_unrestorable_items() -> None:
    db.session.execute(
        delete(RemovedItem).where(
            RemovedItem.request_id == Request.id,
            Request.run_id == Run.id,
            Run.finished_at.is_not(None),
        )
    )
