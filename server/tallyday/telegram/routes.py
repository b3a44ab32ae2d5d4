from uuid import UUID

from apiflask import APIBlueprint

from tallyday.auth.tokens import get_current_user, require_access_token
from tallyday.sync.writer import open_user_writer
from tallyday.telegram.invites import create_invite_url
from tallyday.telegram.links import move_booking_link_to_client, unlink_client
from tallyday.telegram.schemas import InviteRequest, InviteResponse

blueprint = APIBlueprint("telegram", __name__, url_prefix="/telegram")


@blueprint.post("/invites")
@require_access_token(blueprint)
@blueprint.input(InviteRequest, arg_name="body")
@blueprint.output(InviteResponse)
def create_invite(body: InviteRequest) -> InviteResponse:
    with open_user_writer(get_current_user().id) as writer:
        return InviteResponse(url=create_invite_url(writer, client_id=body.client_id))


@blueprint.delete("/owner-link")
@require_access_token(blueprint)
@blueprint.output({}, status_code=204)
def delete_owner_link() -> str:
    with open_user_writer(get_current_user().id) as writer:
        writer.user.telegram_chat_id = None
    return ""


@blueprint.delete("/client-links/<uuid:client_id>")
@require_access_token(blueprint)
@blueprint.output({}, status_code=204)
def delete_client_link(client_id: UUID) -> str:
    with open_user_writer(get_current_user().id) as writer:
        unlink_client(writer, client_id)
    return ""


@blueprint.post("/booking-links/<uuid:appointment_id>/keep")
@require_access_token(blueprint)
@blueprint.output({}, status_code=204)
def keep_booking_link(appointment_id: UUID) -> str:
    with open_user_writer(get_current_user().id) as writer:
        move_booking_link_to_client(writer, appointment_id)
    return ""
