from apiflask import APIBlueprint

from tallyday.accounts.integrations import get_integrations
from tallyday.accounts.schemas import AccountResponse, UserResponse
from tallyday.auth.tokens import get_current_user, require_access_token

blueprint = APIBlueprint("account", __name__)


@blueprint.get("/account")
@require_access_token(blueprint)
@blueprint.output(AccountResponse)
def get_account() -> AccountResponse:
    user = UserResponse.model_validate(get_current_user())
    return AccountResponse(**dict(user), integrations=get_integrations())
