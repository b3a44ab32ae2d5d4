from apiflask import APIBlueprint

from tallyday.accounts.deletion import delete_account
from tallyday.accounts.integrations import get_integrations
from tallyday.accounts.schemas import AccountResponse, UserResponse
from tallyday.auth.codes import send_code
from tallyday.auth.schemas import DeletionRequest
from tallyday.auth.tokens import get_current_user, require_access_token

blueprint = APIBlueprint("account", __name__)


@blueprint.get("/account")
@require_access_token(blueprint)
@blueprint.output(AccountResponse)
def get_account() -> AccountResponse:
    user = UserResponse.model_validate(get_current_user())
    return AccountResponse(**dict(user), integrations=get_integrations())


@blueprint.post("/account/deletion-code")
@require_access_token(blueprint)
@blueprint.output({}, status_code=204)
def request_deletion_code() -> str:
    send_code(get_current_user().email, "account_deletion")
    return ""


@blueprint.post("/account/deletion")
@require_access_token(blueprint)
@blueprint.input(DeletionRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def confirm_deletion(body: DeletionRequest) -> str:
    delete_account(get_current_user(), body.code)
    return ""
