"""`gunicorn --config python:totealong.gunicorn_config`. WEB_CONCURRENCY sets the process count."""

import gc
import os
from typing import Any

from gevent import monkey, sleep, spawn

# Before any import that loads ssl or creates a lock.
monkey.patch_all()

from gunicorn.glogging import Logger  # noqa: E402

from totealong.core.events import socketio  # noqa: E402
from totealong.core.request_logging import LOGGING_CONFIG  # noqa: E402
from totealong.core.settings import load_settings  # noqa: E402

# Above what the requests in flight allocate, so their objects are freed without a collection.
GC_ALLOCATION_THRESHOLD = 20_000


class ErrorLogger(Logger):  # type: ignore[misc]
    def access(self, *_arguments: object) -> None:
        """Skip the access record, which gunicorn builds whenever `logconfig_dict` is set."""


wsgi_app = "totealong.wsgi:app"
bind = f"{os.environ.get('HOST', '127.0.0.1')}:{os.environ.get('PORT', '8000')}"
worker_class = "gevent"
worker_connections = 10_000
# Longer than the 60 seconds for which load balancers reuse an idle connection.
keepalive = 75
graceful_timeout = 15
# It would need a writable home directory, and be shared by every server on the host.
control_socket_disable = True
logconfig_dict = LOGGING_CONFIG
logger_class = ErrorLogger


def on_starting(_arbiter: object) -> None:
    # gunicorn would endlessly restart a worker that exits because of an invalid setting.
    load_settings()


def post_worker_init(worker: Any) -> None:
    # Without this, each full collection scans the imported modules and pauses every request.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)

    def close_sockets_on_shutdown() -> None:
        while worker.alive:
            sleep(0.5)
        socketio.server.manager.close_local_sockets()

    spawn(close_sockets_on_shutdown)
