from typing import Literal
from uuid import UUID

from tallyday.field_types import Instant, ShortText
from tallyday.sync.rows.base import SyncedRow
from tallyday.sync.rows.messaging import Channel

NotificationKind = Literal[
    "message_sent",
    "message_failed",
    "booking_requested",
    "booking_accepted",
    "booking_overlap",
    "client_cancelled",
    "client_rescheduled",
    "client_confirmed",
]


class NotificationRow(SyncedRow):
    """It copies what it describes, so it reads the same after the appointment changes."""

    kind: NotificationKind
    appointment_id: UUID
    client_name: ShortText | None
    start_at: Instant
    previous_start_at: Instant | None = None
    channel: Channel | None = None
    error: ShortText | None = None
    read_at: Instant | None = None


# A device can only mark a notification as read.
NOTIFICATION_CONTENT_COLUMNS = (
    NotificationRow.model_fields.keys() - SyncedRow.model_fields.keys() - {"read_at"}
)
