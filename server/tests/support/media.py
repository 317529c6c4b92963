"""Small photos and videos, generated in memory."""

from io import BytesIO
from uuid import uuid4

import av
from PIL import ExifTags, Image

VIDEO_LOCATION = "+45.5231-122.6765/"


def build_photo(size=(60, 40), image_format="JPEG", orientation=1, mode="RGB", color="red"):
    """Return a photo whose EXIF data holds `orientation` and a GPS position."""
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (45.0, 31.0, 23.0)}
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, exif=exif.tobytes())
    return output.getvalue()


def build_video(duration_seconds=1, rotation_degrees=0, codec="libx264"):
    """Return a 96 by 64 QuickTime video that is tagged with VIDEO_LOCATION."""
    output = BytesIO()
    with av.open(output, "w", format="mov") as container:
        container.metadata["location"] = VIDEO_LOCATION
        options = {"x265-params": "log-level=none"} if codec == "libx265" else {}
        stream = container.add_stream(codec, rate=2, options=options)
        stream.cctx.width, stream.cctx.height = 96, 64
        stream.set_display_rotation(rotation_degrees)
        for _ in range(duration_seconds * 2):
            container.mux(stream.encode(av.VideoFrame.from_image(Image.new("RGB", (96, 64)))))
        container.mux(stream.encode())
    return output.getvalue()


def put_media(client, media_id, kind, content):
    return client.put(f"/media/{media_id}/{kind}", data={"file": (BytesIO(content), "upload")})


def upload_media(client, kind="photo", content=None):
    """Upload `content`, by default a small photo, and return its id."""
    media_id = str(uuid4())
    response = put_media(client, media_id, kind, content or build_photo())
    assert response.status_code == 204, response.json
    return media_id


def download_photo(client, media_id):
    return Image.open(BytesIO(client.get(f"/media/{media_id}/photo").data))


def download_video(client, media_id):
    return av.open(BytesIO(client.get(f"/media/{media_id}/video").data))
