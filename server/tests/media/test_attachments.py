"""Access to a photo that `member` attaches to an item on the run of `owner`."""

from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.clients import connect_socket
from tests.support.media import build_photo, put_media, upload_media
from tests.support.run_api import patch_item, post_items
from totealong.core.clock import get_current_time
from totealong.core.transactions import commit_transaction
from totealong.media.service import erase_user_media
from totealong.media.tasks import delete_orphaned_media


@pytest.fixture
def photo_id(item, member_client):
    photo_id = upload_media(member_client)
    patch_item(member_client, item, photoId=photo_id)
    return photo_id


def get_download_status(client, photo_id):
    return client.get(f"/media/{photo_id}/photo").status_code


def test_runner_sees_an_attached_photo(photo_id, owner_client):
    assert get_download_status(owner_client, photo_id) == 200


def test_other_member_does_not_see_an_attached_photo(photo_id, other_member_client):
    assert get_download_status(other_member_client, photo_id) == 404


def test_download_requires_a_session(photo_id, anonymous_client):
    assert get_download_status(anonymous_client, photo_id) == 401


def test_runner_loses_access_to_a_removed_photo(item, photo_id, owner_client, member_client):
    patch_item(member_client, item, photoId=None)

    assert get_download_status(owner_client, photo_id) == 404


def test_attaching_another_users_photo_grants_no_access(run, photo_id, other_member_client):
    (own_item,) = post_items(other_member_client, run, "Tea").json["items"]

    response = patch_item(other_member_client, own_item, photoId=photo_id)

    assert response.status_code == 404
    assert get_download_status(other_member_client, photo_id) == 404


def test_viewer_cannot_make_the_photo_their_buddy(photo_id, owner_client):
    response = owner_client.put("/me/buddy", json={"buddyKind": "photo", "buddyUri": photo_id})

    assert response.status_code == 404


def test_upload_to_an_id_that_another_user_attached_is_rejected(item, owner_client, member_client):
    photo_id = uuid4()
    patch_item(member_client, item, photoId=photo_id)

    assert put_media(owner_client, photo_id, "photo", build_photo()).status_code == 404


def test_attached_photo_returns_404_until_its_upload(item, owner_client, member_client):
    photo_id = uuid4()

    patch_item(member_client, item, photoId=photo_id)

    assert get_download_status(owner_client, photo_id) == 404


def test_photo_attached_before_its_upload_appears_afterwards(item, owner_client, member_client):
    photo_id = uuid4()
    patch_item(member_client, item, photoId=photo_id)

    put_media(member_client, photo_id, "photo", build_photo())

    assert get_download_status(owner_client, photo_id) == 200


def test_late_upload_emits_sync_required_to_viewers(item, owner_client, member_client):
    photo_id = uuid4()
    patch_item(member_client, item, photoId=photo_id)
    socket = connect_socket(owner_client.token)

    put_media(member_client, photo_id, "photo", build_photo())

    assert socket.pop_events() == [("sync:required", {})]


def test_cleanup_deletes_only_old_unattached_media(photo_id, member_client, gateways, time_machine):
    upload_media(member_client)
    time_machine.move_to(get_current_time() + timedelta(days=8))
    recent_id = upload_media(member_client)

    delete_orphaned_media()

    assert set(gateways.file_storage.files) == {
        f"media/{photo_id}/photo",
        f"media/{recent_id}/photo",
    }


def test_erasing_a_user_deletes_only_their_files(photo_id, member, owner_client, gateways):
    other_photo_id = upload_media(owner_client)

    erase_user_media(member.id)
    commit_transaction()

    assert set(gateways.file_storage.files) == {f"media/{other_photo_id}/photo"}
