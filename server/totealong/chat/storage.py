"""Writes messages and inbox entries."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import BigInteger, Text, Uuid, bindparam, func
from sqlalchemy.dialects.postgresql import ARRAY, insert

from totealong.chat.access import Thread
from totealong.chat.models import Conversation, InboxEntry, Message
from totealong.core.database import db

# The update changes nothing; it takes the row lock that orders the conversation's messages.
LOCK_CONVERSATION = insert(Conversation).on_conflict_do_update(
    index_elements=[Conversation.id], set_={"erasure_count": Conversation.erasure_count}
)

_insert_entries = insert(InboxEntry).values(
    conversation_id=bindparam("conversation", type_=Uuid),
    user_id=func.unnest(bindparam("user_ids", type_=ARRAY(Uuid))),
    thread_type=bindparam("type", type_=Text),
    thread_id=bindparam("thread", type_=Uuid),
    last_sequence=bindparam("sequence", type_=BigInteger),
    last_read_sequence=bindparam("read_sequence", type_=BigInteger),
)
_advanced_values = {
    "last_sequence": func.greatest(InboxEntry.last_sequence, bindparam("sequence")),
    "version": InboxEntry.version + 1,
}
UPSERT_UNREAD_ENTRIES = _insert_entries.on_conflict_do_update(
    constraint="pk_inbox_entries", set_=_advanced_values
)
UPSERT_READ_ENTRY = _insert_entries.on_conflict_do_update(
    constraint="pk_inbox_entries",
    set_={
        **_advanced_values,
        "last_read_sequence": func.greatest(InboxEntry.last_read_sequence, bindparam("sequence")),
    },
)


def store_message(thread: Thread, message: Message, recipient_ids: Collection[UUID]) -> None:
    """Append `message` from the viewer of `thread`, for whom the thread then counts as read."""
    db.session.connection().execute(
        LOCK_CONVERSATION,
        {
            "id": thread.conversation_id,
            "circle_id": thread.id if thread.type == "circle" else None,
            "run_id": thread.id if thread.type == "run" else None,
        },
    )
    message.conversation_id = thread.conversation_id
    message.sender_id = thread.viewer_id
    message.audience_circle_ids = list(thread.circle_ids) if thread.type == "run" else None
    db.session.add(message)
    db.session.flush()
    db.session.connection().execute(
        UPSERT_UNREAD_ENTRIES,
        {
            "conversation": thread.conversation_id,
            "user_ids": list(recipient_ids),
            "type": thread.type,
            "thread": thread.recipient_thread_id,
            "sequence": message.sequence,
            # For a new entry, so that messages from before the user joined are not unread.
            "read_sequence": message.sequence - 1,
        },
    )
    store_read_position(thread, message.sequence)


def store_read_position(thread: Thread, sequence: int) -> None:
    """The position never moves backwards."""
    db.session.connection().execute(
        UPSERT_READ_ENTRY,
        {
            "conversation": thread.conversation_id,
            "user_ids": [thread.viewer_id],
            "type": thread.type,
            "thread": thread.id,
            "sequence": sequence,
            "read_sequence": sequence,
        },
    )
