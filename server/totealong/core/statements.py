"""Shared SQL. Its text is the same for any number of rows, so that PostgreSQL prepares it once."""

from collections.abc import Iterable, Mapping, Sequence
from typing import Any

from pydantic import BaseModel, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import (
    JSON,
    ColumnElement,
    Dialect,
    Result,
    ScalarSelect,
    SelectBase,
    SQLColumnExpression,
    Text,
    TypeDecorator,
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


class SchemaList(TypeDecorator[list[Any]]):
    """A JSON array that is read as instances of `schema`."""

    impl = Text
    cache_ok = True

    def __init__(self, schema: type[BaseModel]) -> None:
        super().__init__()
        self.schema = schema
        self._adapter = TypeAdapter(list[schema])  # type: ignore[valid-type]

    def process_result_value(self, value: str | None, _dialect: Dialect) -> list[Any]:
        return self._adapter.validate_json(value) if value else []


def aggregate_rows(statement: SelectBase, schema: type[BaseModel]) -> ScalarSelect[list[Any]]:
    """Return a column whose value is the rows of `statement`, in order, as a list of `schema`.

    Selecting several such columns reads several lists in one round trip.
    """
    columns = statement.subquery().columns
    rows = select(*(columns[name] for name in schema.model_fields)).subquery()
    return select(cast(func.json_agg(rows.table_valued()), SchemaList(schema))).scalar_subquery()


class BulkInsert:
    """Inserts rows from one JSON parameter. Columns outside `column_names` take their default."""

    def __init__(
        self,
        model: type[Base],
        column_names: Iterable[str],
        returning: Iterable[ColumnElement[Any]] = (),
    ) -> None:
        table = Base.metadata.tables[model.__tablename__]
        rows = func.json_populate_recordset(
            literal_column(f"NULL::{table.name}"), cast(bindparam("rows", type_=Text), JSON)
        ).table_valued(*column_names)
        self._statement = (
            insert(table).from_select(rows.columns.keys(), select(rows)).returning(*returning)
        )

    def insert_rows(self, rows: Sequence[Mapping[str, object]]) -> Result[Any]:
        return db.session.execute(self._statement, {"rows": to_json(rows).decode()})
