"""One transaction per request, socket event or task, with side effects deferred until commit."""

import logging
from collections.abc import Callable

from flask import Response, current_app

from totealong.core.database import db

logger = logging.getLogger(__name__)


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
