"""The output types of the readers of all file formats."""

import unicodedata
from dataclasses import dataclass
from enum import StrEnum

from totealong.stores.models import StoreCategory


class InvalidFileError(Exception):
    """A file cannot be imported. The message names the cause."""


class SkipReason(StrEnum):
    CLOSED = "closed (has an end date)"
    DELIVERY_ROUTE = "delivery route with no storefront"
    DUPLICATE_ID = "repeated id"
    EXTRA_COLUMNS = "more columns than the header"
    INVALID_ID = "missing or invalid record id"
    INVALID_POSITION = "missing or invalid coordinates"
    MISSING_NAME = "no name"


@dataclass(frozen=True, slots=True)
class SkippedRecord:
    """`source_id` is set for a closed store, so that an earlier import of it can be closed too."""

    reason: SkipReason
    source_id: str | None = None


@dataclass(frozen=True, slots=True)
class BranchRecord:
    """`source_id` is "<source>:<the source's own id>". `name` is as the source spells it."""

    source_id: str
    name: str
    address: str
    category: StoreCategory
    is_supermarket: bool
    position: tuple[float, float]


def parse_position(lat: object, lon: object) -> tuple[float, float] | None:
    """Return (lat, lon), or None if either is invalid. Sources write 0 for an unknown value."""
    try:
        latitude, longitude = (float(str(value).replace(",", ".")) for value in (lat, lon))
    except ValueError:
        return None
    is_valid = 0 < abs(latitude) <= 90 and 0 < abs(longitude) <= 180
    return (latitude, longitude) if is_valid else None


def clean_text(text: str) -> str:
    """Compose accents, collapse whitespace, and remove NUL, which PostgreSQL rejects."""
    return " ".join(unicodedata.normalize("NFC", text).replace("\x00", "").split())
