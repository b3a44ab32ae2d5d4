from apiflask import APIBlueprint

from tallyday.auth.tokens import get_current_session_id, require_access_token
from tallyday.notifications.registrations import register_device
from tallyday.notifications.schemas import PushRegistrationRequest, PushRegistrationResponse

blueprint = APIBlueprint("push", __name__, url_prefix="/push")


@blueprint.post("/register")
@require_access_token(blueprint)
@blueprint.input(PushRegistrationRequest, arg_name="body")
@blueprint.output(PushRegistrationResponse)
def create_registration(body: PushRegistrationRequest) -> PushRegistrationResponse:
    registered_at = register_device(get_current_session_id(), body.token)
    return PushRegistrationResponse(registered_at=registered_at)
