"""The base class of list entries and board pins, which one run at a time can claim."""

from collections.abc import Collection, Mapping, Sequence
from typing import Self
from uuid import UUID

from sqlalchemy import ColumnElement, ForeignKey, select, update
from sqlalchemy.orm import Mapped, mapped_column

from totealong.core.database import db
from totealong.core.last_write_wins import EditableEntity

UNCLAIMED_VALUES = {"claimed_run_id": None, "claimed_by_id": None}


class ClaimableEntity(EditableEntity):
    """The item that holds the claim has the foreign key; these columns show it to viewers."""

    __abstract__ = True

    text: Mapped[str]
    store_tag: Mapped[str | None]
    claimed_run_id: Mapped[UUID | None]
    # The runner of `claimed_run_id`, for viewers who may not see that run.
    claimed_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))

    @classmethod
    def update_rows(
        cls, ids: Collection[UUID], values: Mapping[str, object], *conditions: ColumnElement[bool]
    ) -> Sequence[Self]:
        """Set `values` on the rows in `ids` that meet `conditions`, and return those rows.

        Rows are locked in id order, and PostgreSQL checks `conditions` again once a lock is
        granted, so of two concurrent claims only the first matches.
        """
        if not ids:
            return []
        locked_ids = (
            select(cls.id)
            .where(cls.id.in_(ids), *conditions)
            .order_by(cls.id)
            .with_for_update(of=cls, key_share=True)
            .correlate(None)
        )
        statement = update(cls).where(cls.id.in_(locked_ids)).values(values).returning(cls)
        options = {"synchronize_session": False, "populate_existing": True}
        return db.session.scalars(statement, execution_options=options).all()

    @classmethod
    def claim_rows(
        cls, ids: Collection[UUID], run_id: UUID, runner_id: UUID, *conditions: ColumnElement[bool]
    ) -> Sequence[Self]:
        """Claim the unclaimed rows in `ids` that meet `conditions`, and return those rows."""
        values = {"claimed_run_id": run_id, "claimed_by_id": runner_id}
        return cls.update_rows(ids, values, cls.claimed_run_id.is_(None), *conditions)
