"""Push notifications."""

from typing import Any, Literal, Protocol
from uuid import UUID

PushResult = Literal["ok", "failed"]


class PushGateway(Protocol):
    def send(self, user_id: UUID, kind: str, payload: dict[str, Any]) -> PushResult: ...
