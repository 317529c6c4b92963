from typing import Literal
from uuid import UUID

from sqlalchemy import ColumnElement, ForeignKey, Grouping, Index, Text, func, literal_column, text
from sqlalchemy.orm import Mapped, mapped_column, validates

from totealong.core.database import Base
from totealong.core.last_write_wins import EditableEntity
from totealong.core.text import normalize_name
from totealong.stores.search_text import build_search_text

StoreCategory = Literal[
    "grocery",
    "wholesale",
    "pharmacy",
    "hardware",
    "pet",
    "coffee",
    "fastFood",
    "treats",
    "convenience",
    "general",
    "other",
]


class Chain(Base):
    """An entry of the bundled catalogue. `search_text` covers its name and aliases."""

    __tablename__ = "chains"

    name: Mapped[str] = mapped_column(primary_key=True)
    category: Mapped[StoreCategory] = mapped_column(Text)
    search_text: Mapped[str]


class Store(EditableEntity):
    """One branch. An imported store has a `source_id`; a user-created one has a `creator_id`."""

    __tablename__ = "stores"
    __table_args__ = (
        Index("ix_stores_position", text("point(lon, lat)"), postgresql_using="gist"),
        Index(
            "ix_stores_search_text",
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
    )

    chain_name: Mapped[str]
    normalized_name: Mapped[str] = mapped_column(index=True)
    search_text: Mapped[str]
    branch_name: Mapped[str] = mapped_column(default="")
    category: Mapped[StoreCategory] = mapped_column(Text, default="other")
    lat: Mapped[float]
    lon: Mapped[float]
    source_id: Mapped[str | None] = mapped_column(unique=True)
    creator_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    # A closed store is left out of search, and kept for the runs and favourites that refer to it.
    closed: Mapped[bool] = mapped_column(default=False)

    @validates("chain_name")
    def derive_name_columns(self, _attribute_name: str, chain_name: str) -> str:
        self.normalized_name = normalize_name(chain_name)
        self.search_text = build_search_text(chain_name)
        return chain_name


def build_full_text(store: type[Store]) -> ColumnElement[str]:
    """Return the name's keys, then the address, grouped as PostgreSQL reports it to Alembic."""
    name_keys = Grouping(store.search_text + literal_column("' '"))
    # `lower` is several times faster under the "C" collation.
    return name_keys.op("||", return_type=Text)(func.lower(store.branch_name.collate("C")))


Index(
    "ix_stores_full_text",
    build_full_text(Store).label("full_text"),
    postgresql_using="gin",
    postgresql_ops={"full_text": "gin_trgm_ops"},
)
