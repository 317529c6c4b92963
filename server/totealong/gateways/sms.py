"""Outgoing SMS."""

from http import HTTPStatus
from typing import Protocol

import httpx

from totealong.gateways.errors import DeliveryError, TransientDeliveryError

KANNEL_TIMEOUT_SECONDS = 10
GSM_CODING = 0
UCS2_CODING = 2


class SmsGateway(Protocol):
    def send(self, phone_number: str, body: str) -> None: ...


class KannelSmsGateway:
    """Sends through `sendsms_url`, which is `http://host:port/cgi-bin/sendsms?username=&password=`."""

    def __init__(self, sendsms_url: str) -> None:
        self._url = httpx.URL(sendsms_url)

    def send(self, phone_number: str, body: str) -> None:
        coding = GSM_CODING if body.isascii() else UCS2_CODING
        url = self._url.copy_merge_params(
            {"to": phone_number, "text": body, "charset": "UTF-8", "coding": coding}
        )
        # `url` holds the password, the number and the code, so no error may quote it.
        try:
            response = httpx.get(url, timeout=KANNEL_TIMEOUT_SECONDS, trust_env=False)
        except httpx.HTTPError as error:
            raise TransientDeliveryError(f"sendsms failed with {type(error).__name__}") from None
        if response.status_code != HTTPStatus.ACCEPTED:
            error_type = TransientDeliveryError if response.is_server_error else DeliveryError
            raise error_type(f"sendsms status must be 202, got {response.status_code}")
