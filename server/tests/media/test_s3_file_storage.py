import boto3
import httpx
import pytest
from moto.server import ThreadedMotoServer

from totealong.core.settings import get_settings
from totealong.gateways.file_storage import S3FileStorage

BUCKET = "totealong-test"


@pytest.fixture
def endpoint_url(monkeypatch):
    monkeypatch.setenv("AWS_EC2_METADATA_DISABLED", "true")
    server = ThreadedMotoServer(ip_address="127.0.0.1", port=0, verbose=False)
    server.start()
    host, port = server.get_host_and_port()
    yield f"http://{host}:{port}"
    httpx.post(f"http://{host}:{port}/moto-api/reset")
    server.stop()


@pytest.fixture
def s3_client(endpoint_url):
    client = boto3.client(
        "s3",
        endpoint_url=endpoint_url,
        region_name="us-east-1",
        aws_access_key_id="test",
        aws_secret_access_key="test",
    )
    client.create_bucket(Bucket=BUCKET)
    return client


@pytest.fixture
def storage(endpoint_url, s3_client):
    fields = {
        "s3_endpoint_url": endpoint_url,
        "s3_bucket": BUCKET,
        "s3_access_key_id": "test",
        "s3_secret_access_key": "test",
    }
    storage = S3FileStorage(get_settings().model_copy(update=fields))
    storage.write_file("media/1/photo", b"content", "image/jpeg")
    return storage


def test_written_file_is_read_back(storage):
    assert storage.read_file("media/1/photo") == b"content"


def test_written_file_is_private(storage, endpoint_url):
    assert httpx.get(f"{endpoint_url}/{BUCKET}/media/1/photo").status_code == 403


def test_deleted_file_leaves_the_bucket(storage, s3_client):
    storage.delete_file("media/1/photo")

    assert s3_client.list_objects_v2(Bucket=BUCKET)["KeyCount"] == 0


def test_deleting_a_missing_file_changes_nothing(storage, s3_client):
    storage.delete_file("media/2/photo")

    assert s3_client.list_objects_v2(Bucket=BUCKET)["KeyCount"] == 1
