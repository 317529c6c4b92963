"""Reads the inbox in one statement whose cost does not depend on the number of messages."""

import hashlib
from collections.abc import Sequence
from typing import Any

from sqlalchemy import ColumnElement, Select, bindparam, case, func, or_, select, true
from sqlalchemy.orm import aliased

from totealong.chat.access import VIEWER_ID, Thread, match_audience
from totealong.chat.models import Conversation, InboxEntry, Message
from totealong.chat.schemas import ThreadResponse
from totealong.chat.serialization import serialize_message
from totealong.circles.access import circle_visibility
from totealong.circles.models import Block, Circle
from totealong.core.database import db
from totealong.runs.access import run_visibility
from totealong.runs.models import Run
from totealong.users.models import User

MAX_INBOX_THREADS = 100
# Also the highest unread count, which the app shows as "99+".
MAX_SCANNED_MESSAGES = 100


def _select_latest_messages(*conditions: ColumnElement[bool]) -> Select[Message]:
    """Select the viewer's latest messages of the enclosing query's entry, newest first."""
    scanned_messages = (
        select(Message)
        .where(
            Message.conversation_id == InboxEntry.conversation_id,
            Message.sequence <= InboxEntry.last_sequence,
            *conditions,
        )
        .order_by(Message.sequence.desc())
        .limit(MAX_SCANNED_MESSAGES)
        .correlate(InboxEntry)
    )
    message = aliased(Message, scanned_messages.lateral())
    return select(message).where(match_audience(message)).order_by(message.sequence.desc())


def _build_title_column() -> ColumnElement[str | None]:
    """Return the thread's title, which is NULL once the viewer may no longer open the thread."""
    thread_id = InboxEntry.thread_id
    circle = circle_visibility.select_visible(VIEWER_ID).where(Circle.id == thread_id)
    run = run_visibility.select_visible(VIEWER_ID).where(Run.id == thread_id)
    title_by_type = {
        "circle": circle.with_only_columns(Circle.name).scalar_subquery(),
        "run": run.with_only_columns(Run.chain_name).scalar_subquery(),
        "direct": select(User.display_name).where(User.id == thread_id).scalar_subquery(),
    }
    return case(title_by_type, value=InboxEntry.thread_type)


_last_message = aliased(Message, _select_latest_messages().limit(1).lateral(), name="last_message")
_unread_messages = _select_latest_messages(Message.sequence > InboxEntry.last_read_sequence)
_unread_count = _unread_messages.with_only_columns(func.count()).order_by(None).scalar_subquery()
_block_ids = (
    select(Block.id)
    .where(or_(Block.blocker_id == VIEWER_ID, Block.blocked_id == VIEWER_ID))
    .order_by(Block.id)
)

SELECT_INBOX = (
    select(
        InboxEntry,
        _last_message,
        _build_title_column().label("title"),
        _unread_count.label("unread_count"),
        Conversation.erasure_count,
        func.array(_block_ids.scalar_subquery()).label("block_ids"),
    )
    .join_from(InboxEntry, Conversation)
    .outerjoin(_last_message, true())
    .where(InboxEntry.user_id == VIEWER_ID)
    .order_by(InboxEntry.last_sequence.desc())
    .limit(MAX_INBOX_THREADS)
    .execution_options(populate_existing=True)
)
SELECT_INBOX_ROW = SELECT_INBOX.where(InboxEntry.conversation_id == bindparam("conversation_id"))


def _serialize_row(row: Any) -> ThreadResponse:
    entry, message = row.InboxEntry, row.last_message
    return ThreadResponse(
        id=f"{entry.thread_type}:{entry.thread_id}",
        version=entry.version,
        thread_type=entry.thread_type,
        thread_id=entry.thread_id,
        title=row.title,
        last_message=message and serialize_message(message, entry.thread_type, entry.thread_id),
        last_read_sequence=entry.last_read_sequence,
        unread_count=row.unread_count,
    )


def _compute_cache_key(rows: Sequence[Any]) -> str:
    """Return a value that changes when a block or an erasure changes which old messages show."""
    erasure_count = sum(row.erasure_count for row in rows)
    block_ids = rows[0].block_ids if rows else []
    return hashlib.sha256(f"{erasure_count}:{block_ids}".encode()).hexdigest()[:16]


def load_inbox(user: User) -> tuple[list[ThreadResponse], str]:
    """Return the latest threads of `user`, and the key of the messages that their devices cache."""
    rows = db.session.execute(SELECT_INBOX, {"viewer_id": user.id}).all()
    return [_serialize_row(row) for row in rows if row.title is not None], _compute_cache_key(rows)


def load_inbox_thread(thread: Thread) -> ThreadResponse:
    parameters = {"viewer_id": thread.viewer_id, "conversation_id": thread.conversation_id}
    return _serialize_row(db.session.execute(SELECT_INBOX_ROW, parameters).one())
