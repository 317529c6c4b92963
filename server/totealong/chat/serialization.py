from uuid import UUID

from totealong.chat.models import Message, ThreadType
from totealong.chat.schemas import MessageResponse


def serialize_message(
    message: Message, thread_type: ThreadType, thread_id: UUID
) -> MessageResponse:
    """`thread_id` depends on the viewer in a direct thread."""
    return MessageResponse(
        id=message.id,
        thread_type=thread_type,
        thread_id=thread_id,
        sequence=message.sequence,
        sender_id=message.sender_id,
        body=message.body,
        sent_at=message.sent_at,
    )
