import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from flask_migrate import downgrade, upgrade
from sqlalchemy import inspect, text

from checkahead.database import Base, db


def read_rows(table_name):
    # Pooled connections hold prepared statements for the tables as they were before a migration.
    db.engine.dispose()
    with db.engine.connect() as connection:
        return connection.scalars(text(f"SELECT to_jsonb({table_name}) FROM {table_name}")).all()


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


@pytest.mark.usefixtures("patient", "provider")
@pytest.mark.parametrize("table_name", ["locations", "profiles", "providers"])
def test_existing_row_keeps_its_values_and_gets_version_1(table_name):
    db.session.close()
    downgrade(revision="0003")
    rows_before = read_rows(table_name)

    upgrade()

    [row] = rows_before
    assert "version" not in row
    assert read_rows(table_name) == [row | {"version": 1}]


def test_search_finds_a_patient_from_before_the_prefix_index(patient, staff_client):
    query = {"query": patient.last_name}
    db.session.close()
    downgrade(revision="0004")

    upgrade()

    db.engine.dispose()
    assert len(staff_client.get("/staff/patients", query_string=query).json["items"]) == 1
