"""Automatic messages that tell a client what became of their booking."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from tallyday.clock import get_current_time
from tallyday.context import get_settings
from tallyday.extensions import db
from tallyday.messaging.outbox import OutgoingMessage, Route, enqueue_messages
from tallyday.models.clients import Client
from tallyday.models.messaging import Message
from tallyday.sync.synced_table import Row
from tallyday.sync.writer import UserWriter

RETRY_PERIOD = timedelta(hours=24)


def find_update_route(writer: UserWriter, appointment: Row, email: str | None) -> Route | None:
    client = writer.find_row(Client, appointment["client_id"]) or {}
    chat_id = appointment["telegram_chat_id"] or client.get("telegram_chat_id")
    if chat_id and get_settings().has_telegram:
        return Route("telegram", chat_id)
    return Route("email", email) if email else None


def find_latest_update_body(user_id: UUID, appointment_id: UUID) -> str | None:
    return db.session.scalar(
        select(Message.body)
        .filter_by(user_id=user_id, appointment_id=appointment_id, kind="booking_update")
        .order_by(Message.created_at.desc())
        .limit(1)
    )


def enqueue_booking_update(
    writer: UserWriter, appointment: Row, subject: str, body: str, email: str | None
) -> None:
    """Queue `body` for the booking's or the client's Telegram chat, else for `email`, if any."""
    route = find_update_route(writer, appointment, email)
    if route is None:
        return
    message = OutgoingMessage(
        kind="booking_update",
        client_id=appointment["client_id"],
        appointment_id=appointment["id"],
        appointment_start_at=appointment["start_at"],
        route=route,
        subject=subject,
        body=body,
        expires_at=get_current_time() + RETRY_PERIOD,
    )
    enqueue_messages(writer, [message])
