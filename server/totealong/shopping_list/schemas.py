from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StrictBool

from totealong.core.schemas import (
    EntityResponse,
    InputSchema,
    ItemText,
    ResponseSchema,
    StoreName,
    declare_optional_field,
)
from totealong.shopping_list.models import HouseholdStatus


class ListEntryCreate(InputSchema):
    id: UUID
    text: ItemText
    store_tag: StoreName | None = None
    # True when Undo restores a checked entry.
    done: StrictBool = False


class ListEntriesCreate(InputSchema):
    entries: Annotated[list[ListEntryCreate], Field(min_length=1)]


class ListEntriesDelete(InputSchema):
    ids: Annotated[list[UUID], Field(min_length=1)]


class ListEntryUpdate(InputSchema):
    text: ItemText = declare_optional_field()
    store_tag: StoreName | None = None
    done: StrictBool = declare_optional_field()


class ListEntryResponse(EntityResponse):
    owner_id: UUID
    shared_with_id: UUID | None
    text: str
    store_tag: str | None
    done: bool
    claimed_run_id: UUID | None
    claimed_by_id: UUID | None
    created_at: datetime


class ListEntriesResponse(ResponseSchema):
    entries: list[ListEntryResponse]


class HouseholdCreate(InputSchema):
    id: UUID
    invitee_id: UUID


class HouseholdResponse(EntityResponse):
    inviter_id: UUID
    invitee_id: UUID
    status: HouseholdStatus
