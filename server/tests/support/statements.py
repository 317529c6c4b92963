from contextlib import contextmanager

from celery import current_task
from sqlalchemy import event

from totealong.core.database import db


@contextmanager
def record_statements():
    """Yield a list that collects the SQL statements executed inside the block."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        # Tasks run inline in tests, but in the worker in production.
        if not current_task:
            statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(db.engine, "before_cursor_execute", record_statement)
