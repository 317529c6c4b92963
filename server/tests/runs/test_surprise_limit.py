import pytest

from tests.support.run_api import patch_request, post_surprise
from totealong.runs.requests import surprises


@pytest.fixture(autouse=True)
def surprise_at_limit(monkeypatch, owner_client, member, circle):
    monkeypatch.setattr(surprises, "MAX_PENDING_SURPRISES_PER_USER", 1)
    return post_surprise(owner_client, member).json


def test_surprise_past_limit_names_limit(owner_client, member):
    error = post_surprise(owner_client, member).json

    assert (error["code"], error["details"]) == ("tooManySurprises", {"limit": 1})


def test_delivered_surprise_does_not_count_towards_limit(owner_client, member, surprise_at_limit):
    patch_request(owner_client, surprise_at_limit["id"], status="delivered")

    assert post_surprise(owner_client, member).status_code == 201


def test_surprise_does_not_count_towards_recipients_limit(member_client, owner):
    assert post_surprise(member_client, owner).status_code == 201
