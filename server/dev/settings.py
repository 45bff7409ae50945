"""Settings that let the server run on a developer's machine with nothing but PostgreSQL."""

import os
from pathlib import Path
from typing import Any

from sqlalchemy import make_url

from tillfinch.config import Settings

DEFAULT_DATABASE_URL = "postgresql://postgres@127.0.0.1:5432/tillfinch_dev"
INSTANCE_DIRECTORY = Path(__file__).parent.parent / "instance"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def create_dev_settings(**overrides: Any) -> Settings:  # noqa: ANN401
    database_url = overrides.get("database_url", get_database_url())
    defaults = {
        "secret_key": "development-key-that-production-never-uses",
        "database_url": database_url,
        "redis_url": None,
        "uploads_directory": INSTANCE_DIRECTORY / str(make_url(database_url).database),
        "mail_server": "127.0.0.1",
        "mail_security": "none",
        "mail_sender": "Tillfinch <hello@example.com>",
        "sign_in_limit_per_email": "100 per minute",
        "sign_in_limit_per_address": "1000 per minute",
    }
    return Settings(**(defaults | overrides))
