from urllib.parse import urlencode

from tallyday.auth.tokens import get_current_user
from tallyday.gateways.google_oauth import GoogleTokens
from tallyday.google.service import SCOPE_URLS


class FakeGoogleOAuthGateway:
    """Accepts every grant. A token is the user's id, so each user has one Google account."""

    def build_authorization_url(self, parameters: dict[str, str]) -> str:
        return f"https://accounts.google.example/auth?{urlencode(parameters)}"

    def request_tokens(self, grant: dict[str, str]) -> GoogleTokens:
        token = str(get_current_user().id)
        scope = " ".join(SCOPE_URLS.values())
        return GoogleTokens(access_token=token, refresh_token=token, expires_in=3600, scope=scope)
