"""Settings, read from environment variables of the same name in upper case."""

from pathlib import Path
from typing import Annotated, Literal, cast

from flask import current_app
from pydantic import AfterValidator, Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError


def _select_psycopg_driver(database_url: str) -> str:
    try:
        url = make_url(database_url)
    except ArgumentError as error:
        raise ValueError("expected postgresql://user:password@host/database") from error
    if url.get_backend_name() not in ("postgres", "postgresql"):
        raise ValueError(f"expected a postgresql:// address, got {url.get_backend_name()}://")
    return url.set(drivername="postgresql+psycopg").render_as_string(hide_password=False)


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, frozen=True)

    secret_key: SecretStr = Field(min_length=32)
    database_url: Annotated[str, AfterValidator(_select_psycopg_driver)]
    database_pool_size: int = Field(default=10, ge=1)
    # Required, but the dev entry and the tests pass None to use in-process replacements.
    redis_url: str | None
    uploads_directory: Path

    mail_server: str
    mail_port: int = 587
    mail_security: Literal["starttls", "tls", "none"] = "starttls"
    mail_username: str | None = None
    mail_password: SecretStr | None = None
    mail_sender: str

    currency: str = Field(default="RUB", pattern="^[A-Z]{3}$")
    receipt_lookup_url: str | None = None
    receipt_lookup_token: SecretStr | None = None
    feed_refresh_interval_seconds: int = Field(default=6 * 60 * 60, ge=1)

    sign_in_limit_per_email: str = "5 per 15 minutes; 15 per day"
    sign_in_limit_per_address: str = "100 per hour"
    trusted_proxy_count: int = Field(default=0, ge=0)


def load_settings() -> Settings:
    """Read the settings from the environment, or exit with one line for each invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        lines = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("Invalid configuration.\n" + "\n".join(lines)) from None


def get_settings() -> Settings:
    return cast(Settings, current_app.config["SETTINGS"])
