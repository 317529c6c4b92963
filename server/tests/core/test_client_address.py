"""The address by which anonymous requests are rate limited."""

from flask import Flask
from flask_limiter.util import get_remote_address

from totealong.app import trust_proxies

PEER_ADDRESS = "127.0.0.1"


def get_client_address(proxy_count, forwarded_for):
    app = Flask(__name__)
    app.get("/")(get_remote_address)
    trust_proxies(app, proxy_count)
    return app.test_client().get("/", headers={"X-Forwarded-For": forwarded_for}).text


def test_forwarded_address_is_ignored_without_a_proxy():
    assert get_client_address(0, "192.0.2.1") == PEER_ADDRESS


def test_address_behind_a_proxy_is_the_one_that_it_appended():
    assert get_client_address(1, "192.0.2.1, 192.0.2.2") == "192.0.2.2"


def test_address_behind_two_proxies_is_the_one_that_the_first_appended():
    assert get_client_address(2, "192.0.2.1, 192.0.2.2, 192.0.2.3") == "192.0.2.2"
