"""Server settings. Each field is read from the environment variable of the same name."""

from collections.abc import Callable
from ipaddress import ip_network
from typing import Annotated, Any, Literal

from pydantic import (
    AfterValidator,
    AnyUrl,
    Field,
    HttpUrl,
    ImportString,
    NameEmail,
    SecretStr,
    StringConstraints,
    UrlConstraints,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

SmtpUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)]


def _check_networks(value: str) -> str:
    for network in value.split(","):
        ip_network(network.strip())
    return value


class EnvironmentSettings(BaseSettings):
    # An error must not print the value, which can be a secret.
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: Annotated[str, StringConstraints(pattern=r"^postgres(ql)?(\+asyncpg)?://")]
    database_pool_size: int = Field(default=10, ge=1)


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    file_storage_url: Annotated[str, StringConstraints(pattern=r"^(file:///|s3://).+")]
    smtp_url: SmtpUrl
    mail_from: NameEmail
    # Import path, as "package.module:factory", of the PaymentGateway that charges cards.
    card_gateway: ImportString[Callable[[], Any]] | None = None
    auth_attempts_per_account: int = Field(default=10, ge=1)
    auth_attempts_per_address: int = Field(default=100, ge=1)
    password_hash_rounds: int = Field(default=12, ge=4, le=31)
    scheduler_interval_seconds: float = Field(default=30, gt=0)


class S3Settings(EnvironmentSettings):
    """Required for an `s3://` store. Without them the client would turn to Amazon's services."""

    aws_endpoint_url: HttpUrl
    aws_access_key_id: str
    aws_secret_access_key: SecretStr
    aws_region: str = "us-east-1"


class ProcessSettings(EnvironmentSettings):
    # Addresses or networks, separated by commas, whose X-Forwarded-For header is believed.
    trusted_proxies: Annotated[str, AfterValidator(_check_networks)] = "127.0.0.1,::1"
    log_level: Literal["info", "warning", "error"] = "info"
    shutdown_timeout_seconds: int = Field(default=25, ge=1)
