"""The runs and requests that a user's app caches. No select here reads the user's whole history.

Each select is built on the bind parameter `viewer_id`.
"""

from sqlalchemy import Uuid, and_, bindparam, literal_column, or_, select, union_all

from totealong.circles.models import Membership
from totealong.runs.access import RUN_MEMBER_PAIRS
from totealong.runs.models import Run, RunCircle
from totealong.runs.requests.access import IS_VISIBLE_TO_REQUESTER
from totealong.runs.requests.models import Request
from totealong.runs.settlements.access import match_outstanding_settlements_of
from totealong.runs.settlements.models import Settlement

RECENT_RECEIPT_COUNT = 20

_viewer_id = bindparam("viewer_id", type_=Uuid)
_is_runner = Request.runner_id == _viewer_id
_is_requester = and_(
    Request.requester_id == _viewer_id, Request.runner_id != _viewer_id, IS_VISIBLE_TO_REQUESTER
)
# Inline, so that the plan of the prepared statement uses the status indexes for this rare value.
_is_open = Request.status == literal_column("'open'")

_unfinished_run_ids = [
    select(Run.id).where(Run.runner_id == _viewer_id, Run.finished_at.is_(None)),
    RUN_MEMBER_PAIRS.with_only_columns(Run.id).where(
        Membership.user_id == _viewer_id, ~RunCircle.run_finished
    ),
]

_receipts = union_all(
    *(
        select(Request.id, Request.run_id, Request.completed_at)
        .where(has_role, Request.completed_at.is_not(None))
        .order_by(Request.completed_at.desc())
        .limit(RECENT_RECEIPT_COUNT)
        for has_role in (_is_runner, _is_requester)
    )
).subquery()

_current_requests = union_all(
    select(Request.id, Request.run_id).where(_is_runner, _is_open),
    select(Request.id, Request.run_id).where(_is_requester, _is_open),
    select(Settlement.id, Settlement.run_id).where(match_outstanding_settlements_of(_viewer_id)),
    select(_receipts.c.id, _receipts.c.run_id)
    .order_by(_receipts.c.completed_at.desc(), _receipts.c.id)
    .limit(RECENT_RECEIPT_COUNT),
).cte("current_requests")

# Unfinished runs, and the runs of undelivered, unpaid and recently completed requests.
SELECT_WORKING_SET_RUN_IDS = union_all(
    *_unfinished_run_ids,
    select(_current_requests.c.run_id).where(_current_requests.c.run_id.is_not(None)),
)

# Every visible request of a cached run is included, because tax is shared among all of them.
SELECT_WORKING_SET_REQUEST_IDS = union_all(
    select(_current_requests.c.id),
    select(Request.id).where(
        Request.run_id.in_(SELECT_WORKING_SET_RUN_IDS),
        # IS TRUE keeps the planner on the run_id index, and off the indexes of the user's history.
        or_(_is_runner, _is_requester).is_(True),
    ),
)

_parties = (
    select(Request.runner_id, Request.requester_id)
    .where(Request.id.in_(SELECT_WORKING_SET_REQUEST_IDS))
    .cte("request_parties")
)

# The other party of each cached request, who need not be a friend any more.
SELECT_COUNTERPARTY_IDS = union_all(
    *(select(party_id.label("user_id")).where(party_id != _viewer_id) for party_id in _parties.c)
)
