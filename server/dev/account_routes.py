"""Lets a test create an account of its own."""

from typing import Literal
from uuid import uuid4

from apiflask import APIBlueprint
from pydantic import Field

from dev.demo import create_demo_business
from dev.logins import LOGIN_CODE, LOGIN_DOMAIN
from tallyday.accounts.schemas import RegionalSettings
from tallyday.accounts.service import find_or_create_user
from tallyday.clock import get_current_time
from tallyday.extensions import db
from tallyday.field_types import Instant

blueprint = APIBlueprint("dev_accounts", __name__, enable_openapi=False)


class AccountRequest(RegionalSettings):
    plan: Literal["free", "paid"] = "free"
    has_demo_data: bool = False
    now: Instant = Field(default_factory=get_current_time, description="The demo data's present")


@blueprint.post("/dev/accounts")
@blueprint.input(AccountRequest, arg_name="body")
def create_account(body: AccountRequest) -> dict[str, str]:
    user = find_or_create_user(f"{uuid4().hex[:8]}@{LOGIN_DOMAIN}", body)
    if body.has_demo_data:
        create_demo_business(user.id, body.time_zone, body.now)
    user.plan = body.plan
    db.session.commit()
    return {"id": str(user.id), "email": user.email, "code": LOGIN_CODE}
