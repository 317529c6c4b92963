"""The notifications that a run sends to its circles."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, select, update

from totealong.circles.models import Membership
from totealong.core.clock import get_current_time
from totealong.core.database import db
from totealong.core.tasks import register_task
from totealong.notifications.contents import RunLive, RunScheduled
from totealong.notifications.service import create_notifications
from totealong.runs.access import RUN_MEMBER_PAIRS
from totealong.runs.models import Run
from totealong.shopping_list.claims import count_tagged_entries
from totealong.users.models import User

SELECT_UNMUTED_MEMBER_IDS = (
    RUN_MEMBER_PAIRS.with_only_columns(Membership.user_id, maintain_column_froms=True)
    .where(Run.id == bindparam("run_id"), ~Membership.muted)
    .distinct()
)

LOCK_UNANNOUNCED_RUNS = (
    select(Run, User)
    .join(User, User.id == Run.runner_id)
    .where(Run.announcement_due)
    .order_by(Run.id)
    .with_for_update(of=Run, key_share=True)
)


def _get_recipient_ids(run: Run) -> Sequence[UUID]:
    return db.session.scalars(SELECT_UNMUTED_MEMBER_IDS, {"run_id": run.id}).all()


@register_task(interval_seconds=10)
def announce_started_runs() -> None:
    """Notify in the worker, so that going live takes as long in a large circle as in a small."""
    for run, runner in db.session.execute(LOCK_UNANNOUNCED_RUNS).all():
        # The app never sees this column, so the run keeps its version.
        db.session.execute(
            update(Run).filter_by(id=run.id).values(announcement_due=False, version=Run.version)
        )
        # A run that was started offline can reach the server after its runner reached the store.
        earliest_start = get_current_time() - timedelta(minutes=run.eta_minutes)
        if run.is_active and run.started_at and run.started_at > earliest_start:
            _announce_live_run(runner, run)


def _announce_live_run(runner: User, run: Run) -> None:
    recipient_ids = _get_recipient_ids(run)
    tagged_entry_counts = count_tagged_entries(recipient_ids, run.chain_name, runner.id)
    contents = {
        recipient_id: RunLive(
            run_id=run.id,
            chain_name=run.chain_name,
            eta_minutes=run.eta_minutes,
            tagged_entry_count=tagged_entry_counts[recipient_id],
        )
        for recipient_id in recipient_ids
    }
    create_notifications(runner, contents)


def announce_scheduled_run(runner: User, run: Run) -> None:
    content = RunScheduled(run_id=run.id, chain_name=run.chain_name)
    create_notifications(runner, dict.fromkeys(_get_recipient_ids(run), content))
