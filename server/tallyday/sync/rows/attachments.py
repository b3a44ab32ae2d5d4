from typing import Literal
from uuid import UUID

from pydantic import Field

from tallyday.sync.rows.base import SyncedRow


class AttachmentRow(SyncedRow):
    owner_type: Literal["client", "product", "appointment", "transaction"]
    owner_id: UUID
    remote_file_id: str | None = Field(
        default=None,
        pattern=r"^[A-Za-z0-9_-]{1,200}$",
        description="The Google Drive file id, or null until the upload has completed",
    )
