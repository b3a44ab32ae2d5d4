from apiflask import APIBlueprint
from flask import redirect
from werkzeug import Response

from tallyday.auth.tokens import require_access_token
from tallyday.google import service
from tallyday.google.schemas import (
    GoogleAuthorizationRequest,
    GoogleAuthorizationResponse,
    GoogleCallbackQuery,
    GoogleRefreshRequest,
    GoogleRefreshResponse,
    GoogleTokenRequest,
    GoogleTokenResponse,
)

blueprint = APIBlueprint("google", __name__, url_prefix="/google")


@blueprint.post("/authorization")
@require_access_token(blueprint)
@blueprint.input(GoogleAuthorizationRequest, arg_name="body")
@blueprint.output(GoogleAuthorizationResponse)
def start_authorization(body: GoogleAuthorizationRequest) -> GoogleAuthorizationResponse:
    return GoogleAuthorizationResponse(url=service.build_authorization_url(body))


@blueprint.get("/callback")
@blueprint.doc(hide=True)
@blueprint.input(GoogleCallbackQuery, location="query", arg_name="query")
def redirect_to_app(query: GoogleCallbackQuery) -> Response:
    return redirect(service.build_app_redirect_url(query))


@blueprint.post("/token")
@require_access_token(blueprint)
@blueprint.input(GoogleTokenRequest, arg_name="body")
@blueprint.output(GoogleTokenResponse)
def exchange_code(body: GoogleTokenRequest) -> GoogleTokenResponse:
    return service.exchange_code(body)


@blueprint.post("/refresh")
@require_access_token(blueprint)
@blueprint.input(GoogleRefreshRequest, arg_name="body")
@blueprint.output(GoogleRefreshResponse)
def exchange_refresh_token(body: GoogleRefreshRequest) -> GoogleRefreshResponse:
    return service.exchange_refresh_token(body.refresh_token)
