from datetime import datetime

from sqlalchemy import Text
from sqlalchemy.orm import Mapped, mapped_column

from totealong.core.last_write_wins import EditableEntity
from totealong.core.localization import Language


class User(EditableEntity):
    """An account. A deleted one keeps an erased row, which other people's receipts refer to."""

    __tablename__ = "users"

    email: Mapped[str | None] = mapped_column(unique=True)
    # Empty until the user finishes sign-up, and after account deletion.
    display_name: Mapped[str] = mapped_column(default="")
    address: Mapped[str | None]
    venmo_handle: Mapped[str | None]
    zelle_handle: Mapped[str | None]
    language: Mapped[Language] = mapped_column(Text, default="en")
    buddy_kind: Mapped[str] = mapped_column(default="builtin")
    buddy_uri: Mapped[str | None]
    tour_done: Mapped[bool] = mapped_column(default=False)
    phone_hash: Mapped[str | None] = mapped_column(unique=True)
    phone_last_digits: Mapped[str | None]
    push_run_live: Mapped[bool] = mapped_column(default=True)
    push_list_added: Mapped[bool] = mapped_column(default=True)
    push_delivered: Mapped[bool] = mapped_column(default=True)
    push_list_updates: Mapped[bool] = mapped_column(default=True)
    push_chat_messages: Mapped[bool] = mapped_column(default=False)
    push_scheduled_runs: Mapped[bool] = mapped_column(default=False)
    deleted_at: Mapped[datetime | None]
