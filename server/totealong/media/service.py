from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert

from totealong.core.database import db
from totealong.core.errors import NotFoundError
from totealong.media.models import Media, MediaKind


def reserve_photos(owner_id: UUID, photo_ids: Iterable[UUID | None]) -> None:
    """Call before storing client-supplied `photo_ids`, which may not be uploaded yet.

    Raises NotFoundError if one belongs to another user, so attaching an id never grants access.
    """
    media_ids = {photo_id for photo_id in photo_ids if photo_id is not None}
    if media_ids:
        _reserve_media(owner_id, media_ids, "photo")


def _reserve_media(owner_id: UUID, media_ids: set[UUID], kind: MediaKind) -> Sequence[Media]:
    """Insert the missing rows, and return all of them under a row lock."""
    rows = [{"id": media_id, "owner_id": owner_id, "kind": kind} for media_id in sorted(media_ids)]
    reserved_media = db.session.scalars(
        insert(Media)
        .values(rows)
        .on_conflict_do_update(
            index_elements=[Media.id],
            set_={"kind": kind},
            where=(Media.owner_id == owner_id) & (Media.kind == kind) & ~Media.discarded,
        )
        .returning(Media)
    ).all()
    if len(reserved_media) < len(media_ids):
        raise NotFoundError("Media")
    return reserved_media


def erase_user_media(user_id: UUID) -> None:
    db.session.execute(update(Media).filter_by(owner_id=user_id).values(discarded=True))
