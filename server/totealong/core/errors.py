"""The one error shape, `{code, message, details}`. The app translates `code`."""

import logging
from http import HTTPStatus
from typing import Any

from apiflask import APIFlask, HTTPError
from flask import current_app
from psycopg.errors import UniqueViolation
from sqlalchemy.exc import IntegrityError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from totealong.core.schemas import ResponseSchema

ErrorResult = tuple[dict[str, Any], int]

DATABASE_OUTAGE_ERRORS = (OperationalError, PoolTimeoutError)

logger = logging.getLogger(__name__)


class ErrorResponse(ResponseSchema):
    code: str
    message: str
    details: dict[str, Any]


class ApiError(Exception):
    """A rejected request. The app interpolates `details` into its translation of `code`."""

    def __init__(self, status_code: int, code: str, message: str, **details: Any) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.body = ErrorResponse(code=code, message=message, details=details)


class NotFoundError(ApiError):
    """The row does not exist, or the caller may not see it. The two are indistinguishable."""

    def __init__(self, entity_name: str) -> None:
        super().__init__(404, "notFound", f"{entity_name} not found")


class ForbiddenError(ApiError):
    """The caller may see the row but not make this change."""

    def __init__(self, message: str) -> None:
        super().__init__(403, "forbidden", message)


class AlreadyExistsError(ApiError):
    """The client-generated id belongs to another row."""

    def __init__(self) -> None:
        super().__init__(409, "alreadyExists", "id is already in use")


def check_limit(code: str, count_name: str, count: int, limit: int) -> None:
    """Raise a 422 with `code` when `count` exceeds `limit`."""
    if count > limit:
        raise ApiError(422, code, f"{count_name} must be at most {limit}, got {count}", limit=limit)


def render_api_error(error: ApiError) -> ErrorResult:
    return error.body.model_dump(mode="json"), error.status_code


def render_http_error(error: HTTPError) -> ErrorResult:
    """Render a Flask or APIFlask error. Only validation errors have `detail`."""
    if isinstance(error.detail, dict) and error.detail:
        (fields,) = error.detail.values()
        message = "; ".join(f"{name}: {messages[0]}" for name, messages in fields.items())
        return render_api_error(ApiError(422, "validationFailed", message, fields=fields))
    if error.status_code == HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
        limit = current_app.config["MAX_CONTENT_LENGTH"] // 1024
        message = f"body must be at most {limit} KB"
        return render_api_error(ApiError(413, "bodyTooLarge", message, limit=limit))
    codes = {404: "notFound", 429: "rateLimited", 500: "serverError"}
    code = codes.get(error.status_code, "badRequest")
    return render_api_error(ApiError(error.status_code, code, HTTPStatus(error.status_code).phrase))


def render_unexpected_error(error: Exception) -> ErrorResult:
    # Flask's own handler would log the request path, which can hold an invite token.
    logger.error("unexpected error", exc_info=error)
    return render_api_error(ApiError(500, "serverError", "unexpected server error"))


def render_integrity_error(error: IntegrityError) -> ErrorResult:
    if not isinstance(error.orig, UniqueViolation):
        return render_unexpected_error(error)
    return render_api_error(AlreadyExistsError())


def render_database_outage(error: Exception) -> ErrorResult:
    # The driver's error distinguishes a lost connection from a deadlock.
    logger.warning("database call failed with %s", type(error.__cause__ or error).__name__)
    # 503, unlike 500, does not count towards the app's limit of failed attempts.
    return render_api_error(ApiError(503, "serverError", "database is unavailable"))


def init_error_handling(app: APIFlask) -> None:
    app.error_processor(render_http_error)
    app.register_error_handler(Exception, render_unexpected_error)
    app.register_error_handler(ApiError, render_api_error)
    app.register_error_handler(IntegrityError, render_integrity_error)
    for error_type in DATABASE_OUTAGE_ERRORS:
        app.register_error_handler(error_type, render_database_outage)
