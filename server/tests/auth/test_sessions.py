from datetime import timedelta

import time_machine
from sqlalchemy import select

from tallyday.auth.tasks import prune_expired_credentials
from tallyday.clock import get_current_time
from tallyday.extensions import db
from tallyday.models.users import DeviceSession


def advance_time(**duration):
    return time_machine.travel(get_current_time() + timedelta(**duration))


def refresh_session(owner):
    return owner.http_client.post("/auth/refresh", headers=owner.refresh_headers)


def test_request_without_a_token_is_refused(http_client):
    response = http_client.get("/account")

    assert (response.status_code, response.json["error"]) == (401, "unauthorized")


def test_access_token_expires_after_fifteen_minutes(owner):
    with advance_time(minutes=16):
        assert owner.http_client.get("/account").status_code == 401


def test_refresh_returns_a_valid_access_token(owner, http_client):
    headers = {"Authorization": f"Bearer {refresh_session(owner).json['access_token']}"}

    assert http_client.get("/account", headers=headers).json["id"] == owner.id


def test_refresh_token_is_not_an_access_token(owner, http_client):
    assert http_client.get("/account", headers=owner.refresh_headers).status_code == 401


def test_unused_session_expires_after_ninety_days(owner):
    with advance_time(days=91):
        assert refresh_session(owner).status_code == 401


def test_refresh_extends_the_session(owner):
    with advance_time(days=80):
        refresh_session(owner)

    with advance_time(days=160):
        assert refresh_session(owner).status_code == 200


def test_logout_revokes_both_tokens(owner):
    owner.http_client.post("/auth/logout")

    assert owner.http_client.get("/account").status_code == 401
    assert refresh_session(owner).status_code == 401


def test_pruning_keeps_only_unexpired_sessions(owner, other_owner):
    with advance_time(days=80):
        refresh_session(owner)

    with advance_time(days=91):
        prune_expired_credentials()

    assert str(db.session.scalars(select(DeviceSession.user_id)).one()) == owner.id
