"""Settings, read from environment variables of the same name in upper case."""

from typing import cast

from flask import current_app
from pydantic import Field
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str
    redis_url: str
    redis_key_prefix: str = "totealong"

    secret_key: str = Field(min_length=32)
    phone_hash_key: str = Field(min_length=32)
    public_url: str
    trusted_proxy_count: int = Field(default=0, ge=0)

    smtp_url: str
    mail_sender: str
    operator_email: str

    s3_endpoint_url: str
    s3_bucket: str
    s3_region: str = "us-east-1"
    s3_access_key_id: str
    s3_secret_access_key: str

    sms_gateway_url: str | None = None
    push_relay_url: str | None = None

    app_bundle_id: str = "com.totealong.app"
    apple_team_id: str | None = None
    android_certificate_fingerprint: str | None = None
    app_store_url: str | None = None
    play_store_url: str | None = None


def get_settings() -> Settings:
    return cast(Settings, current_app.extensions["settings"])
