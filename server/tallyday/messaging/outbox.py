"""Queues automatic messages. A worker sends them later, outside the user's lock."""

from dataclasses import dataclass
from datetime import datetime
from typing import Literal
from uuid import UUID

from tallyday.extensions import db
from tallyday.models.messaging import Delivery, Message
from tallyday.sync.writer import UserWriter


@dataclass(frozen=True)
class Route:
    channel: str
    recipient: str


@dataclass(frozen=True)
class OutgoingMessage:
    kind: Literal["reminder", "booking_update"]
    client_id: UUID
    appointment_id: UUID
    appointment_start_at: datetime
    route: Route
    body: str
    expires_at: datetime
    subject: str = ""


def enqueue_messages(writer: UserWriter, messages: list[OutgoingMessage]) -> None:
    """Add each message to the message log and to the outbox."""
    rows = writer.insert_rows(
        Message,
        [
            {
                "kind": message.kind,
                "client_id": message.client_id,
                "appointment_id": message.appointment_id,
                "appointment_start_at": message.appointment_start_at,
                "channel": message.route.channel,
                "body": message.body,
                "auto": True,
                "status": "queued",
            }
            for message in messages
        ],
    )
    db.session.add_all(
        Delivery(
            user_id=writer.user.id,
            message_id=row["id"],
            channel=message.route.channel,
            recipient=message.route.recipient,
            subject=message.subject,
            body=message.body,
            expires_at=message.expires_at,
        )
        for message, row in zip(messages, rows, strict=True)
    )
