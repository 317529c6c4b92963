from typing import Annotated
from uuid import UUID

from pydantic import Field

from totealong.core.schemas import EntityResponse, InputSchema, StoreName
from totealong.stores.models import StoreCategory

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]


class StoreCreate(InputSchema):
    id: UUID
    chain_name: StoreName
    lat: Latitude
    lon: Longitude


class StoreResponse(EntityResponse):
    chain_name: str
    branch_name: str
    category: StoreCategory
    lat: float
    lon: float
    source_id: str | None
    creator_id: UUID | None
