from tests.support.database import capture_statements


def test_health_runs_no_statement(anonymous_client):
    with capture_statements() as statements:
        response = anonymous_client.get("/health")

    assert (response.status_code, statements) == (200, [])


def test_ready_queries_the_database(anonymous_client):
    with capture_statements() as statements:
        response = anonymous_client.get("/ready")

    assert (response.status_code, statements) == (200, ["SELECT 1"])
