from datetime import datetime
from uuid import UUID

from totealong.core.schemas import (
    EntityResponse,
    InputSchema,
    ItemText,
    ResponseSchema,
    StoreName,
    declare_optional_field,
)


class BoardQuery(InputSchema):
    circle_id: UUID = declare_optional_field()


class BoardPinCreate(InputSchema):
    id: UUID
    circle_id: UUID
    text: ItemText
    store_tag: StoreName | None = None


class BoardPinUpdate(InputSchema):
    text: ItemText = declare_optional_field()
    store_tag: StoreName | None = None


class BoardPinResponse(EntityResponse):
    circle_id: UUID
    user_id: UUID
    text: str
    store_tag: str | None
    claimed_run_id: UUID | None
    claimed_by_id: UUID | None
    created_at: datetime


class BoardResponse(ResponseSchema):
    pins: list[BoardPinResponse]
