from typing import Literal
from uuid import UUID

from tallyday.field_types import LongText
from tallyday.sync.rows.base import SyncedRow


class MessageRow(SyncedRow):
    """The defaults of the server-owned columns describe a hand-sent message."""

    client_id: UUID
    appointment_id: UUID | None = None
    channel: Literal["sms", "telegram", "whatsapp", "viber", "email"]
    body: LongText
    auto: bool = False
    status: Literal["queued", "sent", "delivered", "failed", "opened_external"] = "opened_external"
    error: str | None = None
