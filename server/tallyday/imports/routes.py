from apiflask import APIBlueprint
from flask import request

from tallyday.auth.tokens import get_current_user, require_access_token
from tallyday.imports.schemas import ClientImportRequest, ClientImportResponse
from tallyday.imports.service import MAX_FILE_BYTES, preview_client_import

MULTIPART_OVERHEAD_BYTES = 64 * 1024

blueprint = APIBlueprint("imports", __name__, url_prefix="/imports")


@blueprint.before_request
def raise_request_size_limit() -> None:
    request.max_content_length = MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES


@blueprint.post("/clients")
@require_access_token(blueprint)
@blueprint.input(ClientImportRequest, location="files", arg_name="body")
@blueprint.output(ClientImportResponse)
def preview_clients(body: ClientImportRequest) -> ClientImportResponse:
    return preview_client_import(get_current_user().id, body.file.read(), body.encoding)
