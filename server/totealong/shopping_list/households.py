"""Inviting a friend to share one list, accepting, and leaving."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import select

from totealong.circles.access import exclude_friends, friend_visibility
from totealong.core.database import db
from totealong.core.errors import ApiError, ForbiddenError
from totealong.core.events import emit_after_commit, emit_sync_required
from totealong.shopping_list import access, service
from totealong.shopping_list.models import Household, ListEntry
from totealong.shopping_list.schemas import HouseholdResponse
from totealong.shopping_list.shared_entries import merge_lists, split_lists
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
    merge_lists(household)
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
        split_lists(member_ids)
    for household in households:
        db.session.delete(household)
        emit_sync_required(household.member_ids)
    db.session.flush()
