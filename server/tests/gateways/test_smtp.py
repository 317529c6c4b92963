import socket
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller

from totealong.gateways.mail import SmtpMailGateway

SENDER = "Totealong <hello@totealong.example>"


class RecordingHandler:
    def __init__(self):
        self.envelopes = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.envelopes.append(envelope)
        return "250 OK"


@pytest.fixture
def handler():
    return RecordingHandler()


@pytest.fixture
def smtp_address(handler):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
    controller = Controller(handler, hostname="127.0.0.1", port=port)
    controller.start()
    yield f"127.0.0.1:{port}"
    controller.stop()


def test_delivers_accented_text(handler, smtp_address):
    SmtpMailGateway(f"smtp://{smtp_address}", SENDER).send("ana@example.com", "Código", "¡Hola!")

    message = message_from_bytes(handler.envelopes[0].content, policy=policy.default)
    assert (message["Subject"], message.get_content().strip()) == ("Código", "¡Hola!")


def test_line_break_in_subject_adds_no_header(handler, smtp_address):
    gateway = SmtpMailGateway(f"smtp://{smtp_address}", SENDER)

    gateway.send("ana@example.com", "Report\r\nCc: sam@example.com", "Text")

    assert "Cc" not in message_from_bytes(handler.envelopes[0].content)


def test_starttls_is_never_downgraded(smtp_address):
    gateway = SmtpMailGateway(f"smtp+starttls://user:secret@{smtp_address}", SENDER)

    with pytest.raises(OSError, match="STARTTLS"):
        gateway.send("ana@example.com", "Subject", "Text")


@pytest.mark.parametrize("smtp_url", ["http://127.0.0.1", "smtp://", "smtp://a:b@127.0.0.1"])
def test_invalid_url_error_names_setting(smtp_url):
    with pytest.raises(ValueError, match="SMTP_URL"):
        SmtpMailGateway(smtp_url, SENDER)
