from uuid import UUID

from totealong.core.blueprint import Blueprint
from totealong.stores import chain_search, commands, search, service
from totealong.stores.models import Store
from totealong.stores.schemas import (
    BranchQuery,
    StoreCreate,
    StoreListResponse,
    StoreQuery,
    StoreResponse,
    StoreSearchResponse,
    StoreUpdate,
)
from totealong.users.current_user import get_current_user

blueprint = Blueprint("stores", __name__, cli_group="stores")
blueprint.cli.add_command(commands.seed_stores)
blueprint.cli.add_command(commands.import_stores)


@blueprint.get("/stores")
@blueprint.input(StoreQuery, location="query")
@blueprint.output(StoreSearchResponse)
def search_stores(query_data: StoreQuery) -> dict[str, object]:
    """Search chains and branches by name, nearest first. Without `q`, list nearby stores."""
    chains = chain_search.search_chains(query_data.q)
    stores = search.search_stores(get_current_user().id, query_data, chains)
    return {"chains": chains, "stores": stores}


@blueprint.get("/stores/branches")
@blueprint.input(BranchQuery, location="query")
@blueprint.output(StoreListResponse)
def list_nearest_branches(query_data: BranchQuery) -> dict[str, object]:
    """List the nearest branches of a chain, for the app's geofences."""
    return {"stores": search.list_nearest_branches(get_current_user().id, query_data)}


@blueprint.post("/stores")
@blueprint.input(StoreCreate)
@blueprint.output(StoreResponse, status_code=201)
def create_store(json_data: StoreCreate) -> Store:
    """Add an unlisted store, which the caller and their friends can then find."""
    return service.create_store(get_current_user(), json_data)


@blueprint.patch("/stores/<uuid:store_id>")
@blueprint.input(StoreUpdate)
@blueprint.output(StoreResponse)
def update_store(store_id: UUID, json_data: StoreUpdate) -> Store:
    """Rename or move a store that the caller added."""
    return service.update_store(get_current_user(), store_id, json_data.get_changes())


@blueprint.delete("/stores/<uuid:store_id>")
@blueprint.output({}, status_code=204)
def delete_store(store_id: UUID) -> None:
    """Delete a store that the caller added. Its runs and favourites keep only its name."""
    service.delete_store(get_current_user(), store_id)
