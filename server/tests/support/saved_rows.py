"""Saves the rows of every table in a second schema, which is faster to restore than to rebuild."""

from sqlalchemy import text

from totealong.core.database import db


def _list_writable_columns(table):
    return ", ".join(f'"{column.name}"' for column in table.columns if column.computed is None)


def _execute_statements(statements):
    db.session.execute(text(";".join(["SET LOCAL synchronous_commit = off", *statements])))
    db.session.commit()


def save_rows():
    copies = [
        f"CREATE TABLE saved.{name} AS SELECT {_list_writable_columns(table)} FROM {name}"
        for name, table in db.metadata.tables.items()
    ]
    _execute_statements(["CREATE SCHEMA saved", *copies])


def restore_rows():
    tables = db.metadata.sorted_tables
    deletes = [f"DELETE FROM {table.name}" for table in reversed(tables)]
    inserts = [
        f"INSERT INTO {table.name} ({_list_writable_columns(table)}) TABLE saved.{table.name}"
        for table in tables
    ]
    _execute_statements(deletes + inserts)
