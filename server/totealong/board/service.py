from collections.abc import Collection, Mapping, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, select

from totealong.board import access
from totealong.board.events import emit_deleted_pins, emit_updated_pins
from totealong.board.models import BoardPin
from totealong.board.schemas import BoardPinCreate
from totealong.circles.access import circle_visibility
from totealong.circles.models import Membership
from totealong.core.database import db
from totealong.core.errors import check_limit
from totealong.core.statements import count_rows
from totealong.stores.tags import resolve_store_tags
from totealong.users.models import User

MAX_OPEN_PINS = 500


def list_pins(user: User, circle_id: UUID | None) -> Sequence[BoardPin]:
    statement = access.pin_visibility.select_visible(user.id).order_by(BoardPin.created_at)
    if circle_id:
        circle = circle_visibility.get_visible(user.id, circle_id)
        statement = statement.where(BoardPin.circle_id == circle.id)
    return db.session.scalars(statement).all()


def create_pin(user: User, fields: BoardPinCreate) -> BoardPin:
    circle = circle_visibility.get_visible(user.id, fields.circle_id, lock=True)
    open_count = count_rows(BoardPin.circle_id == circle.id)
    check_limit("tooManyBoardPins", "open pin count", open_count + 1, MAX_OPEN_PINS)
    pin = BoardPin(user_id=user.id, **fields.model_dump())
    resolve_store_tags([pin])
    db.session.add(pin)
    db.session.flush()
    emit_updated_pins([pin])
    return pin


def update_pin(user: User, pin_id: UUID, changes: Mapping[str, Any]) -> BoardPin:
    pin = access.get_owned_pin(user, pin_id)
    pin.apply_changes(changes)
    if "store_tag" in changes:
        resolve_store_tags([pin])
    db.session.flush()
    emit_updated_pins([pin])
    return pin


def delete_pin(user: User, pin_id: UUID) -> None:
    delete_matching_pins(BoardPin.id == access.get_owned_pin(user, pin_id).id)


def delete_pins_of_former_members(user_ids: Collection[UUID]) -> None:
    """Delete the pins that `user_ids` have in circles of which they are no longer members."""
    is_member = exists().where(
        Membership.circle_id == BoardPin.circle_id, Membership.user_id == BoardPin.user_id
    )
    delete_matching_pins(BoardPin.user_id.in_(user_ids), ~is_member)


def delete_matching_pins(*conditions: ColumnElement[bool]) -> None:
    pins = db.session.scalars(
        select(BoardPin).where(*conditions).order_by(BoardPin.id).with_for_update(of=BoardPin)
    ).all()
    if pins:
        emit_deleted_pins(pins)
        db.session.execute(delete(BoardPin).where(BoardPin.id.in_([pin.id for pin in pins])))
