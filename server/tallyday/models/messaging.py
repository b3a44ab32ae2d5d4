from uuid import UUID

from sqlalchemy.orm import Mapped

from tallyday.models.base import SyncedModel


class Message(SyncedModel):
    __tablename__ = "messages"

    client_id: Mapped[UUID]
    appointment_id: Mapped[UUID | None]
    channel: Mapped[str]
    body: Mapped[str]
    auto: Mapped[bool]
    status: Mapped[str]
    error: Mapped[str | None]
