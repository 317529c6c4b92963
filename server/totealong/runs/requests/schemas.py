from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import UUID4, Field

from totealong.core.schemas import EntityResponse, InputSchema, ItemText, declare_optional_field
from totealong.runs.items.schemas import ItemCreate, ItemResponse
from totealong.runs.requests.models import RequestStatus


class RequestCreate(InputSchema):
    requester_id: UUID | None = Field(
        default=None, description="Set by the runner to add items for a member."
    )
    items: Annotated[list[ItemCreate], Field(min_length=1)]


class RequestUpdate(InputSchema):
    status: Literal["delivered", "declined"] = declare_optional_field()
    seen_item_count: Annotated[int, Field(strict=True, ge=0)] = declare_optional_field()


class SurpriseCreate(InputSchema):
    # Version 4 only, so that it cannot take the version 5 id of a list that is yet to be sent.
    id: UUID4 = Field(description="Becomes the id of both the request and its one item.")
    recipient_id: UUID
    text: ItemText
    run_id: UUID | None = None


class RequestResponse(EntityResponse):
    run_id: UUID | None
    runner_id: UUID
    requester_id: UUID
    status: RequestStatus
    surprise: bool
    on_me: bool = Field(description="Always false for everyone but the runner.")
    added_item_count: int
    seen_item_count: int
    created_at: datetime
    completed_at: datetime | None
    delivered_at: datetime | None


class RequestDetailResponse(RequestResponse):
    items: list[ItemResponse]


class RequestCreateResponse(RequestDetailResponse):
    skipped_item_ids: list[UUID] = Field(
        description="Items left out because their list entry or pin is no longer available."
    )
