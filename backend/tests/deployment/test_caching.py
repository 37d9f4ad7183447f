def test_response_forbids_caching(technician_client):
    response = technician_client.get("/auth/sessions/current")

    assert response.headers["Cache-Control"] == "no-store"
