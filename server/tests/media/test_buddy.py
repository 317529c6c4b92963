from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.media import build_video, put_media, upload_media
from totealong.core.clock import get_current_time
from totealong.media.tasks import delete_orphaned_media


def put_buddy(client, buddy_kind, buddy_uri):
    return client.put("/me/buddy", json={"buddyKind": buddy_kind, "buddyUri": buddy_uri})


def get_buddy(client):
    profile = client.get("/me").json
    return profile["buddyKind"], profile["buddyUri"]


def test_built_in_becomes_the_buddy(owner_client):
    put_buddy(owner_client, "builtin", "owl")

    assert get_buddy(owner_client) == ("builtin", "owl")


def test_uploaded_photo_becomes_the_buddy(owner_client):
    photo_id = upload_media(owner_client)

    put_buddy(owner_client, "photo", photo_id)

    assert get_buddy(owner_client) == ("photo", photo_id)


@pytest.mark.parametrize(
    ("buddy_kind", "buddy_uri"),
    [("builtin", "dragon"), ("photo", "fox"), ("builtin", "00000000-0000-4000-8000-000000000000")],
)
def test_uri_that_does_not_match_the_kind_is_rejected(owner_client, buddy_kind, buddy_uri):
    assert put_buddy(owner_client, buddy_kind, buddy_uri).status_code == 422


def test_photo_cannot_be_a_video_buddy(owner_client):
    assert put_buddy(owner_client, "video", upload_media(owner_client)).status_code == 404


def test_another_users_photo_cannot_be_the_buddy(owner_client, member_client):
    assert put_buddy(owner_client, "photo", upload_media(member_client)).status_code == 404


def test_corrupt_file_leaves_the_previous_buddy(owner_client):
    put_buddy(owner_client, "builtin", "owl")
    photo_id = str(uuid4())
    put_media(owner_client, photo_id, "photo", b"corrupt")

    put_buddy(owner_client, "photo", photo_id)

    assert get_buddy(owner_client) == ("builtin", "owl")


def test_replaced_video_and_its_still_frame_are_deleted(owner_client, gateways):
    put_buddy(owner_client, "video", upload_media(owner_client, "video", build_video()))

    put_buddy(owner_client, "builtin", "fox")

    assert gateways.file_storage.files == {}


def test_choosing_the_current_buddy_again_keeps_its_file(owner_client):
    photo_id = upload_media(owner_client)
    put_buddy(owner_client, "photo", photo_id)

    put_buddy(owner_client, "photo", photo_id)

    assert owner_client.get(f"/media/{photo_id}/photo").status_code == 200


def test_orphan_cleanup_keeps_the_buddy(owner_client, gateways, time_machine):
    put_buddy(owner_client, "photo", upload_media(owner_client))
    time_machine.move_to(get_current_time() + timedelta(days=8))

    delete_orphaned_media()

    assert len(gateways.file_storage.files) == 1
