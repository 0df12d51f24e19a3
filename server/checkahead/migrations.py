"""Flask-Migrate. It is outside `create_app`, so that serving processes do not load Alembic."""

from pathlib import Path

from flask import Flask
from flask_migrate import Migrate, upgrade

from checkahead.database import db

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"


def init_migrations(app: Flask) -> None:
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))


def upgrade_database(app: Flask) -> None:
    init_migrations(app)
    with app.app_context():
        upgrade()
