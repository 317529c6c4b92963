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


def reserve_media(owner_id: UUID, media_id: UUID, kind: MediaKind) -> Media:
    """Return the row of a client-supplied `media_id` under a row lock, inserting it if missing.

    Raise NotFoundError if it belongs to another user, so that attaching an id never grants access.
    """
    media = db.session.scalar(
        insert(Media)
        .values(id=media_id, owner_id=owner_id, kind=kind)
        .on_conflict_do_update(
            index_elements=[Media.id],
            set_={"kind": kind},
            where=(Media.owner_id == owner_id) & (Media.kind == kind) & ~Media.discarded,
        )
        .returning(Media)
    )
    if media is None:
        raise NotFoundError("Media")
    return media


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
