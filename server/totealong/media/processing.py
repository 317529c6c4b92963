"""Validates uploads and rewrites them without metadata such as the location."""

from dataclasses import dataclass
from io import BytesIO

import av
from av.container import InputContainer
from PIL import Image, ImageOps
from pillow_heif import register_heif_opener

from totealong.core.errors import ApiError

MAX_MEGAPIXELS = 50
MAX_VIDEO_SECONDS = 10
# A clip trimmed to the limit can run a few frames over it.
VIDEO_DURATION_TOLERANCE_SECONDS = 0.25
PHOTO_EDGE_PIXELS = 1600
STILL_FRAME_EDGE_PIXELS = 512
PHOTO_FORMATS = ["JPEG", "PNG", "WEBP", "HEIF"]
# The MP4 tag under which iOS plays each accepted codec.
TAG_BY_VIDEO_CODEC = {"h264": "avc1", "hevc": "hvc1"}

register_heif_opener()


@dataclass(frozen=True)
class ProcessedVideo:
    content: bytes
    still_frame: bytes


class TooManyPixelsError(ApiError):
    def __init__(self) -> None:
        message = f"width times height must be at most {MAX_MEGAPIXELS} megapixels"
        super().__init__(422, "tooManyPixels", message, limit=MAX_MEGAPIXELS)


class UnreadableVideoError(ApiError):
    def __init__(self) -> None:
        super().__init__(422, "videoUnreadable", "file must be an intact H.264 or HEVC MP4 or MOV")


def process_photo(content: bytes) -> bytes:
    """Return an upright JPEG of at most PHOTO_EDGE_PIXELS on each side."""
    try:
        with Image.open(BytesIO(content), formats=PHOTO_FORMATS) as image:
            _check_pixel_count(image.width, image.height)
            image.thumbnail((PHOTO_EDGE_PIXELS, PHOTO_EDGE_PIXELS))
            return _encode_jpeg(ImageOps.exif_transpose(image))
    except Image.DecompressionBombError as error:
        raise TooManyPixelsError from error
    # Pillow's and libheif's decoders report corrupt input through all of these.
    except (OSError, ValueError, SyntaxError, EOFError, RuntimeError) as error:
        message = f"file must be an intact image in one of {', '.join(PHOTO_FORMATS)}"
        raise ApiError(422, "photoUnreadable", message) from error


def process_video(content: bytes) -> ProcessedVideo:
    """Return the video track alone as an MP4, and its first frame as a JPEG."""
    try:
        # Naming the format keeps FFmpeg from treating the upload as a playlist of other files.
        with av.open(BytesIO(content), "r", format="mov") as source:
            _check_video_stream(source)
            still_frame = _extract_still_frame(source)
        with av.open(BytesIO(content), "r", format="mov") as source:
            return ProcessedVideo(_copy_video_stream(source), still_frame)
    except av.FFmpegError as error:
        raise UnreadableVideoError from error


def _check_pixel_count(width: int, height: int) -> None:
    if width * height > MAX_MEGAPIXELS * 1_000_000:
        raise TooManyPixelsError


def _encode_jpeg(image: Image.Image) -> bytes:
    if image.mode == "I;16":
        # Pillow's conversion clips 16-bit grey values instead of scaling them.
        image = image.point(lambda value: value / 256)
    # Pasting onto a new image flattens transparency and removes all metadata.
    canvas = Image.new("RGB", image.size, "white")
    pixels = image.convert("RGBA")
    canvas.paste(pixels, mask=pixels)
    output = BytesIO()
    canvas.save(output, "JPEG", quality=82)
    return output.getvalue()


def _check_video_stream(source: InputContainer) -> None:
    stream = next(iter(source.streams.video), None)
    if stream is None or stream.name not in TAG_BY_VIDEO_CODEC or source.duration is None:
        raise UnreadableVideoError
    _check_pixel_count(stream.cctx.width, stream.cctx.height)
    duration_seconds = source.duration / av.time_base
    if duration_seconds > MAX_VIDEO_SECONDS + VIDEO_DURATION_TOLERANCE_SECONDS:
        message = f"duration must be at most {MAX_VIDEO_SECONDS} s, got {duration_seconds:.1f} s"
        raise ApiError(422, "videoTooLong", message, limit=MAX_VIDEO_SECONDS)


def _extract_still_frame(source: InputContainer) -> bytes:
    frame = next(source.decode(video=0), None)
    if frame is None:
        raise UnreadableVideoError
    image = frame.to_image()
    image.thumbnail((STILL_FRAME_EDGE_PIXELS, STILL_FRAME_EDGE_PIXELS))
    return _encode_jpeg(image.rotate(frame.rotation, expand=True))


def _copy_video_stream(source: InputContainer) -> bytes:
    source_stream = source.streams.video[0]
    output = BytesIO()
    with av.open(output, "w", format="mp4") as target:
        target_stream = target.add_stream_from_template(source_stream)
        target_stream.cctx.codec_tag = TAG_BY_VIDEO_CODEC[source_stream.name]
        for packet in source.demux(source_stream):
            # The demuxer ends with an empty packet that has no timestamp.
            if packet.dts is not None:
                packet.stream = target_stream
                target.mux(packet)
    return output.getvalue()
