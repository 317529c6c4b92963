"""Media is visible to its owner, and to the viewers of the entity that it is attached to."""

from uuid import UUID

from sqlalchemy import ColumnElement, SelectBase, Text, and_, cast, exists, or_, select

from totealong.core.database import db
from totealong.core.errors import NotFoundError
from totealong.media.models import Media
from totealong.users.models import User

# The (media id, viewer id) columns of each registered SELECT.
_viewer_pairs: list[tuple[ColumnElement[UUID], ColumnElement[UUID]]] = []


def register_media_viewers(pairs: SelectBase) -> None:
    """Grant access by `pairs`, a SELECT or UNION ALL of (media id, viewer id).

    Media that appears in no registered SELECT counts as unused and is eventually deleted.
    """
    attached_id, viewer_id = pairs.subquery().columns
    _viewer_pairs.append((attached_id, viewer_id))


def get_visible_media(user_id: UUID, media_id: UUID) -> Media:
    """Return uploaded media that `user_id` may see, or raise NotFoundError."""
    grants = [
        exists().where(attached_id == media_id, viewer_id == user_id)
        for attached_id, viewer_id in _viewer_pairs
    ]
    media = db.session.scalar(
        select(Media).where(
            Media.id == media_id,
            Media.uploaded,
            ~Media.discarded,
            or_(Media.owner_id == user_id, *grants),
        )
    )
    if media is None:
        raise NotFoundError("Media")
    return media


def get_viewer_ids(media_id: UUID) -> set[UUID]:
    """Return the viewers of the entities that `media_id` is attached to."""
    return {
        user_id
        for attached_id, viewer_id in _viewer_pairs
        for user_id in db.session.scalars(select(viewer_id).where(attached_id == media_id))
    }


def exclude_attached_media() -> ColumnElement[bool]:
    """Return a condition that holds for media that is neither attached nor a run buddy."""
    return and_(
        ~exists().where(User.id == Media.owner_id, User.buddy_uri == cast(Media.id, Text)),
        *(~exists().where(attached_id == Media.id) for attached_id, _ in _viewer_pairs),
    )
