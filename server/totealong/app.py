"""Application factory."""

from apiflask import APIFlask
from flask import Flask
from flask_compress import Compress
from werkzeug.middleware.proxy_fix import ProxyFix

from totealong.auth.hooks import authenticate_request
from totealong.blueprints import BLUEPRINTS
from totealong.core.database import init_database
from totealong.core.errors import init_error_handling
from totealong.core.events import init_socketio
from totealong.core.idempotency import claim_request_key, store_request_rejection
from totealong.core.openapi import init_openapi
from totealong.core.rate_limits import init_rate_limits
from totealong.core.request_body import JsonRequest, read_json_body
from totealong.core.request_logging import init_request_logging
from totealong.core.settings import Settings
from totealong.core.tasks import init_celery
from totealong.core.transactions import enable_autocommit_for_reads, finish_request_transaction
from totealong.gateways import Gateways

MAX_JSON_BODY_BYTES = 256 * 1024


def trust_proxies(app: Flask, proxy_count: int) -> None:
    """Read only the X-Forwarded-* values that the last `proxy_count` proxies appended."""
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]


def init_compression(app: Flask) -> None:
    app.config.update(
        # The default level, 6, takes 2.6 times as long and makes a snapshot 10% smaller.
        COMPRESS_LEVEL=3,
        # A smaller body fits in one packet with its headers.
        COMPRESS_MIN_SIZE=1000,
        # The views that set an ETag evaluate it themselves, before any compression.
        COMPRESS_EVALUATE_CONDITIONAL_REQUEST=False,
    )
    Compress(app)


def create_app(settings: Settings, gateways: Gateways) -> APIFlask:
    """Build the API. All external services are reached through `gateways`."""
    app = APIFlask(
        "totealong",
        title="Totealong",
        version="1.0.0",
        # `app.spec` still builds the OpenAPI document; no route serves it.
        enable_openapi=False,
        static_folder=None,  # type: ignore[arg-type]
    )
    app.request_class = JsonRequest
    app.config["MAX_CONTENT_LENGTH"] = MAX_JSON_BODY_BYTES
    app.json.sort_keys = False  # type: ignore[attr-defined]
    app.extensions["settings"] = settings
    app.extensions["gateways"] = gateways

    trust_proxies(app, settings.trusted_proxy_count)
    init_request_logging(app)
    init_compression(app)
    init_database(app, settings)
    init_socketio(app, settings)
    init_celery(app, settings)
    init_error_handling(app)
    init_openapi(app)

    app.before_request(read_json_body)
    app.before_request(enable_autocommit_for_reads)
    app.before_request(authenticate_request)
    app.before_request(claim_request_key)
    # Flask runs `after_request` hooks in reverse order.
    app.after_request(store_request_rejection)
    app.after_request(finish_request_transaction)
    init_rate_limits(app, settings)

    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    return app
