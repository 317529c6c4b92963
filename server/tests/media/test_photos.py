from unittest.mock import patch
from uuid import uuid4

import pytest

from tests.support.media import build_photo, build_video, download_photo, put_media, upload_media
from totealong.core.errors import ApiError
from totealong.media.routes import MAX_UPLOADS_PER_HOUR


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
def test_photo_is_stored_as_jpeg_without_metadata(owner_client, image_format):
    photo_id = upload_media(owner_client, content=build_photo(image_format=image_format))

    photo = download_photo(owner_client, photo_id)

    assert (photo.format, dict(photo.getexif())) == ("JPEG", {})


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF"])
def test_rotated_photo_is_stored_upright(owner_client, image_format):
    photo_id = upload_media(
        owner_client, content=build_photo((60, 40), image_format, orientation=6)
    )

    assert download_photo(owner_client, photo_id).size == (40, 60)


def test_large_photo_is_resized(owner_client):
    photo_id = upload_media(owner_client, content=build_photo((4000, 3000)))

    assert download_photo(owner_client, photo_id).size == (1600, 1200)


def test_transparent_pixels_become_white(owner_client):
    content = build_photo(image_format="PNG", mode="RGBA", color=(0, 0, 0, 0))

    photo_id = upload_media(owner_client, content=content)

    assert download_photo(owner_client, photo_id).getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize("size", [(60, 40), (6400, 40)])
def test_16_bit_grey_photo_keeps_its_brightness(owner_client, size):
    content = build_photo(size, "PNG", mode="I;16", color=0x8000)

    photo_id = upload_media(owner_client, content=content)

    assert download_photo(owner_client, photo_id).getpixel((0, 0)) == (128, 128, 128)


@pytest.mark.parametrize(
    "build_content",
    [
        pytest.param(lambda: b"", id="empty"),
        pytest.param(lambda: b"<svg xmlns='http://www.w3.org/2000/svg'/>", id="svg"),
        pytest.param(lambda: build_photo((600, 400))[:-2000], id="truncated jpeg"),
        pytest.param(lambda: build_photo(image_format="HEIF")[:500], id="truncated heic"),
        pytest.param(build_video, id="video"),
    ],
)
def test_unreadable_photo_is_rejected(owner_client, build_content):
    response = put_media(owner_client, uuid4(), "photo", build_content())

    assert (response.status_code, response.json["code"]) == (422, "photoUnreadable")


def test_rejected_photo_is_not_stored(owner_client, gateways):
    put_media(owner_client, uuid4(), "photo", b"corrupt")

    assert gateways.file_storage.files == {}


@pytest.mark.parametrize("size", [(10_000, 5_001), (20_000, 10_000)])
def test_photo_over_50_megapixels_is_rejected(owner_client, size):
    response = put_media(
        owner_client, uuid4(), "photo", build_photo(size, "PNG", mode="1", color=0)
    )

    assert (response.json["code"], response.json["details"]) == ("tooManyPixels", {"limit": 50})


@pytest.mark.parametrize(("kind", "limit"), [("photo", 15), ("video", 50)])
def test_oversized_file_is_rejected_with_its_limit(owner_client, kind, limit):
    response = put_media(owner_client, uuid4(), kind, bytes(limit * 1024 * 1024 + 2048))

    assert response.status_code == 413
    assert response.json["code"] == f"{kind}TooLarge"
    assert response.json["details"] == {"limit": limit}


def test_upload_without_a_file_is_rejected(owner_client):
    assert owner_client.put(f"/media/{uuid4()}/photo", json={}).status_code == 400


def test_repeated_upload_keeps_the_first_content(owner_client):
    photo_id = upload_media(owner_client, content=build_photo((60, 40)))

    response = put_media(owner_client, photo_id, "photo", build_photo((10, 10)))

    assert response.status_code == 204
    assert download_photo(owner_client, photo_id).size == (60, 40)


def test_retry_of_failed_upload_with_same_idempotency_key_is_stored(owner_client, gateways):
    owner_client.environ_base["HTTP_IDEMPOTENCY_KEY"] = "same-key"
    photo_id = uuid4()
    outage_error = ApiError(503, "serverError", "file storage is unavailable")
    with patch.object(gateways.file_storage, "write_file", side_effect=outage_error):
        put_media(owner_client, photo_id, "photo", build_photo())

    put_media(owner_client, photo_id, "photo", build_photo())

    assert owner_client.get(f"/media/{photo_id}/photo").status_code == 200


def test_uploads_are_rate_limited_per_user(owner_client, member_client):
    for _ in range(MAX_UPLOADS_PER_HOUR):
        upload_media(owner_client)

    assert put_media(owner_client, uuid4(), "photo", build_photo()).status_code == 429
    assert put_media(member_client, uuid4(), "photo", build_photo()).status_code == 204
