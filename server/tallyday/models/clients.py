from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from tallyday.models.base import Base, JsonList, SyncedModel, UserId


class Client(SyncedModel):
    __tablename__ = "clients"

    name: Mapped[str]
    phones: Mapped[JsonList]
    email: Mapped[str | None]
    telegram_username: Mapped[str | None]
    telegram_chat_id: Mapped[str | None]
    birthday: Mapped[str | None]
    reminders_enabled: Mapped[bool]
    note: Mapped[str]
    contact_ref: Mapped[str | None]
    archived: Mapped[bool]


Index(None, Client.telegram_chat_id, postgresql_where=Client.telegram_chat_id.is_not(None))
Index(None, Client.phones, postgresql_using="gin")


class ClientMerge(Base):
    """Maps a client that a merge deleted to the client that now has its history."""

    __tablename__ = "client_merges"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    source_id: Mapped[UUID] = mapped_column(primary_key=True)
    target_id: Mapped[UUID]
