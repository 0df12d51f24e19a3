import pytest


@pytest.mark.parametrize("path", ["/health", "/messages", "/staff/patients", "/x", "/socket.io/"])
def test_response_forbids_caching_and_sniffing(patient_client, path):
    headers = patient_client.get(path).headers

    assert headers.getlist("Cache-Control") == ["no-store"]
    assert headers.getlist("X-Content-Type-Options") == ["nosniff"]


def test_each_request_gets_new_id(anonymous_client):
    first_id = anonymous_client.get("/health").headers["X-Request-ID"]

    response = anonymous_client.get("/health", headers={"X-Request-ID": first_id})

    assert response.headers["X-Request-ID"] != first_id
