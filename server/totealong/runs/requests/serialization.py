"""Requests as each viewer may see them, in responses and events."""

from collections.abc import Sequence
from uuid import UUID

from totealong.core.events import emit_after_commit
from totealong.runs.requests.access import get_request_viewer_ids
from totealong.runs.requests.models import Request
from totealong.runs.requests.schemas import RequestDetailResponse, RequestResponse


def serialize_request(request: Request, viewer_id: UUID) -> RequestResponse:
    response = RequestResponse.model_validate(request)
    response.on_me = request.on_me and viewer_id == request.runner_id
    return response


def serialize_request_detail(
    request: Request, items: Sequence[object], viewer_id: UUID
) -> RequestDetailResponse:
    fields = dict(serialize_request(request, viewer_id), items=items)
    return RequestDetailResponse.model_validate(fields)


def emit_request_update(request: Request) -> None:
    for viewer_id in get_request_viewer_ids(request):
        emit_after_commit("request:update", serialize_request(request, viewer_id), [viewer_id])


def emit_new_items(request: Request, items: Sequence[object]) -> None:
    for viewer_id in get_request_viewer_ids(request):
        payload = serialize_request_detail(request, items, viewer_id)
        emit_after_commit("request:new", payload, [viewer_id])
