"""Outgoing mail."""

import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol
from urllib.parse import unquote, urlsplit

from totealong.gateways.errors import DeliveryError, TransientDeliveryError

SMTP_TIMEOUT_SECONDS = 10
MIN_PERMANENT_REPLY_CODE = 500
DEFAULT_PORT_BY_SCHEME = {"smtp": 25, "smtp+starttls": 587, "smtps": 465}


class MailGateway(Protocol):
    def send(
        self, recipient: str, subject: str, body: str, html_body: str | None = None
    ) -> None: ...


class SmtpMailGateway:
    """Sends through `smtp_url`, which is `<scheme>://[username:password@]host[:port]`."""

    def __init__(self, smtp_url: str, sender: str) -> None:
        self._url = urlsplit(smtp_url)
        self._address = (
            str(self._url.hostname),
            self._url.port or DEFAULT_PORT_BY_SCHEME[self._url.scheme],
        )
        self._sender = sender

    def send(self, recipient: str, subject: str, body: str, html_body: str | None = None) -> None:
        message = self._build_message(recipient, subject, body)
        if html_body is not None:
            message.add_alternative(html_body, subtype="html", cte="quoted-printable")
        try:
            self._send_message(message, recipient)
        except OSError as error:
            raise _convert_smtp_error(error) from None

    def _send_message(self, message: EmailMessage, recipient: str) -> None:
        with self._open_connection() as connection:
            if self._url.scheme == "smtp+starttls":
                connection.starttls(context=ssl.create_default_context())
            if self._url.username:
                connection.login(unquote(self._url.username), unquote(self._url.password or ""))
            connection.send_message(message, to_addrs=[recipient])

    def _open_connection(self) -> smtplib.SMTP:
        if self._url.scheme == "smtps":
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(*self._address, timeout=SMTP_TIMEOUT_SECONDS, context=context)
        return smtplib.SMTP(*self._address, timeout=SMTP_TIMEOUT_SECONDS)

    def _build_message(self, recipient: str, subject: str, body: str) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self._sender
        message["To"] = recipient
        # A header cannot hold the line breaks that user text in `subject` may contain.
        message["Subject"] = " ".join(subject.split())
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=parseaddr(self._sender)[1].rpartition("@")[2])
        message.set_content(body, cte="quoted-printable")
        return message


def _convert_smtp_error(error: OSError) -> DeliveryError:
    if isinstance(error, smtplib.SMTPNotSupportedError):
        return DeliveryError(str(error))
    if isinstance(error, smtplib.SMTPRecipientsRefused):
        ((reply_code, _reply_text),) = error.recipients.values()
    elif isinstance(error, smtplib.SMTPResponseException):
        reply_code = error.smtp_code
    else:
        return TransientDeliveryError(f"SMTP failed with {type(error).__name__}")
    error_type = TransientDeliveryError if reply_code < MIN_PERMANENT_REPLY_CODE else DeliveryError
    return error_type(f"SMTP failed with {type(error).__name__}, reply code {reply_code}")
