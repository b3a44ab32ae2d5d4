"""Photos that another device has uploaded. They download once Photo sync is connected."""

import json
from base64 import b64decode
from pathlib import Path

from sqlalchemy import insert

from dev.demo.business import DemoBusiness
from dev.google.drive import drive_files
from tallyday.extensions import db
from tallyday.models.attachments import Attachment
from tallyday.models.clients import Client

SAMPLE_IMAGES_PATH = Path(__file__).parents[3] / "dev" / "fakes" / "sample-images.json"


def create_attachments(business: DemoBusiness) -> None:
    client = business.index_rows_by_name(Client)["Farah Nasser"]
    for index, image_base64 in enumerate(json.loads(SAMPLE_IMAGES_PATH.read_text())):
        file_id = f"demo-photo-{index}"
        drive_file = {
            "account": str(business.writer.user.id),
            "id": file_id,
            "resource": {"id": file_id, "mimeType": "image/jpeg"},
            "content": b64decode(image_base64),
        }
        db.session.execute(insert(drive_files), drive_file)
        attachment = {"owner_type": "client", "owner_id": client["id"], "remote_file_id": file_id}
        business.writer.insert_row(Attachment, attachment)
