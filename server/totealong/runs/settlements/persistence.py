"""Writes changed rows with a constant number of statements. Their runs must be locked."""

from collections.abc import Iterable, Sequence
from typing import TypeVar
from uuid import UUID

from sqlalchemy.orm.attributes import flag_modified

from totealong.core.database import Entity, db
from totealong.core.events import emit_sync_required
from totealong.runs.settlements.models import Settlement
from totealong.runs.settlements.serialization import emit_settlements

EntityType = TypeVar("EntityType", bound=Entity)


def prepare_batch_update(entities: Iterable[EntityType]) -> list[EntityType]:
    """Make the next flush write the modified `entities` in one executemany, and return them.

    The ORM batches only rows that set the same columns and need no generated value back.
    """
    modified_entities = [entity for entity in entities if db.session.is_modified(entity)]
    for entity in modified_entities:
        entity.version += 1
        for column in entity.__table__.columns:
            if not column.primary_key:
                flag_modified(entity, column.name)
    return modified_entities


def insert_settlements(settlements: Sequence[Settlement]) -> None:
    _update_payees(settlements)
    db.session.add_all(settlements)
    db.session.flush()
    emit_settlements(settlements)


def save_settlements(settlements: Sequence[Settlement]) -> list[Settlement]:
    """Write and emit the modified `settlements`, and return them."""
    _update_payees(settlements)
    modified_settlements = prepare_batch_update(settlements)
    db.session.flush()
    emit_settlements(modified_settlements)
    return modified_settlements


def _update_payees(settlements: Iterable[Settlement]) -> None:
    # The payee decides whether an old receipt is in GET /sync, and a former friend's handles too.
    affected_user_ids = set()
    for settlement in settlements:
        payee_id = _get_payee_id(settlement)
        if payee_id != settlement.payee_id:
            settlement.payee_id = payee_id
            affected_user_ids |= {settlement.runner_id, settlement.requester_id}
    emit_sync_required(affected_user_ids)


def _get_payee_id(settlement: Settlement) -> UUID | None:
    has_missing_prices = settlement.state == "open" and settlement.missing_price_count > 0
    if has_missing_prices or settlement.balance_cents > 0:
        return settlement.runner_id
    return settlement.requester_id if settlement.balance_cents < 0 else None
