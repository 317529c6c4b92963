from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from totealong.chat.models import ThreadType
from totealong.core.schemas import EntityReference, InputSchema, ResponseSchema, constrain_text

MAX_MESSAGE_LENGTH = 1000
MAX_SEQUENCE = 2**53 - 1

SequenceNumber = Annotated[int, Field(ge=0, le=MAX_SEQUENCE)]


class ThreadReference(InputSchema):
    """`threadId` is the id of the circle, the run or, in a direct thread, the other user."""

    thread_type: ThreadType
    thread_id: UUID


class MessageCreate(ThreadReference):
    id: UUID
    body: Annotated[str, constrain_text(MAX_MESSAGE_LENGTH)]


class MessageQuery(ThreadReference):
    """`after` and `before` are exclusive bounds on `sequence`."""

    after: SequenceNumber = 0
    before: SequenceNumber = MAX_SEQUENCE


class ReadPositionUpdate(ThreadReference):
    sequence: SequenceNumber


class MessageResponse(EntityReference):
    thread_type: ThreadType
    thread_id: UUID
    sequence: int
    sender_id: UUID
    body: str
    sent_at: datetime


class MessagePage(ResponseSchema):
    """The newest messages of a range, oldest first. `hasOlder` is true if the range holds more."""

    messages: list[MessageResponse]
    has_older: bool


class ThreadResponse(ResponseSchema):
    """An inbox row. `id` is `<threadType>:<threadId>`."""

    id: str
    version: int
    thread_type: ThreadType
    thread_id: UUID
    title: str
    last_message: MessageResponse | None
    last_read_sequence: int
    unread_count: int


class JoinResponse(ResponseSchema):
    is_read_only: bool
