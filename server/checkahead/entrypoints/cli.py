"""The app behind the `flask` command, as set in .flaskenv. It needs only DATABASE_URL."""

import secrets

from pydantic import SecretStr

from checkahead.app import create_app
from checkahead.config import Settings, load_settings
from checkahead.migrations import init_migrations


class CliSettings(Settings):
    # No command signs or verifies a token.
    secret_key: SecretStr = SecretStr(secrets.token_urlsafe())


app = create_app(load_settings(CliSettings), push_senders={})
init_migrations(app)
