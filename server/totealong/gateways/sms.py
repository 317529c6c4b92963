"""Outgoing SMS."""

from typing import Protocol


class SmsGateway(Protocol):
    def send(self, phone_number: str, body: str) -> None: ...
