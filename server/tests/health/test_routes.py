from unittest.mock import Mock

from tallyday.extensions import limiter


def test_server_is_ready_when_its_stores_answer(http_client):
    assert http_client.get("/ready").status_code == 204


def test_server_is_not_ready_without_the_rate_limit_store(http_client, monkeypatch):
    monkeypatch.setattr(limiter.storage, "check", Mock(return_value=False))

    assert http_client.get("/ready").status_code == 503
