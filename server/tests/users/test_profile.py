import pytest

from tests.support.clients import connect_socket
from tests.support.responses import get_synced


@pytest.mark.parametrize(
    ("field_name", "text", "expected"),
    [
        ("displayName", "  Ana Torres ", "Ana Torres"),
        ("displayName", "👩\u200d🍳", "👩\u200d🍳"),
        ("venmoHandle", "Ana-Torres_1", "Ana-Torres_1"),
        ("zelleHandle", "+1 (415) 555-0134", "4155550134"),
        ("zelleHandle", "Ana@Example.com", "ana@example.com"),
        ("zelleHandle", None, None),
    ],
)
def test_field_is_normalized(owner_client, field_name, text, expected):
    assert owner_client.patch("/me", json={field_name: text}).json[field_name] == expected


@pytest.mark.parametrize(
    "changes",
    [
        {"displayName": " "},
        {"displayName": "\u200b \u2060\ufe0f"},
        {"displayName": None},
        {"displayName": "a" * 41},
        {"venmoHandle": "ana&amount=500"},
        {"zelleHandle": "555-0134"},
        {"zelleHandle": "+44 20 7946 0958"},
        {"language": "fr"},
        {"email": "other@example.com"},
    ],
)
def test_invalid_change_returns_422(owner_client, changes):
    assert owner_client.patch("/me", json=changes).status_code == 422


def test_profile_event_equals_the_user_in_sync(owner_client, member_client, circle):
    socket = connect_socket(member_client.token)

    owner_client.patch("/me", json={"displayName": "Ana Torres"})

    assert socket.pop_payloads("user:update") == get_synced(member_client, "users")


def test_friend_receives_profile_without_contact_details(owner_client, member_client, circle):
    socket = connect_socket(member_client.token)

    owner_client.patch("/me", json={"displayName": "Ana Torres"})

    (payload,) = socket.pop_payloads("user:update")
    assert payload.keys().isdisjoint({"email", "phoneLastDigits"})
