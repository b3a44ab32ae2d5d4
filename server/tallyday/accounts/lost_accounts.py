"""Accounts that a restore removed, because they were created after the backup."""

from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID

from flask_jwt_extended import decode_token
from jwt import InvalidTokenError

from tallyday.extensions import db
from tallyday.models.users import DeletedAccount, User


@dataclass(frozen=True)
class LostAccount:
    user_id: UUID
    signed_in_at: datetime


def find_lost_account(refused_token: str) -> LostAccount | None:
    """The token's signature proves that the caller was signed in to the account."""
    try:
        claims = decode_token(refused_token)
    except InvalidTokenError:
        return None
    user_id = UUID(claims["sub"])
    if db.session.get(User, user_id) or db.session.get(DeletedAccount, user_id):
        return None
    return LostAccount(user_id, signed_in_at=datetime.fromtimestamp(claims["iat"], UTC))
