from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field, StrictBool

from totealong.circles.limits import MAX_CIRCLES_PER_USER
from totealong.core.schemas import (
    AmountCents,
    EntityResponse,
    InputSchema,
    StoreName,
    declare_optional_field,
)
from totealong.runs.models import RunStatus

EtaMinutes = Annotated[int, Field(strict=True, ge=5, le=180)]
CircleIds = Annotated[list[UUID], Field(min_length=1, max_length=MAX_CIRCLES_PER_USER)]


class RunCreate(InputSchema):
    id: UUID
    chain_name: StoreName
    store_id: UUID | None = None
    circle_ids: CircleIds
    eta_minutes: EtaMinutes
    scheduled_for: AwareDatetime | None = None


class RunUpdate(InputSchema):
    """`chainName`, `storeId`, `circleIds` and `scheduledFor` change only until the run starts."""

    status: RunStatus = declare_optional_field()
    departed: StrictBool = declare_optional_field()
    tax_cents: AmountCents = declare_optional_field()
    accepts_requests: StrictBool = declare_optional_field()
    eta_minutes: EtaMinutes = declare_optional_field()
    chain_name: StoreName = declare_optional_field()
    store_id: UUID | None = None
    circle_ids: CircleIds = declare_optional_field()
    scheduled_for: AwareDatetime = declare_optional_field()


class RunResponse(EntityResponse):
    runner_id: UUID
    chain_name: str
    store_id: UUID | None
    circle_ids: list[UUID] = Field(
        default_factory=list, description="Only the circles that the viewer belongs to."
    )
    eta_minutes: int
    status: RunStatus
    accepts_requests: bool
    tax_cents: int | None = Field(description="Null for everyone but the runner.")
    scheduled_for: datetime | None
    created_at: datetime
    started_at: datetime | None
    arrived_at: datetime | None
    departed_at: datetime | None
    done_at: datetime | None
