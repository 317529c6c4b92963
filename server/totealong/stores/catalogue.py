"""The chain catalogue that ships in this package's `data` directory."""

import json
from dataclasses import dataclass
from importlib.resources import files
from typing import Any

from sqlalchemy import delete, insert

from totealong.core.database import db
from totealong.stores.models import Chain, StoreCategory
from totealong.stores.search_text import build_search_text


@dataclass(frozen=True)
class CatalogueEntry:
    name: str
    category: StoreCategory
    aliases: list[str]


def read_package_data(file_name: str) -> Any:
    return json.loads(files("totealong.stores").joinpath("data", file_name).read_bytes())


def read_catalogue() -> list[CatalogueEntry]:
    return [CatalogueEntry(**fields) for fields in read_package_data("chains.json")]


def seed_chains() -> int:
    """Replace the rows of `chains` with the catalogue, and return their count."""
    rows = [
        {
            "name": entry.name,
            "category": entry.category,
            "search_text": build_search_text(entry.name, entry.aliases),
        }
        for entry in read_catalogue()
    ]
    db.session.execute(delete(Chain))
    db.session.execute(insert(Chain), rows)
    return len(rows)
