"""What a run does to list entries. No function's statement count grows with its input."""

from collections import Counter
from collections.abc import Collection, Sequence
from uuid import UUID, uuid4

from sqlalchemy import func, select

from totealong.core.claims import UNCLAIMED_VALUES
from totealong.core.database import db
from totealong.core.text import normalize_name
from totealong.shopping_list.access import lock_partner_ids, match_entries_of
from totealong.shopping_list.events import emit_updated_entries
from totealong.shopping_list.models import ListEntry
from totealong.shopping_list.service import insert_entries


def claim_entries(
    entry_ids: Collection[UUID], *, user_id: UUID, run_id: UUID, runner_id: UUID
) -> set[UUID]:
    """Claim the open, unclaimed `entry_ids` on the list of `user_id`. Return the ids claimed."""
    entries = ListEntry.claim_rows(
        entry_ids, run_id, runner_id, match_entries_of([user_id]), ~ListEntry.done
    )
    emit_updated_entries(entries)
    return {entry.id for entry in entries}


def release_entries(entry_ids: Collection[UUID]) -> None:
    emit_updated_entries(ListEntry.update_rows(entry_ids, UNCLAIMED_VALUES))


def complete_entries(entry_ids: Collection[UUID]) -> None:
    emit_updated_entries(ListEntry.update_rows(entry_ids, {**UNCLAIMED_VALUES, "done": True}))


def return_texts(unbought_items: Sequence[tuple[UUID, str]]) -> None:
    """Add each (user id, text) to that user's list, unless an open entry has the same text.

    The open entry limit does not apply: a full list must not keep a runner from finishing.
    """
    if not unbought_items:
        return
    user_ids = {user_id for user_id, _ in unbought_items}
    partner_ids = lock_partner_ids(user_ids)
    open_rows = db.session.execute(
        select(ListEntry.owner_id, ListEntry.text).where(
            match_entries_of(user_ids), ~ListEntry.done
        )
    )
    listed_keys = {(owner_id, normalize_name(text)) for owner_id, text in open_rows}
    entries = []
    for user_id, text in unbought_items:
        text_key = normalize_name(text)
        if listed_keys.isdisjoint([(user_id, text_key), (partner_ids.get(user_id), text_key)]):
            listed_keys.add((user_id, text_key))
            entries.append(ListEntry(id=uuid4(), owner_id=user_id, text=text))
    insert_entries(entries, partner_ids)


def count_tagged_entries(user_ids: Collection[UUID], chain_name: str) -> Counter[UUID]:
    """Count, per user, the open and unclaimed entries that are tagged with `chain_name`."""
    columns = (ListEntry.owner_id, ListEntry.shared_with_id, ListEntry.store_tag)
    rows = db.session.execute(
        select(*columns, func.count())
        .where(match_entries_of(user_ids), ~ListEntry.done, ListEntry.claimed_run_id.is_(None))
        .group_by(*columns)
    )
    chain_key = normalize_name(chain_name)
    counts: Counter[UUID] = Counter()
    for owner_id, shared_with_id, store_tag, entry_count in rows:
        if store_tag and normalize_name(store_tag) == chain_key:
            counts[owner_id] += entry_count
            if shared_with_id:
                counts[shared_with_id] += entry_count
    return counts
