from datetime import timedelta

from sqlalchemy import delete, select, update

from totealong.core.clock import get_current_time
from totealong.core.database import db
from totealong.core.tasks import CLEANUP_INTERVAL_SECONDS, register_task
from totealong.core.transactions import commit_transaction
from totealong.gateways import get_gateways
from totealong.media.access import exclude_attached_media
from totealong.media.models import Media, get_storage_key

# An upload can arrive long before the queued write that attaches it.
ORPHAN_GRACE_PERIOD = timedelta(days=7)


@register_task()
def delete_discarded_media() -> None:
    """Delete each row after its files, so that the next cleanup retries after a storage failure."""
    for media in db.session.scalars(select(Media).where(Media.discarded)).all():
        commit_transaction()
        for file_kind in media.file_kinds:
            get_gateways().file_storage.delete_file(get_storage_key(media.id, file_kind))
        db.session.execute(delete(Media).filter_by(id=media.id))


@register_task(interval_seconds=CLEANUP_INTERVAL_SECONDS)
def delete_orphaned_media() -> None:
    db.session.execute(
        update(Media)
        .where(
            Media.created_at < get_current_time() - ORPHAN_GRACE_PERIOD, exclude_attached_media()
        )
        .values(discarded=True)
    )
    delete_discarded_media()
