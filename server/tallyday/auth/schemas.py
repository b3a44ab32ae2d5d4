from typing import Annotated

from pydantic import AfterValidator, BaseModel, EmailStr, Field

from tallyday.accounts.schemas import RegionalSettings, UserResponse

# EmailStr strips surrounding whitespace.
NormalizedEmail = Annotated[EmailStr, AfterValidator(str.lower)]
SignInCodeText = Annotated[str, Field(pattern=r"^[0-9]{6}$")]


class CodeRequest(BaseModel):
    email: NormalizedEmail


class VerifyRequest(RegionalSettings):
    email: NormalizedEmail
    code: SignInCodeText


class RefreshResponse(BaseModel):
    access_token: str


class VerifyResponse(BaseModel):
    access_token: str
    refresh_token: str
    user: UserResponse
