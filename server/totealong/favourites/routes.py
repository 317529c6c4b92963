from totealong.core.blueprint import Blueprint
from totealong.favourites import service
from totealong.favourites.models import Favourite
from totealong.favourites.schemas import FavouritePath, FavouriteResponse, FavouriteUpdate
from totealong.users.current_user import get_current_user

blueprint = Blueprint("favourites", __name__)


@blueprint.put("/favourites/<slot>")
@blueprint.input(FavouritePath, location="path")
@blueprint.input(FavouriteUpdate)
@blueprint.output(FavouriteResponse)
def set_favourite(slot: str, path_data: FavouritePath, json_data: FavouriteUpdate) -> Favourite:
    """Set one of the caller's five slots."""
    return service.set_favourite(get_current_user(), path_data.slot, json_data)


@blueprint.delete("/favourites/<slot>")
@blueprint.input(FavouritePath, location="path")
@blueprint.output({}, status_code=204)
def delete_favourite(slot: str, path_data: FavouritePath) -> None:
    """Clear one of the caller's slots."""
    service.delete_favourite(get_current_user(), path_data.slot)
