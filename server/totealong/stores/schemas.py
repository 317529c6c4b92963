from uuid import UUID

from totealong.core.schemas import EntityResponse
from totealong.stores.models import StoreCategory


class StoreResponse(EntityResponse):
    chain_name: str
    branch_name: str
    category: StoreCategory
    lat: float
    lon: float
    source_id: str | None
    creator_id: UUID | None
