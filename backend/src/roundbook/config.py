"""Settings, read from the environment."""

from pathlib import Path
from typing import Annotated

from flask import current_app
from pydantic import (
    AnyUrl,
    Field,
    HttpUrl,
    NameEmail,
    RedisDsn,
    SecretStr,
    UrlConstraints,
    ValidationError,
)
from pydantic_settings import BaseSettings
from sqlalchemy import URL, make_url

MIN_SECRET_KEY_LENGTH = 32
# Comma-separated SHA-256 fingerprints, each as keytool prints it.
FINGERPRINT_LIST_PATTERN = r"^(([0-9A-F]{2}:){31}[0-9A-F]{2}(, ?|$))*$"


class Settings(BaseSettings):
    database_url: str = Field(pattern=r"^postgres(ql)?://")
    redis_url: RedisDsn
    smtp_url: Annotated[AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"])]
    mail_from: NameEmail
    secret_key: SecretStr = Field(min_length=MIN_SECRET_KEY_LENGTH)
    media_root: Path
    public_url: HttpUrl
    # Optional: the apps that may use the passkeys of PUBLIC_URL's host.
    ios_app_id: str | None = None
    android_package_name: str | None = None
    android_certificate_fingerprints: str = Field(default="", pattern=FINGERPRINT_LIST_PATTERN)

    @property
    def android_fingerprints(self) -> list[str]:
        return self.android_certificate_fingerprints.replace(",", " ").split()

    @property
    def sqlalchemy_url(self) -> URL:
        return make_url(self.database_url).set(drivername="postgresql+psycopg")

    @property
    def redis_prefix(self) -> str:
        """Prefix of every Redis key and channel, so that deployments can share one Redis."""
        return f"roundbook:{self.sqlalchemy_url.database}:"


def load_settings() -> Settings:
    """Read the environment, or exit with one line for each missing or invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        lines = [f"  {str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("\n".join(["Invalid environment variables:", *lines])) from None


def get_settings() -> Settings:
    settings: Settings = current_app.config["SETTINGS"]
    return settings
