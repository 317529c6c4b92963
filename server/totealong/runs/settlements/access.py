from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Select, or_, select, union_all

from totealong.circles.access import UserIdExpression
from totealong.core.database import db
from totealong.core.errors import NotFoundError
from totealong.core.visibility import VisibilityRule
from totealong.media.access import register_media_viewers
from totealong.runs.models import Run
from totealong.runs.settlements.models import OnMeRelation, Settlement

on_me_visibility = VisibilityRule(OnMeRelation, select(OnMeRelation.id, OnMeRelation.giver_id))

register_media_viewers(
    union_all(
        select(Settlement.photo_id, Settlement.runner_id),
        select(Settlement.photo_id, Settlement.requester_id).where(Settlement.photo_released),
    )
)


def match_settlements_of(user_id: UserIdExpression) -> ColumnElement[bool]:
    return or_(Settlement.runner_id == user_id, Settlement.requester_id == user_id)


def match_outstanding_settlements_of(user_id: UserIdExpression) -> ColumnElement[bool]:
    """Return a condition for the settlements on which `user_id` owes or is owed money."""
    return match_settlements_of(user_id) & Settlement.payee_id.is_not(None)


def select_payee_ids(payer_id: UserIdExpression) -> Select[UUID | None]:
    """Select the users to whom `payer_id` owes money."""
    return select(Settlement.payee_id).where(
        match_outstanding_settlements_of(payer_id), Settlement.payee_id != payer_id
    )


def lock_runs_of_settlements(user_id: UUID, settlement_ids: Collection[UUID]) -> Sequence[Run]:
    """Lock and return each settlement's run. Raise NotFoundError unless all are visible."""
    runs = db.session.scalars(
        select(Run)
        .join(Settlement, Settlement.run_id == Run.id)
        .where(Settlement.id.in_(settlement_ids), match_settlements_of(user_id))
        .order_by(Run.id)
        .with_for_update(of=Run, key_share=True)
    ).all()
    if len(runs) < len(settlement_ids):
        raise NotFoundError("Settlement")
    return runs
