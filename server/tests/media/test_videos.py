from uuid import uuid4

import pytest

from tests.support.media import (
    VIDEO_LOCATION,
    build_photo,
    build_video,
    download_photo,
    download_video,
    put_media,
    upload_media,
)


def test_ten_second_video_keeps_every_frame(owner_client):
    video_id = upload_media(owner_client, "video", build_video(duration_seconds=10))

    assert len(list(download_video(owner_client, video_id).decode(video=0))) == 20


def test_video_over_ten_seconds_is_rejected(owner_client):
    response = put_media(owner_client, uuid4(), "video", build_video(duration_seconds=11))

    assert (response.json["code"], response.json["details"]) == ("videoTooLong", {"limit": 10})


def test_video_loses_its_location(owner_client):
    content = build_video()
    assert VIDEO_LOCATION.encode() in content

    video_id = upload_media(owner_client, "video", content)

    assert "location" not in download_video(owner_client, video_id).metadata


def test_portrait_video_keeps_its_rotation(owner_client):
    video_id = upload_media(owner_client, "video", build_video(rotation_degrees=-90))

    assert next(download_video(owner_client, video_id).decode(video=0)).rotation == -90


def test_still_frame_of_portrait_video_is_upright(owner_client):
    video_id = upload_media(owner_client, "video", build_video(rotation_degrees=-90))

    assert download_photo(owner_client, video_id).size == (64, 96)


def test_hevc_video_gets_the_tag_that_ios_plays(owner_client):
    video_id = upload_media(owner_client, "video", build_video(codec="libx265"))

    assert download_video(owner_client, video_id).streams.video[0].cctx.codec_tag == "hvc1"


@pytest.mark.parametrize(
    "build_content",
    [
        pytest.param(lambda: b"", id="empty"),
        pytest.param(lambda: build_video()[:700], id="truncated"),
        pytest.param(lambda: build_video(codec="mpeg4"), id="unsupported codec"),
        pytest.param(build_photo, id="photo"),
    ],
)
def test_unreadable_video_is_rejected(owner_client, build_content):
    response = put_media(owner_client, uuid4(), "video", build_content())

    assert (response.status_code, response.json["code"]) == (422, "videoUnreadable")


def test_photo_has_no_video_file(owner_client):
    assert owner_client.get(f"/media/{upload_media(owner_client)}/video").status_code == 404
