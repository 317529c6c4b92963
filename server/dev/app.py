"""The development app: fake gateways, test logins, and CORS for the browser preview."""

from apiflask import APIFlask
from flask_cors import CORS

from dev import routes
from dev.fakes import create_fake_gateways
from dev.settings import DevelopmentSettings
from totealong import app as production_app


def create_app(settings: DevelopmentSettings | None = None) -> APIFlask:
    settings = settings or DevelopmentSettings()
    app = production_app.create_app(settings, create_fake_gateways(settings.upload_directory))
    app.register_blueprint(routes.blueprint)
    CORS(
        app,
        origins=[r"^http://(localhost|127\.0\.0\.1):\d+$"],
        expose_headers=["Date", "ETag", "Idempotent-Replayed"],
        max_age=3600,
    )
    return app
