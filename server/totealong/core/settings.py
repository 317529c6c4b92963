"""Settings, read from environment variables of the same name in upper case."""

import sys
from typing import Annotated, cast
from urllib.parse import urlsplit

from flask import current_app
from pydantic import AfterValidator, Field, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_KEY_LENGTH = 32
MIN_DISTINCT_KEY_CHARACTERS = 10


def check_key_strength(key: str) -> str:
    if len(key) < MIN_KEY_LENGTH or len(set(key)) < MIN_DISTINCT_KEY_CHARACTERS:
        raise ValueError(
            f"must be at least {MIN_KEY_LENGTH} random characters; use `openssl rand -hex 32`"
        )
    return key


def normalize_public_url(url: str) -> str:
    parts = urlsplit(url)
    if parts.scheme != "https" and parts.hostname not in ("localhost", "127.0.0.1"):
        raise ValueError(f"must start with https://, got {url}")
    return url.rstrip("/")


def check_smtp_url(url: str) -> str:
    parts = urlsplit(url)
    if parts.scheme not in ("smtp", "smtp+starttls", "smtps") or not parts.hostname:
        raise ValueError("must have a host and the scheme smtp, smtp+starttls or smtps")
    if parts.username and parts.scheme == "smtp":
        raise ValueError("must use smtp+starttls or smtps when it has credentials")
    return url


SecretKey = Annotated[str, AfterValidator(check_key_strength)]
MailAddress = Annotated[str, Field(pattern=r"^.+@.+$")]
HttpAddress = Annotated[str, Field(pattern=r"^https?://.+")]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://")
    redis_url: str = Field(pattern=r"^rediss?://")
    redis_key_prefix: str = "totealong"

    secret_key: SecretKey
    phone_hash_key: SecretKey
    public_url: Annotated[HttpAddress, AfterValidator(normalize_public_url)]
    trusted_proxy_count: int = Field(default=0, ge=0)

    smtp_url: Annotated[str, AfterValidator(check_smtp_url)]
    mail_sender: MailAddress
    operator_email: MailAddress

    s3_endpoint_url: HttpAddress
    s3_bucket: str
    s3_region: str = "us-east-1"
    s3_access_key_id: str
    s3_secret_access_key: str

    sms_gateway_url: HttpAddress | None = None
    push_relay_url: HttpAddress | None = None

    app_bundle_id: str = "com.totealong.app"
    apple_team_id: str | None = None
    android_certificate_fingerprint: str | None = None
    app_store_url: str | None = None
    play_store_url: str | None = None


def load_settings() -> Settings:
    """Read the settings, or exit with one line for each that is missing or invalid."""
    try:
        return Settings()
    except ValidationError as error:
        messages = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        sys.exit("\n".join(["Invalid settings:", *messages]))


def get_settings() -> Settings:
    return cast(Settings, current_app.extensions["settings"])
