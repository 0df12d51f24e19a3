"""A copy of every table in a second schema, which restores faster than records can be created."""

from sqlalchemy import text

from checkahead.database import Base, db

TABLES = Base.metadata.sorted_tables


def execute_statements(statements):
    db.session.execute(text(";".join(statements)))
    db.session.commit()


def save_snapshot():
    copies = [f"CREATE TABLE snapshot.{table} AS TABLE {table}" for table in TABLES]
    execute_statements(["CREATE SCHEMA snapshot", *copies])


def restore_snapshot():
    """Copy the snapshot's rows back into the empty tables."""
    execute_statements(build_restore_statement(table) for table in TABLES)


def build_restore_statement(table):
    columns = ", ".join(column.name for column in table.columns if column.computed is None)
    rows = f"SELECT {columns} FROM snapshot.{table}"
    # Restoring `users` also fills `name_prefixes`, through its trigger.
    return f"INSERT INTO {table} ({columns}) {rows} ON CONFLICT DO NOTHING"


def list_changed_rows():
    """Return the text of each row that was added or removed since the snapshot. An edit is both."""
    return sorted(fetch_row_texts("snapshot") ^ fetch_row_texts("public"))


def fetch_row_texts(schema_name):
    selects = [f"SELECT '{table} ' || {table}::text FROM {schema_name}.{table}" for table in TABLES]
    return set(db.session.scalars(text(" UNION ALL ".join(selects))))
