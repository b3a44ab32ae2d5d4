"""The life cycle of a device's session."""

from datetime import timedelta
from uuid import UUID

from flask_jwt_extended import create_access_token, create_refresh_token
from sqlalchemy import delete, select, update

from tallyday.accounts.lost_accounts import RECORDED_DELETIONS_CLAIM, find_lost_account
from tallyday.accounts.schemas import UserResponse
from tallyday.accounts.service import find_or_create_user
from tallyday.auth.codes import consume_code
from tallyday.auth.schemas import (
    RefreshResponse,
    SessionListResponse,
    SessionSummary,
    VerifyRequest,
    VerifyResponse,
)
from tallyday.auth.tokens import SESSION_ID_CLAIM, Claims
from tallyday.clock import get_current_time
from tallyday.extensions import db
from tallyday.models.users import DeviceSession

SESSION_LIFETIME = timedelta(days=90)


def build_claims(session_id: UUID) -> Claims:
    return {SESSION_ID_CLAIM: str(session_id), RECORDED_DELETIONS_CLAIM: True}


def create_session(request: VerifyRequest) -> VerifyResponse:
    consume_code(request.email, request.code, "sign_in")
    lost_account = find_lost_account(request.refused_token) if request.refused_token else None
    user = find_or_create_user(request.email, request, lost_account)
    session = DeviceSession(
        user_id=user.id,
        device_name=request.device_name,
        expires_at=get_current_time() + SESSION_LIFETIME,
    )
    db.session.add(session)
    db.session.commit()
    claims = build_claims(session.id)
    return VerifyResponse(
        access_token=create_access_token(str(user.id), additional_claims=claims),
        refresh_token=create_refresh_token(str(user.id), additional_claims=claims),
        user=UserResponse.model_validate(user),
    )


def extend_session(user_id: UUID, session_id: UUID) -> RefreshResponse:
    now = get_current_time()
    db.session.execute(
        update(DeviceSession)
        .where(DeviceSession.id == session_id)
        .values(last_active_at=now, expires_at=now + SESSION_LIFETIME)
    )
    db.session.commit()
    claims = build_claims(session_id)
    return RefreshResponse(access_token=create_access_token(str(user_id), additional_claims=claims))


def list_sessions(user_id: UUID, current_session_id: UUID) -> SessionListResponse:
    """List the current session first, then the others by latest activity."""
    is_current = (DeviceSession.id == current_session_id).label("is_current")
    rows = db.session.execute(
        select(
            DeviceSession.id, DeviceSession.device_name, DeviceSession.last_active_at, is_current
        )
        .where(DeviceSession.user_id == user_id, DeviceSession.expires_at > get_current_time())
        .order_by(is_current.desc(), DeviceSession.last_active_at.desc())
    )
    return SessionListResponse(sessions=[SessionSummary(**row) for row in rows.mappings()])


def revoke_session(user_id: UUID, session_id: UUID) -> None:
    db.session.execute(delete(DeviceSession).filter_by(id=session_id, user_id=user_id))
    db.session.commit()
