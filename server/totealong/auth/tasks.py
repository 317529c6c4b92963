from sqlalchemy import delete, or_

from totealong.auth.codes import LOCKOUT_DURATION
from totealong.auth.models import UserSession, VerificationCode
from totealong.auth.sessions import SESSION_IDLE_TIMEOUT
from totealong.core.clock import get_current_time
from totealong.core.database import db
from totealong.core.idempotency import IdempotencyKey
from totealong.core.tasks import CLEANUP_INTERVAL_SECONDS, register_task


@register_task(interval_seconds=CLEANUP_INTERVAL_SECONDS)
def delete_expired_codes() -> None:
    """Keep a row for as long as its failures count towards the attempt limit."""
    current_time = get_current_time()
    last_failed_at = VerificationCode.last_failed_at
    db.session.execute(
        delete(VerificationCode).where(
            VerificationCode.expires_at < current_time,
            or_(last_failed_at.is_(None), last_failed_at < current_time - LOCKOUT_DURATION),
        )
    )


@register_task(interval_seconds=CLEANUP_INTERVAL_SECONDS)
def delete_expired_sessions() -> None:
    cutoff = get_current_time() - SESSION_IDLE_TIMEOUT
    db.session.execute(delete(UserSession).where(UserSession.last_used_at < cutoff))


@register_task(interval_seconds=CLEANUP_INTERVAL_SECONDS)
def delete_expired_idempotency_keys() -> None:
    """A device can resend a write for as long as its session can idle."""
    cutoff = get_current_time() - SESSION_IDLE_TIMEOUT
    db.session.execute(delete(IdempotencyKey).where(IdempotencyKey.created_at < cutoff))
