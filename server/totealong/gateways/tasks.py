"""Sends mail and SMS from the worker, so that a slow gateway never delays a request."""

from totealong.core.tasks import register_task
from totealong.gateways import get_gateways


@register_task()
def send_mail(recipient: str, subject: str, body: str) -> None:
    get_gateways().mail.send(recipient, subject, body)


@register_task()
def send_sms(phone_number: str, body: str) -> None:
    gateway = get_gateways().sms
    if gateway is None:
        raise RuntimeError("SMS_GATEWAY_URL is set for the API but not for the worker")
    gateway.send(phone_number, body)
