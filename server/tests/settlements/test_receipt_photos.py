import pytest

from tests.support.media import upload_media
from tests.support.run_api import patch_request
from tests.support.settlements import (
    get_settlement,
    post_settlement,
)


@pytest.fixture
def photo_id(owner_client, unpaid_request):
    media_id = upload_media(owner_client)
    post_settlement(owner_client, unpaid_request, photoId=media_id)
    return media_id


@pytest.fixture
def delivered_request(owner_client, unpaid_request, photo_id):
    patch_request(owner_client, unpaid_request.id, status="delivered")
    return unpaid_request


def test_photo_id_is_hidden_from_requester_before_delivery(member_client, unpaid_request, photo_id):
    assert get_settlement(member_client, unpaid_request)["photoId"] is None


def test_requester_cannot_download_photo_before_delivery(member_client, photo_id):
    assert member_client.get(f"/media/{photo_id}/photo").status_code == 404


def test_requester_sees_photo_id_after_delivery(member_client, delivered_request, photo_id):
    assert get_settlement(member_client, delivered_request)["photoId"] == photo_id


def test_requester_downloads_photo_after_delivery(member_client, delivered_request, photo_id):
    assert member_client.get(f"/media/{photo_id}/photo").status_code == 200


def test_photo_of_another_user_returns_404(owner_client, stranger_client, unpaid_request):
    photo_id = upload_media(stranger_client)

    assert post_settlement(owner_client, unpaid_request, photoId=photo_id).status_code == 404
