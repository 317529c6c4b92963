import pytest

from totealong.core.settings import get_settings

APPLE_PATH = "/.well-known/apple-app-site-association"
ANDROID_PATH = "/.well-known/assetlinks.json"


@pytest.mark.parametrize(
    ("path", "heading"),
    [
        ("/privacy", "Privacy"),
        ("/privacy?lang=es", "Privacidad"),
        ("/terms", "Terms"),
        ("/terms?lang=es", "Términos"),
    ],
)
def test_legal_page_is_public_in_both_languages(anonymous_client, path, heading):
    assert f"<h1>{heading}</h1>" in anonymous_client.get(path).text


def test_apple_association_claims_invite_links(monkeypatch, anonymous_client):
    monkeypatch.setattr(get_settings(), "apple_team_id", "ABCDE12345")

    assert anonymous_client.get(APPLE_PATH).json["applinks"]["details"] == [
        {"appIDs": ["ABCDE12345.com.totealong.app"], "components": [{"/": "/invite/*"}]}
    ]


def test_android_association_names_package_and_certificate(monkeypatch, anonymous_client):
    monkeypatch.setattr(get_settings(), "android_certificate_fingerprint", "AA:BB")

    (statement,) = anonymous_client.get(ANDROID_PATH).json

    assert statement == {
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": "com.totealong.app",
            "sha256_cert_fingerprints": ["AA:BB"],
        },
    }


@pytest.mark.parametrize("path", [APPLE_PATH, ANDROID_PATH])
def test_association_file_returns_404_until_configured(anonymous_client, path):
    assert anonymous_client.get(path).status_code == 404
