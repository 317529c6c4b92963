"""Keeps the runner's Lock Screen current while their app is suspended."""

from uuid import UUID

from flask import has_request_context
from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from totealong.core.database import db
from totealong.core.tasks import enqueue_after_commit
from totealong.runs import signals
from totealong.runs.live_activity.models import LiveActivityRegistration
from totealong.runs.live_activity.schemas import LiveActivityRegistrationUpdate
from totealong.runs.live_activity.tasks import refresh_live_activities, start_live_activities
from totealong.runs.models import Run


def register_tokens(session_id: UUID, registration: LiveActivityRegistrationUpdate) -> None:
    if registration.start_token is not None:
        # The start token belongs to the device, so it moves with the account that signs in.
        db.session.execute(
            delete(LiveActivityRegistration).filter_by(start_token=registration.start_token)
        )
    fields = registration.model_dump()
    db.session.execute(
        insert(LiveActivityRegistration)
        .values(session_id=session_id, **fields)
        .on_conflict_do_update(index_elements=[LiveActivityRegistration.session_id], set_=fields)
    )


@signals.run_started.connect
def enqueue_start(run: Run) -> None:
    # In a request, the app that started the run has started its own activity.
    if not has_request_context():
        enqueue_after_commit(start_live_activities, str(run.runner_id))


@signals.run_items_changed.connect
def enqueue_update(run: Run, actor_id: UUID) -> None:
    if actor_id != run.runner_id and run.is_active:
        enqueue_after_commit(refresh_live_activities, str(run.runner_id))


@signals.run_done.connect
@signals.run_cancelled.connect
def enqueue_end(run: Run) -> None:
    enqueue_after_commit(refresh_live_activities, str(run.runner_id))
