from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field

from totealong.core.schemas import (
    MAX_STORE_NAME_LENGTH,
    EntityResponse,
    InputSchema,
    ResponseSchema,
    StoreName,
    declare_optional_field,
)
from totealong.stores.models import StoreCategory

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
EMPTY_AS_NONE = BeforeValidator(lambda value: None if value == "" else value)


class StoreQuery(InputSchema):
    q: str = Field(default="", max_length=MAX_STORE_NAME_LENGTH)
    lat: Annotated[Latitude | None, EMPTY_AS_NONE] = None
    lon: Annotated[Longitude | None, EMPTY_AS_NONE] = None


class BranchQuery(InputSchema):
    chain_name: StoreName
    lat: Latitude
    lon: Longitude


class StoreCreate(BranchQuery):
    id: UUID


class StoreUpdate(InputSchema):
    chain_name: StoreName = declare_optional_field()
    lat: Latitude = declare_optional_field()
    lon: Longitude = declare_optional_field()


class ChainResponse(ResponseSchema):
    name: str
    category: StoreCategory


class StoreResponse(EntityResponse):
    chain_name: str
    branch_name: str
    category: StoreCategory
    lat: float
    lon: float
    source_id: str | None
    creator_id: UUID | None


class StoreListResponse(ResponseSchema):
    stores: list[StoreResponse]


class StoreSearchResponse(StoreListResponse):
    chains: list[ChainResponse]
