"""The user whose token authorized the current request or socket event."""

from typing import cast

from flask import g

from totealong.users.models import User


def get_current_user() -> User:
    return cast(User, g.user)


def get_user_rate_limit_key() -> str:
    return str(get_current_user().id)
