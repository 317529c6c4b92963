from datetime import timedelta
from unittest.mock import patch

import pytest

from tests.support.outages import fail_first_send, simulate_redis_outage
from tests.support.responses import get_error
from totealong.auth import code_delivery
from totealong.core.clock import get_current_time
from totealong.gateways.errors import DeliveryError, TransientDeliveryError


@pytest.fixture(autouse=True)
def eager_retries(app, monkeypatch):
    """Celery retries an eager task only if its errors do not propagate."""
    monkeypatch.setitem(app.extensions["celery"].conf, "task_eager_propagates", False)


def request_sign_in_code(client):
    return client.post("/auth/codes", json={"email": "ana@example.com"})


def request_phone_code(client):
    return client.post("/me/phone/codes", json={"phoneNumber": "415 555 0134"})


def request_undelivered_code(client):
    """Return the code's task and its arguments instead of running it."""
    with patch.object(code_delivery, "enqueue_now") as enqueue_now:
        request_sign_in_code(client)
    return enqueue_now.call_args.args


@pytest.mark.parametrize("request_code", [request_sign_in_code, request_phone_code])
def test_code_that_cannot_be_queued_returns_503(owner_client, request_code):
    with simulate_redis_outage():
        assert get_error(request_code(owner_client)) == (503, "codeNotSent")


def test_mail_is_retried_after_a_transient_failure(anonymous_client, gateways):
    with fail_first_send(gateways.mail, TransientDeliveryError()):
        request_sign_in_code(anonymous_client)

    assert len(gateways.mail.emails) == 1


def test_sms_is_retried_after_a_transient_failure(owner_client, gateways):
    with fail_first_send(gateways.sms, TransientDeliveryError()):
        request_phone_code(owner_client)

    assert len(gateways.sms.messages) == 1


def test_mail_is_not_retried_after_a_permanent_failure(anonymous_client, gateways):
    with fail_first_send(gateways.mail, DeliveryError()):
        request_sign_in_code(anonymous_client)

    assert gateways.mail.emails == []


def test_replaced_code_is_not_sent(anonymous_client, gateways):
    task, *arguments = request_undelivered_code(anonymous_client)
    request_undelivered_code(anonymous_client)

    task(*arguments)

    assert gateways.mail.emails == []


def test_expired_code_is_not_sent(anonymous_client, gateways, time_machine):
    task, *arguments = request_undelivered_code(anonymous_client)
    time_machine.move_to(get_current_time() + timedelta(minutes=11))

    task(*arguments)

    assert gateways.mail.emails == []
