from uuid import UUID

from apiflask import FileSchema
from flask import Response, request
from werkzeug.exceptions import RequestEntityTooLarge

from totealong.core.blueprint import Blueprint
from totealong.core.errors import ApiError
from totealong.core.idempotency import release_request_key
from totealong.core.rate_limits import limiter
from totealong.core.transactions import commit_transaction
from totealong.media import service, transfers
from totealong.media.models import CONTENT_TYPE_BY_KIND, MediaKind
from totealong.media.schemas import BuddyUpdate
from totealong.users.current_user import get_current_user, get_user_rate_limit_key
from totealong.users.models import User
from totealong.users.schemas import ProfileResponse

MAX_MEGABYTES_BY_KIND = {"photo": 15, "video": 50}
MULTIPART_OVERHEAD_BYTES = 1024
MAX_UPLOADS_PER_HOUR = 60

blueprint = Blueprint("media", __name__)


def read_uploaded_file(kind: MediaKind) -> bytes:
    max_megabytes = MAX_MEGABYTES_BY_KIND[kind]
    request.max_content_length = max_megabytes * 1024 * 1024 + MULTIPART_OVERHEAD_BYTES
    release_request_key()
    # Frees the database connection while a slow client sends the body.
    commit_transaction()
    try:
        return request.files["file"].stream.read()
    except RequestEntityTooLarge as error:
        message = f"file must be at most {max_megabytes} MB"
        raise ApiError(413, f"{kind}TooLarge", message, limit=max_megabytes) from error


@blueprint.put("/media/<uuid:media_id>/<any(photo,video):kind>")
@blueprint.output({}, status_code=204)
@limiter.limit(f"{MAX_UPLOADS_PER_HOUR} per hour", key_func=get_user_rate_limit_key)
def upload_media(media_id: UUID, kind: MediaKind) -> None:
    """Upload a `photo` or `video` as the multipart field `file`, with a client-generated id."""
    transfers.store_upload(get_current_user(), media_id, kind, read_uploaded_file(kind))


@blueprint.get("/media/<uuid:media_id>/<any(photo,video):kind>")
@blueprint.output(FileSchema(), content_type="*/*")
def download_media(media_id: UUID, kind: MediaKind) -> Response:
    """Download a `photo` as JPEG or a `video` as MP4. The `photo` of a video is its still frame."""
    return Response(
        transfers.read_media_file(get_current_user(), media_id, kind),
        mimetype=CONTENT_TYPE_BY_KIND[kind],
        # The app keeps its own copy, which it deletes at sign-out.
        headers={"Cache-Control": "no-store", "X-Content-Type-Options": "nosniff"},
    )


@blueprint.put("/me/buddy")
@blueprint.input(BuddyUpdate)
@blueprint.output(ProfileResponse)
def update_buddy(json_data: BuddyUpdate) -> User:
    """Choose the caller's run buddy. The photo or video that it replaces is deleted."""
    return service.update_buddy(get_current_user(), json_data.buddy_kind, json_data.buddy_uri)
