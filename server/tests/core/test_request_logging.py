import io
import json
import logging

import pytest

from totealong.core.request_logging import LOGGING_CONFIG


@pytest.fixture
def log_output(caplog):
    options = dict(LOGGING_CONFIG["formatters"]["json"])
    handler = logging.StreamHandler(io.StringIO())
    handler.setFormatter(options.pop("()")(**options))
    caplog.set_level(logging.INFO, logger="totealong")
    logging.getLogger().addHandler(handler)
    yield handler.stream
    logging.getLogger().removeHandler(handler)


@pytest.fixture
def failing_rename(monkeypatch):
    def raise_error(_user, _circle_id, name):
        raise ValueError(name)

    monkeypatch.setattr("totealong.circles.service.rename_circle", raise_error)


def test_log_entry_has_the_request_id_of_the_response(owner_client, log_output):
    response = owner_client.get("/me")

    assert json.loads(log_output.getvalue())["requestId"] == response.headers["X-Request-Id"]


def test_log_entry_omits_query_string(owner_client, log_output):
    owner_client.get("/stores?q=pharmacy")

    assert "pharmacy" not in log_output.getvalue()


def test_unexpected_error_returns_500(owner_client, circle, failing_rename):
    response = owner_client.patch(f"/circles/{circle.id}", json={"name": "Book club"})

    assert (response.status_code, response.json["code"]) == (500, "serverError")


def test_unexpected_error_logs_its_type(owner_client, circle, failing_rename, log_output):
    owner_client.patch(f"/circles/{circle.id}", json={"name": "Book club"})

    assert "builtins.ValueError" in log_output.getvalue()


def test_unexpected_error_logs_no_request_data(owner_client, circle, failing_rename, log_output):
    owner_client.patch(f"/circles/{circle.id}", json={"name": "Book club"})

    private_values = ["Book club", str(circle.id), owner_client.token]
    assert [value for value in private_values if value in log_output.getvalue()] == []
