from datetime import datetime
from typing import Annotated

from totealong.core.localization import Language
from totealong.core.schemas import (
    EntityResponse,
    InputSchema,
    constrain_text,
    declare_optional_field,
)


class ProfileUpdate(InputSchema):
    display_name: Annotated[str, constrain_text(40)] = declare_optional_field()
    address: Annotated[str, constrain_text(200)] | None = None
    language: Language = declare_optional_field()
    tour_done: bool = declare_optional_field()


class UserResponse(EntityResponse):
    """A user as another person sees them."""

    display_name: str
    address: str | None
    venmo_handle: str | None
    zelle_handle: str | None


class ProfileResponse(UserResponse):
    """A user as they see themselves."""

    email: str
    language: Language
    buddy_kind: str
    buddy_uri: str | None
    tour_done: bool
    phone_last_digits: str | None
    created_at: datetime
