"""Sends codes from the worker, so that a slow gateway never delays a request."""

import logging
from collections.abc import Callable
from functools import partial

from flask import render_template
from kombu.exceptions import OperationalError

from totealong.auth.codes import IssuedCode, is_code_valid
from totealong.core.errors import ApiError
from totealong.core.idempotency import release_request_key
from totealong.core.tasks import enqueue_now, register_task
from totealong.core.transactions import commit_transaction
from totealong.gateways import get_gateways
from totealong.gateways.errors import DeliveryError, TransientDeliveryError

MAX_RETRY_DELAY_SECONDS = 30

logger = logging.getLogger(__name__)

# Retries end when the code is no longer valid.
register_delivery_task = register_task(
    autoretry_for=[TransientDeliveryError],
    max_retries=None,
    retry_backoff=True,
    retry_backoff_max=MAX_RETRY_DELAY_SECONDS,
)


def enqueue_code_mail(code: IssuedCode, email: str, subject: str, body: str) -> None:
    """Send `body`, which is instructions, a blank line and a footnote, as text and as HTML."""
    instructions, _, footnote = body.partition("\n\n")
    html_body = render_template(
        "code-mail.html",
        subject=subject,
        code=code.value,
        instructions=instructions,
        footnote=footnote,
    )
    _enqueue_delivery(send_code_mail, code, email, subject, body, html_body)


def enqueue_code_sms(code: IssuedCode, phone_number: str, body: str) -> None:
    _enqueue_delivery(send_code_sms, code, phone_number, body)


def _enqueue_delivery(task: Callable[..., None], code: IssuedCode, *arguments: str) -> None:
    """Commit `code` and wait for Redis, so that the caller learns if it will not be sent."""
    release_request_key()
    commit_transaction()
    try:
        enqueue_now(task, code.subject_hash, code.code_hash, *arguments)
    except OperationalError as error:
        raise ApiError(503, "codeNotSent", "task queue is unavailable") from error


@register_delivery_task
def send_code_mail(
    subject_hash: str, code_hash: str, email: str, subject: str, body: str, html_body: str
) -> None:
    send_message = partial(get_gateways().mail.send, email, subject, body, html_body)
    _send_if_valid(subject_hash, code_hash, send_message)


@register_delivery_task
def send_code_sms(subject_hash: str, code_hash: str, phone_number: str, body: str) -> None:
    gateway = get_gateways().sms
    if gateway is None:
        raise RuntimeError("SMS_GATEWAY_URL is set for the API but not for the worker")
    _send_if_valid(subject_hash, code_hash, partial(gateway.send, phone_number, body))


def _send_if_valid(subject_hash: str, code_hash: str, send_message: Callable[[], None]) -> None:
    if not is_code_valid(subject_hash, code_hash):
        return
    # Frees the database connection while the gateway is called.
    commit_transaction()
    try:
        send_message()
    except DeliveryError as error:
        logger.warning("code delivery failed: %s", error)
        raise
