import json
import logging
from unittest.mock import Mock

import pytest

from tallyday.context import get_gateways
from tallyday.structured_logging import JsonFormatter


@pytest.fixture(autouse=True)
def capture_json_logs(caplog):
    caplog.set_level(logging.INFO, logger="tallyday")


def format_records(caplog):
    return [JsonFormatter().format(record) for record in caplog.records]


def test_request_is_logged_by_its_route(http_client, caplog):
    http_client.get("/sync/pull?since=7")

    entry = json.loads(format_records(caplog)[-1])

    assert (entry["method"], entry["route"], entry["status"]) == ("GET", "/sync/pull", 401)


def test_path_is_not_logged(http_client, caplog):
    http_client.get("/secret-token")

    assert "secret-token" not in format_records(caplog)[-1]


def test_exception_is_logged_by_type_without_its_text(http_client, caplog, monkeypatch):
    send_mail = Mock(side_effect=RuntimeError("ana@example.com"))
    monkeypatch.setattr(get_gateways().mail, "send_mail", send_mail)

    http_client.post("/auth/code", json={"email": "ana@example.com"})

    log_text = "\n".join(format_records(caplog))
    assert "RuntimeError" in log_text
    assert "ana@example.com" not in log_text
