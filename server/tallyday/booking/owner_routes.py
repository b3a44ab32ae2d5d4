"""The routes that the owner's app calls."""

from uuid import UUID

from apiflask import APIBlueprint

from tallyday.auth.tokens import get_current_user, require_access_token
from tallyday.booking.links import get_self_service_url
from tallyday.booking.schemas import SelfServiceLinkResponse
from tallyday.sync.writer import open_user_writer

blueprint = APIBlueprint("booking_owner", __name__, url_prefix="/booking")


@blueprint.post("/appointments/<uuid:appointment_id>/link")
@require_access_token(blueprint)
@blueprint.output(SelfServiceLinkResponse)
def create_self_service_link(appointment_id: UUID) -> SelfServiceLinkResponse:
    with open_user_writer(get_current_user().id) as writer:
        return SelfServiceLinkResponse(url=get_self_service_url(writer, appointment_id))
