from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from totealong.core.schemas import EntityResponse, InputSchema, ResponseSchema
from totealong.notifications.models import DevicePlatform, NotificationTopic

PushToken = Annotated[str, StringConstraints(max_length=1024, pattern=r"^[A-Za-z0-9_:.-]+$")]


class DeviceUpdate(InputSchema):
    platform: DevicePlatform
    token: PushToken


class ReadNotificationsCreate(InputSchema):
    ids: Annotated[list[UUID], Field(min_length=1, max_length=500)]


class NotificationText(ResponseSchema):
    title: str
    body: str


class NotificationTranslations(ResponseSchema):
    en: NotificationText
    es: NotificationText


class NotificationResponse(EntityResponse):
    actor_id: UUID
    topic: NotificationTopic
    translations: NotificationTranslations
    target: dict[str, str]
    read: bool
    created_at: datetime


class NotificationListResponse(ResponseSchema):
    notifications: list[NotificationResponse]
