from typing import Any
from uuid import UUID

from totealong.gateways.push import PushResult


class FakePushGateway:
    """Records push notifications."""

    def __init__(self) -> None:
        self.notifications: list[dict[str, Any]] = []

    def send(self, user_id: UUID, kind: str, payload: dict[str, Any]) -> PushResult:
        self.notifications.append({"userId": str(user_id), "kind": kind, "payload": payload})
        return "ok"
