import httpx
import pytest

from dev.production.services import run_s3_server
from totealong.core.errors import ApiError
from totealong.core.settings import get_settings
from totealong.gateways.file_storage import S3FileStorage

BUCKET = "totealong-test"
KEY = "media/1/photo"


@pytest.fixture(scope="module")
def endpoint_url():
    with run_s3_server(BUCKET) as url:
        yield url


@pytest.fixture
def storage(endpoint_url, monkeypatch):
    monkeypatch.setenv("AWS_EC2_METADATA_DISABLED", "true")
    fields = {"s3_endpoint_url": endpoint_url, "s3_bucket": BUCKET}
    storage = S3FileStorage(get_settings().model_copy(update=fields))
    storage.write_file(KEY, b"content", "image/jpeg")
    return storage


def test_written_file_is_read_back(storage):
    assert storage.read_file(KEY) == b"content"


def test_written_file_is_private(storage, endpoint_url):
    assert httpx.get(f"{endpoint_url}/{BUCKET}/{KEY}", trust_env=False).status_code == 403


def test_deleted_file_leaves_the_bucket(storage):
    storage.delete_file(KEY)

    with pytest.raises(ApiError, check=lambda error: "NoSuchKey" in str(error.__cause__)):
        storage.read_file(KEY)


def test_deleting_a_missing_file_changes_nothing(storage):
    storage.delete_file("media/2/photo")

    assert storage.read_file(KEY) == b"content"


def test_storage_failure_becomes_503(storage):
    with pytest.raises(ApiError, check=lambda error: error.status_code == 503):
        storage.read_file("media/2/photo")
