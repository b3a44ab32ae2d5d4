from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from unittest.mock import Mock

import time_machine

from tallyday.clock import get_current_time
from tallyday.context import get_gateways
from tallyday.extensions import db
from tallyday.gateways.mail import MailError
from tallyday.models.users import SignInCode
from tests.support.owner import request_code, verify_code

EMAIL = "owner@example.com"


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def test_correct_code_signs_in_on_the_free_plan(http_client):
    response = verify_code(http_client, EMAIL, request_code(http_client, EMAIL))

    assert response.json["user"]["plan"] == "free"


def test_email_is_trimmed_and_lower_cased(http_client):
    code = request_code(http_client, "  Owner@Example.COM ")

    assert verify_code(http_client, EMAIL, code).json["user"]["email"] == EMAIL


def test_code_is_stored_as_a_hash(http_client):
    code = request_code(http_client, EMAIL)

    assert code not in db.session.get_one(SignInCode, (EMAIL, "sign_in")).code_hash


def test_wrong_code_is_refused(http_client):
    wrong_code = build_wrong_code(request_code(http_client, EMAIL))

    assert verify_code(http_client, EMAIL, wrong_code).json["error"] == "invalid_code"


def test_code_works_once(http_client):
    code = request_code(http_client, EMAIL)
    verify_code(http_client, EMAIL, code)

    assert verify_code(http_client, EMAIL, code).json["error"] == "code_expired"


def test_code_expires_after_ten_minutes(http_client):
    code = request_code(http_client, EMAIL)

    with time_machine.travel(get_current_time() + timedelta(minutes=10, seconds=1)):
        assert verify_code(http_client, EMAIL, code).json["error"] == "code_expired"


def test_correct_code_is_refused_after_five_wrong_attempts(http_client):
    code = request_code(http_client, EMAIL)
    for _ in range(5):
        verify_code(http_client, EMAIL, build_wrong_code(code))

    assert verify_code(http_client, EMAIL, code).json["error"] == "too_many_attempts"


def test_concurrent_requests_get_five_attempts_in_total(app, http_client):
    wrong_code = build_wrong_code(request_code(http_client, EMAIL))

    def submit_wrong_code(_):
        return verify_code(app.test_client(), EMAIL, wrong_code).json["error"]

    with ThreadPoolExecutor(10) as executor:
        errors = list(executor.map(submit_wrong_code, range(20)))

    assert errors.count("invalid_code") == 5


def test_code_requests_are_limited_per_email(http_client):
    for _ in range(5):
        request_code(http_client, EMAIL)

    response = http_client.post("/auth/code", json={"email": EMAIL.upper()})

    assert (response.status_code, response.json["error"]) == (429, "rate_limited")


def test_limit_of_one_email_does_not_affect_another(http_client):
    for _ in range(6):
        http_client.post("/auth/code", json={"email": EMAIL})

    assert http_client.post("/auth/code", json={"email": "other@example.com"}).status_code == 204


def test_code_requests_are_limited_per_ip_address(http_client, settings, monkeypatch):
    monkeypatch.setattr(settings, "sign_in_ip_rate_limit", "1 per hour")
    request_code(http_client, EMAIL)

    assert http_client.post("/auth/code", json={"email": "other@example.com"}).status_code == 429


def test_known_and_unknown_emails_get_the_same_response(http_client, owner):
    known = http_client.post("/auth/code", json={"email": EMAIL})
    unknown = http_client.post("/auth/code", json={"email": "unknown@example.com"})

    assert (known.status_code, known.data) == (unknown.status_code, unknown.data)


def test_smtp_failure_is_reported(http_client, monkeypatch):
    monkeypatch.setattr(get_gateways().mail, "send_mail", Mock(side_effect=MailError("failed")))

    response = http_client.post("/auth/code", json={"email": EMAIL})

    assert (response.status_code, response.json["error"]) == (503, "mail_unavailable")
