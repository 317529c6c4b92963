"""Production entry point: `app` for gunicorn and the Flask CLI, `celery` for Celery."""

import logging.config

from celery.signals import setup_logging

from totealong.app import create_app
from totealong.core.request_logging import LOGGING_CONFIG
from totealong.core.settings import Settings, load_settings
from totealong.gateways import Gateways
from totealong.gateways.file_storage import S3FileStorage
from totealong.gateways.mail import SmtpMailGateway
from totealong.gateways.sms import KannelSmsGateway
from totealong.notifications.relay_gateway import RelayPushGateway


def create_gateways(settings: Settings) -> Gateways:
    relay_url, sms_url = settings.push_relay_url, settings.sms_gateway_url
    return Gateways(
        mail=SmtpMailGateway(settings.smtp_url, settings.mail_sender),
        file_storage=S3FileStorage(settings),
        push=RelayPushGateway(relay_url, settings.app_bundle_id) if relay_url else None,
        sms=KannelSmsGateway(sms_url) if sms_url else None,
    )


def configure_logging(**_signal_arguments: object) -> None:
    logging.config.dictConfig(LOGGING_CONFIG)


configure_logging()
# Celery installs its own handlers unless this signal has a receiver.
setup_logging.connect(configure_logging)

_settings = load_settings()
app = create_app(_settings, create_gateways(_settings))
celery = app.extensions["celery"]
