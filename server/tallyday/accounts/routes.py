from apiflask import APIBlueprint

from tallyday.accounts.schemas import UserResponse
from tallyday.auth.tokens import get_current_user, require_access_token

blueprint = APIBlueprint("account", __name__)


@blueprint.get("/account")
@require_access_token(blueprint)
@blueprint.output(UserResponse)
def get_account() -> UserResponse:
    return UserResponse.model_validate(get_current_user())
