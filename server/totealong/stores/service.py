from typing import Any
from uuid import UUID

from sqlalchemy import select

from totealong.core.database import db
from totealong.core.errors import check_limit
from totealong.core.events import emit_after_commit
from totealong.core.schemas import EntityReference
from totealong.core.statements import count_rows
from totealong.stores.access import get_owned_store, store_visibility
from totealong.stores.models import Store
from totealong.stores.schemas import StoreCreate, StoreResponse
from totealong.stores.signals import store_deleting, store_renamed
from totealong.users.models import User
from totealong.users.service import lock_user

MAX_STORES_PER_USER = 100


def create_store(user: User, fields: StoreCreate) -> Store:
    lock_user(user)
    store_count = count_rows(Store.creator_id == user.id)
    check_limit("tooManyStores", "store count", store_count + 1, MAX_STORES_PER_USER)
    store = Store(**fields.model_dump(), creator_id=user.id)
    db.session.add(store)
    _emit_store_update(store)
    return store


def update_store(user: User, store_id: UUID, changes: dict[str, Any]) -> Store:
    store = get_owned_store(user, store_id)
    if "chain_name" in store.apply_changes(changes):
        store_renamed.send(store)
    _emit_store_update(store)
    return store


def delete_store(user: User, store_id: UUID) -> None:
    _delete_store_row(get_owned_store(user, store_id))


def erase_user_stores(user_id: UUID) -> None:
    lock_stores = select(Store).filter_by(creator_id=user_id).with_for_update(key_share=True)
    for store in db.session.scalars(lock_stores).all():
        _delete_store_row(store)


def _emit_store_update(store: Store) -> None:
    db.session.flush()
    viewer_ids = store_visibility.get_viewer_ids(store.id)
    emit_after_commit("store:update", StoreResponse.model_validate(store), viewer_ids)


def _delete_store_row(store: Store) -> None:
    store_deleting.send(store)
    viewer_ids = store_visibility.get_viewer_ids(store.id)
    emit_after_commit("store:delete", EntityReference(id=store.id), viewer_ids)
    db.session.delete(store)
