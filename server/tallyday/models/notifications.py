from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tallyday.clock import get_current_time
from tallyday.models.base import Base, SyncedModel


class Notification(SyncedModel):
    __tablename__ = "notifications"

    kind: Mapped[str]
    appointment_id: Mapped[UUID]
    client_name: Mapped[str | None]
    start_at: Mapped[datetime]
    previous_start_at: Mapped[datetime | None]
    channel: Mapped[str | None]
    error: Mapped[str | None]
    read_at: Mapped[datetime | None]


class PushRegistration(Base):
    """A signed-in device that shows alerts. Signing out deletes the row."""

    __tablename__ = "push_registrations"

    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("device_sessions.id", ondelete="CASCADE"), primary_key=True
    )
    token: Mapped[str]
    registered_at: Mapped[datetime] = mapped_column(default=get_current_time)
