from contextlib import contextmanager
from uuid import uuid4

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


def count_statements(send_request, *arguments, **fields):
    """Count the statements of one successful request that has an Idempotency-Key."""
    with record_statements() as statements:
        response = send_request(*arguments, headers={"Idempotency-Key": str(uuid4())}, **fields)
    assert response.status_code < 300, response.text
    return len(statements)
