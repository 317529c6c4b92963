from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from totealong.core.clock import get_current_time
from totealong.core.database import Base


class UserSession(Base):
    """One signed-in device. Deleting the row revokes its token."""

    __tablename__ = "sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    last_used_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)


class SessionSocket(Base):
    """An open socket. A row that a crashed process leaves behind is deleted with its session."""

    __tablename__ = "session_sockets"

    id: Mapped[str] = mapped_column(primary_key=True)
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("sessions.id", ondelete="CASCADE"), index=True
    )


class VerificationCode(Base):
    """The latest code for one subject. It holds no address, number or code in clear text."""

    __tablename__ = "verification_codes"

    subject_hash: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime] = mapped_column(index=True)
    failure_count: Mapped[int] = mapped_column(default=0)
    last_failed_at: Mapped[datetime | None]
