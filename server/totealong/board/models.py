from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from totealong.core.claims import ClaimableEntity


class BoardPin(ClaimableEntity):
    """An item for `user_id` that any run can claim. It is deleted on delivery."""

    __tablename__ = "board_pins"

    circle_id: Mapped[UUID] = mapped_column(
        ForeignKey("circles.id", ondelete="CASCADE"), index=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
