from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Barrier

from sqlalchemy import event, func, select, text

from checkahead.database import Base, db


def count_rows(model, *conditions):
    return db.session.scalar(select(func.count()).select_from(model).where(*conditions))


def delete_all_rows():
    deletions = [f"DELETE FROM {table.name}" for table in reversed(Base.metadata.sorted_tables)]
    db.session.execute(text("ALTER TABLE audit_events DISABLE TRIGGER append_only"))
    db.session.execute(text(";".join(deletions)))
    db.session.execute(text("ALTER TABLE audit_events ENABLE TRIGGER append_only"))
    db.session.commit()


@contextmanager
def capture_statements():
    """Yield a list that collects each SQL statement executed inside the block."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(db.engine, "before_cursor_execute", record_statement)


def run_concurrently(functions):
    """Start all `functions` together, each on its own thread, and return their results."""
    barrier = Barrier(len(functions))

    def run_after_barrier(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_after_barrier, functions))
