from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from tallyday.clock import get_current_time
from tallyday.models.base import Base, UserId


class TelegramInvite(Base):
    """A single-use `/start` token for a client, one appointment or, with neither id, the owner."""

    __tablename__ = "telegram_invites"

    token: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    client_id: Mapped[UUID | None]
    appointment_id: Mapped[UUID | None]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class HandledTelegramUpdate(Base):
    """Telegram repeats an update whose response it did not receive."""

    __tablename__ = "handled_telegram_updates"

    update_id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    handled_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)
