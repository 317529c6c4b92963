"""Transfers of file content. None holds a database connection while it waits or computes."""

from uuid import UUID

import gevent

from totealong.core.errors import ApiError, NotFoundError
from totealong.core.events import emit_sync_required
from totealong.core.transactions import commit_transaction
from totealong.gateways import get_gateways
from totealong.media import access
from totealong.media.models import CONTENT_TYPE_BY_KIND, MediaKind, get_storage_key
from totealong.media.processing import process_photo, process_video
from totealong.media.service import reserve_media
from totealong.users.models import User


def store_upload(user: User, media_id: UUID, kind: MediaKind, content: bytes) -> None:
    """Validate and store `content`. Media is immutable, so a repeated upload changes nothing."""
    media = reserve_media(user.id, media_id, kind)
    commit_transaction()
    if media.uploaded:
        return
    # Decoding would block every other request of this process, so it runs in a native thread.
    result = gevent.get_hub().threadpool.apply(_process_upload, (kind, content))
    if isinstance(result, ApiError):
        raise result
    for file_kind, file_content in result.items():
        get_gateways().file_storage.write_file(
            get_storage_key(media_id, file_kind), file_content, CONTENT_TYPE_BY_KIND[file_kind]
        )
    media.uploaded = True
    emit_sync_required(access.get_viewer_ids(media_id) - {user.id})


def _process_upload(kind: MediaKind, content: bytes) -> dict[MediaKind, bytes] | ApiError:
    """Return the files to store. A rejection is returned, since gevent logs a raised one."""
    try:
        if kind == "photo":
            return {"photo": process_photo(content)}
        video = process_video(content)
        return {"photo": video.still_frame, "video": video.content}
    except ApiError as error:
        return error


def read_media_file(user: User, media_id: UUID, file_kind: MediaKind) -> bytes:
    media = access.get_visible_media(user.id, media_id)
    if file_kind not in media.file_kinds:
        raise NotFoundError("Media")
    commit_transaction()
    return get_gateways().file_storage.read_file(get_storage_key(media_id, file_kind))
