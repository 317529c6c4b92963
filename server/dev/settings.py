"""Development defaults. Environment variables and the repository's `.env` override them."""

from pathlib import Path

from pydantic import Field
from pydantic_settings import SettingsConfigDict

from totealong.core.settings import Settings


class DevelopmentSettings(Settings):
    model_config = SettingsConfigDict(env_file=Path(__file__).parents[2] / ".env", extra="ignore")

    host: str = "127.0.0.1"
    port: int = 8000
    # Without it, uploads are kept in memory.
    upload_directory: Path | None = None

    database_url: str = "postgresql:///totealong_development"
    redis_url: str = "redis://127.0.0.1:6379/0"
    secret_key: str = "development-only-secret-key-0123456789"
    phone_hash_key: str = "development-only-phone-hash-key-0123456789"
    public_url: str = Field(default="", validate_default=False)
    mail_sender: str = "Totealong <hello@totealong.example>"
    operator_email: str = "support@totealong.example"

    # The fake gateways do not read these.
    smtp_url: str = "smtp://127.0.0.1:1025"
    s3_endpoint_url: str = "http://127.0.0.1:9000"
    s3_bucket: str = "totealong"
    s3_access_key_id: str = "development"
    s3_secret_access_key: str = "development"

    def model_post_init(self, _context: object, /) -> None:
        self.public_url = self.public_url or f"http://{self.host}:{self.port}"
