"""Shared SQL. Its text is the same for any number of rows, so that PostgreSQL prepares it once."""

from collections.abc import Iterable, Mapping, Sequence
from typing import Any

from pydantic_core import to_json
from sqlalchemy import (
    JSON,
    ColumnElement,
    SQLColumnExpression,
    Text,
    Uuid,
    any_,
    bindparam,
    cast,
    func,
    insert,
    literal_column,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY

from totealong.core.database import Base, db


def match_any_id(id_column: SQLColumnExpression[Any], parameter_name: str) -> ColumnElement[bool]:
    """Return `id_column IN (...)` for the list of ids that is bound to `parameter_name`."""
    return id_column == any_(bindparam(parameter_name, type_=ARRAY(Uuid)))


def count_rows(*conditions: ColumnElement[bool]) -> int:
    return db.session.scalars(select(func.count()).where(*conditions)).one()


class BulkInsert:
    """Inserts rows from one JSON parameter. Columns outside `column_names` take their default."""

    def __init__(self, model: type[Base], column_names: Iterable[str]) -> None:
        table = Base.metadata.tables[model.__tablename__]
        rows = func.json_populate_recordset(
            literal_column(f"NULL::{table.name}"), cast(bindparam("rows", type_=Text), JSON)
        ).table_valued(*column_names)
        self._statement = insert(table).from_select(rows.columns.keys(), select(rows))

    def insert_rows(self, rows: Sequence[Mapping[str, object]]) -> None:
        db.session.execute(self._statement, {"rows": to_json(rows).decode()})
