from typing import Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from totealong.core.schemas import InputSchema

BuiltInBuddyId = Literal["fox", "dog", "cat", "panda", "frog", "owl", "koala", "chick"]


class BuddyUpdate(InputSchema):
    buddy_kind: Literal["builtin", "photo", "video"]
    buddy_uri: BuiltInBuddyId | UUID = Field(
        description="A built-in's id, or the id of media that the caller has uploaded."
    )

    @model_validator(mode="after")
    def check_uri_matches_kind(self) -> Self:
        if isinstance(self.buddy_uri, UUID) == (self.buddy_kind == "builtin"):
            raise ValueError(f"buddyUri {self.buddy_uri} must match buddyKind {self.buddy_kind}")
        return self
