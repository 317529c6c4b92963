"""A surprise is a request of one item that only its giver sees until it is delivered."""

from uuid import UUID

from totealong.circles.access import friend_visibility
from totealong.core.database import db
from totealong.core.errors import NotFoundError, check_limit
from totealong.core.events import emit_after_commit
from totealong.core.schemas import EntityReference
from totealong.core.statements import count_rows
from totealong.runs.access import check_unfinished, get_owned_run
from totealong.runs.items.models import Item
from totealong.runs.requests.access import check_open, get_request_as_runner
from totealong.runs.requests.models import Request
from totealong.runs.requests.schemas import RequestDetailResponse, SurpriseCreate
from totealong.runs.requests.serialization import emit_new_items, serialize_request_detail
from totealong.users.models import User
from totealong.users.service import lock_user

MAX_PENDING_SURPRISES_PER_USER = 50


def create_surprise(giver: User, fields: SurpriseCreate) -> RequestDetailResponse:
    _check_pending_surprise_limit(giver)
    friend_visibility.get_visible(giver.id, fields.recipient_id)
    if fields.run_id:
        check_unfinished(get_owned_run(giver, fields.run_id))
    request = Request(
        id=fields.id,
        run_id=fields.run_id,
        runner_id=giver.id,
        requester_id=fields.recipient_id,
        surprise=True,
    )
    db.session.add(request)
    db.session.flush()
    item = Item(id=fields.id, request_id=request.id, text=fields.text, surprise=True)
    db.session.add(item)
    db.session.flush()
    emit_new_items(request, [item])
    return serialize_request_detail(request, [item], giver.id)


def delete_surprise(giver: User, request_id: UUID) -> None:
    request, _run = get_request_as_runner(giver.id, request_id)
    if not request.surprise:
        raise NotFoundError("Request")
    check_open(request)
    db.session.delete(request)
    for event in ("item:delete", "request:delete"):
        emit_after_commit(event, EntityReference(id=request.id), [giver.id])


def _check_pending_surprise_limit(giver: User) -> None:
    lock_user(giver)
    pending_count = count_rows(
        Request.runner_id == giver.id, Request.status == "open", Request.surprise.is_(True)
    )
    check_limit(
        "tooManySurprises", "pending surprises", pending_count + 1, MAX_PENDING_SURPRISES_PER_USER
    )
