from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select

from totealong.core.database import db
from totealong.core.errors import NotFoundError
from totealong.core.events import emit_after_commit
from totealong.core.schemas import EntityReference
from totealong.favourites.access import favourite_visibility
from totealong.favourites.models import Favourite, FavouriteSlot
from totealong.favourites.schemas import FavouriteResponse, FavouriteUpdate
from totealong.stores.access import find_visible_store, store_visibility
from totealong.stores.models import Store
from totealong.stores.signals import store_deleting, store_renamed
from totealong.users.models import User
from totealong.users.service import lock_user


def set_favourite(user: User, slot: FavouriteSlot, fields: FavouriteUpdate) -> Favourite:
    lock_user(user)
    favourite = _find_favourite(user, slot) or Favourite(
        user_id=user.id, slot=slot, field_timestamps={}
    )
    store = find_visible_store(user.id, fields.store_id)
    if store is None and fields.chain_name is None:
        raise NotFoundError("Store")
    favourite.apply_changes(
        {
            "item": fields.item,
            "chain_name": store.chain_name if store else fields.chain_name,
            "store_id": store.id if store else None,
        }
    )
    db.session.add(favourite)
    _emit_favourite_update(favourite)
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


@store_renamed.connect
def copy_store_name(store: Store) -> None:
    """A former friend's favourite still refers to the store, and keeps the name that they saw."""
    viewer_ids = store_visibility.get_viewer_ids(store.id)
    for favourite in _lock_store_favourites(store):
        if favourite.user_id in viewer_ids:
            favourite.chain_name = store.chain_name
            _emit_favourite_update(favourite)


@store_deleting.connect
def detach_store_from_favourites(store: Store) -> None:
    for favourite in _lock_store_favourites(store):
        favourite.store_id = None
        _emit_favourite_update(favourite)


def _lock_store_favourites(store: Store) -> Sequence[Favourite]:
    statement = select(Favourite).filter_by(store_id=store.id).with_for_update(of=Favourite)
    return db.session.scalars(statement).all()


def _emit_favourite_update(favourite: Favourite) -> None:
    db.session.flush()
    db.session.expire(favourite, ["store"])
    viewer_ids = favourite_visibility.get_viewer_ids(favourite.id)
    emit_after_commit("favourite:update", FavouriteResponse.model_validate(favourite), viewer_ids)


def _find_favourite(user: User, slot: FavouriteSlot) -> Favourite | None:
    return db.session.scalar(select(Favourite).filter_by(user_id=user.id, slot=slot))
