from datetime import datetime
from typing import Annotated
from uuid import UUID

from totealong.circles.models import InviteStatus, MemberRole
from totealong.core.schemas import EntityResponse, InputSchema, constrain_text


class CircleUpdate(InputSchema):
    name: Annotated[str, constrain_text(40)]


class CircleCreate(CircleUpdate):
    id: UUID


class CircleResponse(EntityResponse):
    name: str
    owner_id: UUID
    created_at: datetime


class MembershipResponse(EntityResponse):
    circle_id: UUID
    user_id: UUID
    role: MemberRole
    joined_at: datetime


class InviteCreate(InputSchema):
    circle_id: UUID


class InviteResponse(EntityResponse):
    circle_id: UUID
    token: str
    status: InviteStatus
    max_uses: int | None
    use_count: int
    created_at: datetime
    expires_at: datetime
    url: str
