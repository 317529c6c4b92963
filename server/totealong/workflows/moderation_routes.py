from uuid import UUID

from totealong.circles.models import Block, Report
from totealong.circles.schemas import BlockResponse, ReportCreate
from totealong.core.blueprint import Blueprint
from totealong.core.rate_limits import limiter
from totealong.core.schemas import EntityReference
from totealong.users.current_user import get_current_user, get_user_rate_limit_key
from totealong.workflows import moderation

blueprint = Blueprint("moderation", __name__)


@blueprint.put("/blocks/<uuid:user_id>")
@blueprint.output(BlockResponse)
def block_user(user_id: UUID) -> Block:
    """Block a user. This ends the friendship, even inside a shared circle."""
    return moderation.block_user(get_current_user(), user_id)


@blueprint.delete("/blocks/<uuid:user_id>")
@blueprint.output({}, status_code=204)
def unblock_user(user_id: UUID) -> None:
    """Remove the caller's block of a user."""
    moderation.unblock_user(get_current_user(), user_id)


@blueprint.post("/reports")
@limiter.limit("20 per hour", key_func=get_user_rate_limit_key)
@blueprint.input(ReportCreate)
@blueprint.output(EntityReference, status_code=201)
def create_report(json_data: ReportCreate) -> Report:
    """Report a user, or one of their messages, to the operator."""
    return moderation.create_report(get_current_user(), json_data)
