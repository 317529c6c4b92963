from flask import g

from totealong.core.blueprint import Blueprint
from totealong.runs.live_activity import service
from totealong.runs.live_activity.schemas import LiveActivityRegistrationUpdate

blueprint = Blueprint("live_activity", __name__)


@blueprint.put("/me/live-activity")
@blueprint.input(LiveActivityRegistrationUpdate)
@blueprint.output({}, status_code=204)
def register_live_activity(json_data: LiveActivityRegistrationUpdate) -> None:
    """Set the Live Activity push tokens of the caller's session."""
    service.register_tokens(g.session_id, json_data)
