import dataclasses
from uuid import uuid4

import pytest
from werkzeug import Response

from tests.support.notifications import (
    RUN_LIVE,
    dispatch_after_retry_delay,
    list_notifications,
    notify_user,
    register_device,
)
from totealong.core.database import db
from totealong.notifications.devices import list_devices
from totealong.notifications.service import create_notifications
from totealong.notifications.tasks import attempt_push

PAYLOAD = {"id": str(uuid4()), "title": "Title", "body": "Body", "topic": "runLive", "target": {}}


def test_delivered_push_is_not_retried(relay, owner, member, time_machine):
    register_device(member, "phone")
    notify_user(owner, member)

    dispatch_after_retry_delay(time_machine)

    assert relay.list_tokens() == ["phone"]


def test_retry_goes_only_to_the_device_that_failed(relay, owner, member, time_machine):
    register_device(member, "phone")
    register_device(member, "tablet")
    relay.error_by_token = {"tablet": "ServiceUnavailable"}
    notify_user(owner, member)

    dispatch_after_retry_delay(time_machine)

    assert relay.list_tokens() == ["phone", "tablet", "tablet"]


def test_failed_push_is_retried_only_once(relay, owner, member, time_machine):
    register_device(member, "phone")
    relay.fixed_response = Response(status=503)
    notify_user(owner, member)

    for _ in range(3):
        dispatch_after_retry_delay(time_machine)

    assert relay.list_tokens() == ["phone", "phone"]


def test_in_app_item_stays_when_the_push_fails(relay, owner, member, time_machine):
    client = register_device(member, "phone")
    relay.fixed_response = Response(status=503)
    notify_user(owner, member)

    dispatch_after_retry_delay(time_machine)

    assert len(list_notifications(client)) == 1


@pytest.mark.parametrize(
    "error",
    [
        "Unregistered",
        "ExpiredToken",
        "BadDeviceToken",
        "UNREGISTERED",
        "Requested entity was not found.",
    ],
)
def test_invalid_token_is_deleted(relay, owner, member, error):
    register_device(member, "phone")
    register_device(member, "tablet")
    relay.error_by_token = {"tablet": error}

    notify_user(owner, member)

    assert [device.token for device in list_devices(member.id)] == ["phone"]


@pytest.mark.parametrize(("status", "body"), [(400, '{"code": 400}'), (502, ""), (200, "<html>")])
def test_send_fails_on_an_invalid_reply(relay, member, status, body):
    register_device(member, "phone")
    relay.fixed_response = Response(body, status=status)

    assert relay.gateway.send(member.id, "runLive", PAYLOAD) == "failed"


def test_send_fails_when_the_relay_is_down(relay, member):
    register_device(member, "phone")
    relay.server.stop()

    assert relay.gateway.send(member.id, "runLive", PAYLOAD) == "failed"


def test_send_to_a_user_without_devices_skips_the_relay(relay, member):
    assert relay.gateway.send(member.id, "runLive", PAYLOAD) == "ok"
    assert relay.messages == []


def test_periodic_dispatch_sends_a_push_whose_task_was_never_enqueued(
    owner, member, gateways, time_machine
):
    create_notifications(owner, {member.id: RUN_LIVE})
    db.session.commit()
    # Discards the commit callbacks, as a crash right after the commit would.
    db.session.remove()

    dispatch_after_retry_delay(time_machine)

    assert len(gateways.push.notifications) == 1


def test_duplicate_task_sends_nothing(owner, member, gateways):
    notify_user(owner, member)

    attempt_push(gateways.push.notifications[0]["payload"]["id"], 1)

    assert len(gateways.push.notifications) == 1


def test_server_without_a_relay_keeps_the_in_app_item(app, gateways, owner, member, member_client):
    app.extensions["gateways"] = dataclasses.replace(gateways, push=None)

    notify_user(owner, member)

    assert len(list_notifications(member_client)) == 1
