from collections.abc import Collection, Mapping, Sequence
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select

from totealong.core.clock import get_current_time
from totealong.core.database import db
from totealong.core.errors import check_limit
from totealong.core.statements import count_rows
from totealong.shopping_list import access
from totealong.shopping_list.events import emit_deleted_entries, emit_updated_entries
from totealong.shopping_list.models import ListEntry
from totealong.shopping_list.schemas import ListEntryCreate
from totealong.stores.tags import resolve_store_tags
from totealong.users.models import User
from totealong.users.service import lock_user

MAX_OPEN_ENTRIES = 2000
# Checked entries are part of `GET /sync`, so a list that is never cleared must not grow forever.
MAX_DONE_ENTRIES = 500


def create_entries(user: User, new_entries: Sequence[ListEntryCreate]) -> list[ListEntry]:
    lock_user(user)
    partner_ids = access.lock_partner_ids([user.id])
    _prune_done_entries(user.id)
    entries = [ListEntry(owner_id=user.id, **fields.model_dump()) for fields in new_entries]
    resolve_store_tags(entries)
    insert_entries(entries, partner_ids)
    check_open_entry_limit(user.id)
    return entries


def insert_entries(entries: Sequence[ListEntry], partner_ids: Mapping[UUID, UUID]) -> None:
    """Insert `entries` in order, each shared with its owner's partner in `partner_ids`."""
    current_time = get_current_time()
    for index, entry in enumerate(entries):
        entry.shared_with_id = partner_ids.get(entry.owner_id)
        # Lists are sorted by `created_at`, so distinct times keep the order of a paste.
        entry.created_at = current_time + timedelta(microseconds=index)
    db.session.add_all(entries)
    db.session.flush()
    emit_updated_entries(entries)


def update_entry(user: User, entry_id: UUID, changes: Mapping[str, Any]) -> ListEntry:
    entry = access.entry_visibility.get_visible(user.id, entry_id, lock=True)
    was_done = entry.done
    entry.apply_changes(changes)
    if "store_tag" in changes:
        resolve_store_tags([entry])
    db.session.flush()
    if was_done and not entry.done:
        check_open_entry_limit(user.id)
    emit_updated_entries([entry])
    return entry


def delete_entry(user: User, entry_id: UUID) -> None:
    entry = access.entry_visibility.get_visible(user.id, entry_id, lock=True)
    db.session.delete(entry)
    emit_deleted_entries([entry])


def delete_entries(user: User, entry_ids: Collection[UUID]) -> None:
    """Delete those of `entry_ids` that are on the list of `user`, and ignore the others."""
    delete_matching_entries(ListEntry.id.in_(entry_ids), access.match_entries_of([user.id]))


def delete_matching_entries(*conditions: ColumnElement[bool]) -> None:
    locked_ids = (
        select(ListEntry.id)
        .where(*conditions)
        .order_by(ListEntry.id)
        .with_for_update()
        .correlate(None)
    )
    statement = delete(ListEntry).where(ListEntry.id.in_(locked_ids)).returning(ListEntry)
    emit_deleted_entries(db.session.scalars(statement).all())


def check_open_entry_limit(user_id: UUID) -> None:
    open_count = count_rows(access.match_entries_of([user_id]), ~ListEntry.done)
    check_limit("tooManyListEntries", "open list entry count", open_count, MAX_OPEN_ENTRIES)


def _prune_done_entries(user_id: UUID) -> None:
    oldest_ids = db.session.scalars(
        select(ListEntry.id)
        .where(access.match_entries_of([user_id]), ListEntry.done)
        .order_by(ListEntry.created_at.desc())
        .offset(MAX_DONE_ENTRIES)
    ).all()
    if oldest_ids:
        delete_matching_entries(ListEntry.id.in_(oldest_ids), ListEntry.done.is_(True))
