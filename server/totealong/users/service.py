from collections.abc import Mapping
from typing import Any

from sqlalchemy import select

from totealong.core.database import db
from totealong.core.errors import NotFoundError
from totealong.core.events import emit_after_commit
from totealong.users.models import User
from totealong.users.schemas import ProfileResponse
from totealong.users.signals import profile_updated


def find_user_by_email(email: str) -> User | None:
    """Return the account under a row lock, so that a concurrent deletion cannot overlap."""
    return db.session.scalar(select(User).filter_by(email=email).with_for_update(key_share=True))


def lock_user(user: User) -> None:
    """Reload `user` under a row lock, which serializes writes that check per-user invariants."""
    db.session.refresh(user, with_for_update={"key_share": True})
    # A write that waited for the account's deletion must not add data to it.
    if user.deleted_at:
        raise NotFoundError("User")


def update_profile(user: User, changes: Mapping[str, Any]) -> User:
    lock_user(user)
    user.apply_changes(changes)
    db.session.flush()
    emit_after_commit("profile:update", ProfileResponse.model_validate(user), [user.id])
    profile_updated.send(user)
    return user
