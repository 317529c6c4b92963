from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from totealong.core.claims import ClaimableEntity


class BoardPin(ClaimableEntity):
    """An open need of `user_id`. It is deleted on delivery."""

    __tablename__ = "board_pins"

    circle_id: Mapped[UUID] = mapped_column(
        ForeignKey("circles.id", ondelete="CASCADE"), index=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
