from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from totealong.core.claims import ClaimableEntity
from totealong.core.database import Entity

HouseholdStatus = Literal["pending", "active"]


class ListEntry(ClaimableEntity):
    """`owner_id` added the entry; `shared_with_id` is their household partner, if any."""

    __tablename__ = "list_entries"

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    shared_with_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    done: Mapped[bool] = mapped_column(default=False)


class Household(Entity):
    """Two users who share one list, or an invitation to do so."""

    __tablename__ = "households"

    inviter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), unique=True)
    invitee_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    status: Mapped[HouseholdStatus] = mapped_column(Text, default="pending")

    @property
    def member_ids(self) -> list[UUID]:
        return [self.inviter_id, self.invitee_id]
