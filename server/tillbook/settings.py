from pathlib import Path
from typing import Literal

from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

PLACEHOLDER_SECRET_PREFIX = "change-me"
MIN_SECRET_LENGTH = 32


class Settings(BaseSettings):
    """Each field is read from the environment variable of the same name, or from `.env`."""

    model_config = SettingsConfigDict(
        env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )

    secret_key: SecretStr
    database_url: str
    database_pool_size: int = Field(default=10, ge=1, le=30)
    broker_url: str
    worker_concurrency: int = Field(default=4, ge=1)
    public_url: str
    files_directory: Path

    access_token_lifetime_seconds: int = 15 * 60
    code_resend_interval_seconds: int = 60
    hourly_codes_per_address: int = 5
    hourly_codes_per_client: int = 30
    daily_invitations_per_shop: int = 100
    hourly_orders_per_client: int = 10
    hourly_orders_per_shop: int = 300
    max_images_per_shop: int = 50_000

    smtp_host: str | None = None
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: str | None = None

    sms_gateway_url: str | None = None
    sms_gateway_token: SecretStr | None = None

    app_id: str = "app.tillbook"
    apple_app_id: int | None = None
    apple_environment: Literal["Production", "Sandbox"] = "Production"
    apple_root_certificate_path: Path | None = None
    apple_private_key_path: Path | None = None
    apple_key_id: str | None = None
    apple_issuer_id: str | None = None
    google_service_account_path: Path | None = None

    @field_validator("secret_key")
    @classmethod
    def reject_weak_secret(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        if len(value) < MIN_SECRET_LENGTH or value.startswith(PLACEHOLDER_SECRET_PREFIX):
            raise ValueError(f"SECRET_KEY must be {MIN_SECRET_LENGTH} or more random characters")
        return secret_key
