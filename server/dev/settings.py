from pathlib import Path

from sqlalchemy import make_url

from checkahead.config import Settings

PROJECT_ROOT = Path(__file__).parent.parent.parent


def load_dev_settings(database_suffix: str = "") -> Settings:
    """Return single-process settings. `database_suffix` is appended to the database name.

    DATABASE_URL comes from the environment, else from .env, else from .env.example.
    """
    settings = Settings(
        _env_file=(PROJECT_ROOT / ".env.example", PROJECT_ROOT / ".env"),
        secret_key="development-secret-key-not-for-production",
        redis_url=None,
    )
    url = make_url(settings.database_url)
    url = url.set(database=f"{url.database}{database_suffix}")
    return settings.model_copy(update={"database_url": url.render_as_string(hide_password=False)})
