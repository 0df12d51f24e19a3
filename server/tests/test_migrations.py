from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from flask_migrate import downgrade, upgrade
from sqlalchemy import inspect

from checkahead.database import Base, db


def test_migrations_match_the_models():
    context = MigrationContext.configure(db.session.connection())

    assert compare_metadata(context, Base.metadata) == []


def test_downgrade_removes_every_table():
    downgrade(revision="base")
    table_names = inspect(db.engine).get_table_names()
    upgrade()
    # Pooled connections hold prepared statements for the dropped tables.
    db.engine.dispose()

    assert table_names == ["alembic_version"]
