"""Completed requests with their runs, items and settlements, beyond those in `GET /sync`."""

from collections.abc import Sequence
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import bindparam, select, union_all

from totealong.core.database import db
from totealong.core.errors import NotFoundError
from totealong.core.statements import match_any_id
from totealong.runs.items.queries import load_item_rows
from totealong.runs.requests.access import IS_VISIBLE_TO_REQUESTER, request_visibility
from totealong.runs.requests.models import Request
from totealong.runs.requests.serialization import serialize_request
from totealong.runs.serialization import load_serialized_runs
from totealong.runs.settlements.serialization import load_serialized_settlements
from totealong.users.models import User

PAGE_SIZE = 40
MAX_TIME = datetime.max.replace(tzinfo=UTC)

# The requests of one run share `completed_at`, and WITH TIES keeps them on one page.
_page = (
    select(Request)
    .order_by(Request.completed_at.desc())
    .fetch(bindparam("page_size"), with_ties=True)
)
_page_ids = _page.with_only_columns(Request.id).where(Request.completed_at < bindparam("before"))
_candidate_ids = union_all(
    _page_ids.where(Request.runner_id == bindparam("viewer_id")),
    _page_ids.where(Request.requester_id == bindparam("viewer_id"), IS_VISIBLE_TO_REQUESTER),
)
SELECT_PAGE = _page.where(Request.id.in_(_candidate_ids))
SELECT_PARTIES = select(User.id, User.display_name).where(match_any_id(User.id, "user_ids"))


def load_receipt_page(viewer_id: UUID, before: datetime | None) -> dict[str, object]:
    parameters = {"viewer_id": viewer_id, "before": before or MAX_TIME, "page_size": PAGE_SIZE}
    requests = db.session.scalars(SELECT_PAGE, parameters).all()
    next_before = requests[-1].completed_at if len(requests) >= PAGE_SIZE else None
    return _load_entities(viewer_id, requests) | {"next_before": next_before}


def load_receipt(viewer_id: UUID, request_id: UUID) -> dict[str, object]:
    request = request_visibility.get_visible(viewer_id, request_id)
    if request.completed_at is None:
        raise NotFoundError("Request")
    return _load_entities(viewer_id, [request])


def _load_entities(viewer_id: UUID, requests: Sequence[Request]) -> dict[str, object]:
    request_ids = [request.id for request in requests]
    run_ids = {request.run_id for request in requests if request.run_id}
    user_ids = {request.runner_id for request in requests}
    user_ids |= {request.requester_id for request in requests}
    return {
        "users": db.session.execute(SELECT_PARTIES, {"user_ids": list(user_ids)}).all(),
        "runs": load_serialized_runs(run_ids, viewer_id),
        "requests": [serialize_request(request, viewer_id) for request in requests],
        "items": load_item_rows(request_ids),
        "settlements": load_serialized_settlements(request_ids, viewer_id),
    }
