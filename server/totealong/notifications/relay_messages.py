"""Entries of gorush's `POST /api/push`, shaped as expo-notifications and expo-widgets read them."""

import json
from typing import Any

from totealong.core.clock import get_current_time
from totealong.gateways.push import LiveActivityPush
from totealong.notifications.models import Device

RelayMessage = dict[str, Any]

RELAY_PLATFORMS = {"ios": 1, "android": 2}

# These three equal the constants in the app's config/liveActivity.js.
LIVE_ACTIVITY_NAME = "RunActivity"
ACTIVE_RUN_URL = "totealong://active-run"
ONGOING_NOTIFICATION_ID = "activeRun"


def _encode_json(value: object) -> str:
    return json.dumps(value, ensure_ascii=False, separators=(",", ":"))


def _build_envelope(platform: str, token: str) -> RelayMessage:
    return {"tokens": [token], "platform": RELAY_PLATFORMS[platform], "priority": "high"}


def build_alert_message(
    device: Device, bundle_id: str, kind: str, payload: dict[str, Any]
) -> RelayMessage:
    # The relay masks tokens in its failure log, so `notif_id` identifies the device.
    envelope = _build_envelope(device.platform, device.token) | {"notif_id": str(device.id)}
    tap_data = {name: payload[name] for name in ("id", "topic", "target")}
    # With `collapse_id` and `tag`, a retry after a lost reply replaces the first copy.
    if device.platform == "ios":
        return envelope | {
            "topic": bundle_id,
            "push_type": "alert",
            "collapse_id": payload["id"],
            "title": payload["title"],
            "message": payload["body"],
            "sound": "default",
            "data": {"body": tap_data},
        }
    return envelope | {
        "data": {
            "tag": payload["id"],
            "channelId": kind,
            "title": payload["title"],
            "message": payload["body"],
            "body": _encode_json(tap_data),
        }
    }


def build_live_activity_message(push: LiveActivityPush, bundle_id: str) -> RelayMessage:
    envelope = _build_envelope(push.platform, push.token)
    if push.platform == "android":
        return envelope | _build_ongoing_notification(push.props)
    timestamp = int(get_current_time().timestamp())
    message = envelope | {
        "topic": f"{bundle_id}.push-type.liveactivity",
        "push_type": "liveactivity",
        "event": push.event,
        "timestamp": timestamp,
        "content-state": {"name": LIVE_ACTIVITY_NAME, "props": _encode_json(push.props)},
    }
    if push.props["countdownEndMs"]:
        message["stale-date"] = push.props["countdownEndMs"] // 1000
    if push.event == "start":
        message["attributes-type"] = "LiveActivityAttributes"
        message["attributes"] = {"url": ACTIVE_RUN_URL}
        # APNs rejects a start without an alert.
        message["alert"] = {"title": push.props["caption"], "body": push.props["headline"]}
    if push.event == "end":
        message["dismissal-date"] = timestamp
    return message


def _build_ongoing_notification(props: dict[str, Any]) -> RelayMessage:
    title_parts = (props["headline"], props["countText"])
    body_lines = (props["newItemsText"], props["caption"], props["cartText"])
    return {
        # A copy delivered late could bring the notification back after the run has ended.
        "android": {"ttl": "60s"},
        "data": {
            "tag": ONGOING_NOTIFICATION_ID,
            "channelId": ONGOING_NOTIFICATION_ID,
            "title": " · ".join(filter(None, title_parts)),
            "message": "\n".join(filter(None, body_lines)),
            "body": _encode_json({"url": ACTIVE_RUN_URL}),
            "sticky": "true",
            "autoDismiss": "false",
        },
    }
