"""A user reads a message if they may open its thread and are in its audience."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import NAMESPACE_URL, UUID, uuid5

from sqlalchemy import ColumnElement, and_, bindparam, func, or_, select

from totealong.chat.models import Conversation, InboxEntry, Message, ThreadType
from totealong.circles.access import circle_visibility, exclude_blocked, friend_visibility
from totealong.circles.models import Membership
from totealong.core.database import db
from totealong.core.errors import NotFoundError
from totealong.runs.access import run_visibility
from totealong.runs.models import RunCircle
from totealong.users.models import User

VIEWER_ID: ColumnElement[Any] = bindparam("viewer_id")

SELECT_OWN_CIRCLE_IDS = select(Membership.circle_id).where(Membership.user_id == VIEWER_ID)
SELECT_OWN_RUN_CIRCLE_IDS = SELECT_OWN_CIRCLE_IDS.join(
    RunCircle, RunCircle.circle_id == Membership.circle_id
).where(RunCircle.run_id == bindparam("thread_id"))
SELECT_FRIEND = friend_visibility.select_visible(VIEWER_ID).where(User.id == bindparam("thread_id"))
SELECT_UNBLOCKED_MEMBER_IDS = select(Membership.user_id).where(
    Membership.circle_id.in_(bindparam("circle_ids")),
    exclude_blocked(Membership.user_id, VIEWER_ID),
)


@dataclass(frozen=True)
class Thread:
    """A conversation as one user addresses it."""

    viewer_id: UUID
    type: ThreadType
    id: UUID
    # The circles whose members the viewer's messages reach.
    circle_ids: Sequence[UUID] = ()
    is_read_only: bool = False

    @property
    def recipient_thread_id(self) -> UUID:
        """The id by which the other participants address this thread."""
        return self.viewer_id if self.type == "direct" else self.id

    @property
    def conversation_id(self) -> UUID:
        # Clients choose circle and run ids, so only the type keeps equal ids apart.
        ids = sorted([self.id, self.viewer_id]) if self.type == "direct" else [self.id]
        return uuid5(NAMESPACE_URL, "/".join([self.type, *map(str, ids)]))


def match_audience(message: type[Message]) -> ColumnElement[bool]:
    """Return a condition that holds when `VIEWER_ID` is in the audience of `message`."""
    own_circle_ids = func.array(SELECT_OWN_CIRCLE_IDS.scalar_subquery())
    return and_(
        or_(
            message.audience_circle_ids.is_(None),
            message.sender_id == VIEWER_ID,
            message.audience_circle_ids.overlap(own_circle_ids),
        ),
        exclude_blocked(message.sender_id, VIEWER_ID),
    )


def get_thread(user: User, thread_type: ThreadType, thread_id: UUID) -> Thread:
    """Return the thread, or raise NotFoundError if `user` may not open it."""
    parameters = {"viewer_id": user.id, "thread_id": thread_id}
    if thread_type == "circle":
        circle_visibility.get_visible(user.id, thread_id)
        return Thread(user.id, "circle", thread_id, circle_ids=[thread_id])
    if thread_type == "run":
        run_visibility.get_visible(user.id, thread_id)
        circle_ids = list(db.session.scalars(SELECT_OWN_RUN_CIRCLE_IDS, parameters))
        return Thread(user.id, "run", thread_id, circle_ids, is_read_only=not circle_ids)

    is_friend = db.session.scalar(SELECT_FRIEND, parameters) is not None
    thread = Thread(user.id, "direct", thread_id, is_read_only=not is_friend)
    if not is_friend and db.session.get(InboxEntry, (thread.conversation_id, user.id)) is None:
        raise NotFoundError("Thread")
    return thread


def get_recipient_ids(thread: Thread) -> set[UUID]:
    """Return the other users whom a message from the viewer of `thread` reaches."""
    if thread.type == "direct":
        return {thread.id}
    parameters = {"circle_ids": thread.circle_ids, "viewer_id": thread.viewer_id}
    member_ids = set(db.session.scalars(SELECT_UNBLOCKED_MEMBER_IDS, parameters))
    if thread.type == "run":
        member_ids &= set(run_visibility.get_viewer_ids(thread.id))
    return member_ids - {thread.viewer_id}


def get_visible_message(user: User, message_id: UUID) -> Message:
    direct_conversation_ids = select(InboxEntry.conversation_id).where(
        InboxEntry.user_id == user.id, InboxEntry.thread_type == "direct"
    )
    is_thread_visible = or_(
        Conversation.circle_id.in_(circle_visibility.select_visible_ids(user.id)),
        Conversation.run_id.in_(run_visibility.select_visible_ids(user.id)),
        Conversation.id.in_(direct_conversation_ids),
    )
    statement = (
        select(Message)
        .join(Conversation)
        .where(Message.id == message_id, is_thread_visible, match_audience(Message))
    )
    message = db.session.scalar(statement, {"viewer_id": user.id})
    if message is None:
        raise NotFoundError("Message")
    return message
