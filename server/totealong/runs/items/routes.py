from uuid import UUID

from totealong.core.blueprint import Blueprint
from totealong.runs.items import removal, service
from totealong.runs.items.schemas import ItemResponse, ItemRestoration, ItemUpdate, ProposalAnswer
from totealong.users.current_user import get_current_user

blueprint = Blueprint("items", __name__)


@blueprint.patch("/items/<uuid:item_id>")
@blueprint.input(ItemUpdate)
@blueprint.output(ItemResponse)
def update_item(item_id: UUID, json_data: ItemUpdate) -> ItemResponse:
    """Edit an item. The first checked item moves its run to `shopping`."""
    return service.update_item(get_current_user(), item_id, json_data.get_changes())


@blueprint.patch("/items/<uuid:item_id>/proposal")
@blueprint.input(ProposalAnswer)
@blueprint.output(ItemResponse)
def answer_proposal(item_id: UUID, json_data: ProposalAnswer) -> ItemResponse:
    """Accept or decline the replacement that the runner proposed."""
    return service.answer_proposal(get_current_user(), item_id, json_data)


@blueprint.delete("/items/<uuid:item_id>")
@blueprint.output({}, status_code=204)
def delete_item(item_id: UUID) -> None:
    """Remove an item, checked or not, and reopen its list entry or pin."""
    removal.delete_item(get_current_user(), item_id)


@blueprint.post("/items/<uuid:item_id>/restore")
@blueprint.input(ItemRestoration)
@blueprint.output(ItemResponse, status_code=201)
def restore_item(item_id: UUID, json_data: ItemRestoration) -> ItemResponse:
    """Undo the runner's removal of an item, and claim its list entry or pin again."""
    return removal.restore_item(get_current_user(), item_id, json_data.id)
