from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.clients import connect_socket
from tests.support.responses import get_error
from tests.support.run_api import patch_item
from totealong.core.clock import get_current_time


def build_earlier_headers():
    return {"Edited-At": (get_current_time() - timedelta(minutes=1)).isoformat()}


def test_checked_item_is_emitted_to_requester(owner_client, member_client, item):
    socket = connect_socket(member_client.token)

    patch_item(owner_client, item, checked=True, priceCents=449)

    expected = item | {"checked": True, "priceCents": 449, "version": 2}
    assert socket.pop_payloads("item:update") == [expected]


def test_earlier_edit_of_same_field_is_ignored(owner_client, member_client, item):
    patch_item(member_client, item, text="Brown eggs")

    response = patch_item(owner_client, item, text="White eggs", headers=build_earlier_headers())

    assert response.json["text"] == "Brown eggs"


def test_earlier_edit_of_another_field_is_kept(owner_client, member_client, item):
    patch_item(member_client, item, note="Large")

    response = patch_item(owner_client, item, checked=True, headers=build_earlier_headers())

    assert (response.json["note"], response.json["checked"]) == ("Large", True)


@pytest.mark.parametrize(
    ("first_field", "second_field"), [("checked", "soldOut"), ("soldOut", "checked")]
)
def test_checked_and_sold_out_clear_each_other(owner_client, item, first_field, second_field):
    patch_item(owner_client, item, **{first_field: True})

    response = patch_item(owner_client, item, **{second_field: True})

    assert (response.json[first_field], response.json[second_field]) == (False, True)


def test_checked_with_sold_out_is_rejected(owner_client, item):
    response = patch_item(owner_client, item, checked=True, soldOut=True)

    assert get_error(response) == (422, "validationFailed")


def test_removing_checked_item_emits_delete_to_runner(owner_client, member_client, item):
    patch_item(owner_client, item, checked=True)
    socket = connect_socket(owner_client.token)

    member_client.delete(f"/items/{item['id']}")

    assert socket.pop_events() == [("item:delete", {"id": item["id"]})]


def test_edit_of_removed_item_returns_404(owner_client, member_client, item):
    member_client.delete(f"/items/{item['id']}")

    assert patch_item(owner_client, item, checked=True).status_code == 404


@pytest.mark.parametrize(
    "changes", [{"priceCents": -1}, {"priceCents": 1_000_001}, {"checked": None}, {"text": None}]
)
def test_invalid_change_returns_422(owner_client, item, changes):
    assert patch_item(owner_client, item, **changes).status_code == 422


def test_photo_of_another_user_returns_404(owner_client, member_client, item):
    photo_id = uuid4()
    patch_item(owner_client, item, photoId=photo_id)
    patch_item(owner_client, item, photoId=None)

    assert patch_item(member_client, item, photoId=photo_id).status_code == 404
