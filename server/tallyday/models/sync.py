from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from tallyday.models.base import Base, UserId


class Tombstone(Base):
    """Records a deleted row, so that devices pull the delete and later upserts are ignored."""

    __tablename__ = "tombstones"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    table_name: Mapped[str] = mapped_column(primary_key=True)
    row_id: Mapped[UUID] = mapped_column(primary_key=True)
    revision: Mapped[int]


Index(None, Tombstone.user_id, Tombstone.revision)
