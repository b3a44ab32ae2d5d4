def test_private_response_is_not_cached(owner):
    assert owner.http_client.get("/account").headers["Cache-Control"] == "no-store"


def test_response_cannot_be_framed(http_client):
    assert "frame-ancestors 'none'" in http_client.get("/health").headers["Content-Security-Policy"]


def test_https_response_enables_strict_transport_security(http_client):
    response = http_client.get("/health", base_url="https://localhost")

    assert "Strict-Transport-Security" in response.headers
