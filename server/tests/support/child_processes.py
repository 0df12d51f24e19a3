from checkahead.database import db


def record_connection_counts(child, monkeypatch):
    """Return a list that gets the number of database connections in use at each job of `child`."""
    connection_counts = []
    run_job = child.run_job

    def count_and_run_job(input_file):
        connection_counts.append(db.engine.pool.checkedout())
        return run_job(input_file)

    monkeypatch.setattr(child, "run_job", count_and_run_job)
    # The test's own session would count.
    db.session.close()
    return connection_counts
