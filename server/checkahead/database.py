"""The SQLAlchemy extension, the declarative base and the commit of a unit of work."""

import logging
from collections.abc import Callable
from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any, ClassVar
from uuid import UUID, uuid4

import psycopg
from flask import Flask
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import URL, DateTime, Enum, MetaData, Text, make_url
from sqlalchemy.orm import DeclarativeBase, mapped_column

from checkahead.config import Settings

logger = logging.getLogger(__name__)

UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def build_engine_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def init_database(app: Flask, settings: Settings) -> None:
    app.config["SQLALCHEMY_DATABASE_URI"] = build_engine_url(settings.database_url)
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        # Bound values are health data, and error messages reach the log.
        "hide_parameters": True,
        "pool_size": settings.database_pool_size,
        "connect_args": {"connect_timeout": 5, "options": "-c timezone=UTC"},
    }
    db.init_app(app)


def open_autocommit_connection() -> psycopg.Connection[Any]:
    """Return a connection outside the pool, for commands that cannot share a transaction."""
    url = db.engine.url.set(drivername="postgresql").render_as_string(hide_password=False)
    return psycopg.connect(url, autocommit=True, connect_timeout=5, keepalives_idle=60)


def enable_autocommit() -> None:
    """Run the session's next statements without BEGIN and COMMIT, which saves two round trips.

    Reads see the same rows either way, because each statement of a READ COMMITTED transaction has
    its own snapshot.
    """
    db.session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})


def run_after_commit(callback: Callable[[], object]) -> None:
    """Defer `callback` until `commit_transaction`. A rollback discards it."""
    db.session.info.setdefault("after_commit", []).append(callback)


def commit_transaction() -> None:
    """Commit, then run the deferred callbacks. A failed callback is logged and never raised."""
    callbacks = db.session.info.pop("after_commit", [])
    db.session.commit()
    for callback in callbacks:
        try:
            callback()
        except Exception:
            logger.exception("After-commit callback failed")


def rollback_transaction() -> None:
    db.session.info.pop("after_commit", None)
    db.session.rollback()
