"""Push notifications. The production adapter is `notifications.relay_gateway`."""

from dataclasses import dataclass
from typing import Any, Literal, Protocol
from uuid import UUID

PushResult = Literal["ok", "failed"]
LiveActivityEvent = Literal["start", "update", "end"]


@dataclass(frozen=True, kw_only=True)
class LiveActivityPush:
    """An update for one iOS Live Activity, or for one Android ongoing notification."""

    platform: Literal["ios", "android"]
    token: str
    event: LiveActivityEvent
    props: dict[str, Any]


class PushGateway(Protocol):
    def send(self, user_id: UUID, kind: str, payload: dict[str, Any]) -> PushResult:
        """Notify the user's devices. `payload` is `{id, title, body, topic, target}`.

        A second call with the same `id` skips the devices that the first one reached.
        """

    def send_live_activity(self, push: LiveActivityPush) -> PushResult: ...
