"""Accounts that a restore removed, because they were created after the backup."""

from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from flask_jwt_extended import decode_token
from jwt import InvalidTokenError
from sqlalchemy import exists, select

from tallyday.extensions import db
from tallyday.models.users import DeletedAccount, User

# Marks a token that was issued while deletions were recorded in `deleted_accounts`.
RECORDED_DELETIONS_CLAIM = "rec"


@dataclass(frozen=True)
class LostAccount:
    user_id: UUID
    signed_in_at: datetime


def is_account_deleted(claims: dict[str, Any]) -> bool:
    user_id = UUID(claims["sub"])
    if db.session.get(DeletedAccount, user_id):
        return True
    if RECORDED_DELETIONS_CLAIM in claims or db.session.get(User, user_id) is not None:
        return False
    # The deletion can be older than the table. Only a restore removes a user in another way.
    return not db.session.scalar(select(exists().where(User.restored_at.is_not(None))))


def find_lost_account(refused_token: str) -> LostAccount | None:
    """The token's signature proves that the caller was signed in to the account."""
    try:
        claims = decode_token(refused_token)
    except InvalidTokenError:
        return None
    user_id = UUID(claims["sub"])
    if db.session.get(User, user_id) or is_account_deleted(claims):
        return None
    return LostAccount(user_id, signed_in_at=datetime.fromtimestamp(claims["iat"], UTC))
