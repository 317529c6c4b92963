"""The production PushGateway: a client of the operator's gorush relay in `core.sync` mode."""

import logging
import re
from typing import Any
from uuid import UUID

import httpx
from pydantic import BaseModel, ValidationError
from sqlalchemy import delete, select, update

from totealong.core.database import db
from totealong.core.transactions import commit_transaction
from totealong.gateways.push import LiveActivityPush, PushResult
from totealong.notifications.devices import list_devices
from totealong.notifications.models import Device, Notification
from totealong.notifications.relay_messages import (
    RelayMessage,
    build_alert_message,
    build_live_activity_message,
)

RELAY_TIMEOUT_SECONDS = 10
# The relay passes on APNs' reason, and FCM's error code or its message.
INVALID_TOKEN_PATTERN = re.compile(
    "Unregistered|ExpiredToken|BadDeviceToken|NotRegistered|Requested entity was not found",
    re.IGNORECASE,
)

logger = logging.getLogger(__name__)


class RelayFailure(BaseModel):
    notif_id: UUID | None = None
    error: str


class RelayResponse(BaseModel):
    """The relay answers 200 even when a delivery fails, and lists the failure in `logs`."""

    logs: list[RelayFailure]


class RelayPushGateway:
    def __init__(self, relay_url: str, bundle_id: str) -> None:
        self._client = httpx.Client(base_url=relay_url, timeout=RELAY_TIMEOUT_SECONDS)
        self._bundle_id = bundle_id

    def send(self, user_id: UUID, kind: str, payload: dict[str, Any]) -> PushResult:
        is_notification = Notification.id == UUID(payload["id"])
        pushed_ids = db.session.scalar(
            select(Notification.pushed_device_ids).where(is_notification)
        )
        devices = [
            device for device in list_devices(user_id) if device.id not in (pushed_ids or ())
        ]
        if not devices:
            return "ok"

        reply = self._post_messages(
            [build_alert_message(device, self._bundle_id, kind, payload) for device in devices]
        )
        if reply is None:
            return "failed"

        failed_ids = {failure.notif_id for failure in reply.logs}
        invalid_ids = {
            failure.notif_id
            for failure in reply.logs
            if INVALID_TOKEN_PATTERN.search(failure.error)
        }
        succeeded_ids = [device.id for device in devices if device.id not in failed_ids]
        db.session.execute(delete(Device).where(Device.id.in_(invalid_ids)))
        db.session.execute(
            update(Notification)
            .where(is_notification)
            .values(pushed_device_ids=Notification.pushed_device_ids + succeeded_ids)
        )
        return "failed" if failed_ids - invalid_ids else "ok"

    def send_live_activity(self, push: LiveActivityPush) -> PushResult:
        reply = self._post_messages([build_live_activity_message(push, self._bundle_id)])
        return "failed" if reply is None or reply.logs else "ok"

    def _post_messages(self, messages: list[RelayMessage]) -> RelayResponse | None:
        """Return the relay's reply, or None if it gave no valid one."""
        # Frees the database connection, so that a stalled relay cannot exhaust the pool.
        commit_transaction()
        try:
            response = self._client.post("/api/push", json={"notifications": messages})
            reply = RelayResponse.model_validate_json(response.raise_for_status().content)
        except (httpx.HTTPError, ValidationError) as error:
            # The error's own text can hold the relay's credentials or a notification's text.
            logger.warning("push relay request failed with %s", type(error).__name__)
            return None
        for failure in reply.logs:
            logger.warning(
                "push to device %s failed: %s", failure.notif_id, _redact_token(failure.error)
            )
        return reply


def _redact_token(error: str) -> str:
    """Remove the device token from the APNs URL that a network error quotes."""
    return re.sub(r"/3/device/\w+", "/3/device/(hidden)", error)
