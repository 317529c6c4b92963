from flask import g

from totealong.core.blueprint import Blueprint
from totealong.notifications import devices, service
from totealong.notifications.schemas import (
    DeviceUpdate,
    NotificationListResponse,
    ReadNotificationsCreate,
)
from totealong.users.current_user import get_current_user

blueprint = Blueprint("notifications", __name__)


@blueprint.put("/me/device")
@blueprint.input(DeviceUpdate)
@blueprint.output({}, status_code=204)
def register_device(json_data: DeviceUpdate) -> None:
    """Set the native push token of the caller's session."""
    devices.register_device(g.session_id, json_data.platform, json_data.token)


@blueprint.post("/notifications/read")
@blueprint.input(ReadNotificationsCreate)
@blueprint.output(NotificationListResponse)
def mark_notifications_read(json_data: ReadNotificationsCreate) -> dict[str, object]:
    """Mark notifications as read. Ids that are not in the caller's list are ignored."""
    return {"notifications": service.mark_notifications_read(get_current_user(), json_data.ids)}
