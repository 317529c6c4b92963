from uuid import UUID

from totealong.core.blueprint import Blueprint
from totealong.users.current_user import get_current_user
from totealong.workflows import membership

blueprint = Blueprint("memberships", __name__)


@blueprint.delete("/circles/<uuid:circle_id>/members/<uuid:user_id>")
@blueprint.output({}, status_code=204)
def remove_member(circle_id: UUID, user_id: UUID) -> None:
    """Remove a member, or leave the circle when `user_id` is the caller's."""
    membership.remove_member(get_current_user(), circle_id, user_id)


@blueprint.delete("/circles/<uuid:circle_id>")
@blueprint.output({}, status_code=204)
def delete_circle(circle_id: UUID) -> None:
    """Delete a circle with its board, chat and invites. Receipts stay."""
    membership.delete_circle(get_current_user(), circle_id)
