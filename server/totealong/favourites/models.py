from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Text, UniqueConstraint, and_
from sqlalchemy.orm import Mapped, mapped_column, relationship

from totealong.core.last_write_wins import EditableEntity
from totealong.stores.models import Store

FavouriteSlot = Literal["drink", "food", "treat", "snack", "pickmeup"]


class Favourite(EditableEntity):
    __tablename__ = "favourites"
    __table_args__ = (UniqueConstraint("user_id", "slot"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    slot: Mapped[FavouriteSlot] = mapped_column(Text)
    item: Mapped[str]
    chain_name: Mapped[str]
    # None for a store that is used by name.
    store_id: Mapped[UUID | None] = mapped_column(ForeignKey("stores.id"), index=True)
    # Never a user-created store: a viewer of the favourite may not be its creator's friend.
    store: Mapped[Store | None] = relationship(
        primaryjoin=lambda: and_(Store.id == Favourite.store_id, Store.creator_id.is_(None)),
        lazy="joined",
        viewonly=True,
    )
