"""Single-use six-digit codes. A `subject` names what a code proves, such as `sign-in:<email>`."""

import hashlib
import hmac
import secrets
from datetime import timedelta
from typing import NamedTuple

from sqlalchemy.dialects.postgresql import insert

from totealong.auth.models import VerificationCode
from totealong.core.clock import get_current_time
from totealong.core.database import db
from totealong.core.errors import ApiError
from totealong.core.idempotency import release_request_key
from totealong.core.rate_limits import limiter
from totealong.core.settings import get_settings
from totealong.core.transactions import commit_transaction

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPTS = 5
# Longer than CODE_LIFETIME, so that no code ever allows more than MAX_ATTEMPTS attempts.
LOCKOUT_DURATION = timedelta(minutes=15)
RECIPIENT_RATE_LIMIT = "5 per 15 minutes; 20 per day"

# Counted per IP address and route, so that a large circle can sign up together on one network.
limit_code_requests = limiter.limit("100 per hour")
limit_code_attempts = limiter.limit("300 per hour")


class IssuedCode(NamedTuple):
    value: str
    subject_hash: str
    code_hash: str


def _compute_digest(text: str) -> str:
    key = get_settings().secret_key.encode()
    return hmac.new(key, f"verification-code:{text}".encode(), hashlib.sha256).hexdigest()


def issue_code(subject: str, recipient: str) -> IssuedCode:
    """Replace the code of `subject`, keeping its attempt count. Rate limited per `recipient`."""
    value = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    code = IssuedCode(value, _compute_digest(subject), _compute_digest(f"{subject}:{value}"))
    fields = {"code_hash": code.code_hash, "expires_at": get_current_time() + CODE_LIFETIME}
    with limiter.limit(RECIPIENT_RATE_LIMIT, key_func=lambda: _compute_digest(recipient)):
        db.session.execute(
            insert(VerificationCode)
            .values(subject_hash=code.subject_hash, **fields)
            .on_conflict_do_update(index_elements=[VerificationCode.subject_hash], set_=fields)
        )
    return code


def is_code_valid(subject_hash: str, code_hash: str) -> bool:
    """Return False once the code has expired, been used or been replaced."""
    record = db.session.get(VerificationCode, subject_hash)
    return bool(record and record.code_hash == code_hash and get_current_time() < record.expires_at)


def consume_code(subject: str, code: str) -> None:
    """Delete the code of `subject` if it equals `code`; otherwise commit a failure and raise."""
    # The row lock serializes concurrent attempts, so each one is counted.
    record = db.session.get(VerificationCode, _compute_digest(subject), with_for_update=True)
    current_time = get_current_time()
    if record and record.last_failed_at and current_time > record.last_failed_at + LOCKOUT_DURATION:
        record.failure_count = 0
    if record and record.failure_count >= MAX_ATTEMPTS:
        minutes = LOCKOUT_DURATION // timedelta(minutes=1)
        message = f"code allows at most {MAX_ATTEMPTS} attempts"
        raise ApiError(429, "tooManyCodeAttempts", message, minutes=minutes)
    if record is None or current_time > record.expires_at:
        raise ApiError(400, "codeExpired", "code has expired or was already used")
    if not hmac.compare_digest(record.code_hash, _compute_digest(f"{subject}:{code}")):
        record.failure_count += 1
        record.last_failed_at = current_time
        release_request_key()
        commit_transaction()
        raise ApiError(400, "codeIncorrect", "code does not match")
    db.session.delete(record)
