"""Outgoing mail."""

from typing import Protocol


class MailGateway(Protocol):
    def send(self, recipient: str, subject: str, body: str) -> None: ...
