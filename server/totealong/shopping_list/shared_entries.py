"""What happens to list entries when a household starts or ends."""

from collections.abc import Collection, Sequence
from uuid import UUID, uuid4

from sqlalchemy import case, select

from totealong.core.database import db
from totealong.core.text import normalize_name
from totealong.shopping_list.models import Household, ListEntry


def merge_lists(household: Household) -> None:
    """Share both lists. Of two entries with the same text, tag and `done`, one is kept."""
    partner_id = case(
        (ListEntry.owner_id == household.inviter_id, household.invitee_id),
        else_=household.inviter_id,
    )
    entries = sorted(
        _set_partner(household.member_ids, partner_id),
        key=lambda entry: (entry.claimed_run_id is None, entry.created_at),
    )
    first_owner_ids: dict[tuple[str, str, bool], UUID] = {}
    for entry in entries:
        key = (normalize_name(entry.text), normalize_name(entry.store_tag or ""), entry.done)
        is_duplicate = first_owner_ids.setdefault(key, entry.owner_id) != entry.owner_id
        if is_duplicate and entry.claimed_run_id is None:
            db.session.delete(entry)


def split_lists(member_ids: Collection[UUID]) -> None:
    """Give each partner a copy of the other's entries. A claim stays with the original."""
    entries = db.session.scalars(select(ListEntry).where(ListEntry.shared_with_id.in_(member_ids)))
    copies = [
        ListEntry(
            id=uuid4(),
            owner_id=entry.shared_with_id,
            text=entry.text,
            store_tag=entry.store_tag,
            done=entry.done,
            created_at=entry.created_at,
        )
        for entry in entries
    ]
    _set_partner(member_ids, None)
    db.session.add_all(copies)


def _set_partner(owner_ids: Collection[UUID], partner_id: object) -> Sequence[ListEntry]:
    entry_ids = db.session.scalars(select(ListEntry.id).where(ListEntry.owner_id.in_(owner_ids)))
    return ListEntry.update_rows(entry_ids.all(), {"shared_with_id": partner_id})
