import pytest

from tests.support.notifications import register_device
from totealong.notifications.devices import list_devices


def list_tokens(user):
    return [device.token for device in list_devices(user.id)]


def test_user_can_have_several_devices(member):
    register_device(member, "phone")
    register_device(member, "tablet")

    assert list_tokens(member) == ["phone", "tablet"]


def test_token_moves_to_the_account_that_signs_in(owner, member):
    register_device(owner, "phone")

    register_device(member, "phone")

    assert (list_tokens(owner), list_tokens(member)) == ([], ["phone"])


def test_new_token_replaces_the_sessions_previous_one(member):
    client = register_device(member, "first")

    client.put("/me/device", json={"platform": "ios", "token": "second"})

    assert list_tokens(member) == ["second"]


def test_sign_out_removes_the_token(member):
    register_device(member, "phone").delete("/auth/session")

    assert list_tokens(member) == []


@pytest.mark.parametrize("token", ["", "../other", "a" * 1025])
def test_malformed_token_is_rejected(member_client, token):
    response = member_client.put("/me/device", json={"platform": "ios", "token": token})

    assert response.status_code == 422
