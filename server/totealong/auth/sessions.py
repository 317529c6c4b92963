"""Session tokens: a JWT that names a revocable session row."""

from datetime import timedelta
from functools import cache, lru_cache
from uuid import UUID

import jwt
from flask import g
from sqlalchemy import bindparam, select, update

from totealong.auth.models import UserSession
from totealong.core.clock import get_current_time
from totealong.core.database import db
from totealong.core.errors import ApiError
from totealong.core.settings import get_settings
from totealong.core.transactions import commit_transaction
from totealong.users.models import User

SESSION_IDLE_TIMEOUT = timedelta(days=180)
LAST_USED_UPDATE_INTERVAL = timedelta(days=1)
TOKEN_ALGORITHM = "HS256"
MAX_VERIFIED_TOKENS = 10_000

SELECT_SESSION_USER = (
    select(User, UserSession.last_used_at)
    .join(UserSession)
    .where(UserSession.id == bindparam("session_id"))
)


class UnauthorizedError(ApiError):
    def __init__(self) -> None:
        super().__init__(401, "unauthorized", "session token is missing, invalid or expired")


@cache
def _load_signing_key(secret_key: str) -> jwt.Key:
    return jwt.Key.load(secret_key, TOKEN_ALGORITHM)


def create_session_token(user: User) -> str:
    session = UserSession(user_id=user.id)
    db.session.add(session)
    db.session.flush()
    claims = {"sub": str(user.id), "sid": str(session.id)}
    return jwt.encode(claims, _load_signing_key(get_settings().secret_key), TOKEN_ALGORITHM)


def decode_session_id(token: str) -> UUID:
    return _verify_token(token, get_settings().secret_key)


@lru_cache(MAX_VERIFIED_TOKENS)
def _verify_token(token: str, secret_key: str) -> UUID:
    """The result never changes: expiry and revocation are in the session's row, not the token."""
    try:
        claims = jwt.decode(
            token, _load_signing_key(secret_key), [TOKEN_ALGORITHM], {"require": ["sid"]}
        )
    except (jwt.InvalidTokenError, UnicodeError) as error:
        raise UnauthorizedError from error
    return UUID(claims["sid"])


def authenticate_session(session_id: UUID) -> User:
    """Make the owner of `session_id` the current user, or raise UnauthorizedError."""
    current_time = get_current_time()
    row = db.session.execute(SELECT_SESSION_USER, {"session_id": session_id}).first()
    if row is None or current_time - row.last_used_at > SESSION_IDLE_TIMEOUT:
        raise UnauthorizedError
    if current_time - row.last_used_at > LAST_USED_UPDATE_INTERVAL:
        db.session.execute(
            update(UserSession).filter_by(id=session_id).values(last_used_at=current_time)
        )
        commit_transaction()
    user: User = row.User
    g.user = user
    g.session_id = session_id
    return user
