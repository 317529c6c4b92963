"""Paging through a thread, and marking it as read."""

from sqlalchemy import bindparam, select

from totealong.chat import access, storage
from totealong.chat.inbox import load_inbox_thread
from totealong.chat.models import Message
from totealong.chat.schemas import (
    MessagePage,
    MessageQuery,
    ReadPositionUpdate,
    ThreadResponse,
)
from totealong.chat.serialization import serialize_message
from totealong.core.database import db
from totealong.core.errors import NotFoundError
from totealong.core.events import emit_after_commit
from totealong.users.models import User

PAGE_SIZE = 50

SELECT_MESSAGES = (
    select(Message)
    .where(
        Message.conversation_id == bindparam("conversation_id"),
        Message.sequence > bindparam("after"),
        Message.sequence < bindparam("before"),
        access.match_audience(Message),
    )
    .order_by(Message.sequence.desc())
    .limit(bindparam("limit"))
)


def _list_newest_messages(
    thread: access.Thread, *, after: int, before: int, limit: int
) -> list[Message]:
    parameters = {"viewer_id": thread.viewer_id, "conversation_id": thread.conversation_id}
    bounds = {"after": after, "before": before, "limit": limit}
    return list(db.session.scalars(SELECT_MESSAGES, {**parameters, **bounds}))


def list_messages(user: User, query: MessageQuery) -> MessagePage:
    thread = access.get_thread(user, query.thread_type, query.thread_id)
    messages = _list_newest_messages(
        thread, after=query.after, before=query.before, limit=PAGE_SIZE + 1
    )
    page = reversed(messages[:PAGE_SIZE])
    return MessagePage(
        messages=[serialize_message(message, thread.type, thread.id) for message in page],
        has_older=len(messages) > PAGE_SIZE,
    )


def mark_thread_read(user: User, fields: ReadPositionUpdate) -> ThreadResponse:
    thread = access.get_thread(user, fields.thread_type, fields.thread_id)
    # Taking the position from a stored message keeps future messages from being marked as read.
    messages = _list_newest_messages(thread, after=0, before=fields.sequence + 1, limit=1)
    if not messages:
        raise NotFoundError("Message")
    storage.store_read_position(thread, messages[0].sequence)
    response = load_inbox_thread(thread)
    emit_after_commit("thread:update", response, [user.id])
    return response
