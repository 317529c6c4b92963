from sqlalchemy import delete

from totealong.circles.models import Invite, InviteRecipient
from totealong.core.clock import get_current_time
from totealong.core.database import db
from totealong.core.tasks import CLEANUP_INTERVAL_SECONDS, register_task


@register_task(interval_seconds=CLEANUP_INTERVAL_SECONDS)
def delete_expired_recipients() -> None:
    """Delete the phone hashes of expired invites. The invite row stays, so that it answers 410."""
    db.session.execute(
        delete(InviteRecipient).where(
            InviteRecipient.invite_id == Invite.id, Invite.expires_at <= get_current_time()
        )
    )
