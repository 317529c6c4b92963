from uuid import UUID

from pydantic import Field

from totealong.core.schemas import EntityReference, EntityResponse, InputSchema, ItemText, StoreName
from totealong.favourites.models import FavouriteSlot
from totealong.stores.models import StoreCategory


class FavouritePath(InputSchema):
    slot: FavouriteSlot


class FavouriteUpdate(InputSchema):
    item: ItemText
    chain_name: StoreName
    store_id: UUID | None = None


class FavouriteStore(EntityReference):
    chain_name: str
    branch_name: str
    category: StoreCategory
    lat: float
    lon: float


class FavouriteResponse(EntityResponse):
    user_id: UUID
    slot: FavouriteSlot
    item: str
    chain_name: str
    store_id: UUID | None
    store: FavouriteStore | None = Field(
        description="An imported store. A user-created one is in `stores` for those who may see it."
    )
