from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field

from totealong.core.schemas import (
    AmountCents,
    EntityReference,
    EntityResponse,
    InputSchema,
    ResponseSchema,
    declare_optional_field,
)
from totealong.runs.items.schemas import ItemResponse
from totealong.runs.requests.models import MAX_REQUEST_ITEMS
from totealong.runs.requests.schemas import RequestResponse
from totealong.runs.schemas import RunResponse
from totealong.runs.settlements.models import PaymentMethod, SettlementState

PaidCents = Annotated[
    int, Field(strict=True, ge=0, description="The net amount that the user saw when paying.")
]


class ItemPrice(InputSchema):
    id: UUID
    price_cents: AmountCents | None


class ItemPricesUpdate(InputSchema):
    item_prices: list[ItemPrice] = Field(default_factory=list, max_length=MAX_REQUEST_ITEMS)


class SettlementUpdate(ItemPricesUpdate):
    """Only the requester sets `tipCents`. Only the runner sets the other amounts and the photo."""

    request_id: UUID
    total_override_cents: AmountCents | None = None
    tip_cents: AmountCents = declare_optional_field()
    gift_cents: AmountCents = declare_optional_field()
    photo_id: UUID | None = None
    state: SettlementState = declare_optional_field()
    method: PaymentMethod = "other"
    paid_cents: PaidCents = declare_optional_field()


class SettlementPayment(InputSchema):
    request_id: UUID
    paid_cents: PaidCents


class PaymentCreate(InputSchema):
    method: PaymentMethod = "other"
    settlements: list[SettlementPayment] = Field(min_length=1, max_length=2000)


class ReceiptQuery(InputSchema):
    before: AwareDatetime = declare_optional_field()


class SettlementResponse(EntityResponse):
    request_id: UUID
    run_id: UUID
    runner_id: UUID
    requester_id: UUID
    items_cents: int
    missing_price_count: int
    tax_cents: int = Field(description="The requester's share. A total override includes it.")
    total_override_cents: int | None
    total_cents: int
    entered_tip_cents: int
    tip_cents: int
    entered_gift_cents: int
    gift_cents: int
    net_cents: int
    paid_cents: int | None
    balance_cents: int = Field(description="Net less paid. Negative when the runner owes a refund.")
    payee_id: UUID | None = Field(description="Null when nothing is outstanding.")
    state: SettlementState
    method: PaymentMethod | None
    state_changed_by_id: UUID | None
    state_changed_at: datetime | None
    photo_id: UUID | None = Field(description="Null for the requester until delivery.")


class SettlementUpdateResponse(SettlementResponse):
    items: list[ItemResponse] = Field(description="The items named in `itemPrices`.")
    related_settlements: list[SettlementResponse] = Field(
        description="For the runner, the run's other settlements whose tax share changed."
    )


class PaymentResponse(ResponseSchema):
    settlements: list[SettlementResponse]


class ItemPricesResponse(ResponseSchema):
    items: list[ItemResponse]
    settlements: list[SettlementResponse] = Field(description="Those whose tax share changed.")


class ReceiptParty(EntityReference):
    display_name: str


class ReceiptPageResponse(ResponseSchema):
    users: list[ReceiptParty]
    runs: list[RunResponse]
    requests: list[RequestResponse]
    items: list[ItemResponse]
    settlements: list[SettlementResponse]
    next_before: datetime | None = Field(default=None, description="Null on the last page.")


class OnMeResponse(EntityResponse):
    giver_id: UUID
    receiver_id: UUID
