import pytest

from dev.production.services import run_smtp_server
from totealong.gateways.errors import DeliveryError, TransientDeliveryError
from totealong.gateways.mail import SmtpMailGateway

SENDER = "Totealong <hello@totealong.example>"


@pytest.fixture
def server():
    with run_smtp_server() as server:
        yield server


def test_delivers_accented_text(server):
    SmtpMailGateway(server.url, SENDER).send("ana@example.com", "Código", "¡Hola!")

    (message,) = server.messages
    assert (message["Subject"], message.get_content().strip()) == ("Código", "¡Hola!")


def test_html_body_is_an_alternative_to_the_text(server):
    SmtpMailGateway(server.url, SENDER).send("ana@example.com", "Subject", "Text", "<p>Text</p>")

    content_types = [part.get_content_type() for part in server.messages[0].walk()]
    assert content_types == ["multipart/alternative", "text/plain", "text/html"]


def test_line_break_in_subject_adds_no_header(server):
    gateway = SmtpMailGateway(server.url, SENDER)

    gateway.send("ana@example.com", "Report\r\nCc: sam@example.com", "Text")

    assert "Cc" not in server.messages[0]


def test_starttls_is_never_downgraded(server):
    gateway = SmtpMailGateway(f"smtp+starttls://user:secret@127.0.0.1:{server.port}", SENDER)

    with pytest.raises(DeliveryError, match="STARTTLS"):
        gateway.send("ana@example.com", "Subject", "Text")


@pytest.mark.parametrize(
    ("reply", "expected"),
    [("451 Try again later", TransientDeliveryError), ("554 Rejected", DeliveryError)],
)
def test_only_a_4xx_reply_is_transient(server, reply, expected):
    server.data_reply = reply

    with pytest.raises(DeliveryError) as error:
        SmtpMailGateway(server.url, SENDER).send("ana@example.com", "Subject", "Text")

    assert error.type is expected


def test_stopped_server_is_a_transient_failure():
    with run_smtp_server() as server:
        gateway = SmtpMailGateway(server.url, SENDER)

    with pytest.raises(TransientDeliveryError):
        gateway.send("ana@example.com", "Subject", "Text")
