from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.clients import connect_socket
from tests.support.factories import BlockFactory, UserFactory
from tests.support.notifications import RUN_LIVE, list_notifications, notify_user
from tests.support.statements import record_statements
from totealong.core.clock import get_current_time
from totealong.core.database import db
from totealong.notifications.contents import ChatMessage, RunScheduled
from totealong.notifications.service import create_notifications
from totealong.notifications.snapshot import MAX_LISTED_NOTIFICATIONS
from totealong.notifications.tasks import delete_expired_notifications

CONTENT_BY_OPT_IN_SETTING = {
    "push_chat_messages": ChatMessage(thread_type="circle", thread_id=uuid4(), body="Hello"),
    "push_scheduled_runs": RunScheduled(run_id=uuid4(), chain_name="Oak Pharmacy"),
}


def test_recipient_gets_the_notification_as_an_event(owner, member, member_client):
    socket = connect_socket(member_client.token)

    notify_user(owner, member)

    (payload,) = socket.pop_payloads("notification:new")
    assert [payload] == list_notifications(member_client)


def test_actor_is_never_notified(owner, owner_client, gateways):
    notify_user(owner, owner)

    assert (list_notifications(owner_client), gateways.push.notifications) == ([], [])


def test_any_number_of_recipients_takes_one_statement(owner):
    recipient_ids = [user.id for user in UserFactory.create_batch(20)]

    with record_statements() as statements:
        create_notifications(owner, dict.fromkeys(recipient_ids, RUN_LIVE))

    assert len(statements) == 1


def test_disabled_kind_is_listed_but_not_pushed(owner, member, member_client, gateways):
    member_client.patch("/me", json={"pushRunLive": False})

    notify_user(owner, member)

    assert (len(list_notifications(member_client)), gateways.push.notifications) == (1, [])


@pytest.mark.parametrize("setting_name", CONTENT_BY_OPT_IN_SETTING)
def test_opt_in_topic_is_not_pushed_by_default(owner, member, gateways, setting_name):
    notify_user(owner, member, CONTENT_BY_OPT_IN_SETTING[setting_name])

    assert gateways.push.notifications == []


@pytest.mark.parametrize("setting_name", CONTENT_BY_OPT_IN_SETTING)
def test_enabled_opt_in_topic_is_pushed_as_a_nudge(owner, member, gateways, setting_name):
    setattr(member, setting_name, True)

    notify_user(owner, member, CONTENT_BY_OPT_IN_SETTING[setting_name])

    assert [push["kind"] for push in gateways.push.notifications] == ["nudge"]


@pytest.mark.parametrize("setting_name", CONTENT_BY_OPT_IN_SETTING)
def test_enabled_opt_in_topic_is_not_listed(owner, member, member_client, setting_name):
    setattr(member, setting_name, True)

    notify_user(owner, member, CONTENT_BY_OPT_IN_SETTING[setting_name])

    assert list_notifications(member_client) == []


def test_recipient_marks_a_notification_read(owner, member, member_client):
    notify_user(owner, member)
    (notification,) = list_notifications(member_client)

    response = member_client.post("/notifications/read", json={"ids": [notification["id"]]})

    assert response.json["notifications"] == [notification | {"read": True, "version": 2}]


def test_another_user_cannot_mark_a_notification_read(owner, member, owner_client, member_client):
    notify_user(owner, member)
    (notification,) = list_notifications(member_client)

    response = owner_client.post("/notifications/read", json={"ids": [notification["id"]]})

    assert response.json["notifications"] == []
    assert list_notifications(member_client) == [notification]


def test_notifications_from_a_blocked_user_are_hidden(owner, member, member_client):
    notify_user(owner, member)

    BlockFactory(blocker_id=member.id, blocked_id=owner.id)

    assert list_notifications(member_client) == []


def test_list_holds_only_the_latest_notifications(owner, member, member_client, gateways):
    for _ in range(MAX_LISTED_NOTIFICATIONS + 1):
        notify_user(owner, member)

    listed_ids = [notification["id"] for notification in list_notifications(member_client)]

    assert listed_ids[::-1] == [push["payload"]["id"] for push in gateways.push.notifications[1:]]


@pytest.mark.parametrize(("age_days", "expected_count"), [(29, 1), (31, 0)])
def test_notifications_expire_after_30_days(
    owner, member, member_client, time_machine, age_days, expected_count
):
    notify_user(owner, member)
    time_machine.move_to(get_current_time() + timedelta(days=age_days))

    delete_expired_notifications()
    db.session.commit()

    assert len(list_notifications(member_client)) == expected_count
