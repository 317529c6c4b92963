"""Sending and erasing messages."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, func, select, update

from totealong.chat import access, storage
from totealong.chat.models import Conversation, InboxEntry, Message
from totealong.chat.schemas import (
    MessageCreate,
    MessageResponse,
)
from totealong.chat.serialization import serialize_message
from totealong.circles.models import Membership
from totealong.core.clock import get_current_time
from totealong.core.database import db
from totealong.core.errors import AlreadyExistsError, ApiError
from totealong.core.events import emit_after_commit
from totealong.notifications.contents import ChatMessage
from totealong.notifications.service import create_notifications
from totealong.users.models import User
from totealong.users.service import lock_user

RATE_LIMIT_WINDOW = timedelta(seconds=10)
MAX_MESSAGES_PER_WINDOW = 20

COUNT_SENT_MESSAGES = select(func.count()).where(
    Message.sender_id == bindparam("sender_id"), Message.created_at > bindparam("start_time")
)


def send_message(user: User, fields: MessageCreate) -> MessageResponse:
    """Store and deliver a message. Sending its id again returns the stored message."""
    lock_user(user)
    message = db.session.get(Message, fields.id)
    # A repeat succeeds even if the sender has lost access to the thread since the first attempt.
    if message and (message.sender_id, message.body) == (user.id, fields.body):
        return serialize_message(message, fields.thread_type, fields.thread_id)
    thread = access.get_thread(user, fields.thread_type, fields.thread_id)
    if message:
        raise AlreadyExistsError
    message = Message(id=fields.id, body=fields.body)
    _deliver_message(user, thread, message)
    return serialize_message(message, thread.type, thread.id)


def _deliver_message(sender: User, thread: access.Thread, message: Message) -> None:
    if thread.is_read_only:
        raise ApiError(403, "threadReadOnly", "thread is read-only")
    _check_rate_limit(sender)
    recipient_ids = access.get_recipient_ids(thread)
    storage.store_message(thread, message, recipient_ids)

    sent = serialize_message(message, thread.type, thread.id)
    received = serialize_message(message, thread.type, thread.recipient_thread_id)
    emit_after_commit("message:new", sent, [sender.id])
    emit_after_commit("message:new", received, recipient_ids)
    content = ChatMessage(thread_type=thread.type, thread_id=received.thread_id, body=message.body)
    create_notifications(sender, dict.fromkeys(_exclude_muted(thread, recipient_ids), content))


def _check_rate_limit(sender: User) -> None:
    parameters = {"sender_id": sender.id, "start_time": get_current_time() - RATE_LIMIT_WINDOW}
    if db.session.scalars(COUNT_SENT_MESSAGES, parameters).one() >= MAX_MESSAGES_PER_WINDOW:
        message = f"at most {MAX_MESSAGES_PER_WINDOW} messages per {RATE_LIMIT_WINDOW.seconds} s"
        raise ApiError(429, "rateLimited", message)


def _exclude_muted(thread: access.Thread, recipient_ids: set[UUID]) -> set[UUID]:
    if thread.type == "direct":
        return recipient_ids
    unmuted_ids = select(Membership.user_id).where(
        Membership.circle_id.in_(thread.circle_ids), ~Membership.muted
    )
    return recipient_ids.intersection(db.session.scalars(unmuted_ids))


def erase_user_messages(user_id: UUID) -> set[UUID]:
    """Delete the user's messages and inbox. Return the users who may have cached the messages."""
    conversation_ids = select(Message.conversation_id).filter_by(sender_id=user_id)
    readers = select(InboxEntry.user_id).where(InboxEntry.conversation_id.in_(conversation_ids))
    reader_ids = set(db.session.scalars(readers.distinct()))
    db.session.execute(
        update(Conversation)
        .where(Conversation.id.in_(conversation_ids))
        .values(erasure_count=Conversation.erasure_count + 1)
    )
    db.session.execute(delete(Message).filter_by(sender_id=user_id))
    db.session.execute(delete(InboxEntry).filter_by(user_id=user_id))
    return reader_ids
