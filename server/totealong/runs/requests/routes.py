from uuid import UUID

from totealong.core.blueprint import Blueprint
from totealong.runs.requests import service, surprises
from totealong.runs.requests.schemas import (
    RequestCreate,
    RequestCreateResponse,
    RequestDetailResponse,
    RequestResponse,
    RequestUpdate,
    SurpriseCreate,
)
from totealong.users.current_user import get_current_user

blueprint = Blueprint("requests", __name__)


@blueprint.post("/runs/<uuid:run_id>/requests")
@blueprint.input(RequestCreate)
@blueprint.output(RequestCreateResponse, status_code=201)
def add_items(run_id: UUID, json_data: RequestCreate) -> RequestCreateResponse:
    """Add items to one person's request on a run, creating the request if it is their first."""
    return service.add_items(get_current_user(), run_id, json_data)


@blueprint.get("/requests/<uuid:request_id>")
@blueprint.output(RequestDetailResponse)
def get_request(request_id: UUID) -> RequestDetailResponse:
    """Return one request with its items."""
    return service.get_request(get_current_user(), request_id)


@blueprint.patch("/requests/<uuid:request_id>")
@blueprint.input(RequestUpdate)
@blueprint.output(RequestResponse)
def update_request(request_id: UUID, json_data: RequestUpdate) -> RequestResponse:
    """Mark a request as seen, declined or delivered."""
    return service.update_request(get_current_user(), request_id, json_data)


@blueprint.post("/surprises")
@blueprint.input(SurpriseCreate)
@blueprint.output(RequestDetailResponse, status_code=201)
def create_surprise(json_data: SurpriseCreate) -> RequestDetailResponse:
    """Create a surprise, which is hidden from its recipient until it is delivered."""
    return surprises.create_surprise(get_current_user(), json_data)


@blueprint.delete("/surprises/<uuid:request_id>")
@blueprint.output({}, status_code=204)
def delete_surprise(request_id: UUID) -> None:
    """Cancel an undelivered surprise."""
    surprises.delete_surprise(get_current_user(), request_id)
