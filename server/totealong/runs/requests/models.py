from datetime import datetime
from typing import Literal
from uuid import UUID, uuid5

from sqlalchemy import ForeignKey, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from totealong.core.database import Entity

RequestStatus = Literal["open", "delivered", "declined", "cancelled"]

MAX_REQUEST_ITEMS = 300


def get_request_id(run_id: UUID, requester_id: UUID) -> UUID:
    """Return the id of a person's one request on a run. The app derives the same id offline."""
    return uuid5(run_id, str(requester_id))


class Request(Entity):
    """One person's items on a run, or a surprise from `runner_id` to `requester_id`."""

    __tablename__ = "requests"
    __table_args__ = (
        Index(None, "runner_id", "status"),
        Index(None, "requester_id", "status"),
        Index(None, "runner_id", "completed_at"),
        Index(None, "requester_id", "completed_at"),
    )

    # Null only for a surprise.
    run_id: Mapped[UUID | None] = mapped_column(ForeignKey("runs.id"), index=True)
    runner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    requester_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    status: Mapped[RequestStatus] = mapped_column(Text, default="open")
    surprise: Mapped[bool] = mapped_column(default=False)
    on_me: Mapped[bool] = mapped_column(default=False)
    # Counts deleted items too. The runner has seen every item when the two counts are equal.
    added_item_count: Mapped[int] = mapped_column(default=0)
    seen_item_count: Mapped[int] = mapped_column(default=0)
    # When it became a receipt: when its run was done or, for a surprise, on delivery.
    completed_at: Mapped[datetime | None]
    delivered_at: Mapped[datetime | None]
