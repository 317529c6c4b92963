"""This package's part of `GET /sync`."""

from totealong.chat.inbox import load_inbox
from totealong.chat.schemas import ThreadResponse
from totealong.core.schemas import ResponseSchema
from totealong.users.models import User


class Snapshot(ResponseSchema):
    threads: list[ThreadResponse]
    message_cache_key: str


def load_snapshot(user: User) -> dict[str, object]:
    threads, message_cache_key = load_inbox(user)
    return {"threads": threads, "message_cache_key": message_cache_key}
