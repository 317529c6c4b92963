from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Text, UniqueConstraint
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
    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"), index=True)
    store: Mapped[Store] = relationship(lazy="joined", innerjoin=True)
