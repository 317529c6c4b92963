from datetime import datetime
from typing import Annotated

from email_validator import validate_email
from pydantic import AfterValidator, Field, StringConstraints

from totealong.core.localization import Language
from totealong.core.schemas import (
    DisplayName,
    EntityResponse,
    InputSchema,
    constrain_text,
    declare_optional_field,
)
from totealong.gateways import get_gateways
from totealong.users.phone_numbers import US_CALLING_CODE, normalize_phone_number


def normalize_email(text: str) -> str:
    """Return the lower-case ASCII form of `text`, which any SMTP server accepts."""
    address = validate_email(text, check_deliverability=False, allow_smtputf8=False)
    return str(address.ascii_email).lower()


def normalize_zelle_handle(text: str) -> str:
    """Return an email address, or a US phone number as ten digits."""
    if "@" in text:
        return normalize_email(text)
    phone_number = normalize_phone_number(text)
    if phone_number is None or not phone_number.startswith(US_CALLING_CODE):
        raise ValueError("must be an email address or a US phone number")
    return phone_number.removeprefix(US_CALLING_CODE)


EmailAddress = Annotated[
    str,
    constrain_text(254),
    AfterValidator(normalize_email),
    Field(json_schema_extra={"format": "email"}),
]
VenmoHandle = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{2,30}$")]
ZelleHandle = Annotated[str, constrain_text(254), AfterValidator(normalize_zelle_handle)]


class ProfileUpdate(InputSchema):
    display_name: DisplayName = declare_optional_field()
    address: Annotated[str, constrain_text(200)] | None = None
    venmo_handle: VenmoHandle | None = None
    zelle_handle: ZelleHandle | None = None
    language: Language = declare_optional_field()
    tour_done: bool = declare_optional_field()
    push_run_live: bool = declare_optional_field()
    push_list_added: bool = declare_optional_field()
    push_delivered: bool = declare_optional_field()
    push_list_updates: bool = declare_optional_field()
    push_chat_messages: bool = declare_optional_field()
    push_scheduled_runs: bool = declare_optional_field()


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
    can_verify_phone: bool = Field(default_factory=lambda: get_gateways().sms is not None)
    push_run_live: bool
    push_list_added: bool
    push_delivered: bool
    push_list_updates: bool
    push_chat_messages: bool
    push_scheduled_runs: bool
    created_at: datetime
