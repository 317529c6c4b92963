"""Sharing one list between two friends."""

from collections.abc import Collection, Sequence
from uuid import UUID, uuid4

from sqlalchemy import case, select

from totealong.circles.access import exclude_friends, friend_visibility
from totealong.core.database import db
from totealong.core.errors import ApiError, ForbiddenError
from totealong.core.events import emit_after_commit, emit_sync_required
from totealong.core.text import normalize_name
from totealong.shopping_list import access, service
from totealong.shopping_list.models import Household, ListEntry
from totealong.shopping_list.schemas import HouseholdResponse
from totealong.users.models import User


def invite_partner(user: User, household_id: UUID, invitee_id: UUID) -> Household:
    """Invite a friend, replacing any invitation that `user` has sent before."""
    _lock_users([user.id, invitee_id])
    friend_visibility.get_visible(user.id, invitee_id)
    households = access.lock_households(access.match_households_of([user.id]))
    _check_none_active(households)
    _delete_households([household for household in households if household.inviter_id == user.id])
    household = Household(id=household_id, inviter_id=user.id, invitee_id=invitee_id)
    db.session.add(household)
    db.session.flush()
    payload = HouseholdResponse.model_validate(household)
    emit_after_commit("household:update", payload, household.member_ids)
    return household


def accept_invitation(user: User, household_id: UUID) -> Household:
    """Merge both lists, and drop every other invitation of either user."""
    member_ids = access.household_visibility.get_visible(user.id, household_id).member_ids
    _lock_users(member_ids)
    households = access.lock_households(access.match_households_of(member_ids))
    household = access.household_visibility.get_visible(user.id, household_id, lock=True)
    if household.invitee_id != user.id:
        raise ForbiddenError("only the invitee can accept a household invitation")
    if household.status == "active":
        return household
    other_households = [other for other in households if other is not household]
    _check_none_active(other_households)
    _delete_households(other_households)
    household.status = "active"
    _merge_lists(household)
    service.check_open_entry_limit(user.id)
    emit_sync_required(member_ids)
    return household


def leave_household(user: User, household_id: UUID) -> None:
    """Withdraw or decline an invitation, or stop sharing."""
    _delete_households([access.household_visibility.get_visible(user.id, household_id, lock=True)])


def end_households_without_friendship(user_ids: Collection[UUID]) -> None:
    """End the households and invitations of `user_ids` whose two users are no longer friends."""
    are_not_friends = exclude_friends(Household.inviter_id, Household.invitee_id)
    _delete_households(
        access.lock_households(access.match_households_of(user_ids), are_not_friends)
    )


def erase_user_list(user_id: UUID) -> None:
    """Delete the list and households of `user_id`. A partner keeps a copy of the list."""
    _delete_households(access.lock_households(access.match_households_of([user_id])))
    service.delete_matching_entries(ListEntry.owner_id == user_id)


def _lock_users(user_ids: Collection[UUID]) -> None:
    db.session.execute(
        select(User.id)
        .where(User.id.in_(user_ids))
        .order_by(User.id)
        .with_for_update(key_share=True)
    )


def _check_none_active(households: Sequence[Household]) -> None:
    if any(household.status == "active" for household in households):
        raise ApiError(409, "alreadySharingList", "a user can have only one active household")


def _delete_households(households: Sequence[Household]) -> None:
    member_ids = [
        member_id
        for household in households
        if household.status == "active"
        for member_id in household.member_ids
    ]
    if member_ids:
        _split_lists(member_ids)
    for household in households:
        db.session.delete(household)
        emit_sync_required(household.member_ids)
    db.session.flush()


def _set_partner(owner_ids: Collection[UUID], partner_id: object) -> Sequence[ListEntry]:
    entry_ids = db.session.scalars(select(ListEntry.id).where(ListEntry.owner_id.in_(owner_ids)))
    return ListEntry.update_rows(entry_ids.all(), {"shared_with_id": partner_id})


def _merge_lists(household: Household) -> None:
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


def _split_lists(member_ids: Collection[UUID]) -> None:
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
