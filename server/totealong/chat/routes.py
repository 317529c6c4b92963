from totealong.chat import history
from totealong.chat.schemas import MessagePage, MessageQuery, ReadPositionUpdate, ThreadResponse
from totealong.chat.socket_events import register_socket_events
from totealong.core.blueprint import Blueprint
from totealong.users.current_user import get_current_user

blueprint = Blueprint("chat", __name__)

register_socket_events()


@blueprint.get("/messages")
@blueprint.input(MessageQuery, location="query")
@blueprint.output(MessagePage)
def list_messages(query_data: MessageQuery) -> MessagePage:
    """Return the newest page of a thread's messages between two sequence numbers."""
    return history.list_messages(get_current_user(), query_data)


@blueprint.put("/read-positions")
@blueprint.input(ReadPositionUpdate)
@blueprint.output(ThreadResponse)
def update_read_position(json_data: ReadPositionUpdate) -> ThreadResponse:
    """Mark a thread as read up to a sequence number."""
    return history.mark_thread_read(get_current_user(), json_data)
