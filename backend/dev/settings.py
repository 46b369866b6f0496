"""Development defaults. An environment variable of the same name overrides each one."""

from pathlib import Path

from pydantic_settings import BaseSettings, SettingsConfigDict

from understory.settings import Settings

LOCAL_DATA_DIRECTORY = Path(__file__).parents[2] / ".local"


class DevSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    # All interfaces, so that a phone on the same network reaches the API.
    api_host: str = "0.0.0.0"  # noqa: S104
    api_port: int = 8000
    model_port: int = 8030


class _EnvironmentFirstSettings(Settings):
    """Settings in which the environment takes precedence over the constructor's arguments."""

    @classmethod
    def settings_customise_sources(cls, *_args, **sources):  # type: ignore[no-untyped-def]  # noqa: ANN002, ANN003, ANN206
        return sources["env_settings"], sources["init_settings"]


def load_settings() -> Settings:
    defaults = {
        "database_url": "postgresql://localhost:5432/understory_dev",
        "redis_url": "redis://localhost:6379/0",
        "redis_key_prefix": "understory-dev:",
        "secret_key": "development-only-secret-key-0000000000",
        "encryption_keys": "ZGV2ZWxvcG1lbnQtb25seS1lbmNyeXB0aW9uLWtleSE=",
        "cors_origins": "http://localhost:8081,http://127.0.0.1:8081",
        "smtp_host": "127.0.0.1",
        "smtp_port": 1025,
        "smtp_security": "none",
        "smtp_sender": "Understory <hello@understory.example>",
        "llm_base_url": f"http://127.0.0.1:{DevSettings().model_port}/v1",
        "llm_model": "stand-in",
        "llm_api_key": "stand-in",
        "llm_provider_name": "a stand-in model on this computer",
        # Every simulated device shares one client address.
        "request_code_client_limit": "1000 per minute",
        "verify_client_limit": "1000 per minute",
    }
    return _EnvironmentFirstSettings(**defaults)  # type: ignore[arg-type]
