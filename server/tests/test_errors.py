import pytest
from flask import request_finished
from sqlalchemy import func, select

from tallyday.extensions import db
from tests.support.factories import build_client, build_upsert

TERMINATION_TIMEOUT_MS = 5000


@pytest.mark.parametrize("body", [b"{not json", b"\xff\xfe\xfd", b"[" * 100_000], ids=len)
def test_unparsable_body_is_refused_as_malformed(owner, body):
    response = owner.http_client.post("/sync/push", data=body, content_type="application/json")

    assert (response.status_code, response.json["error"]) == (400, "malformed_request")
    assert "JSON" in response.json["detail"]


def test_missing_field_is_named(owner):
    response = owner.http_client.post("/sync/push", json={})

    assert response.status_code == 422
    assert response.json == {"error": "invalid", "detail": "ops: Field required"}


def test_body_over_five_megabytes_is_refused(owner):
    response = owner.http_client.post("/sync/push", json={"ops": [], "padding": "x" * 5_300_000})

    assert (response.status_code, response.json["error"]) == (413, "request_too_large")


def test_push_of_more_than_500_ops_is_refused(owner):
    ops = [build_upsert("clients", build_client()) for _ in range(501)]

    response = owner.http_client.post("/sync/push", json={"ops": ops})

    assert response.status_code == 422
    assert "at most 500" in response.json["detail"]


@pytest.mark.parametrize("since", ["-1", "2027-01-01T00:00:00Z", "9" * 30])
def test_invalid_cursor_is_named(owner, since):
    response = owner.http_client.get("/sync/pull", query_string={"since": since})

    assert response.status_code == 422
    assert response.json["detail"].startswith("since:")


def test_unknown_path_uses_the_error_format(http_client):
    assert http_client.get("/unknown").json == {"error": "not_found", "detail": "Not Found"}


def terminate_request_connection(_app, **_extra):
    backend_pid = db.session.scalar(select(func.pg_backend_pid()))
    with db.engine.connect() as connection:
        connection.execute(select(func.pg_terminate_backend(backend_pid, TERMINATION_TIMEOUT_MS)))


def test_response_survives_a_connection_that_is_lost_before_teardown(app, http_client):
    with request_finished.connected_to(terminate_request_connection, app):
        assert http_client.get("/ready").status_code == 204
