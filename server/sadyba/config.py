"""Settings, read from environment variables."""

from pathlib import Path
from typing import Annotated

from flask import current_app
from pydantic import AfterValidator, Field, HttpUrl, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict


def check_url(url: str) -> str:
    """Validate `url` but return it as written, because parsing escapes placeholders in braces."""
    try:
        HttpUrl(url)
    except ValidationError as error:
        raise ValueError(error.errors()[0]["msg"]) from None
    return url


Url = Annotated[str, Field(pattern=r"^https?://"), AfterValidator(check_url)]
BaseUrl = Annotated[Url, AfterValidator(lambda url: url.rstrip("/"))]
FINGERPRINT_PATTERN = r"[0-9A-F]{2}(:[0-9A-F]{2}){31}"
FingerprintList = Annotated[
    str, Field(pattern=rf"^{FINGERPRINT_PATTERN}(,{FINGERPRINT_PATTERN})*$")
]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str
    redis_url: str
    secret_key: Annotated[str, Field(min_length=32)]
    public_url: BaseUrl
    upload_directory: Path
    mail_server: str
    mail_default_sender: str

    mail_port: int = 587
    mail_use_tls: bool = True
    mail_username: str | None = None
    mail_password: str | None = None
    push_gateway_url: BaseUrl | None = None
    push_gateway_token: str | None = None
    ios_bundle_id: str = "ua.sadyba.app"
    ios_critical_alerts: bool = False
    sia_public_host: str | None = None
    sia_public_port: Annotated[int, Field(ge=1, le=65535)] = 7700
    sia_test_interval_minutes: Annotated[int, Field(ge=1, le=24 * 60)] = 5
    sentry_dsn: Url | None = None
    minimum_app_version: Annotated[str, Field(pattern=r"^\d+\.\d+\.\d+$")] | None = None
    cors_origins: str = ""
    trusted_proxy_count: Annotated[int, Field(ge=0)] | None = None
    user_requests_per_minute: Annotated[int, Field(gt=0)] = 1200
    redis_key_prefix: str = "sadyba"

    operator_name: str | None = None
    operator_contact: str | None = None
    app_store_url: Url | None = None
    google_play_url: Url | None = None
    apple_team_id: Annotated[str, Field(pattern=r"^[A-Z0-9]{10}$")] | None = None
    android_package_name: str = "ua.sadyba.app"
    android_cert_fingerprints: FingerprintList | None = None

    @property
    def cors_origin_list(self) -> list[str]:
        return [origin.strip() for origin in self.cors_origins.split(",") if origin.strip()]


def load_settings() -> Settings:
    """Read the environment, or exit with the name of each missing or invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("Invalid environment variables:\n" + "\n".join(problems)) from None


def get_settings() -> Settings:
    settings: Settings = current_app.config["SETTINGS"]
    return settings
