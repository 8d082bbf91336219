"""Server settings. Each field is read from the environment variable of the same name."""

from pydantic import AnyUrl, Field, SecretStr
from pydantic_settings import BaseSettings


class DatabaseSettings(BaseSettings):
    database_url: str
    database_pool_size: int = Field(default=10, ge=1)


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    file_storage_url: str
    smtp_url: AnyUrl
    mail_from: str
    # Import path, as "package.module:factory", of the PaymentGateway that charges cards.
    card_gateway: str | None = None
    auth_attempts_per_account: int = Field(default=10, ge=1)
    auth_attempts_per_address: int = Field(default=100, ge=1)
    password_hash_rounds: int = Field(default=12, ge=4)
    scheduler_interval_seconds: float = Field(default=30, gt=0)
