"""Single-use codes, sent by email, that confirm a sign-in or an account deletion."""

import hmac
from datetime import timedelta
from typing import Literal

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

CodePurpose = Literal["sign_in", "account_deletion"]

SUBJECTS: dict[CodePurpose, str] = {
    "sign_in": "{code} is your Tallyday code",
    "account_deletion": "Confirm deleting your Tallyday account",
}
BODIES: dict[CodePurpose, str] = {
    "sign_in": (
        "Your Tallyday code is {code}.\n\n"
        "It works for 10 minutes. If you didn't ask for it, you can ignore this email."
    ),
    "account_deletion": (
        "Enter {code} in Tallyday to delete your account and all its records for good.\n\n"
        "The code works for 10 minutes. If you didn't ask for it, keep it to yourself and check "
        "your signed-in devices under More > Profile."
    ),
}


def hash_code(email: str, code: str) -> str:
    key = get_settings().secret_key.get_secret_value().encode()
    return hmac.new(key, f"{email}:{code}".encode(), "sha256").hexdigest()


def send_code(email: str, purpose: CodePurpose) -> None:
    """Replace the stored code of `email` for `purpose`, and mail the new one."""
    for rate_limit in EMAIL_RATE_LIMITS:
        if not limiter.limiter.hit(rate_limit, "email-code", purpose, email):
            raise ApiError(429, "rate_limited", f"email exceeded {rate_limit}")
    code = get_gateways().code_generator.generate_code(email)
    store_code(email, code, purpose)
    subject = SUBJECTS[purpose].format(code=code)
    body = BODIES[purpose].format(code=code)
    try:
        get_gateways().mail.send_mail(email, subject, body)
    except MailError as error:
        raise ApiError(503, "mail_unavailable", str(error)) from error


def store_code(email: str, code: str, purpose: CodePurpose) -> None:
    values = {
        "code_hash": hash_code(email, code),
        "expires_at": get_current_time() + CODE_LIFETIME,
        "attempt_count": 0,
    }
    statement = insert(SignInCode).values(email=email, purpose=purpose, **values)
    db.session.execute(
        statement.on_conflict_do_update(index_elements=["email", "purpose"], set_=values)
    )
    db.session.commit()


def consume_code(email: str, code: str, purpose: CodePurpose) -> None:
    """Delete the stored code when it matches `code`; otherwise raise ApiError."""
    # The row lock keeps attempt_count exact under concurrent requests.
    stored_code = db.session.get(SignInCode, (email, purpose), with_for_update=True)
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
