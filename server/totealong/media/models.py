from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from totealong.core.clock import get_current_time
from totealong.core.database import Base

MediaKind = Literal["photo", "video"]


class Media(Base):
    """A photo or video. Its id belongs to the first user who attaches or uploads it."""

    __tablename__ = "media"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    kind: Mapped[MediaKind] = mapped_column(Text)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    uploaded: Mapped[bool] = mapped_column(default=False)
    # A discarded row is unreadable, and stays only until its files have been deleted.
    discarded: Mapped[bool] = mapped_column(default=False)
