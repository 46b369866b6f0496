"""Validated configuration, read from environment variables of the same names in upper case."""

from typing import Annotated, Literal

from cryptography.fernet import Fernet
from limits import parse_many
from pydantic import AfterValidator, BeforeValidator, Field, SecretStr
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict


def _split_commas(value: object) -> object:
    if isinstance(value, str):
        return [part.strip() for part in value.split(",") if part.strip()]
    return value


def _select_psycopg_driver(url: str) -> str:
    scheme, _, remainder = url.partition("://")
    if scheme not in {"postgres", "postgresql", "postgresql+psycopg"}:
        raise ValueError("expected a postgresql:// URL")
    return f"postgresql+psycopg://{remainder}"


def _validate_fernet_key(key: SecretStr) -> SecretStr:
    Fernet(key.get_secret_value())
    return key


def _validate_rate_limit(limit: str) -> str:
    parse_many(limit)
    return limit


FernetKey = Annotated[SecretStr, AfterValidator(_validate_fernet_key)]
RateLimit = Annotated[str, AfterValidator(_validate_rate_limit)]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True, frozen=True)

    database_url: Annotated[str, AfterValidator(_select_psycopg_driver)] = Field(repr=False)
    database_pool_size: int = Field(default=10, ge=1)
    redis_url: str = Field(repr=False)
    redis_key_prefix: str = "understory:"

    secret_key: SecretStr = Field(min_length=32)
    encryption_keys: Annotated[list[FernetKey], NoDecode, BeforeValidator(_split_commas)] = Field(
        min_length=1
    )

    cors_origins: Annotated[list[str], NoDecode, BeforeValidator(_split_commas)] = []
    trusted_proxy_count: int = Field(default=0, ge=0)
    log_level: Literal["INFO", "WARNING", "ERROR"] = "INFO"

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    smtp_sender: str = Field(pattern=r".@.")

    llm_base_url: str = Field(pattern=r"^https?://")
    llm_model: str
    llm_api_key: SecretStr
    llm_provider_name: str
    llm_timeout_seconds: float = Field(default=60, gt=0)
    llm_retry_delay_seconds: float = Field(default=1, ge=0, le=5)
    worker_concurrency: int = Field(default=64, ge=1)

    request_code_address_limit: RateLimit = "5 per 15 minutes;20 per day"
    request_code_client_limit: RateLimit = "30 per hour"
    verify_address_limit: RateLimit = "15 per 15 minutes"
    verify_client_limit: RateLimit = "100 per hour"
    export_limit: RateLimit = "10 per hour"


class StorageSettings(BaseSettings):
    """Location of the S3 bucket. Unset credentials resolve through boto3's default chain."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True, frozen=True)

    s3_bucket: str
    s3_region: str = "us-east-1"
    s3_endpoint_url: str | None = None
    s3_access_key_id: str | None = None
    s3_secret_access_key: str | None = Field(default=None, repr=False)
