"""The stores in `GET /sync`: those of the synced runs, and the visible user-created ones."""

from sqlalchemy import bindparam, select, union

from totealong.core.schemas import ResponseSchema
from totealong.core.statements import aggregate_rows
from totealong.runs.models import Run
from totealong.runs.working_set import SELECT_WORKING_SET_RUN_IDS
from totealong.stores.access import user_store_visibility
from totealong.stores.models import Store
from totealong.stores.schemas import StoreResponse

_imported_run_store_ids = (
    select(Store.id)
    .join(Run, Run.store_id == Store.id)
    .where(Store.creator_id.is_(None), Run.id.in_(SELECT_WORKING_SET_RUN_IDS))
    .correlate(None)
)
_user_store_ids = user_store_visibility.select_visible_ids(bindparam("viewer_id"))
SELECT_STORES = (
    select(Store)
    .where(Store.id.in_(union(_imported_run_store_ids, _user_store_ids)))
    .order_by(Store.id)
)


class Snapshot(ResponseSchema):
    stores: list[StoreResponse]


COLUMNS = [aggregate_rows(SELECT_STORES, StoreResponse).label("stores")]
