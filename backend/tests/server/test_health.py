def test_health_needs_no_token(client):
    response = client.get("/health")

    assert (response.status_code, response.json) == (200, {"status": "ok"})
