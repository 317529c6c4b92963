from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, Text, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from totealong.core.database import Base, Entity

NotificationTopic = Literal[
    "runLive",
    "runScheduled",
    "listAdded",
    "delivered",
    "surpriseDelivered",
    "runCancelled",
    "listDeclined",
    "nothingBought",
    "soldOutQuestion",
    "chatMessage",
]
DevicePlatform = Literal["ios", "android"]


class Notification(Entity):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at"),
        Index(None, "push_due_at", postgresql_where=text("push_due_at IS NOT NULL")),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    actor_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    topic: Mapped[NotificationTopic] = mapped_column(Text)
    # `{language: {title, body}}`, so that the list follows a language switch made offline.
    translations: Mapped[dict[str, dict[str, str]]] = mapped_column(JSONB)
    target: Mapped[dict[str, str]] = mapped_column(JSONB)
    read: Mapped[bool] = mapped_column(default=False)
    # When the next push attempt is due. NULL once no attempt remains.
    push_due_at: Mapped[datetime | None]
    push_attempt_count: Mapped[int] = mapped_column(default=0)
    # The devices that a retry skips.
    pushed_device_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), server_default="{}")


class Device(Base):
    """The push token of one signed-in app. Revoking the session removes it."""

    __tablename__ = "devices"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("sessions.id", ondelete="CASCADE"), unique=True
    )
    platform: Mapped[DevicePlatform] = mapped_column(Text)
    token: Mapped[str] = mapped_column(unique=True)
