"""Claims of runs on list entries. No function's statement count grows with its input."""

from collections import Counter
from collections.abc import Collection, Sequence
from uuid import UUID, uuid4

from sqlalchemy import select

from totealong.core.claims import UNCLAIMED_VALUES
from totealong.core.database import db
from totealong.core.statements import match_any_id
from totealong.core.text import normalize_name
from totealong.shopping_list.access import lock_partner_ids, match_entries_of
from totealong.shopping_list.events import emit_updated_entries
from totealong.shopping_list.models import ListEntry
from totealong.shopping_list.service import insert_entries

SELECT_TAGGED_ENTRIES = select(
    ListEntry.store_tag, ListEntry.owner_id, ListEntry.shared_with_id
).where(
    match_any_id(ListEntry.owner_id, "user_ids")
    | match_any_id(ListEntry.shared_with_id, "user_ids"),
    ListEntry.store_tag.is_not(None),
    ~ListEntry.done,
    ListEntry.claimed_run_id.is_(None),
)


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


def return_texts(unbought_items: Sequence[tuple[UUID, str]]) -> list[UUID]:
    """Add each (user id, text) to that user's list, unless an open entry has the same text.

    Return the ids of the added entries. The open entry limit does not apply: a full list must not
    keep a runner from finishing.
    """
    if not unbought_items:
        return []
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
    return [entry.id for entry in entries]


def count_tagged_entries(
    user_ids: Collection[UUID], chain_name: str, runner_id: UUID
) -> Counter[UUID]:
    """Count, per user, the open and unclaimed entries that are tagged with `chain_name`.

    Entries on the list of `runner_id` are excluded: they join the run without being requested.
    """
    rows = db.session.execute(SELECT_TAGGED_ENTRIES, {"user_ids": list(user_ids)}).all()
    chain_key = normalize_name(chain_name)
    tags = {tag for tag in {row.store_tag for row in rows} if normalize_name(tag) == chain_key}
    return Counter(
        viewer_id
        for store_tag, owner_id, shared_with_id in rows
        if runner_id not in (owner_id, shared_with_id)
        for viewer_id in (owner_id, shared_with_id)
        if viewer_id and store_tag in tags
    )
