from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, or_, select, union_all

from totealong.core.database import db
from totealong.core.visibility import VisibilityRule
from totealong.shopping_list.models import Household, ListEntry

entry_visibility = VisibilityRule(
    ListEntry,
    union_all(
        select(ListEntry.id, ListEntry.owner_id), select(ListEntry.id, ListEntry.shared_with_id)
    ),
)
household_visibility = VisibilityRule(
    Household,
    union_all(
        select(Household.id, Household.inviter_id), select(Household.id, Household.invitee_id)
    ),
)


def get_entry_viewer_ids(entry: ListEntry) -> list[UUID]:
    """Return the viewers under `entry_visibility` from a loaded row, without a query."""
    return [user_id for user_id in (entry.owner_id, entry.shared_with_id) if user_id]


def match_entries_of(user_ids: Collection[UUID]) -> ColumnElement[bool]:
    return or_(ListEntry.owner_id.in_(user_ids), ListEntry.shared_with_id.in_(user_ids))


def match_households_of(user_ids: Collection[UUID]) -> ColumnElement[bool]:
    return or_(Household.inviter_id.in_(user_ids), Household.invitee_id.in_(user_ids))


def lock_households(*conditions: ColumnElement[bool]) -> Sequence[Household]:
    return db.session.scalars(
        select(Household)
        .where(*conditions)
        .order_by(Household.id)
        .with_for_update(of=Household)
        .execution_options(populate_existing=True)
    ).all()


def lock_partner_ids(user_ids: Collection[UUID]) -> dict[UUID, UUID]:
    """Return partner ids by user id. The lock keeps sharing from starting or ending meanwhile."""
    partner_ids = {}
    for household in lock_households(match_households_of(user_ids)):
        if household.status == "active":
            partner_ids[household.inviter_id] = household.invitee_id
            partner_ids[household.invitee_id] = household.inviter_id
    return partner_ids
