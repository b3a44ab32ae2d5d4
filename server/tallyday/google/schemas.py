from typing import Annotated, Literal

from pydantic import BaseModel, Field

ScopeName = Literal["contacts", "drive.file"]
OpaqueValue = Annotated[str, Field(min_length=1, max_length=2048)]
PkceValue = Annotated[str, Field(pattern=r"^[A-Za-z0-9._~-]{43,128}$")]


class GoogleAuthorizationRequest(BaseModel):
    scope: ScopeName
    state: OpaqueValue
    code_challenge: PkceValue


class GoogleAuthorizationResponse(BaseModel):
    url: str


class GoogleCallbackQuery(BaseModel):
    state: OpaqueValue
    code: OpaqueValue | None = None
    error: OpaqueValue | None = None


class GoogleTokenRequest(BaseModel):
    code: OpaqueValue
    code_verifier: PkceValue


class GoogleTokenResponse(BaseModel):
    access_token: str
    refresh_token: str
    expires_in: int
    scopes: list[ScopeName]


class GoogleRefreshRequest(BaseModel):
    refresh_token: OpaqueValue


class GoogleRefreshResponse(BaseModel):
    access_token: str
    expires_in: int
