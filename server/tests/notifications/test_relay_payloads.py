import json
from unittest.mock import ANY
from uuid import uuid4

import pytest

from tests.support.notifications import RUN_ID, list_notifications, notify_user, register_device
from totealong.gateways.push import LiveActivityPush
from totealong.notifications.contents import ChatMessage

TIMESTAMP = 1_800_000_000
PROPS = {
    "caption": "Corner Market · next for Rosa",
    "headline": "Eggs",
    "countText": "1/2",
    "cartText": "In the cart: Milk",
    "newItemsText": "",
    "countdownEndMs": 0,
}


@pytest.fixture
def send_live_activity(relay, time_machine):
    def send_push(event, platform="ios", props=PROPS):
        time_machine.move_to(TIMESTAMP, tick=False)
        push = LiveActivityPush(platform=platform, token="activity", event=event, props=props)
        assert relay.gateway.send_live_activity(push) == "ok"
        return relay.messages[-1]

    return send_push


def test_ios_push_is_an_alert_with_its_target(relay, owner, member):
    client = register_device(member, "iphone", "ios")

    notify_user(owner, member)

    notification_id = list_notifications(client)[0]["id"]
    assert relay.messages == [
        {
            "notif_id": ANY,
            "tokens": ["iphone"],
            "platform": 1,
            "priority": "high",
            "topic": "com.totealong.app",
            "push_type": "alert",
            "collapse_id": notification_id,
            "title": "Ana is heading to Corner Market",
            "message": "There in about 30 min. Need anything?",
            "sound": "default",
            "data": {
                "body": {"id": notification_id, "topic": "runLive", "target": {"runId": RUN_ID}}
            },
        }
    ]


def test_android_push_is_a_data_message_with_its_target(relay, owner, member):
    client = register_device(member, "pixel", "android")

    notify_user(owner, member)

    notification_id = list_notifications(client)[0]["id"]
    tap_data = {"id": notification_id, "topic": "runLive", "target": {"runId": RUN_ID}}
    assert relay.messages == [
        {
            "notif_id": ANY,
            "tokens": ["pixel"],
            "platform": 2,
            "priority": "high",
            "data": {
                "tag": notification_id,
                "channelId": "runLive",
                "title": "Ana is heading to Corner Market",
                "message": "There in about 30 min. Need anything?",
                "body": json.dumps(tap_data, separators=(",", ":")),
            },
        }
    ]


def test_user_text_is_sent_verbatim(relay, owner, member):
    register_device(member, "iphone")
    owner.display_name = '"}, %(store)s <b>'

    notify_user(owner, member)

    assert relay.messages[0]["title"] == '"}, %(store)s <b> is heading to Corner Market'


def test_longest_chat_message_fits_the_payload_limit(relay, owner, member):
    register_device(member, "iphone")
    member.push_chat_messages = True

    notify_user(owner, member, ChatMessage(thread_type="run", thread_id=uuid4(), body="🥑" * 1000))

    assert len(json.dumps(relay.messages[0], ensure_ascii=False).encode()) < 4096


def test_live_activity_update_carries_props_as_content_state(send_live_activity):
    assert send_live_activity("update") == {
        "tokens": ["activity"],
        "platform": 1,
        "priority": "high",
        "topic": "com.totealong.app.push-type.liveactivity",
        "push_type": "liveactivity",
        "event": "update",
        "timestamp": TIMESTAMP,
        "content-state": {
            "name": "RunActivity",
            "props": json.dumps(PROPS, ensure_ascii=False, separators=(",", ":")),
        },
    }


def test_live_activity_start_adds_attributes_and_an_alert(send_live_activity):
    assert send_live_activity("start") == send_live_activity("update") | {
        "event": "start",
        "attributes-type": "LiveActivityAttributes",
        "attributes": {"url": "totealong://active-run"},
        "alert": {"title": "Corner Market · next for Rosa", "body": "Eggs"},
    }


def test_live_activity_end_dismisses_immediately(send_live_activity):
    assert send_live_activity("end")["dismissal-date"] == TIMESTAMP


def test_live_activity_becomes_stale_when_its_countdown_ends(send_live_activity):
    message = send_live_activity("update", props=PROPS | {"countdownEndMs": 1_800_000_600_000})

    assert message["stale-date"] == 1_800_000_600


def test_android_activity_update_is_a_sticky_notification(send_live_activity):
    assert send_live_activity("update", "android") == {
        "tokens": ["activity"],
        "platform": 2,
        "priority": "high",
        "android": {"ttl": "60s"},
        "data": {
            "tag": "activeRun",
            "channelId": "activeRun",
            "title": "Eggs · 1/2",
            "message": "Corner Market · next for Rosa\nIn the cart: Milk",
            "body": '{"url":"totealong://active-run"}',
            "sticky": "true",
            "autoDismiss": "false",
        },
    }
