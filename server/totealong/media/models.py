from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from totealong.core.clock import get_current_time
from totealong.core.database import Base

MediaKind = Literal["photo", "video"]

CONTENT_TYPE_BY_KIND = {"photo": "image/jpeg", "video": "video/mp4"}


def get_storage_key(media_id: UUID, file_kind: MediaKind) -> str:
    return f"media/{media_id}/{file_kind}"


class Media(Base):
    """A photo or video. Its id belongs to the first user who attaches or uploads it."""

    __tablename__ = "media"
    __table_args__ = (Index(None, "discarded", postgresql_where=text("discarded")),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    kind: Mapped[MediaKind] = mapped_column(Text)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    uploaded: Mapped[bool] = mapped_column(default=False)
    # A discarded row is unreadable, and stays only until its files have been deleted.
    discarded: Mapped[bool] = mapped_column(default=False)

    @property
    def file_kinds(self) -> set[MediaKind]:
        """The files in storage. A video's `photo` is its still frame."""
        return {"photo", self.kind}
