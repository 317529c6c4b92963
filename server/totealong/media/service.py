from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, update
from sqlalchemy.dialects.postgresql import insert

from totealong.core.database import db
from totealong.core.errors import NotFoundError
from totealong.core.tasks import enqueue_after_commit
from totealong.media import access
from totealong.media.models import Media, MediaKind
from totealong.media.tasks import delete_discarded_media
from totealong.users.models import User
from totealong.users.service import lock_user, update_profile


def reserve_photos(owner_id: UUID, photo_ids: Iterable[UUID | None]) -> None:
    """Call before storing client-supplied `photo_ids`, which may not be uploaded yet.

    Raises NotFoundError if one belongs to another user, so attaching an id never grants access.
    """
    media_ids = {photo_id for photo_id in photo_ids if photo_id is not None}
    if media_ids:
        reserve_media(owner_id, media_ids, "photo")


def reserve_media(owner_id: UUID, media_ids: set[UUID], kind: MediaKind) -> Sequence[Media]:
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


def update_buddy(user: User, buddy_kind: str, buddy_uri: str | UUID) -> User:
    lock_user(user)
    if isinstance(buddy_uri, UUID):
        media = access.get_visible_media(user.id, buddy_uri)
        if media.owner_id != user.id or media.kind != buddy_kind:
            raise NotFoundError("Media")
    previous_media_id = None if user.buddy_kind == "builtin" else UUID(user.buddy_uri)
    update_profile(user, {"buddy_kind": buddy_kind, "buddy_uri": str(buddy_uri)})
    if previous_media_id is not None:
        _discard_media((Media.id == previous_media_id) & access.exclude_attached_media())
    return user


def erase_user_media(user_id: UUID) -> None:
    _discard_media(Media.owner_id == user_id)


def _discard_media(condition: ColumnElement[bool]) -> None:
    db.session.execute(update(Media).where(condition).values(discarded=True))
    enqueue_after_commit(delete_discarded_media)
