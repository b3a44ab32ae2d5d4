"""Authentication of requests by JWT."""

from collections.abc import Callable
from typing import Any, cast
from uuid import UUID

import flask_jwt_extended
from apiflask import APIBlueprint
from flask_jwt_extended import JWTManager, get_jwt, jwt_required
from sqlalchemy import bindparam, select

from tallyday.accounts.lost_accounts import is_account_deleted
from tallyday.clock import get_current_time
from tallyday.errors import ErrorResult
from tallyday.extensions import db
from tallyday.models.users import DeviceSession, User

SESSION_ID_CLAIM = "sid"
# Every private request runs this statement, so it is built once.
SESSION_USER_STATEMENT = (
    select(User)
    .join(DeviceSession)
    .where(DeviceSession.id == bindparam("session_id"), DeviceSession.expires_at > bindparam("now"))
)

Claims = dict[str, Any]
View = Callable[..., Any]

jwt_manager = JWTManager()


def require_access_token(blueprint: APIBlueprint) -> Callable[[View], View]:
    """Protect a view of `blueprint`, and mark it as protected in the OpenAPI file."""
    return lambda view: blueprint.doc(security="AccessToken")(jwt_required()(view))


def require_refresh_token(blueprint: APIBlueprint) -> Callable[[View], View]:
    return lambda view: blueprint.doc(security="RefreshToken")(jwt_required(refresh=True)(view))


def require_any_token(blueprint: APIBlueprint) -> Callable[[View], View]:
    document_view = blueprint.doc(security=["AccessToken", "RefreshToken"])
    return lambda view: document_view(jwt_required(verify_type=False)(view))


def get_current_user() -> User:
    return cast(User, flask_jwt_extended.get_current_user())


def get_current_session_id() -> UUID:
    return UUID(get_jwt()[SESSION_ID_CLAIM])


@jwt_manager.user_lookup_loader
def load_session_user(_header: Claims, claims: Claims) -> User | None:
    parameters = {"session_id": UUID(claims[SESSION_ID_CLAIM]), "now": get_current_time()}
    # Most pulls read nothing else. Autocommit spares them BEGIN and ROLLBACK, and psycopg would
    # discard the prepared statement at each ROLLBACK. The commit restores the isolation level.
    db.session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})
    user = db.session.scalar(SESSION_USER_STATEMENT, parameters)
    db.session.commit()
    return user


@jwt_manager.unauthorized_loader
@jwt_manager.invalid_token_loader
def render_unauthorized(detail: str) -> ErrorResult:
    return {"error": "unauthorized", "detail": detail}, 401


@jwt_manager.expired_token_loader
def render_expired_token(_header: Claims, _claims: Claims) -> ErrorResult:
    return {"error": "unauthorized", "detail": "token has expired"}, 401


@jwt_manager.user_lookup_error_loader
def render_ended_session(_header: Claims, claims: Claims) -> ErrorResult:
    # This error erases the device's data, which is the only copy when a restore lost the account.
    if is_account_deleted(claims):
        return {"error": "account_deleted", "detail": "the token's user was deleted"}, 401
    return {"error": "unauthorized", "detail": "session is revoked or expired"}, 401
