from datetime import datetime, timedelta
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from totealong.core.database import Base
from totealong.core.last_write_wins import EditableEntity

RunStatus = Literal["scheduled", "live", "arrived", "shopping", "done", "cancelled"]

# Measured from `started_at`. After it, a run rejects lists from members.
MAX_RUN_AGE = timedelta(hours=12)

ACTIVE_RUN_INDEX_NAME = "ix_runs_active_runner_id"


class Run(EditableEntity):
    """A trip to one store. It is active from `started_at` until `finished_at`."""

    __tablename__ = "runs"
    __table_args__ = (
        Index(
            ACTIVE_RUN_INDEX_NAME,
            "runner_id",
            unique=True,
            postgresql_where=text("started_at IS NOT NULL AND finished_at IS NULL"),
        ),
        Index(None, "runner_id", "finished_at"),
        Index(None, "announcement_due", postgresql_where=text("announcement_due")),
        Index(
            None,
            "scheduled_for",
            postgresql_where=text("started_at IS NULL AND finished_at IS NULL"),
        ),
    )

    runner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    chain_name: Mapped[str]
    store_id: Mapped[UUID | None] = mapped_column(ForeignKey("stores.id"), index=True)
    eta_minutes: Mapped[int]
    status: Mapped[RunStatus] = mapped_column(Text)
    accepts_requests: Mapped[bool] = mapped_column(default=True)
    tax_cents: Mapped[int] = mapped_column(default=0)
    scheduled_for: Mapped[datetime | None]
    started_at: Mapped[datetime | None]
    arrived_at: Mapped[datetime | None]
    departed_at: Mapped[datetime | None]
    # Set when the status becomes `done` or `cancelled`.
    finished_at: Mapped[datetime | None]
    # True from the run's start until the worker has notified its circles.
    announcement_due: Mapped[bool] = mapped_column(default=False)

    @property
    def is_active(self) -> bool:
        return self.started_at is not None and self.finished_at is None

    @property
    def done_at(self) -> datetime | None:
        return self.finished_at if self.status == "done" else None


class RunCircle(Base):
    """A circle to which a run is posted."""

    __tablename__ = "run_circles"
    __table_args__ = (Index(None, "circle_id", "run_finished"),)

    run_id: Mapped[UUID] = mapped_column(
        ForeignKey("runs.id", ondelete="CASCADE"), primary_key=True
    )
    circle_id: Mapped[UUID] = mapped_column(
        ForeignKey("circles.id", ondelete="CASCADE"), primary_key=True
    )
    # Copied from the run, so that a circle's unfinished runs are found without reading its history.
    run_finished: Mapped[bool] = mapped_column(default=False)
