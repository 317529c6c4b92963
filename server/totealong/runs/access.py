from uuid import UUID

from sqlalchemy import SelectBase, bindparam, select, union_all

from totealong.circles.access import exclude_blocked, friend_visibility
from totealong.circles.models import Membership
from totealong.core.clock import get_current_time
from totealong.core.database import db
from totealong.core.errors import ApiError, ForbiddenError
from totealong.core.visibility import VisibilityRule
from totealong.runs.models import MAX_RUN_AGE, Run, RunCircle
from totealong.runs.requests.access import IS_VISIBLE_TO_REQUESTER
from totealong.runs.requests.models import Request
from totealong.users.models import User

# (run id, user id), once per circle through which the user may send a list.
RUN_MEMBER_PAIRS = (
    select(Run.id, Membership.user_id)
    .join(RunCircle, RunCircle.run_id == Run.id)
    .join(Membership, Membership.circle_id == RunCircle.circle_id)
    .where(exclude_blocked(Run.runner_id, Membership.user_id))
)

RUN_VIEWER_PAIRS: SelectBase = union_all(
    select(Run.id, Run.runner_id),
    RUN_MEMBER_PAIRS,
    select(Request.run_id, Request.requester_id).where(IS_VISIBLE_TO_REQUESTER),
)

run_visibility = VisibilityRule(Run, RUN_VIEWER_PAIRS)

SELECT_IS_MEMBER = select(
    RUN_MEMBER_PAIRS.where(
        Run.id == bindparam("run_id"), Membership.user_id == bindparam("user_id")
    ).exists()
)


def get_owned_run(user: User, run_id: UUID) -> Run:
    """Return the run under a row lock, if `user` is its runner."""
    run = run_visibility.get_visible(user.id, run_id, lock=True)
    if run.runner_id != user.id:
        raise ForbiddenError("only the runner can make this change")
    return run


def get_run_accepting_items(user: User, run_id: UUID, requester_id: UUID) -> Run:
    """Return the run under a row lock, if `user` may add items to it for `requester_id`."""
    run = run_visibility.get_visible(user.id, run_id, lock=True)
    check_unfinished(run)
    if user.id != run.runner_id:
        _check_open_to_member(run, user.id, requester_id)
    elif requester_id != user.id:
        friend_visibility.get_visible(user.id, requester_id)
    return run


def _check_open_to_member(run: Run, user_id: UUID, requester_id: UUID) -> None:
    if requester_id != user_id:
        raise ForbiddenError("only the runner can set requesterId to another user")
    if not db.session.scalar(SELECT_IS_MEMBER, {"run_id": run.id, "user_id": user_id}):
        raise ForbiddenError("only a member of one of the run's circles can add items")
    is_stale = run.started_at is not None and get_current_time() - run.started_at >= MAX_RUN_AGE
    if is_stale or not run.accepts_requests:
        raise ApiError(409, "runNotAcceptingRequests", "the run no longer accepts requests")


def check_unfinished(run: Run) -> None:
    if run.finished_at is not None:
        raise ApiError(409, "runFinished", "This run has finished")
