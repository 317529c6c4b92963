import pytest

from totealong.core.settings import load_settings

VALID_ENVIRONMENT = {
    "DATABASE_URL": "postgresql://127.0.0.1/totealong",
    "REDIS_URL": "redis://127.0.0.1:6379/0",
    "SECRET_KEY": "q8Zr1vN0cXw5LkT7bHs2GdY9mPe4UaJ6",
    "PHONE_HASH_KEY": "Vb3Kx9Qm2Lr7Wd1Tz6Hs0Yc5Np8Ge4Fu",
    "PUBLIC_URL": "https://totealong.example/",
    "SMTP_URL": "smtp://127.0.0.1:1025",
    "MAIL_SENDER": "hello@totealong.example",
    "OPERATOR_EMAIL": "support@totealong.example",
    "S3_ENDPOINT_URL": "http://127.0.0.1:9000",
    "S3_BUCKET": "totealong",
    "S3_ACCESS_KEY_ID": "key-id",
    "S3_SECRET_ACCESS_KEY": "key",
}


@pytest.fixture(autouse=True)
def valid_environment(app, monkeypatch):
    for name, value in VALID_ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


def test_public_url_loses_its_trailing_slash():
    assert load_settings().public_url == "https://totealong.example"


@pytest.mark.parametrize("name", VALID_ENVIRONMENT)
def test_missing_setting_exits_with_its_name(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=name):
        load_settings()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "short"),
        ("SECRET_KEY", "changeme" * 8),
        ("PHONE_HASH_KEY", "a" * 64),
        ("PUBLIC_URL", "http://totealong.example"),
        ("DATABASE_URL", "sqlite:///totealong.db"),
        ("REDIS_URL", "127.0.0.1:6379"),
        ("SMTP_URL", "http://127.0.0.1"),
        ("SMTP_URL", "smtp://"),
        ("SMTP_URL", "smtp://user:secret@127.0.0.1"),
        ("OPERATOR_EMAIL", "support"),
        ("PUSH_RELAY_URL", "relay"),
    ],
)
def test_weak_or_malformed_setting_exits_with_its_name(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=name):
        load_settings()
