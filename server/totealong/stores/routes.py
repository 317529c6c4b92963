from totealong.core.blueprint import Blueprint
from totealong.stores import service
from totealong.stores.models import Store
from totealong.stores.schemas import StoreCreate, StoreResponse
from totealong.users.current_user import get_current_user

blueprint = Blueprint("stores", __name__)


@blueprint.post("/stores")
@blueprint.input(StoreCreate)
@blueprint.output(StoreResponse, status_code=201)
def create_store(json_data: StoreCreate) -> Store:
    """Add an unlisted store, which the caller and their friends can then find."""
    return service.create_store(get_current_user(), json_data)
