from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, synonym

from totealong.core.database import Entity
from totealong.core.last_write_wins import EditableEntity

SettlementState = Literal["open", "paid", "waived"]
PaymentMethod = Literal["venmo", "zelle", "gift", "other"]


class Settlement(EditableEntity):
    """What a requester owes for one request, whose id it shares. Its run's row lock guards it."""

    __tablename__ = "settlements"
    __table_args__ = (
        Index(None, "runner_id", postgresql_where=text("payee_id IS NOT NULL")),
        Index(None, "requester_id", postgresql_where=text("payee_id IS NOT NULL")),
        Index(None, "photo_id", postgresql_where=text("photo_id IS NOT NULL")),
    )

    id: Mapped[UUID] = mapped_column(
        ForeignKey("requests.id", ondelete="CASCADE"), primary_key=True, sort_order=-1
    )
    request_id = synonym("id")
    run_id: Mapped[UUID] = mapped_column(ForeignKey("runs.id"), index=True)
    runner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    requester_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))

    total_override_cents: Mapped[int | None]
    # Waiving hides these two without erasing them, so reopening restores them.
    entered_tip_cents: Mapped[int]
    entered_gift_cents: Mapped[int]
    photo_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id", ondelete="SET NULL"))
    # The photo could show a surprise, so it is withheld until delivery whether or not one exists.
    photo_released: Mapped[bool]

    state: Mapped[SettlementState] = mapped_column(Text)
    method: Mapped[PaymentMethod | None] = mapped_column(Text)
    paid_cents: Mapped[int | None]
    state_changed_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    state_changed_at: Mapped[datetime | None]

    # Derived from the run's items and tax.
    items_cents: Mapped[int]
    missing_price_count: Mapped[int]
    tax_cents: Mapped[int]
    # The party who is owed money, or null when nothing is outstanding.
    payee_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))

    @property
    def total_cents(self) -> int:
        if self.total_override_cents is not None:
            return self.total_override_cents
        return self.items_cents + self.tax_cents

    @property
    def tip_cents(self) -> int:
        return 0 if self.state == "waived" else self.entered_tip_cents

    @property
    def gift_cents(self) -> int:
        return self.total_cents if self.state == "waived" else self.entered_gift_cents

    @property
    def net_cents(self) -> int:
        return max(self.total_cents + self.tip_cents - self.gift_cents, 0)

    @property
    def balance_cents(self) -> int:
        return self.net_cents - (self.paid_cents or 0)


class OnMeRelation(Entity):
    """`giver_id` waives every settlement of `receiver_id` on their runs."""

    __tablename__ = "on_me_relations"
    __table_args__ = (UniqueConstraint("giver_id", "receiver_id"),)

    giver_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    receiver_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
