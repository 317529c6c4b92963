from uuid import UUID

from sqlalchemy import and_, bindparam, or_, select, union_all

from totealong.core.database import db
from totealong.core.errors import ApiError, ForbiddenError, check_limit
from totealong.core.visibility import VisibilityRule
from totealong.runs.models import Run
from totealong.runs.requests.models import MAX_REQUEST_ITEMS, Request

IS_VISIBLE_TO_REQUESTER = or_(~Request.surprise, Request.delivered_at.is_not(None))

request_visibility = VisibilityRule(
    Request,
    union_all(
        select(Request.id, Request.runner_id),
        select(Request.id, Request.requester_id).where(IS_VISIBLE_TO_REQUESTER),
    ),
)

# `request_visibility` as a condition, for a statement that already joins the request.
IS_VISIBLE_TO_VIEWER = or_(
    Request.runner_id == bindparam("viewer_id"),
    and_(Request.requester_id == bindparam("viewer_id"), IS_VISIBLE_TO_REQUESTER),
)

LOCK_RUN_OF_VISIBLE_REQUEST = (
    select(Run).join(Request).where(IS_VISIBLE_TO_VIEWER).with_for_update(of=Run, key_share=True)
)
LOCK_RUN_OF_REQUEST = LOCK_RUN_OF_VISIBLE_REQUEST.where(Request.id == bindparam("request_id"))


def get_request_viewer_ids(request: Request) -> set[UUID]:
    """Evaluate `request_visibility` for a loaded request, without a query."""
    if request.surprise and request.delivered_at is None:
        return {request.runner_id}
    return {request.runner_id, request.requester_id}


def get_request_as_runner(user_id: UUID, request_id: UUID) -> tuple[Request, Run | None]:
    """Lock the request's run and then the request. The run is None for a surprise."""
    run = db.session.scalar(LOCK_RUN_OF_REQUEST, {"viewer_id": user_id, "request_id": request_id})
    request = request_visibility.get_visible(user_id, request_id, lock=True)
    if request.runner_id != user_id:
        raise ForbiddenError("only the runner can make this change")
    return request, None if request.surprise else run


def check_open(request: Request) -> None:
    if request.status != "open":
        message = f"request status must be 'open', got {request.status!r}"
        raise ApiError(409, "requestClosed", message)


def check_item_count(item_count: int) -> None:
    check_limit("tooManyItems", "items per request", item_count, MAX_REQUEST_ITEMS)
