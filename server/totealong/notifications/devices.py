from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from totealong.auth.models import UserSession
from totealong.core.database import db
from totealong.notifications.models import Device, DevicePlatform


def register_device(session_id: UUID, platform: DevicePlatform, token: str) -> None:
    """Make `token` the session's one push token, taking it from any earlier session."""
    db.session.execute(delete(Device).where(Device.session_id == session_id, Device.token != token))
    fields = {"session_id": session_id, "platform": platform}
    db.session.execute(
        insert(Device)
        .values(token=token, **fields)
        .on_conflict_do_update(index_elements=[Device.token], set_=fields)
    )


def list_devices(user_id: UUID) -> Sequence[Device]:
    return db.session.scalars(
        select(Device)
        .join(UserSession)
        .where(UserSession.user_id == user_id)
        .order_by(Device.token)
    ).all()
