"""Base classes and field types of request and response bodies."""

import unicodedata
from typing import Annotated, Any
from uuid import UUID

from pydantic import AfterValidator, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

MAX_AMOUNT_CENTS = 1_000_000
MAX_ITEM_TEXT_LENGTH = 120
MAX_NAME_LENGTH = 40
MAX_STORE_NAME_LENGTH = 80
# The Unicode categories of control, format, non-spacing and separator characters.
INVISIBLE_CATEGORIES = {"Cc", "Cf", "Mn", "Zl", "Zp", "Zs"}


def constrain_text(max_length: int) -> StringConstraints:
    """Return constraints for trimmed, non-empty text without NUL, which PostgreSQL rejects."""
    return StringConstraints(
        strip_whitespace=True, min_length=1, max_length=max_length, pattern=r"^[^\x00]*$"
    )


def _require_visible_text(text: str) -> str:
    if all(unicodedata.category(character) in INVISIBLE_CATEGORIES for character in text):
        raise ValueError("must contain a visible character")
    return text


AmountCents = Annotated[int, Field(strict=True, ge=0, le=MAX_AMOUNT_CENTS)]
ItemText = Annotated[str, constrain_text(MAX_ITEM_TEXT_LENGTH)]
StoreName = Annotated[str, constrain_text(MAX_STORE_NAME_LENGTH)]
DisplayName = Annotated[str, constrain_text(MAX_NAME_LENGTH), AfterValidator(_require_visible_text)]


def declare_optional_field() -> Any:
    """Declare an input field that may be omitted but may not be null."""
    return Field(default_factory=lambda: None)


class InputSchema(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, extra="forbid")

    def get_changes(self) -> dict[str, Any]:
        """Return only the fields that the client sent, keyed by attribute name."""
        return self.model_dump(exclude_unset=True)


class ResponseSchema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        validate_by_alias=False,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )

    @classmethod
    def model_json_schema(cls, *arguments: Any, **options: Any) -> dict[str, Any]:
        # APIFlask asks for the validation schema, which has attribute names and optional defaults.
        options["mode"] = "serialization"
        return super().model_json_schema(*arguments, **options)


class EntityReference(ResponseSchema):
    id: UUID


class EntityResponse(EntityReference):
    version: int
