"""Media is visible to its owner, and to the viewers of the entity that it is attached to."""

from uuid import UUID

from sqlalchemy import SelectBase, Subquery, exists, or_, select

from totealong.core.database import db
from totealong.core.errors import NotFoundError
from totealong.media.models import Media

_viewer_subqueries: list[Subquery] = []


def register_media_viewers(pairs: SelectBase) -> None:
    """Grant access by `pairs`, a SELECT or UNION ALL of (media id, viewer id).

    Media that appears in no registered SELECT counts as unused and is eventually deleted.
    """
    _viewer_subqueries.append(pairs.subquery())


def get_visible_media(user_id: UUID, media_id: UUID) -> Media:
    """Return uploaded media that `user_id` may see, or raise NotFoundError."""
    grants = [
        exists().where(attached_id == media_id, viewer_id == user_id)
        for attached_id, viewer_id in (subquery.columns for subquery in _viewer_subqueries)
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
