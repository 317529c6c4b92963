from datetime import timedelta

from totealong.core.clock import get_current_time


def patch_profile(client, offset_minutes, **changes):
    edited_at = get_current_time() + timedelta(minutes=offset_minutes)
    return client.patch("/me", json=changes, headers={"Edited-At": edited_at.isoformat()})


def test_later_edit_wins_when_it_arrives_first(owner_client):
    patch_profile(owner_client, -1, displayName="Later")

    response = patch_profile(owner_client, -2, displayName="Earlier")

    assert response.json["displayName"] == "Later"


def test_earlier_edit_of_another_field_is_applied(owner_client):
    patch_profile(owner_client, -1, displayName="Later")

    response = patch_profile(owner_client, -2, address="7 Birch Ln")

    assert response.json["address"] == "7 Birch Ln"


def test_future_edit_time_is_capped_at_server_clock(owner_client):
    patch_profile(owner_client, 24 * 60, displayName="Future")

    response = patch_profile(owner_client, 0, displayName="Current")

    assert response.json["displayName"] == "Current"


def test_malformed_edit_time_returns_400(owner_client):
    response = owner_client.patch("/me", json={}, headers={"Edited-At": "yesterday"})

    assert response.status_code == 400
