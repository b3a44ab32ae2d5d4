"""Single-use sign-in codes, sent by email."""

import hmac
from datetime import timedelta

import limits
from sqlalchemy.dialects.postgresql import insert

from tallyday.clock import get_current_time
from tallyday.context import get_gateways, get_settings
from tallyday.errors import ApiError
from tallyday.extensions import db, limiter
from tallyday.gateways.mail import MailError
from tallyday.models.users import SignInCode

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5
EMAIL_RATE_LIMITS = limits.parse_many("5 per 15 minutes; 20 per day")


def hash_code(email: str, code: str) -> str:
    key = get_settings().secret_key.get_secret_value().encode()
    return hmac.new(key, f"{email}:{code}".encode(), "sha256").hexdigest()


def send_code(email: str) -> None:
    """Replace the stored code of `email` and mail the new one."""
    for rate_limit in EMAIL_RATE_LIMITS:
        if not limiter.limiter.hit(rate_limit, "sign-in-code", email):
            raise ApiError(429, "rate_limited", f"email exceeded {rate_limit}")
    code = get_gateways().code_generator.generate_code(email)
    store_code(email, code)
    body = (
        f"Your Tallyday code is {code}.\n\n"
        "It works for 10 minutes. If you didn't ask for it, you can ignore this email."
    )
    try:
        get_gateways().mail.send_mail(email, f"{code} is your Tallyday code", body)
    except MailError as error:
        raise ApiError(503, "mail_unavailable", str(error)) from error


def store_code(email: str, code: str) -> None:
    values = {
        "code_hash": hash_code(email, code),
        "expires_at": get_current_time() + CODE_LIFETIME,
        "attempt_count": 0,
    }
    statement = insert(SignInCode).values(email=email, **values)
    db.session.execute(statement.on_conflict_do_update(index_elements=["email"], set_=values))
    db.session.commit()


def consume_code(email: str, code: str) -> None:
    """Delete the stored code when it matches `code`; otherwise raise ApiError."""
    # The row lock keeps attempt_count exact under concurrent requests.
    stored_code = db.session.get(SignInCode, email, with_for_update=True)
    if stored_code is None or stored_code.expires_at <= get_current_time():
        raise ApiError(400, "code_expired", "email has no unexpired code")
    if stored_code.attempt_count >= MAX_ATTEMPT_COUNT:
        raise ApiError(429, "too_many_attempts", f"code failed {MAX_ATTEMPT_COUNT} attempts")
    if not hmac.compare_digest(stored_code.code_hash, hash_code(email, code)):
        stored_code.attempt_count += 1
        db.session.commit()
        raise ApiError(400, "invalid_code", "code does not match")
    db.session.delete(stored_code)
    db.session.commit()
