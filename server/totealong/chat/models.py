from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, Text, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, synonym

from totealong.core.database import Base, Entity

ThreadType = Literal["circle", "run", "direct"]


class Conversation(Base):
    """The messages of one circle, run or pair of users."""

    __tablename__ = "conversations"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    circle_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("circles.id", ondelete="CASCADE"), index=True
    )
    run_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("runs.id", ondelete="CASCADE"), index=True
    )
    # Incremented when messages are deleted, which invalidates the copies on devices.
    erasure_count: Mapped[int] = mapped_column(default=0)


class Message(Entity):
    __tablename__ = "messages"
    __table_args__ = (
        Index(None, "conversation_id", "sequence"),
        Index(None, "sender_id", "created_at"),
    )

    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE")
    )
    # Assigned under the conversation's row lock, so it follows commit order within a conversation.
    # It is global, because gaps in a counter per conversation would reveal hidden messages.
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    body: Mapped[str]
    # In a run thread, the run's circles to which the sender belonged when sending.
    audience_circle_ids: Mapped[list[UUID] | None] = mapped_column(ARRAY(Uuid))
    sent_at: Mapped[datetime] = synonym("created_at")


class InboxEntry(Base):
    """One user's position in a conversation."""

    __tablename__ = "inbox_entries"
    __table_args__ = (Index(None, "user_id", "last_sequence"),)

    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    thread_type: Mapped[ThreadType] = mapped_column(Text)
    # The id of the circle, the run or the other user.
    thread_id: Mapped[UUID]
    last_sequence: Mapped[int] = mapped_column(BigInteger)
    last_read_sequence: Mapped[int] = mapped_column(BigInteger)
    version: Mapped[int] = mapped_column(default=1)
