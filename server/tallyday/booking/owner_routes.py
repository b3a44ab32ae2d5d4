"""The routes that the owner's app calls."""

from uuid import UUID

from apiflask import APIBlueprint, Schema
from apiflask.fields import File
from werkzeug.datastructures import FileStorage

from tallyday.auth.tokens import get_current_user, require_access_token
from tallyday.booking.links import ensure_self_service_url
from tallyday.booking.logo import replace_logo
from tallyday.booking.schemas import SelfServiceLinkResponse, SlugRequest
from tallyday.booking.slug import change_slug
from tallyday.sync.writer import open_user_writer

blueprint = APIBlueprint("booking_owner", __name__, url_prefix="/booking")


class LogoUpload(Schema):
    file = File(required=True)  # type: ignore[no-untyped-call]


@blueprint.post("/appointments/<uuid:appointment_id>/link")
@require_access_token(blueprint)
@blueprint.output(SelfServiceLinkResponse)
def create_self_service_link(appointment_id: UUID) -> SelfServiceLinkResponse:
    with open_user_writer(get_current_user().id) as writer:
        return SelfServiceLinkResponse(url=ensure_self_service_url(writer, appointment_id))


@blueprint.put("/slug")
@require_access_token(blueprint)
@blueprint.input(SlugRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def update_slug(body: SlugRequest) -> str:
    change_slug(get_current_user().id, body.slug)
    return ""


@blueprint.put("/logo")
@require_access_token(blueprint)
@blueprint.input(LogoUpload, location="files", arg_name="files")
@blueprint.output({}, status_code=204)
def upload_logo(files: dict[str, FileStorage]) -> str:
    replace_logo(get_current_user().id, files["file"])
    return ""


@blueprint.delete("/logo")
@require_access_token(blueprint)
@blueprint.output({}, status_code=204)
def delete_logo() -> str:
    replace_logo(get_current_user().id, None)
    return ""
