from uuid import UUID

from totealong.core.schemas import EntityReference, EntityResponse, InputSchema, ItemText
from totealong.favourites.models import FavouriteSlot
from totealong.stores.models import StoreCategory


class FavouritePath(InputSchema):
    slot: FavouriteSlot


class FavouriteUpdate(InputSchema):
    item: ItemText
    store_id: UUID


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
    store_id: UUID
    store: FavouriteStore
