from uuid import UUID

from sqlalchemy import SelectBase, select, union_all

from totealong.circles.access import exclude_blocked
from totealong.circles.models import Membership
from totealong.core.errors import ApiError, ForbiddenError
from totealong.core.visibility import VisibilityRule
from totealong.runs.models import Run, RunCircle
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


def get_own_run(user: User, run_id: UUID) -> Run:
    """Return the run under a row lock, if `user` is its runner."""
    run = run_visibility.get_visible(user.id, run_id, lock=True)
    if run.runner_id != user.id:
        raise ForbiddenError("only the runner can make this change")
    return run


def check_unfinished(run: Run) -> None:
    if run.finished_at is not None:
        raise ApiError(409, "runFinished", "This run has finished")
