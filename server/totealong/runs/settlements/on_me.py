from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, delete, or_, select
from sqlalchemy.dialects.postgresql import insert

from totealong.circles.access import exclude_friends, friend_visibility
from totealong.core.database import db
from totealong.core.events import emit_after_commit
from totealong.core.schemas import EntityReference
from totealong.runs.settlements.models import OnMeRelation
from totealong.runs.settlements.schemas import OnMeResponse
from totealong.users.models import User


def enable_on_me(giver: User, receiver_id: UUID) -> OnMeRelation:
    friend_visibility.get_visible(giver.id, receiver_id)
    pair = {"giver_id": giver.id, "receiver_id": receiver_id}
    db.session.execute(insert(OnMeRelation).values(pair).on_conflict_do_nothing())
    relation = db.session.scalars(select(OnMeRelation).filter_by(**pair)).one()
    emit_after_commit("onMeRelation:update", OnMeResponse.model_validate(relation), [giver.id])
    return relation


def disable_on_me(giver: User, receiver_id: UUID) -> None:
    _delete_relations(OnMeRelation.giver_id == giver.id, OnMeRelation.receiver_id == receiver_id)


def end_on_me_without_friendship(user_ids: Collection[UUID]) -> None:
    """Call after the memberships or blocks of `user_ids` have changed."""
    _delete_relations(
        or_(OnMeRelation.giver_id.in_(user_ids), OnMeRelation.receiver_id.in_(user_ids)),
        exclude_friends(OnMeRelation.giver_id, OnMeRelation.receiver_id),
    )


def _delete_relations(*conditions: ColumnElement[bool]) -> None:
    deleted_rows = db.session.execute(
        delete(OnMeRelation).where(*conditions).returning(OnMeRelation.id, OnMeRelation.giver_id)
    )
    for relation_id, giver_id in deleted_rows:
        emit_after_commit("onMeRelation:delete", EntityReference(id=relation_id), [giver_id])
