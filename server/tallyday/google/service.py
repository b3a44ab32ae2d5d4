"""The steps of Google authorization that need the client secret. No token is stored here."""

from urllib.parse import urlencode

from tallyday.context import get_gateways
from tallyday.errors import ApiError
from tallyday.gateways.google_oauth import (
    GoogleOAuthError,
    GoogleOAuthGateway,
    GoogleTokens,
    InvalidGrantError,
)
from tallyday.google.schemas import (
    GoogleAuthorizationRequest,
    GoogleCallbackQuery,
    GoogleRefreshResponse,
    GoogleTokenRequest,
    GoogleTokenResponse,
    ScopeName,
)
from tallyday.public_url import build_public_url

CALLBACK_PATH = "/google/callback"
APP_REDIRECT_URL = "tallyday://google-callback"
SCOPE_URLS: dict[ScopeName, str] = {
    "contacts": "https://www.googleapis.com/auth/contacts",
    "drive.file": "https://www.googleapis.com/auth/drive.file",
}


def get_oauth_gateway() -> GoogleOAuthGateway:
    gateway = get_gateways().google_oauth
    if gateway is None:
        raise ApiError(
            503, "google_unavailable", "GOOGLE_CLIENT_ID or GOOGLE_CLIENT_SECRET is unset"
        )
    return gateway


def build_authorization_url(request: GoogleAuthorizationRequest) -> str:
    return get_oauth_gateway().build_authorization_url(
        {
            "response_type": "code",
            "redirect_uri": build_public_url(CALLBACK_PATH),
            "scope": SCOPE_URLS[request.scope],
            "include_granted_scopes": "true",
            "state": request.state,
            "code_challenge": request.code_challenge,
            "code_challenge_method": "S256",
            # Google issues a refresh token only for offline access, and only with a consent screen.
            "access_type": "offline",
            "prompt": "consent",
        }
    )


def build_app_redirect_url(query: GoogleCallbackQuery) -> str:
    return f"{APP_REDIRECT_URL}?{urlencode(query.model_dump(exclude_none=True))}"


def request_tokens(**grant: str) -> GoogleTokens:
    try:
        return get_oauth_gateway().request_tokens(grant)
    except InvalidGrantError as error:
        # A 401 would make the app refresh its own session.
        raise ApiError(403, "google_access_revoked", str(error)) from error
    except GoogleOAuthError as error:
        raise ApiError(502, "google_unavailable", str(error)) from error


def exchange_code(request: GoogleTokenRequest) -> GoogleTokenResponse:
    tokens = request_tokens(
        grant_type="authorization_code",
        code=request.code,
        code_verifier=request.code_verifier,
        redirect_uri=build_public_url(CALLBACK_PATH),
    )
    if tokens.refresh_token is None:
        raise ApiError(502, "google_unavailable", "token endpoint returned no refresh_token")
    return GoogleTokenResponse(
        access_token=tokens.access_token,
        refresh_token=tokens.refresh_token,
        expires_in=tokens.expires_in,
        scopes=[name for name, url in SCOPE_URLS.items() if url in tokens.scope.split()],
    )


def exchange_refresh_token(refresh_token: str) -> GoogleRefreshResponse:
    tokens = request_tokens(grant_type="refresh_token", refresh_token=refresh_token)
    return GoogleRefreshResponse(access_token=tokens.access_token, expires_in=tokens.expires_in)
