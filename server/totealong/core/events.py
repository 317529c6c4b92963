"""Socket.IO events. Each socket is in its user's room, and every emit names its recipients."""

from collections.abc import Iterable, Sequence
from uuid import UUID
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from flask import Flask
from flask_socketio import SocketIO
from pydantic import SerializeAsAny

from totealong.core.event_bus import RedisEventBus
from totealong.core.schemas import EntityResponse, ResponseSchema
from totealong.core.settings import Settings
from totealong.core.transactions import call_after_commit

MAX_SOCKET_PAYLOAD_BYTES = 64 * 1024

socketio = SocketIO()


class BatchEvent(ResponseSchema):
    """Payload of `<entity>:batch`, for a write that changes many entities of one collection."""

    entities: Sequence[SerializeAsAny[EntityResponse]] = ()
    deleted_ids: Sequence[UUID] = ()


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def emit_after_commit(event: str, payload: ResponseSchema, viewer_ids: Iterable[UUID]) -> None:
    """Send `payload` to every socket of `viewer_ids` once the transaction commits."""
    rooms = [get_user_room(viewer_id) for viewer_id in set(viewer_ids)]
    # Socket.IO treats an empty room list as a broadcast.
    if rooms:
        data = payload.model_dump(mode="json")
        call_after_commit(lambda: socketio.emit(event, data, to=rooms, namespace="/"))


def emit_sync_required(viewer_ids: Iterable[UUID]) -> None:
    """Notify `viewer_ids` that the set of rows they may see has changed."""
    emit_after_commit("sync:required", ResponseSchema(), viewer_ids)


def close_transport(socket_id: str) -> None:
    server = socketio.server
    server.eio.disconnect(server.manager.eio_sid_from_sid(socket_id, "/"))


def _disable_socket_compression(wsgi_app: WSGIApplication) -> WSGIApplication:
    """Android offers compression, whose zlib state would double the memory of each socket."""

    def handle_request(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        environ.pop("HTTP_SEC_WEBSOCKET_EXTENSIONS", None)
        return wsgi_app(environ, start_response)

    return handle_request


def init_socketio(app: Flask, settings: Settings) -> None:
    socketio.init_app(
        app,
        async_mode="gevent",
        client_manager=RedisEventBus(settings.redis_url, f"{settings.redis_key_prefix}:socketio"),
        transports=["websocket"],
        max_http_buffer_size=MAX_SOCKET_PAYLOAD_BYTES,
        # The handshake is authorized by a token, never a cookie, so Origin grants nothing.
        cors_allowed_origins=[],
    )
    app.wsgi_app = _disable_socket_compression(app.wsgi_app)  # type: ignore[assignment]
