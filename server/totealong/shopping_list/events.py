from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID

from totealong.core.events import BatchEvent, emit_after_commit
from totealong.shopping_list.access import get_entry_viewer_ids
from totealong.shopping_list.models import ListEntry
from totealong.shopping_list.schemas import ListEntryResponse


def emit_updated_entries(entries: Iterable[ListEntry]) -> None:
    for viewer_ids, group in _group_by_viewers(entries).items():
        event = BatchEvent(entities=[ListEntryResponse.model_validate(entry) for entry in group])
        emit_after_commit("listEntry:batch", event, viewer_ids)


def emit_deleted_entries(entries: Iterable[ListEntry]) -> None:
    for viewer_ids, group in _group_by_viewers(entries).items():
        event = BatchEvent(deleted_ids=[entry.id for entry in group])
        emit_after_commit("listEntry:batch", event, viewer_ids)


def _group_by_viewers(entries: Iterable[ListEntry]) -> dict[frozenset[UUID], list[ListEntry]]:
    groups = defaultdict(list)
    for entry in entries:
        groups[frozenset(get_entry_viewer_ids(entry))].append(entry)
    return groups
