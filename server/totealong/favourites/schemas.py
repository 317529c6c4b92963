from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from totealong.core.schemas import EntityReference, EntityResponse, InputSchema, ItemText, StoreName
from totealong.favourites.models import FavouriteSlot
from totealong.stores.models import StoreCategory


class FavouritePath(InputSchema):
    slot: FavouriteSlot


class FavouriteUpdate(InputSchema):
    item: ItemText
    chain_name: StoreName | None = Field(
        default=None, description="Used when `storeId` is absent, deleted or not visible."
    )
    store_id: UUID | None = None

    @model_validator(mode="after")
    def check_store_given(self) -> Self:
        if not self.chain_name and not self.store_id:
            raise ValueError("chainName or storeId is required")
        return self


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
