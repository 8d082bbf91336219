from pathlib import Path
from typing import Any

from pydantic_settings import BaseSettings, SettingsConfigDict

from jacaranda.core.settings import Settings

REPOSITORY_DIRECTORY = Path(__file__).parents[2]
RAISED_RATE_LIMIT = 10_000


class DevEnvironment(BaseSettings):
    """The environment overrides `.env`, which overrides `.env.example`."""

    model_config = SettingsConfigDict(
        env_file=(REPOSITORY_DIRECTORY / ".env.example", REPOSITORY_DIRECTORY / ".env"),
        extra="ignore",
    )

    database_url: str
    host: str = "0.0.0.0"
    port: int = 8000
    data_directory: Path = REPOSITORY_DIRECTORY / ".data"


def build_dev_settings(database_url: str, files_directory: Path, **overrides: Any) -> Settings:
    files_directory.mkdir(parents=True, exist_ok=True)
    values = {
        "database_url": database_url,
        "file_storage_url": files_directory.resolve().as_uri(),
        "secret_key": "development-only-secret-key-0123456789",
        "smtp_url": "smtp://localhost:1025",
        "mail_from": "Jacaranda <hello@example.com>",
        "auth_attempts_per_account": RAISED_RATE_LIMIT,
        "auth_attempts_per_address": RAISED_RATE_LIMIT,
        "password_hash_rounds": 4,
    }
    return Settings.model_validate(values | overrides)
