"""The life cycle of a device's session."""

from datetime import timedelta
from uuid import UUID

from flask_jwt_extended import create_access_token, create_refresh_token
from sqlalchemy import delete, update

from tallyday.accounts.schemas import UserResponse
from tallyday.accounts.service import find_or_create_user
from tallyday.auth.codes import consume_code
from tallyday.auth.schemas import RefreshResponse, VerifyRequest, VerifyResponse
from tallyday.auth.tokens import SESSION_ID_CLAIM
from tallyday.clock import get_current_time
from tallyday.extensions import db
from tallyday.models.users import DeviceSession

SESSION_LIFETIME = timedelta(days=90)


def create_session(request: VerifyRequest) -> VerifyResponse:
    consume_code(request.email, request.code)
    user = find_or_create_user(request.email, request)
    session = DeviceSession(user_id=user.id, expires_at=get_current_time() + SESSION_LIFETIME)
    db.session.add(session)
    db.session.commit()
    claims = {SESSION_ID_CLAIM: str(session.id)}
    return VerifyResponse(
        access_token=create_access_token(str(user.id), additional_claims=claims),
        refresh_token=create_refresh_token(str(user.id), additional_claims=claims),
        user=UserResponse.model_validate(user),
    )


def extend_session(user_id: UUID, session_id: UUID) -> RefreshResponse:
    db.session.execute(
        update(DeviceSession)
        .where(DeviceSession.id == session_id)
        .values(expires_at=get_current_time() + SESSION_LIFETIME)
    )
    db.session.commit()
    claims = {SESSION_ID_CLAIM: str(session_id)}
    return RefreshResponse(access_token=create_access_token(str(user_id), additional_claims=claims))


def revoke_session(user_id: UUID, session_id: UUID) -> None:
    db.session.execute(delete(DeviceSession).filter_by(id=session_id, user_id=user_id))
    db.session.commit()
