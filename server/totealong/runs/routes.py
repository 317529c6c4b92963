from uuid import UUID

from totealong.core.blueprint import Blueprint
from totealong.runs import service
from totealong.runs.schemas import RunCreate, RunResponse, RunUpdate
from totealong.users.current_user import get_current_user

blueprint = Blueprint("runs", __name__)


@blueprint.post("/runs")
@blueprint.input(RunCreate)
@blueprint.output(RunResponse, status_code=201)
def create_run(json_data: RunCreate) -> RunResponse:
    """Go live now, or schedule a run with `scheduledFor`."""
    return service.create_run(get_current_user(), json_data)


@blueprint.patch("/runs/<uuid:run_id>")
@blueprint.input(RunUpdate)
@blueprint.output(RunResponse)
def update_run(run_id: UUID, json_data: RunUpdate) -> RunResponse:
    """Edit a run or advance its status. A repeated or earlier status changes nothing."""
    return service.update_run(get_current_user(), run_id, json_data.get_changes())
