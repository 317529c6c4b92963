"""Context managers during which one dependency fails."""

from unittest.mock import DEFAULT, patch

from celery.app.task import Task
from kombu.exceptions import OperationalError


def simulate_redis_outage():
    return patch.object(Task, "apply_async", side_effect=OperationalError)


def fail_first_send(gateway, error):
    return patch.object(gateway, "send", wraps=gateway.send, side_effect=[error, DEFAULT])
