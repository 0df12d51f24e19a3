from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Barrier

from flask import current_app
from sqlalchemy import event, func, select, text

from checkahead.database import Base, db
from system_tests.support.processes import wait_until


def count_rows(model, *conditions):
    return db.session.scalar(select(func.count()).select_from(model).where(*conditions))


def delete_all_rows():
    deletions = [f"DELETE FROM {table.name}" for table in reversed(Base.metadata.sorted_tables)]
    db.session.execute(text("ALTER TABLE audit_events DISABLE TRIGGER append_only"))
    db.session.execute(text(";".join(deletions)))
    db.session.execute(text("ALTER TABLE audit_events ENABLE TRIGGER append_only"))
    db.session.commit()


@contextmanager
def listen_for_statements(listener):
    event.listen(db.engine, "before_cursor_execute", listener)
    try:
        yield
    finally:
        event.remove(db.engine, "before_cursor_execute", listener)


@contextmanager
def capture_statements():
    """Yield a list that collects each SQL statement executed inside the block."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    with listen_for_statements(record_statement):
        yield statements


def run_concurrently(functions):
    """Start all `functions` together, each on its own thread, and return their results."""
    barrier = Barrier(len(functions))

    def run_after_barrier(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_after_barrier, functions))


def is_waiting_for_lock():
    """Return whether another connection to the test's database is blocked."""
    statement = text(
        "SELECT count(*) > 0 FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )
    with db.engine.connect() as connection:
        return connection.scalar(statement)


def run_interleaved(first_function, statement_prefix, second_function):
    """Pause `first_function` before a statement until `second_function` returns or is blocked.

    Return both results. The statement is the first that starts with `statement_prefix`.
    """
    app_context = current_app.app_context()
    futures = []

    def run_second_function():
        with app_context:
            return second_function()

    def pause_before_statement(_connection, _cursor, statement, *_arguments):
        if statement.startswith(statement_prefix) and not futures:
            futures.append(executor.submit(run_second_function))
            wait_until(
                lambda: futures[0].done() or is_waiting_for_lock(),
                "second_function returns or is blocked",
            )

    with ThreadPoolExecutor() as executor, listen_for_statements(pause_before_statement):
        return first_function(), futures[0].result()
