import pytest

from totealong.gateways.errors import DeliveryError, TransientDeliveryError
from totealong.gateways.sms import KannelSmsGateway

SENDSMS_PATH = "/cgi-bin/sendsms"


@pytest.fixture
def gateway(httpserver):
    return KannelSmsGateway(httpserver.url_for(f"{SENDSMS_PATH}?username=app&password=secret"))


@pytest.mark.parametrize(("body", "coding"), [("123456 is your code", "0"), ("Tu código", "2")])
def test_sends_sendsms_parameters(httpserver, gateway, body, coding):
    httpserver.expect_request(SENDSMS_PATH).respond_with_data("0: Accepted for delivery", 202)

    gateway.send("+14155550134", body)

    request, _response = httpserver.log[0]
    assert request.args.to_dict() == {
        "username": "app",
        "password": "secret",
        "to": "+14155550134",
        "text": body,
        "charset": "UTF-8",
        "coding": coding,
    }


def test_rejection_raises_error_without_url(httpserver, gateway):
    httpserver.expect_request(SENDSMS_PATH).respond_with_data("Authorization failed", 403)

    with pytest.raises(DeliveryError, match=r"^sendsms status must be 202, got 403$"):
        gateway.send("+14155550134", "123456 is your code")


@pytest.mark.parametrize(
    ("status", "expected"), [(503, TransientDeliveryError), (403, DeliveryError)]
)
def test_only_a_server_error_is_transient(httpserver, gateway, status, expected):
    httpserver.expect_request(SENDSMS_PATH).respond_with_data("", status)

    with pytest.raises(DeliveryError) as error:
        gateway.send("+14155550134", "123456 is your code")

    assert error.type is expected
