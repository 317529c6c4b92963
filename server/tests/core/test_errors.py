import pytest


def test_unknown_path_has_the_error_shape(owner_client):
    expected = {"code": "notFound", "message": "Not Found", "details": {}}

    assert owner_client.get("/missing").json == expected


def test_missing_token_returns_401(anonymous_client):
    assert anonymous_client.get("/sync").status_code == 401


@pytest.mark.parametrize("display_name", ["", "  ", "a" * 41, "a\x00b", "\ud83d", None, 7])
def test_invalid_text_names_the_field(owner_client, display_name):
    response = owner_client.patch("/me", json={"displayName": display_name})

    assert list(response.json["details"]["fields"]) == ["displayName"]


def test_text_length_is_counted_in_code_points(owner_client):
    assert owner_client.patch("/me", json={"displayName": "🥑" * 40}).status_code == 200


def test_malformed_json_returns_400(owner_client):
    assert owner_client.patch("/me", data="{").json["code"] == "badRequest"


def test_oversized_body_returns_413(owner_client):
    response = owner_client.patch("/me", json={"address": "a" * 256 * 1024})

    assert (response.status_code, response.json["code"]) == (413, "bodyTooLarge")
