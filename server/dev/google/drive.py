"""The part of the Drive v3 API that the app calls. A bearer token identifies one account."""

import json
from email import message_from_bytes
from secrets import token_urlsafe
from typing import Any

from apiflask import APIBlueprint
from flask import Response, request
from sqlalchemy import Column, LargeBinary, Table, Text, delete, select
from sqlalchemy.dialects.postgresql import JSONB, insert

from dev.google.drive_faults import abort_with_reason, apply_next_fault, faults_by_account
from dev.inbox import dev_metadata
from tallyday.extensions import db

FOLDER_MIME_TYPE = "application/vnd.google-apps.folder"
FOLDER_QUERY = f"mimeType = '{FOLDER_MIME_TYPE}' and trashed = false"

Json = dict[str, Any]

blueprint = APIBlueprint("dev_drive", __name__, url_prefix="/dev/google", enable_openapi=False)
drive_files = Table(
    "drive_files",
    dev_metadata,
    Column("account", Text, primary_key=True),
    Column("id", Text, primary_key=True),
    Column("resource", JSONB, nullable=False),
    Column("content", LargeBinary, nullable=False),
)


def get_account() -> str:
    if request.authorization is None or not request.authorization.token:
        abort_with_reason("authError")
    return request.authorization.token


def store_file(metadata: Json, content: bytes) -> Json:
    resource = {"kind": "drive#file", "id": token_urlsafe(24), **metadata}
    statement = (
        insert(drive_files)
        .values(account=get_account(), id=resource["id"], resource=resource, content=content)
        .on_conflict_do_nothing()
        .returning(drive_files.c.id)
    )
    if db.session.scalar(statement) is None:
        abort_with_reason("fileIdInUse")
    db.session.commit()
    return resource


def parse_upload() -> tuple[Json, bytes]:
    if request.args.get("uploadType") != "multipart" or request.mimetype != "multipart/related":
        abort_with_reason("badRequest")
    header = f"Content-Type: {request.content_type}\r\n\r\n".encode()
    message: Any = message_from_bytes(header + request.get_data())
    if message.defects or len(message.get_payload()) != 2:
        abort_with_reason("badRequest")
    metadata_part, media_part = message.get_payload()
    metadata = {
        "mimeType": media_part.get_content_type(),
        **json.loads(metadata_part.get_payload()),
    }
    return metadata, media_part.get_payload(decode=True)


@blueprint.get("/drive/v3/files/generateIds")
def generate_ids() -> Json:
    ids = [token_urlsafe(24) for _ in range(request.args.get("count", 10, type=int))]
    return {"kind": "drive#generatedIds", "space": "drive", "ids": ids}


@blueprint.get("/drive/v3/files")
def list_files() -> Json:
    query = request.args.get("q")
    if query not in (None, FOLDER_QUERY):
        abort_with_reason("badRequest")
    resources = db.session.scalars(select(drive_files.c.resource).filter_by(account=get_account()))
    files = [file for file in resources if query is None or file["mimeType"] == FOLDER_MIME_TYPE]
    return {"kind": "drive#fileList", "files": files}


@blueprint.post("/drive/v3/files")
def create_file() -> Json:
    return store_file(request.get_json(), b"")


@blueprint.post("/upload/drive/v3/files")
def upload_file() -> Json:
    metadata, content = parse_upload()
    apply_next_fault(get_account())
    return store_file(metadata, content)


@blueprint.get("/drive/v3/files/<file_id>")
def get_file(file_id: str) -> Response | Json:
    statement = select(drive_files).filter_by(account=get_account(), id=file_id)
    file = db.session.execute(statement).first()
    if file is None:
        abort_with_reason("notFound")
    if request.args.get("alt") != "media":
        return dict(file.resource)
    apply_next_fault(get_account())
    return Response(file.content, mimetype=file.resource["mimeType"])


@blueprint.delete("/drive/v3/files/<file_id>")
def delete_file(file_id: str) -> Response:
    statement = delete(drive_files).filter_by(account=get_account(), id=file_id)
    if db.session.scalar(statement.returning(drive_files.c.id)) is None:
        abort_with_reason("notFound")
    db.session.commit()
    return Response(status=204)


@blueprint.put("/drive-faults")
def queue_faults() -> Response:
    """Not part of Drive's API: makes the account's next uploads and downloads fail, in order."""
    faults_by_account[get_account()] = request.get_json()["faults"]
    return Response(status=204)
