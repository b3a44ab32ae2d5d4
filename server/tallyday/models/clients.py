from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from tallyday.models.base import JsonList, SyncedModel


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
