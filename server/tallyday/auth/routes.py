from uuid import UUID

from apiflask import APIBlueprint

from tallyday.auth.codes import send_code
from tallyday.auth.schemas import (
    CodeRequest,
    RefreshResponse,
    SessionListResponse,
    VerifyRequest,
    VerifyResponse,
)
from tallyday.auth.sessions import create_session, extend_session, list_sessions, revoke_session
from tallyday.auth.tokens import (
    get_current_session_id,
    get_current_user,
    require_access_token,
    require_any_token,
    require_refresh_token,
)
from tallyday.context import get_settings
from tallyday.extensions import limiter

blueprint = APIBlueprint("auth", __name__, url_prefix="/auth")


def get_sign_in_rate_limit() -> str:
    return get_settings().sign_in_ip_rate_limit


@blueprint.post("/code")
@limiter.limit(get_sign_in_rate_limit)
@blueprint.input(CodeRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def request_code(body: CodeRequest) -> str:
    send_code(body.email, "sign_in")
    return ""


@blueprint.post("/verify")
@limiter.limit(get_sign_in_rate_limit)
@blueprint.input(VerifyRequest, arg_name="body")
@blueprint.output(VerifyResponse)
def verify_code(body: VerifyRequest) -> VerifyResponse:
    return create_session(body)


@blueprint.post("/refresh")
@require_refresh_token(blueprint)
@blueprint.output(RefreshResponse)
def refresh_access_token() -> RefreshResponse:
    return extend_session(get_current_user().id, get_current_session_id())


@blueprint.post("/logout")
@require_any_token(blueprint)
@blueprint.output({}, status_code=204)
def end_session() -> str:
    revoke_session(get_current_user().id, get_current_session_id())
    return ""


@blueprint.get("/sessions")
@require_access_token(blueprint)
@blueprint.output(SessionListResponse)
def get_sessions() -> SessionListResponse:
    return list_sessions(get_current_user().id, get_current_session_id())


@blueprint.delete("/sessions/<uuid:session_id>")
@require_access_token(blueprint)
@blueprint.output({}, status_code=204)
def delete_session(session_id: UUID) -> str:
    revoke_session(get_current_user().id, session_id)
    return ""
