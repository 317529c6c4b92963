from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship, synonym

from totealong.core.clock import get_current_time
from totealong.core.database import Base, Entity
from totealong.core.last_write_wins import EditableEntity
from totealong.core.settings import get_settings
from totealong.users.models import User

MemberRole = Literal["owner", "member"]
InviteStatus = Literal["pending", "accepted", "expired"]
RecipientStatus = Literal["pending", "accepted", "declined"]
ReportReason = Literal["spam", "harassment", "inappropriate", "scam", "other"]


class Circle(EditableEntity):
    __tablename__ = "circles"

    name: Mapped[str]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)


class Membership(EditableEntity):
    __tablename__ = "memberships"
    __table_args__ = (UniqueConstraint("circle_id", "user_id"),)

    circle_id: Mapped[UUID] = mapped_column(ForeignKey("circles.id", ondelete="CASCADE"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    role: Mapped[MemberRole] = mapped_column(Text, default="member")
    muted: Mapped[bool] = mapped_column(default=False)
    joined_at = synonym("created_at")


class MemberRemoval(Base):
    """The latest time at which the owner removed a user. Older invites do not admit that user."""

    __tablename__ = "member_removals"

    circle_id: Mapped[UUID] = mapped_column(
        ForeignKey("circles.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    removed_at: Mapped[datetime]


class Invite(Entity):
    """One invite link. Revoking it sets `expires_at` to the current time."""

    __tablename__ = "invites"

    circle_id: Mapped[UUID] = mapped_column(
        ForeignKey("circles.id", ondelete="CASCADE"), index=True
    )
    inviter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    token: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)
    # The number of recipients of a contacts invite; None for a shared link.
    max_uses: Mapped[int | None]
    use_count: Mapped[int] = mapped_column(default=0)

    circle: Mapped[Circle] = relationship()
    inviter: Mapped[User] = relationship()

    @property
    def url(self) -> str:
        return f"{get_settings().public_url}/invite/{self.token}"

    @property
    def status(self) -> InviteStatus:
        if self.expires_at <= get_current_time():
            return "expired"
        if self.max_uses is not None and self.use_count >= self.max_uses:
            return "accepted"
        return "pending"


class InviteRecipient(Entity):
    """One phone number of a contacts invite, stored as a keyed hash."""

    __tablename__ = "invite_recipients"
    __table_args__ = (UniqueConstraint("invite_id", "phone_hash"),)

    invite_id: Mapped[UUID] = mapped_column(ForeignKey("invites.id", ondelete="CASCADE"))
    phone_hash: Mapped[str] = mapped_column(index=True)
    status: Mapped[RecipientStatus] = mapped_column(Text, default="pending")


class Block(Entity):
    __tablename__ = "blocks"
    __table_args__ = (UniqueConstraint("blocker_id", "blocked_id"),)

    blocker_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    blocked_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)


class Report(Entity):
    """A complaint about a user or one of their messages, for the operator to review."""

    __tablename__ = "reports"

    reporter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    reported_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    reason: Mapped[ReportReason] = mapped_column(Text)
    details: Mapped[str | None]
    # Not a foreign key: the report outlives the message, so it keeps a copy of the body.
    message_id: Mapped[UUID | None]
    message_body: Mapped[str | None]
    # True until the mail gateway has accepted the report.
    mail_due: Mapped[bool] = mapped_column(default=True)
