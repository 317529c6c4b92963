from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, column
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from totealong.core.database import Base
from totealong.core.last_write_wins import EditableEntity

SoldOutPreference = Literal["similar", "skip", "ask"]
ProposalStatus = Literal["pending", "accepted", "declined"]


def _index_non_null(column_name: str, *, unique: bool = False) -> Index:
    return Index(
        None, column_name, unique=unique, postgresql_where=column(column_name).is_not(None)
    )


class Item(EditableEntity):
    __tablename__ = "items"
    __table_args__ = (
        _index_non_null("list_entry_id", unique=True),
        _index_non_null("board_pin_id", unique=True),
        _index_non_null("photo_id"),
    )

    request_id: Mapped[UUID] = mapped_column(
        ForeignKey("requests.id", ondelete="CASCADE"), index=True
    )
    # The order in which the items of one request were added.
    position: Mapped[int] = mapped_column(default=0)
    text: Mapped[str]
    checked: Mapped[bool] = mapped_column(default=False)
    price_cents: Mapped[int | None]
    surprise: Mapped[bool] = mapped_column(default=False)
    note: Mapped[str | None]
    photo_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id", ondelete="SET NULL"))
    sold_out_preference: Mapped[SoldOutPreference | None] = mapped_column(Text)
    sold_out: Mapped[bool] = mapped_column(default=False)
    # What the runner bought instead of `text`.
    substitute_text: Mapped[str | None]
    # A replacement that the runner asked the requester about.
    proposal_text: Mapped[str | None]
    proposal_status: Mapped[ProposalStatus | None] = mapped_column(Text)
    # Claims. Each is cleared when its item is delivered or is returned to its source.
    list_entry_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("list_entries.id", ondelete="SET NULL")
    )
    board_pin_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("board_pins.id", ondelete="SET NULL")
    )


class RemovedItem(Base):
    """An item that the runner deleted, under the same id. It is kept for Undo and never synced."""

    __tablename__ = "removed_items"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    request_id: Mapped[UUID] = mapped_column(
        ForeignKey("requests.id", ondelete="CASCADE"), index=True
    )
    # The item's other fields, by column name, and `had_source`: whether it had a claim.
    content: Mapped[dict[str, object]] = mapped_column(JSONB)
    photo_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media.id", ondelete="SET NULL"), index=True
    )
    # The entry or pin to which the item was returned.
    list_entry_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("list_entries.id", ondelete="SET NULL"), index=True
    )
    board_pin_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("board_pins.id", ondelete="SET NULL"), index=True
    )
