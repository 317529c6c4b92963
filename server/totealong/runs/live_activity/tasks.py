"""Each task sends the runner's current state, so one that runs late never shows an older one."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from totealong.auth.models import UserSession
from totealong.core.database import db
from totealong.core.tasks import register_task
from totealong.gateways import get_gateways
from totealong.gateways.push import LiveActivityEvent, LiveActivityPush
from totealong.notifications.devices import list_devices
from totealong.runs.live_activity.models import LiveActivityRegistration
from totealong.runs.live_activity.props import LiveActivityProps, load_active_run_props


@register_task()
def start_live_activities(runner_id: str) -> None:
    user_id = UUID(runner_id)
    props = load_active_run_props(user_id)
    if props is not None:
        _send_pushes(_build_ios_pushes(user_id, "start", props))
        _send_pushes(_build_android_pushes(user_id, props))


@register_task()
def refresh_live_activities(runner_id: str) -> None:
    """Update the runner's activities, or end them if the runner has no active run."""
    user_id = UUID(runner_id)
    props = load_active_run_props(user_id)
    if props is None:
        _send_pushes(_build_ios_pushes(user_id, "end", LiveActivityProps()))
    else:
        _send_pushes(_build_ios_pushes(user_id, "update", props))
        _send_pushes(_build_android_pushes(user_id, props))


def _build_ios_pushes(
    user_id: UUID, event: LiveActivityEvent, props: LiveActivityProps
) -> list[LiveActivityPush]:
    registrations = db.session.scalars(
        select(LiveActivityRegistration).join(UserSession).where(UserSession.user_id == user_id)
    )
    pushes = []
    for registration in registrations:
        token = registration.start_token if event == "start" else registration.update_token
        if token is not None:
            fields = props.model_dump() | {"buddyUri": registration.buddy_uri}
            pushes.append(LiveActivityPush(platform="ios", token=token, event=event, props=fields))
    return pushes


def _build_android_pushes(user_id: UUID, props: LiveActivityProps) -> list[LiveActivityPush]:
    """Android has one operation, which shows the notification or replaces it."""
    fields = props.model_dump()
    return [
        LiveActivityPush(platform="android", token=device.token, event="update", props=fields)
        for device in list_devices(user_id)
        if device.platform == "android"
    ]


def _send_pushes(pushes: Sequence[LiveActivityPush]) -> None:
    # A failure is not retried: the next change sends the whole state again.
    gateway = get_gateways().push
    if gateway is not None:
        for push in pushes:
            gateway.send_live_activity(push)
