"""Per-field conflict resolution by the `Edited-At` header."""

from collections.abc import Mapping
from datetime import UTC, datetime
from typing import Any

from flask import has_request_context, request
from pydantic import AwareDatetime, TypeAdapter, ValidationError
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from totealong.core.clock import get_current_time
from totealong.core.database import Entity
from totealong.core.errors import ApiError

TIMESTAMP_ADAPTER: TypeAdapter[datetime] = TypeAdapter(AwareDatetime)
UNIX_EPOCH = datetime.fromtimestamp(0, UTC)


def get_edited_at() -> datetime:
    """Return when the user made the current edit, capped at the server's clock."""
    current_time = get_current_time()
    header = request.headers.get("Edited-At") if has_request_context() else None
    if header is None:
        return current_time
    try:
        edited_at = TIMESTAMP_ADAPTER.validate_python(header)
    except ValidationError as error:
        message = f"Edited-At must be an ISO 8601 time with an offset, got {header[:40]!r}"
        raise ApiError(400, "badRequest", message) from error
    return max(UNIX_EPOCH, min(edited_at, current_time)).astimezone(UTC)


class EditableEntity(Entity):
    """An entity that several devices can edit offline."""

    __abstract__ = True

    field_timestamps: Mapped[dict[str, float]] = mapped_column(JSONB, default=dict)

    def apply_changes(self, changes: Mapping[str, Any]) -> set[str]:
        """Set each field unless it holds a later edit. Return the names of the fields set."""
        timestamp = get_edited_at().timestamp()
        applied_fields = {
            name for name in changes if self.field_timestamps.get(name, 0) <= timestamp
        }
        for name in applied_fields:
            setattr(self, name, changes[name])
        self.field_timestamps = self.field_timestamps | dict.fromkeys(applied_fields, timestamp)
        return applied_fields
