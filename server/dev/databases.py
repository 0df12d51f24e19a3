"""Creation and removal of the development and test databases."""

import psycopg
from psycopg import sql
from sqlalchemy import make_url


def connect_to_server(database_url: str) -> psycopg.Connection:
    """Connect to the maintenance database, or exit with one line that says what to do."""
    url = make_url(database_url).set(drivername="postgresql")
    maintenance_url = url.set(database="postgres").render_as_string(hide_password=False)
    try:
        return psycopg.connect(maintenance_url, autocommit=True, connect_timeout=3)
    except psycopg.OperationalError:
        raise SystemExit(
            f"Cannot connect to PostgreSQL at {url}: start it, or set DATABASE_URL in .env."
        ) from None


def create_database(database_url: str) -> None:
    """Create the database unless it exists."""
    name = str(make_url(database_url).database)
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = sql.Identifier(str(make_url(database_url).database))
    with connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def recreate_database(database_url: str) -> None:
    drop_database(database_url)
    create_database(database_url)
