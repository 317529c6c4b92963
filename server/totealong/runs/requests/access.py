from uuid import UUID

from sqlalchemy import or_, select, union_all

from totealong.core.visibility import VisibilityRule
from totealong.runs.requests.models import Request

IS_VISIBLE_TO_REQUESTER = or_(~Request.surprise, Request.delivered_at.is_not(None))

request_visibility = VisibilityRule(
    Request,
    union_all(
        select(Request.id, Request.runner_id),
        select(Request.id, Request.requester_id).where(IS_VISIBLE_TO_REQUESTER),
    ),
)


def get_request_viewer_ids(request: Request) -> set[UUID]:
    """Evaluate `request_visibility` for a loaded request, without a query."""
    if request.surprise and request.delivered_at is None:
        return {request.runner_id}
    return {request.runner_id, request.requester_id}
