"""One rule per entity determines its readers, its possible writers and its event recipients."""

from collections.abc import Sequence
from typing import Any, Generic, TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SelectBase, bindparam, select

from totealong.core.database import Entity, db
from totealong.core.errors import NotFoundError

EntityType = TypeVar("EntityType", bound=Entity)


class VisibilityRule(Generic[EntityType]):
    """Queries derived from `pairs`, a SELECT or UNION ALL of (entity id, viewer id)."""

    def __init__(self, model: type[EntityType], pairs: SelectBase) -> None:
        self._model = model
        self._entity_id, self._viewer_id = pairs.subquery().columns
        # Statements are built once: constructing one costs more than executing it.
        is_requested_entity = self._entity_id == bindparam("entity_id")
        is_visible = select(self._entity_id).where(
            is_requested_entity, self._viewer_id == bindparam("viewer_id")
        )
        self.select_all = self.select_visible(bindparam("viewer_id")).order_by(
            model.created_at, model.id
        )
        self.select_one = select(model).where(
            model.id == bindparam("entity_id"), is_visible.exists()
        )
        self._lock_one = self.select_one.with_for_update(
            of=model, key_share=True
        ).execution_options(populate_existing=True)
        self._select_viewers = select(self._viewer_id).where(is_requested_entity).distinct()

    def select_visible_ids(self, viewer_id: UUID | ColumnElement[Any]) -> Select[UUID]:
        return select(self._entity_id).where(self._viewer_id == viewer_id)

    def select_visible(self, viewer_id: UUID | ColumnElement[Any]) -> Select[EntityType]:
        return select(self._model).where(self._model.id.in_(self.select_visible_ids(viewer_id)))

    def list_visible(self, viewer_id: UUID) -> Sequence[EntityType]:
        """Return every entity that `viewer_id` may see, oldest first."""
        return db.session.scalars(self.select_all, {"viewer_id": viewer_id}).all()

    def get_visible(self, viewer_id: UUID, entity_id: UUID, *, lock: bool = False) -> EntityType:
        """Return the entity, or raise NotFoundError. Pass `lock=True` before changing it."""
        statement = self._lock_one if lock else self.select_one
        entity = db.session.scalar(statement, {"viewer_id": viewer_id, "entity_id": entity_id})
        if entity is None:
            raise NotFoundError(self._model.__name__)
        return entity

    def get_viewer_ids(self, entity_id: UUID) -> Sequence[UUID]:
        return db.session.scalars(self._select_viewers, {"entity_id": entity_id}).all()
