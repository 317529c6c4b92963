"""JSON logs that hold no user data: route templates, not URLs; exception types, not messages."""

import logging
import time
import traceback
from collections.abc import MutableMapping
from typing import Any
from uuid import uuid4

import structlog
from flask import Flask, Response, g, has_request_context, request

LogEntry = MutableMapping[str, Any]

logger = logging.getLogger("totealong.requests")


def add_request_fields(_logger: object, _level: str, entry: LogEntry) -> LogEntry:
    if has_request_context():
        entry["requestId"] = g.get("request_id")
        entry["method"] = request.method
        entry["route"] = request.url_rule.rule if request.url_rule else None
    return entry


def redact_exception(_logger: object, _level: str, entry: LogEntry) -> LogEntry:
    """Drop exception messages and message arguments, which can quote rows, URLs and addresses."""
    if exc_info := entry.pop("exc_info", None):
        exception_type, _exception, exception_traceback = exc_info
        entry["event"] = str(entry["_record"].msg)
        entry["exception"] = f"{exception_type.__module__}.{exception_type.__name__}"
        entry["stack"] = [
            f"{frame.filename}:{frame.lineno} in {frame.name}"
            for frame in traceback.extract_tb(exception_traceback)
        ]
    return entry


def redact_invalid_request(_logger: object, _level: str, entry: LogEntry) -> LogEntry:
    """gunicorn quotes the client's address and the request line that it could not parse."""
    if entry["event"].startswith("Invalid request from"):
        entry["event"] = "invalid HTTP request"
    return entry


LOGGING_CONFIG: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "json": {
            "()": structlog.stdlib.ProcessorFormatter,
            "processors": [
                structlog.processors.TimeStamper(fmt="iso"),
                structlog.stdlib.add_log_level,
                structlog.stdlib.add_logger_name,
                structlog.stdlib.ExtraAdder(allow=["status", "durationMs"]),
                add_request_fields,
                redact_exception,
                redact_invalid_request,
                structlog.stdlib.ProcessorFormatter.remove_processors_meta,
                structlog.processors.JSONRenderer(),
            ],
        }
    },
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
    # Libraries stay at WARNING: at INFO, httpx logs the SMS gateway's URL, code included.
    "root": {"handlers": ["stderr"], "level": "WARNING"},
    "loggers": {
        "totealong": {"level": "INFO"},
        # Unless they have a level, these two add a handler that prints whole exceptions.
        "engineio.server": {"level": "ERROR"},
        "socketio.server": {"level": "ERROR"},
        "gunicorn.error": {"level": "INFO", "handlers": [], "propagate": True},
        "gunicorn.access": {"level": "WARNING", "handlers": []},
    },
}


def start_request_log() -> None:
    g.request_id = uuid4().hex
    g.request_start_time = time.perf_counter()


def finish_request_log(response: Response) -> Response:
    duration_ms = round((time.perf_counter() - g.request_start_time) * 1000, 1)
    logger.info("request", extra={"status": response.status_code, "durationMs": duration_ms})
    response.headers["X-Request-Id"] = g.request_id
    return response


def init_request_logging(app: Flask) -> None:
    app.before_request(start_request_log)
    app.after_request(finish_request_log)
