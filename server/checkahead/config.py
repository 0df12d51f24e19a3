"""Settings, read from environment variables."""

import sys
from typing import Self, TypeVar

from flask import current_app
from pydantic import Field, SecretStr, ValidationError, model_validator
from pydantic_core import ErrorDetails
from pydantic_settings import BaseSettings, SettingsConfigDict

from checkahead.push.keys import Base64UrlPrivateKey, PemPrivateKey

# gunicorn stops when a worker exits with this status. It restarts the worker after any other.
BOOT_ERROR_EXIT_STATUS = 3
REDIS_TIMEOUT_OPTIONS = {"socket_connect_timeout": 1, "socket_timeout": 1}
DEPENDENT_FIELD_GROUPS = [
    ("apns_private_key", "apns_key_id", "apns_team_id"),
    ("vapid_private_key", "vapid_subject"),
]


class Settings(BaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    model_config = SettingsConfigDict(env_ignore_empty=True, extra="ignore")

    database_url: str = Field(pattern=r"^postgres[\w+]*://")
    # Without Redis, events and push delivery stay in the process that causes them.
    redis_url: str | None = None
    secret_key: SecretStr = Field(min_length=32)
    database_pool_size: int = Field(default=10, ge=1)
    trusted_proxy_count: int = Field(default=0, ge=0)

    apns_private_key: PemPrivateKey | None = None
    apns_key_id: str | None = None
    apns_team_id: str | None = None
    apns_topic: str = "org.checkahead.app"
    apns_url: str = "https://api.push.apple.com"

    vapid_private_key: Base64UrlPrivateKey | None = None
    vapid_subject: str | None = Field(default=None, pattern=r"^(mailto:|https://)")
    # The slash after the host keeps a longer host name from matching.
    web_push_endpoint_prefix: str = Field(
        default="https://fcm.googleapis.com/", pattern=r"^https?://[^/]+/"
    )

    @model_validator(mode="after")
    def check_dependent_fields(self) -> Self:
        for names in DEPENDENT_FIELD_GROUPS:
            present = [name.upper() for name in names if getattr(self, name)]
            missing = [name.upper() for name in names if not getattr(self, name)]
            if present and missing:
                raise ValueError(f"{present[0]} requires {' and '.join(missing)}")
        return self


class ProductionSettings(Settings):
    redis_url: str = Field(pattern=r"^rediss?://")


SettingsType = TypeVar("SettingsType", bound=Settings)


def load_settings(settings_class: type[SettingsType]) -> SettingsType:
    """Return the settings, or exit with one line that names each missing or invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = "; ".join(describe_setting_error(details) for details in error.errors())
        print(f"Invalid environment. {problems}", file=sys.stderr)
        raise SystemExit(BOOT_ERROR_EXIT_STATUS) from None


def describe_setting_error(details: ErrorDetails) -> str:
    message = details["msg"].removeprefix("Value error, ")
    return f"{str(details['loc'][0]).upper()}: {message}" if details["loc"] else message


def get_settings() -> Settings:
    settings: Settings = current_app.config["SETTINGS"]
    return settings
