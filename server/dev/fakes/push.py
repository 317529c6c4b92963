from typing import Any
from uuid import UUID

from totealong.gateways.push import LiveActivityPush, PushResult


class FakePushGateway:
    """Records push notifications and Live Activity updates."""

    def __init__(self) -> None:
        self.notifications: list[dict[str, Any]] = []
        self.live_activity_pushes: list[LiveActivityPush] = []

    def send(self, user_id: UUID, kind: str, payload: dict[str, Any]) -> PushResult:
        self.notifications.append({"userId": str(user_id), "kind": kind, "payload": payload})
        return "ok"

    def send_live_activity(self, push: LiveActivityPush) -> PushResult:
        self.live_activity_pushes.append(push)
        return "ok"
