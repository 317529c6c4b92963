from totealong.core.database import db
from totealong.core.errors import check_limit
from totealong.core.events import emit_after_commit
from totealong.core.statements import count_rows
from totealong.stores.access import store_visibility
from totealong.stores.models import Store
from totealong.stores.schemas import StoreCreate, StoreResponse
from totealong.users.models import User

MAX_STORES_PER_USER = 100


def create_store(user: User, fields: StoreCreate) -> Store:
    store_count = count_rows(Store.creator_id == user.id)
    check_limit("tooManyStores", "store count", store_count + 1, MAX_STORES_PER_USER)
    store = Store(**fields.model_dump(), creator_id=user.id)
    db.session.add(store)
    db.session.flush()
    viewer_ids = store_visibility.get_viewer_ids(store.id)
    emit_after_commit("store:update", StoreResponse.model_validate(store), viewer_ids)
    return store
