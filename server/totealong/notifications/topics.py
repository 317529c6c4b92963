"""How each notification topic is pushed."""

from typing import NamedTuple

from totealong.notifications.models import NotificationTopic


class PushRule(NamedTuple):
    # The PushGateway kind, which is also the Android channel.
    kind: str
    # The User column that enables the push.
    setting_name: str


PUSH_RULE_BY_TOPIC: dict[NotificationTopic, PushRule] = {
    "runLive": PushRule("runLive", "push_run_live"),
    "listAdded": PushRule("listAdded", "push_list_added"),
    "delivered": PushRule("delivered", "push_delivered"),
    "surpriseDelivered": PushRule("delivered", "push_delivered"),
    "runCancelled": PushRule("nudge", "push_list_updates"),
    "listDeclined": PushRule("nudge", "push_list_updates"),
    "nothingBought": PushRule("nudge", "push_list_updates"),
    "soldOutQuestion": PushRule("nudge", "push_list_updates"),
    "runScheduled": PushRule("nudge", "push_scheduled_runs"),
    "chatMessage": PushRule("nudge", "push_chat_messages"),
}

# The app shows these on Home and in chats. They get a row only in order to be pushed.
PUSH_ONLY_TOPICS: list[NotificationTopic] = ["runScheduled", "chatMessage"]
