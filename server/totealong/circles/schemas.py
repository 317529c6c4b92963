from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from totealong.circles.models import InviteStatus, MemberRole, ReportReason
from totealong.core.schemas import (
    DisplayName,
    EntityResponse,
    InputSchema,
    ResponseSchema,
    constrain_text,
)
from totealong.users.schemas import UserResponse


class KnownUserResponse(UserResponse):
    is_restricted: bool = Field(default=False, description="Not a friend: private fields are null.")


class CircleUpdate(InputSchema):
    name: DisplayName


class CircleCreate(CircleUpdate):
    id: UUID


class OwnerUpdate(InputSchema):
    user_id: UUID


class MembershipUpdate(InputSchema):
    muted: bool


class CircleResponse(EntityResponse):
    name: str
    owner_id: UUID
    created_at: datetime


class MembershipResponse(EntityResponse):
    circle_id: UUID
    user_id: UUID
    role: MemberRole
    joined_at: datetime
    muted: bool = Field(description="Always false for another user's membership.")


class InviteCreate(InputSchema):
    circle_id: UUID
    phone_numbers: list[Annotated[str, constrain_text(64)]] | None = Field(None, min_length=1)


class InviteResponse(EntityResponse):
    circle_id: UUID
    token: str
    status: InviteStatus
    max_uses: int | None
    use_count: int
    created_at: datetime
    expires_at: datetime
    url: str


class InviteListResponse(ResponseSchema):
    invites: list[InviteResponse]


class InvitePreviewResponse(ResponseSchema):
    circle_name: str
    inviter_name: str
    is_for_contacts: bool
    circle_id: UUID | None = Field(description="Set only when the caller is already a member.")


class PendingInviteResponse(EntityResponse):
    """An invite that was sent to the caller's verified phone number."""

    token: str
    circle_name: str
    inviter_name: str


class BlockResponse(EntityResponse):
    blocked_id: UUID


class ReportCreate(InputSchema):
    user_id: UUID
    message_id: UUID | None = None
    reason: ReportReason
    details: Annotated[str, constrain_text(1000)] | None = None
