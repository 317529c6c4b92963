"""Private file storage."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Protocol

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

from totealong.core.errors import ApiError
from totealong.core.settings import Settings

CLIENT_CONFIG = Config(
    connect_timeout=5,
    read_timeout=15,
    retries={"total_max_attempts": 2},
    # Many S3-compatible stores support neither bucket subdomains nor boto3's default checksums.
    s3={"addressing_style": "path"},
    request_checksum_calculation="when_required",
    response_checksum_validation="when_required",
)

logger = logging.getLogger(__name__)


class FileStorage(Protocol):
    def write_file(self, key: str, content: bytes, content_type: str) -> None: ...

    def read_file(self, key: str) -> bytes: ...

    def delete_file(self, key: str) -> None:
        """Delete `key`. A missing key is not an error."""


@contextmanager
def convert_errors_to_503() -> Iterator[None]:
    try:
        yield
    except (BotoCoreError, ClientError) as error:
        logger.warning("S3 request failed with %s", type(error).__name__)
        raise ApiError(503, "serverError", "file storage is unavailable") from error


class S3FileStorage:
    def __init__(self, settings: Settings) -> None:
        self._bucket = settings.s3_bucket
        self._client = boto3.client(
            "s3",
            endpoint_url=settings.s3_endpoint_url,
            region_name=settings.s3_region,
            aws_access_key_id=settings.s3_access_key_id,
            aws_secret_access_key=settings.s3_secret_access_key,
            config=CLIENT_CONFIG,
        )

    @convert_errors_to_503()
    def write_file(self, key: str, content: bytes, content_type: str) -> None:
        self._client.put_object(
            Bucket=self._bucket, Key=key, Body=content, ContentType=content_type
        )

    @convert_errors_to_503()
    def read_file(self, key: str) -> bytes:
        return self._client.get_object(Bucket=self._bucket, Key=key)["Body"].read()

    @convert_errors_to_503()
    def delete_file(self, key: str) -> None:
        self._client.delete_object(Bucket=self._bucket, Key=key)
