from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.dialects.postgresql import insert

from totealong.core.database import db
from totealong.core.errors import ForbiddenError
from totealong.notifications.contents import ListAdded
from totealong.notifications.service import create_notifications
from totealong.runs.access import get_run_accepting_items
from totealong.runs.items.claims import claim_sources
from totealong.runs.items.queries import insert_items, load_item_rows
from totealong.runs.items.schemas import ItemCreate
from totealong.runs.models import Run
from totealong.runs.requests import access, transitions
from totealong.runs.requests.models import Request, get_request_id
from totealong.runs.requests.schemas import (
    RequestCreate,
    RequestCreateResponse,
    RequestDetailResponse,
    RequestResponse,
    RequestUpdate,
)
from totealong.runs.requests.serialization import (
    emit_new_items,
    emit_request_update,
    serialize_request,
    serialize_request_detail,
)
from totealong.runs.signals import run_items_changed
from totealong.users.models import User

UPSERT_REQUEST = (
    insert(Request)
    .values(added_item_count=bindparam("item_count"))
    .on_conflict_do_update(
        index_elements=[Request.id],
        set_={
            "added_item_count": Request.added_item_count + bindparam("item_count"),
            "status": "open",
            "version": Request.version + 1,
        },
    )
    .returning(Request)
    # Skips the ORM's bulk insert, which has no use for one row.
    .execution_options(dml_strategy="orm")
)


def get_request(user: User, request_id: UUID) -> RequestDetailResponse:
    request = access.request_visibility.get_visible(user.id, request_id)
    return serialize_request_detail(request, load_item_rows([request.id]), user.id)


def add_items(user: User, run_id: UUID, fields: RequestCreate) -> RequestCreateResponse:
    access.check_item_count(len(fields.items))
    requester_id = fields.requester_id or user.id
    run = get_run_accepting_items(user, run_id, requester_id)
    new_items = claim_sources(fields.items, run, user_id=user.id, requester_id=requester_id)
    request = _append_items(run, requester_id, new_items)
    detail = serialize_request_detail(request, load_item_rows([request.id]), user.id)
    access.check_item_count(len(detail.items))

    new_item_ids = {item.id for item in new_items}
    emit_new_items(request, [item for item in detail.items if item.id in new_item_ids])
    if new_items:
        content = ListAdded(run_id=run.id, chain_name=run.chain_name, item_count=len(new_items))
        create_notifications(user, {run.runner_id: content})
        run_items_changed.send(run, actor_id=user.id)
    skipped_item_ids = [item.id for item in fields.items if item.id not in new_item_ids]
    return RequestCreateResponse(**dict(detail), skipped_item_ids=skipped_item_ids)


def update_request(user: User, request_id: UUID, fields: RequestUpdate) -> RequestResponse:
    request, run = access.get_request_as_runner(user.id, request_id)
    seen_item_count = min(fields.seen_item_count or 0, request.added_item_count)
    if seen_item_count > request.seen_item_count:
        request.seen_item_count = seen_item_count
        db.session.flush()
        emit_request_update(request)
    if fields.status and fields.status != request.status:
        _change_status(user, request, run, fields.status)
    return serialize_request(request, user.id)


def _change_status(runner: User, request: Request, run: Run | None, status: str) -> None:
    access.check_open(request)
    if run is None and status == "declined":
        raise ForbiddenError("a surprise cannot be declined")
    if run is None:
        transitions.deliver_surprise(runner, request)
    elif status == "declined":
        transitions.decline_request(runner, request, run)
    else:
        transitions.deliver_request(runner, request, run)


def _append_items(run: Run, requester_id: UUID, items: Sequence[ItemCreate]) -> Request:
    """Insert `items` at the end of the person's request, which is created or reopened first."""
    parameters = {
        "id": get_request_id(run.id, requester_id),
        "run_id": run.id,
        "runner_id": run.runner_id,
        "requester_id": requester_id,
        "item_count": len(items),
    }
    request = db.session.scalars(UPSERT_REQUEST, parameters).one()
    insert_items(request.id, items, first_position=request.added_item_count - len(items))
    return request
