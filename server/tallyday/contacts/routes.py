from apiflask import APIBlueprint

from tallyday.auth.tokens import get_current_session_id, get_current_user, require_access_token
from tallyday.contacts.lease import acquire_contact_lease
from tallyday.contacts.schemas import ContactLeaseRequest

blueprint = APIBlueprint("contacts", __name__, url_prefix="/contacts")


@blueprint.post("/lease")
@require_access_token(blueprint)
@blueprint.input(ContactLeaseRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def acquire_lease(body: ContactLeaseRequest) -> str:
    acquire_contact_lease(get_current_user().id, f"{get_current_session_id()}:{body.source}")
    return ""
