from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from tallyday.models.base import SyncedModel


class Attachment(SyncedModel):
    """An image's metadata. Its bytes are on the owner's devices and in their Google Drive."""

    __tablename__ = "attachments"

    owner_type: Mapped[str]
    owner_id: Mapped[UUID] = mapped_column(index=True)
    remote_file_id: Mapped[str | None]
