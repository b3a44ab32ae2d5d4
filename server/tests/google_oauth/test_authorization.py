"""The routes and the real gateway, against a local token endpoint."""

import json
from dataclasses import replace
from threading import Thread
from urllib.parse import parse_qsl, urlsplit

import pytest
from werkzeug import Request, Response
from werkzeug.serving import make_server

from tallyday.gateways.google_oauth import HttpGoogleOAuthGateway

CONTACTS_SCOPE = "https://www.googleapis.com/auth/contacts"
AUTHORIZATION_REQUEST = {"scope": "contacts", "state": "state-1", "code_challenge": "c" * 43}
TOKEN_REQUEST = {"code": "4/code", "code_verifier": "v" * 43}
TOKENS = {"access_token": "access", "refresh_token": "refresh", "expires_in": 3599}


class TokenEndpoint:
    def __init__(self):
        self.forms = []
        self.status = 200
        self.body = {**TOKENS, "scope": f"openid {CONTACTS_SCOPE}", "token_type": "Bearer"}

    def __call__(self, environ, start_response):
        self.forms.append(Request(environ).form.to_dict())
        return Response(json.dumps(self.body), self.status)(environ, start_response)


def replace_gateway(app, monkeypatch, gateway):
    monkeypatch.setitem(
        app.extensions, "gateways", replace(app.extensions["gateways"], google_oauth=gateway)
    )


@pytest.fixture(autouse=True)
def token_endpoint(app, monkeypatch):
    endpoint = TokenEndpoint()
    server = make_server("127.0.0.1", 0, endpoint)
    Thread(target=server.serve_forever, args=[0.01]).start()
    replace_gateway(
        app,
        monkeypatch,
        HttpGoogleOAuthGateway("client", "secret", f"http://127.0.0.1:{server.port}"),
    )
    yield endpoint
    server.shutdown()


def test_authorization_url_asks_for_one_scope_with_pkce_and_state(owner):
    url = owner.http_client.post("/google/authorization", json=AUTHORIZATION_REQUEST).json["url"]

    assert set(parse_qsl(urlsplit(url).query)) >= {
        ("scope", CONTACTS_SCOPE),
        ("state", "state-1"),
        ("code_challenge", "c" * 43),
        ("code_challenge_method", "S256"),
    }


def test_callback_passes_only_the_code_and_state_to_the_app(http_client):
    response = http_client.get("/google/callback?state=a%26b&code=4/code&scope=contacts")

    assert response.location == "tallyday://google-callback?state=a%26b&code=4%2Fcode"


def test_code_exchange_sends_the_secret_and_the_verifier(owner, token_endpoint):
    owner.http_client.post("/google/token", json=TOKEN_REQUEST)

    assert token_endpoint.forms == [
        {
            **TOKEN_REQUEST,
            "client_id": "client",
            "client_secret": "secret",
            "grant_type": "authorization_code",
            "redirect_uri": "http://localhost:8000/google/callback",
        }
    ]


def test_code_exchange_returns_the_tokens_and_granted_scopes(owner):
    response = owner.http_client.post("/google/token", json=TOKEN_REQUEST)

    assert response.json == {**TOKENS, "scopes": ["contacts"]}


def test_refresh_returns_a_new_access_token(owner):
    response = owner.http_client.post("/google/refresh", json={"refresh_token": "refresh"})

    assert response.json == {"access_token": "access", "expires_in": 3599}


@pytest.mark.parametrize(
    ("status", "body", "expected"),
    [
        (400, {"error": "invalid_grant"}, (403, "google_access_revoked")),
        (401, {"error": "invalid_client"}, (502, "google_unavailable")),
        (503, "Service Unavailable", (502, "google_unavailable")),
    ],
)
def test_refusal_by_google_gets_an_error_code(owner, token_endpoint, status, body, expected):
    token_endpoint.status, token_endpoint.body = status, body

    response = owner.http_client.post("/google/refresh", json={"refresh_token": "refresh"})

    assert (response.status_code, response.json["error"]) == expected


def test_server_without_credentials_refuses_authorization(app, monkeypatch, owner):
    replace_gateway(app, monkeypatch, None)

    response = owner.http_client.post("/google/authorization", json=AUTHORIZATION_REQUEST)

    assert response.json["error"] == "google_unavailable"


@pytest.mark.parametrize("path", ["/google/authorization", "/google/token", "/google/refresh"])
def test_route_requires_a_token(http_client, path):
    assert http_client.post(path, json={}).status_code == 401
