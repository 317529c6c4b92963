import pytest


@pytest.mark.parametrize("encoding", ["identity", "gzip"])
def test_unchanged_snapshot_returns_304(owner_client, circle, encoding):
    headers = {"Accept-Encoding": encoding}
    etag = owner_client.get("/sync", headers=headers).headers["ETag"]

    response = owner_client.get("/sync", headers={**headers, "If-None-Match": etag})

    assert response.status_code == 304


def test_changed_snapshot_returns_200(owner_client, circle):
    etag = owner_client.get("/sync").headers["ETag"]
    owner_client.patch(f"/circles/{circle.id}", json={"name": "Book club"})

    response = owner_client.get("/sync", headers={"If-None-Match": etag})

    assert response.status_code == 200
