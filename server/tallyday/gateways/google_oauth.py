"""Google's OAuth 2.0 endpoints."""

from typing import Protocol
from urllib.parse import urlencode

import requests
from pydantic import BaseModel, ValidationError

from tallyday.settings import Settings

AUTHORIZATION_URL = "https://accounts.google.com/o/oauth2/v2/auth"
TOKEN_URL = "https://oauth2.googleapis.com/token"
TIMEOUT_SECONDS = 10


class GoogleOAuthError(Exception):
    """The token endpoint was unreachable or gave an unexpected response."""


class InvalidGrantError(GoogleOAuthError):
    """The authorization code or refresh token is expired, used or revoked."""


class GoogleTokens(BaseModel):
    access_token: str
    expires_in: int
    refresh_token: str | None = None
    scope: str = ""


class TokenErrorBody(BaseModel):
    error: str


class GoogleOAuthGateway(Protocol):
    def build_authorization_url(self, parameters: dict[str, str]) -> str: ...

    def request_tokens(self, grant: dict[str, str]) -> GoogleTokens:
        """Exchange the fields of an OAuth grant for tokens, or raise GoogleOAuthError."""


class HttpGoogleOAuthGateway:
    def __init__(self, client_id: str, client_secret: str, token_url: str = TOKEN_URL) -> None:
        self.client_id = client_id
        self.client_secret = client_secret
        self.token_url = token_url

    def build_authorization_url(self, parameters: dict[str, str]) -> str:
        return f"{AUTHORIZATION_URL}?{urlencode({'client_id': self.client_id, **parameters})}"

    def request_tokens(self, grant: dict[str, str]) -> GoogleTokens:
        form = {"client_id": self.client_id, "client_secret": self.client_secret, **grant}
        try:
            response = requests.post(self.token_url, data=form, timeout=TIMEOUT_SECONDS)
            if response.ok:
                return GoogleTokens.model_validate_json(response.content)
            error_code = TokenErrorBody.model_validate_json(response.content).error
        except (requests.RequestException, ValidationError) as error:
            # The exception text can quote a token, so only its type is reported.
            raise GoogleOAuthError(f"token request failed with {type(error).__name__}") from None
        error_class = InvalidGrantError if error_code == "invalid_grant" else GoogleOAuthError
        raise error_class(f"token endpoint returned {error_code}")


def create_google_oauth_gateway(settings: Settings) -> GoogleOAuthGateway | None:
    if not (settings.google_client_id and settings.google_client_secret):
        return None
    return HttpGoogleOAuthGateway(
        settings.google_client_id, settings.google_client_secret.get_secret_value()
    )
