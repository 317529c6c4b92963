"""Removing an item, and undoing the runner's removal."""

from uuid import UUID

from totealong.core.database import db
from totealong.core.errors import ApiError
from totealong.core.events import emit_after_commit
from totealong.core.schemas import EntityReference
from totealong.core.statements import count_rows
from totealong.runs.items import access, claims
from totealong.runs.items.events import emit_item_update
from totealong.runs.items.models import Item, RemovedItem
from totealong.runs.items.schemas import ItemResponse
from totealong.runs.requests.access import check_item_count, get_request_viewer_ids
from totealong.runs.requests.surprises import delete_surprise
from totealong.runs.signals import run_items_changed
from totealong.shopping_list.claims import return_texts
from totealong.shopping_list.models import ListEntry
from totealong.shopping_list.service import delete_matching_entries
from totealong.users.models import User

FOREIGN_KEY_NAMES = {"request_id", "photo_id", "list_entry_id", "board_pin_id"}
CONTENT_FIELD_NAMES = ItemResponse.model_fields.keys() - FOREIGN_KEY_NAMES - {"id", "version"}


def delete_item(user: User, item_id: UUID) -> None:
    """Delete an item. If the runner deletes a requester's item, it returns to their list."""
    item, request, run = access.get_editable_item(user.id, item_id)
    if request.surprise:
        delete_surprise(user, request.id)
        return
    foreign_keys = _get_fields(item, FOREIGN_KEY_NAMES)
    if claims.has_source(item):
        claims.release_sources([item])
    elif user.id != request.requester_id:
        entry_ids = return_texts([(request.requester_id, item.text)])
        foreign_keys["list_entry_id"] = entry_ids[0] if entry_ids else None
    if user.id == request.runner_id:
        content = _get_fields(item, CONTENT_FIELD_NAMES) | {"had_source": claims.has_source(item)}
        db.session.add(RemovedItem(id=item.id, content=content, **foreign_keys))
    db.session.delete(item)
    db.session.flush()
    emit_after_commit("item:delete", EntityReference(id=item.id), get_request_viewer_ids(request))
    run_items_changed.send(run, actor_id=user.id)


def restore_item(runner: User, removed_item_id: UUID, new_item_id: UUID) -> ItemResponse:
    """Insert a copy of a removed item, and take it back from the list or board."""
    removed_item, request, run = access.get_restorable_item(runner.id, removed_item_id)
    check_item_count(count_rows(Item.request_id == request.id) + 1)
    foreign_keys = _get_fields(removed_item, FOREIGN_KEY_NAMES)
    content = dict(removed_item.content)
    had_source = content.pop("had_source")
    item = Item(id=new_item_id, **content, **foreign_keys)
    # The claim is the requester's: the runner cannot see their list, or every board of theirs.
    requester_id = request.requester_id
    if not claims.claim_sources([item], run, user_id=requester_id, requester_id=requester_id):
        message = f"the list entry or pin of item {removed_item_id} is no longer available"
        raise ApiError(409, "itemsAlreadyClaimed", message)
    db.session.delete(removed_item)
    if not had_source:
        # An entry is added only if the list lacks the text, which its id would reveal.
        delete_matching_entries(ListEntry.id == item.list_entry_id)
        item.list_entry_id = None
    db.session.add(item)
    return emit_item_update(runner, item, request, run)


def _get_fields(row: Item | RemovedItem, names: set[str]) -> dict[str, object]:
    return {name: getattr(row, name) for name in names}
