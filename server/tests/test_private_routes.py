import re
from datetime import timedelta
from uuid import UUID, uuid4

import jwt
import pytest

from tallyday.clock import get_current_time
from tallyday.models.appointments import Appointment
from tallyday.sync.writer import open_user_writer
from tests.support.factories import build_appointment, build_client, build_upsert
from tests.support.openapi import OPERATIONS, list_security_schemes

PRIVATE_OPERATIONS = [operation for operation in OPERATIONS if list_security_schemes(*operation)]
ACCESS_TOKEN_OPERATIONS = [
    operation for operation in OPERATIONS if list_security_schemes(*operation) == ["AccessToken"]
]
# The other private operations act on the token's own user.
RESOURCE_OPERATIONS = [(method, path) for method, path in PRIVATE_OPERATIONS if "{" in path]
OTHER_USER_STATUSES = {
    # Revoking an unknown session succeeds. The owner's later request shows that theirs is intact.
    "/auth/sessions/{session_id}": 204,
    "/booking/appointments/{appointment_id}/link": 404,
    "/telegram/booking-links/{appointment_id}/keep": 409,
    "/telegram/client-links/{client_id}": 404,
}


def get_authorization(owner, method, path):
    if "AccessToken" in list_security_schemes(method, path):
        return owner.http_client.environ_base["HTTP_AUTHORIZATION"]
    return owner.refresh_headers["Authorization"]


def request_status(http_client, method, path, **headers):
    url = re.sub(r"\{\w+\}", str(uuid4()), path)
    return http_client.open(url, method=method.upper(), headers=headers).status_code


@pytest.fixture
def resource_ids(owner):
    """The ids of `owner`'s resources, by path parameter."""
    client = build_client()
    appointment = build_appointment(client_id=client["id"])
    owner.push_ops(build_upsert("clients", client), build_upsert("appointments", appointment))
    with open_user_writer(UUID(owner.id)) as writer:
        writer.update_row(Appointment, UUID(appointment["id"]), {"telegram_chat_id": "42"})
    [session] = owner.http_client.get("/auth/sessions").json["sessions"]
    return {
        "appointment_id": appointment["id"],
        "client_id": client["id"],
        "session_id": session["id"],
    }


def test_only_sign_in_booking_and_probes_are_public():
    public_paths = {path for _method, path in set(OPERATIONS) - set(PRIVATE_OPERATIONS)}

    assert public_paths == {
        "/auth/code",
        "/auth/verify",
        "/book/{slug}/requests",
        "/book/{slug}/slots",
        "/health",
        "/manage/{token}/reschedule",
        "/manage/{token}/slots",
        "/ready",
    }


@pytest.mark.parametrize(("method", "path"), PRIVATE_OPERATIONS)
def test_missing_token_is_refused(http_client, method, path):
    assert request_status(http_client, method, path) == 401


@pytest.mark.parametrize(("method", "path"), PRIVATE_OPERATIONS)
def test_expired_token_is_refused(http_client, owner, time_machine, method, path):
    authorization = get_authorization(owner, method, path)
    is_access_token = "AccessToken" in list_security_schemes(method, path)
    token_age = timedelta(minutes=16) if is_access_token else timedelta(days=400)
    time_machine.move_to(get_current_time() + token_age)

    assert request_status(http_client, method, path, authorization=authorization) == 401


@pytest.mark.parametrize(("method", "path"), PRIVATE_OPERATIONS)
def test_token_signed_with_another_key_is_refused(http_client, owner, method, path):
    token = get_authorization(owner, method, path).removeprefix("Bearer ")
    claims = jwt.decode(token, options={"verify_signature": False})
    authorization = f"Bearer {jwt.encode(claims, 'another-deployment-secret-key-0123456789')}"

    assert request_status(http_client, method, path, authorization=authorization) == 401


@pytest.mark.parametrize(("method", "path"), ACCESS_TOKEN_OPERATIONS)
def test_refresh_token_is_refused_as_an_access_token(http_client, owner, method, path):
    assert request_status(http_client, method, path, **owner.refresh_headers) == 401


@pytest.mark.parametrize(("method", "path"), RESOURCE_OPERATIONS)
def test_resource_is_served_only_to_its_owner(owner, other_owner, resource_ids, method, path):
    url = path.format(**resource_ids)

    other_response = other_owner.http_client.open(url, method=method.upper())
    own_response = owner.http_client.open(url, method=method.upper())

    assert other_response.status_code == OTHER_USER_STATUSES[path]
    assert own_response.status_code in {200, 204}


def test_invite_for_a_client_of_another_user_is_refused(other_owner, resource_ids):
    body = {"client_id": resource_ids["client_id"]}

    assert other_owner.http_client.post("/telegram/invites", json=body).status_code == 404
