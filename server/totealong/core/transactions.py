"""One transaction per write, socket event or task, with side effects deferred until commit."""

import logging
from collections.abc import Callable

from flask import Response, current_app, request

from totealong.core.database import db

logger = logging.getLogger(__name__)


def enable_autocommit_for_reads() -> None:
    """Run an API read without BEGIN and COMMIT, each of which is a round trip.

    Under READ COMMITTED, every statement has its own snapshot even inside a transaction.
    """
    if request.method == "GET" and request.authorization:
        db.session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})


def call_after_commit(callback: Callable[[], object]) -> None:
    db.session.info.setdefault("commit_callbacks", []).append(callback)


def commit_transaction() -> None:
    """Commit, then run the deferred callbacks. A failing callback never fails the write."""
    callbacks = db.session.info.pop("commit_callbacks", [])
    db.session.commit()
    for callback in callbacks:
        try:
            callback()
        except Exception:
            logger.exception("commit callback failed")


def roll_back_transaction() -> None:
    """Only for failures: psycopg discards the connection's prepared statements on ROLLBACK."""
    db.session.info.pop("commit_callbacks", None)
    db.session.rollback()


def finish_request_transaction(response: Response) -> Response:
    if response.status_code >= 400:
        roll_back_transaction()
        return response
    try:
        commit_transaction()
    except Exception as error:
        # Flask skips the error handlers here: it would answer 500 and log the request's path.
        return current_app.make_response(current_app.handle_user_exception(error))
    return response
