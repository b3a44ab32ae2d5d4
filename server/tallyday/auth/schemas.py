from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BaseModel, EmailStr, Field

from tallyday.accounts.schemas import RegionalSettings, UserResponse
from tallyday.field_types import Instant, LongText, ShortText

# EmailStr strips surrounding whitespace.
NormalizedEmail = Annotated[EmailStr, AfterValidator(str.lower)]
SignInCodeText = Annotated[str, Field(pattern=r"^[0-9]{6}$")]


class CodeRequest(BaseModel):
    email: NormalizedEmail


class VerifyRequest(RegionalSettings):
    email: NormalizedEmail
    code: SignInCodeText
    device_name: ShortText | None = None
    refused_token: LongText | None = Field(
        default=None,
        description="The refresh token of this email that the server last refused. "
        "If a restore lost its account, the account is created again with the same id",
    )


class DeletionRequest(BaseModel):
    code: SignInCodeText


class RefreshResponse(BaseModel):
    access_token: str


class VerifyResponse(BaseModel):
    access_token: str
    refresh_token: str
    user: UserResponse


class SessionSummary(BaseModel):
    id: UUID
    device_name: str | None
    last_active_at: Instant
    is_current: bool


class SessionListResponse(BaseModel):
    sessions: list[SessionSummary]
