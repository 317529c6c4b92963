from sqlalchemy import delete, or_

from totealong.auth.codes import LOCKOUT_DURATION
from totealong.auth.models import UserSession, VerificationCode
from totealong.auth.sessions import SESSION_IDLE_TIMEOUT
from totealong.core.clock import get_current_time
from totealong.core.database import db
from totealong.core.idempotency import IdempotencyKey
from totealong.core.tasks import register_task
from totealong.gateways import get_gateways

CLEANUP_INTERVAL_SECONDS = 3600


@register_task()
def send_mail(recipient: str, subject: str, body: str) -> None:
    get_gateways().mail.send(recipient, subject, body)


@register_task()
def send_sms(phone_number: str, body: str) -> None:
    gateway = get_gateways().sms
    if gateway is None:
        raise RuntimeError("SMS_GATEWAY_URL is set for the API but not for the worker")
    gateway.send(phone_number, body)


@register_task(CLEANUP_INTERVAL_SECONDS)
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


@register_task(CLEANUP_INTERVAL_SECONDS)
def delete_expired_sessions() -> None:
    cutoff = get_current_time() - SESSION_IDLE_TIMEOUT
    db.session.execute(delete(UserSession).where(UserSession.last_used_at < cutoff))


@register_task(CLEANUP_INTERVAL_SECONDS)
def delete_expired_idempotency_keys() -> None:
    """A device can resend a write for as long as its session can idle."""
    cutoff = get_current_time() - SESSION_IDLE_TIMEOUT
    db.session.execute(delete(IdempotencyKey).where(IdempotencyKey.created_at < cutoff))
