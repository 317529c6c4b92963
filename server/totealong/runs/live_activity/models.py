from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from totealong.core.database import Base


class LiveActivityRegistration(Base):
    """The ActivityKit tokens of one signed-in iPhone. Revoking the session removes them."""

    __tablename__ = "live_activity_registrations"

    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("sessions.id", ondelete="CASCADE"), primary_key=True
    )
    # Starts a new activity.
    start_token: Mapped[str | None] = mapped_column(index=True)
    # Updates or ends the current activity.
    update_token: Mapped[str | None]
    # A file on the device. A push replaces all of the activity's props, so it must repeat this one.
    buddy_uri: Mapped[str]
