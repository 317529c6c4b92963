from uuid import UUID

from sqlalchemy import delete, select

from totealong.core.database import db
from totealong.core.events import emit_after_commit
from totealong.core.schemas import EntityReference
from totealong.favourites.access import favourite_visibility
from totealong.favourites.models import Favourite, FavouriteSlot
from totealong.favourites.schemas import FavouriteResponse, FavouriteUpdate
from totealong.stores.access import store_visibility
from totealong.users.models import User
from totealong.users.service import lock_user


def set_favourite(user: User, slot: FavouriteSlot, fields: FavouriteUpdate) -> Favourite:
    lock_user(user)
    favourite = _find_favourite(user, slot) or Favourite(
        user_id=user.id, slot=slot, field_timestamps={}
    )
    # The current store stays valid even if a former friend created it.
    if fields.store_id != favourite.store_id:
        store_visibility.get_visible(user.id, fields.store_id)
    favourite.apply_changes(fields.get_changes())
    db.session.add(favourite)
    db.session.flush()
    db.session.expire(favourite, ["store"])
    viewer_ids = favourite_visibility.get_viewer_ids(favourite.id)
    emit_after_commit("favourite:update", FavouriteResponse.model_validate(favourite), viewer_ids)
    return favourite


def delete_favourite(user: User, slot: FavouriteSlot) -> None:
    lock_user(user)
    favourite = _find_favourite(user, slot)
    if favourite is not None:
        viewer_ids = favourite_visibility.get_viewer_ids(favourite.id)
        emit_after_commit("favourite:delete", EntityReference(id=favourite.id), viewer_ids)
        db.session.delete(favourite)


def erase_user_favourites(user_id: UUID) -> None:
    """For account deletion. Emits nothing: the user's friends sync when the user leaves."""
    db.session.execute(delete(Favourite).filter_by(user_id=user_id))


def _find_favourite(user: User, slot: FavouriteSlot) -> Favourite | None:
    return db.session.scalar(select(Favourite).filter_by(user_id=user.id, slot=slot))
