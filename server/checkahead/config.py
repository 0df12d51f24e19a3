"""Settings, read from environment variables."""

from pydantic import Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    model_config = SettingsConfigDict(env_ignore_empty=True, extra="ignore")

    database_url: str
    redis_url: str | None = None
    secret_key: SecretStr = Field(min_length=32)
    database_pool_size: int = Field(default=10, ge=1)
    trusted_proxy_count: int = Field(default=0, ge=0)


def load_settings() -> Settings:
    """Return the settings, or exit with one line that names each missing or invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit(f"Invalid environment. {'; '.join(problems)}") from None
