from datetime import timedelta

import pytest

from tallyday.clock import format_instant, get_current_time
from tests.support.owner import sign_in_owner


@pytest.fixture
def tablet(app, owner):
    return sign_in_owner(app, "owner@example.com", device_name="iPad Air")


def list_sessions(owner):
    return owner.http_client.get("/auth/sessions").json["sessions"]


def test_list_starts_with_the_current_device(owner, tablet):
    sessions = list_sessions(owner)

    assert [(session["device_name"], session["is_current"]) for session in sessions] == [
        (None, True),
        ("iPad Air", False),
    ]


def test_list_omits_other_accounts(owner, other_owner):
    assert len(list_sessions(owner)) == 1


def test_refresh_updates_the_last_activity(owner, time_machine):
    refresh_time = get_current_time().replace(microsecond=0) + timedelta(minutes=5)
    time_machine.move_to(refresh_time, tick=False)

    owner.http_client.post("/auth/refresh", headers=owner.refresh_headers)

    assert list_sessions(owner)[0]["last_active_at"] == format_instant(refresh_time)


def test_remote_sign_out_ends_only_that_session(owner, tablet):
    owner.http_client.delete(f"/auth/sessions/{list_sessions(tablet)[0]['id']}")

    assert tablet.http_client.get("/account").json["error"] == "unauthorized"
    assert owner.http_client.get("/account").status_code == 200


def test_session_of_another_account_cannot_be_ended(owner, other_owner):
    other_owner.http_client.delete(f"/auth/sessions/{list_sessions(owner)[0]['id']}")

    assert owner.http_client.get("/account").status_code == 200
