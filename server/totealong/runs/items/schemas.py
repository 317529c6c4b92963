from typing import Annotated, Any, Literal, Self
from uuid import UUID

from pydantic import StrictBool, model_validator

from totealong.core.schemas import (
    AmountCents,
    EntityResponse,
    InputSchema,
    ItemText,
    constrain_text,
    declare_optional_field,
)
from totealong.runs.items.models import ProposalStatus, SoldOutPreference

ItemNote = Annotated[str, constrain_text(200)]


class ItemCreate(InputSchema):
    id: UUID
    text: ItemText
    note: ItemNote | None = None
    sold_out_preference: SoldOutPreference | None = None
    list_entry_id: UUID | None = None
    board_pin_id: UUID | None = None

    @model_validator(mode="after")
    def check_single_source(self) -> Self:
        if self.list_entry_id and self.board_pin_id:
            raise ValueError("listEntryId and boardPinId are mutually exclusive")
        return self


class ItemUpdate(InputSchema):
    text: ItemText = declare_optional_field()
    note: ItemNote | None = None
    photo_id: UUID | None = None
    sold_out_preference: SoldOutPreference | None = None
    checked: StrictBool = declare_optional_field()
    price_cents: AmountCents | None = None
    sold_out: StrictBool = declare_optional_field()
    substitute_text: ItemText | None = None
    proposal_text: ItemText | None = None

    @model_validator(mode="after")
    def check_single_outcome(self) -> Self:
        if self.checked and self.sold_out:
            raise ValueError("checked and soldOut cannot both be true")
        return self

    def get_changes(self) -> dict[str, Any]:
        """Setting one of `checked` and `sold_out` clears the other, with the same edit time."""
        changes = super().get_changes()
        if self.checked:
            changes["sold_out"] = False
        if self.sold_out:
            changes["checked"] = False
        return changes


class ItemRestoration(InputSchema):
    """A delete is final, so the restored item takes the new `id`."""

    id: UUID


class ProposalAnswer(InputSchema):
    """`proposalText` names the proposal that the requester saw, since the runner can replace it."""

    proposal_text: ItemText
    proposal_status: Literal["accepted", "declined"]


class ItemResponse(EntityResponse):
    request_id: UUID
    position: int
    text: str
    checked: bool
    price_cents: int | None
    surprise: bool
    note: str | None
    photo_id: UUID | None
    sold_out_preference: SoldOutPreference | None
    sold_out: bool
    substitute_text: str | None
    proposal_text: str | None
    proposal_status: ProposalStatus | None
    list_entry_id: UUID | None
    board_pin_id: UUID | None
