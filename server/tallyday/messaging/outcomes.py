"""Moves finished deliveries from the outbox into a user's synced rows, in one transaction."""

from uuid import UUID

from sqlalchemy import delete, select

from tallyday.accounts.queries import load_reminder_settings
from tallyday.clock import get_current_time
from tallyday.extensions import db
from tallyday.messaging.outbox import enqueue_messages
from tallyday.messaging.reminder_status import refresh_reminder_statuses
from tallyday.messaging.reminder_text import build_reminder
from tallyday.messaging.targets import find_current_target
from tallyday.models.clients import Client
from tallyday.models.messaging import Delivery, Message
from tallyday.notifications.service import create_notifications
from tallyday.sync.synced_table import Row
from tallyday.sync.writer import UserWriter, open_user_writer
from tallyday.telegram.links import unlink_chat

PERMANENT_TELEGRAM_ERRORS = {"telegram_blocked", "telegram_rejected"}


def list_users_with_outcomes() -> list[UUID]:
    statement = select(Delivery.user_id).where(Delivery.outcome.is_not(None)).distinct()
    return list(db.session.scalars(statement))


def record_user_outcomes(user_id: UUID) -> None:
    with open_user_writer(user_id) as writer:
        deliveries = remove_finished_deliveries(user_id)
        if not deliveries:
            return
        messages = update_messages(writer, deliveries)
        for delivery in deliveries:
            if delivery.error == "telegram_blocked":
                unlink_chat(writer, delivery.recipient)

        reported_messages = []
        for message in messages:
            has_fallback = enqueue_sms_fallback(writer, message)
            if needs_notification(message) and not has_fallback:
                reported_messages.append(message)
        refresh_reminder_statuses(writer, {message["appointment_id"] for message in messages})
        report_messages(writer, reported_messages)


def remove_finished_deliveries(user_id: UUID) -> list[Delivery]:
    statement = delete(Delivery).where(Delivery.user_id == user_id, Delivery.outcome.is_not(None))
    options = {"populate_existing": True}
    return list(db.session.scalars(statement.returning(Delivery), execution_options=options))


def update_messages(writer: UserWriter, deliveries: list[Delivery]) -> list[Row]:
    """Return the messages with their outcome as `status`. A dropped one leaves the log."""
    changes_by_id: dict[UUID, Row] = {
        delivery.message_id: {"status": delivery.outcome, "error": delivery.error}
        for delivery in deliveries
        if delivery.message_id
    }
    stored_rows = writer.load_rows(Message, changes_by_id).values()
    # A message that the client has already answered stays "delivered".
    messages = [row | changes_by_id[row["id"]] for row in stored_rows if row["status"] == "queued"]
    writer.store_rows(Message, [row for row in messages if row["status"] != "dropped"])
    writer.delete_rows(Message, [row["id"] for row in messages if row["status"] == "dropped"])
    return messages


def enqueue_sms_fallback(writer: UserWriter, message: Row) -> bool:
    """Queue an SMS for a reminder that Telegram refused. Return whether one was queued."""
    if message["kind"] != "reminder" or message["error"] not in PERMANENT_TELEGRAM_ERRORS:
        return False
    target = find_current_target(db.session.get_one(Message, (writer.user.id, message["id"])))
    if target is None or (route := target.find_sms_route()) is None:
        return False
    enqueue_messages(writer, [build_reminder(target, route, message["body"])])
    return True


def needs_notification(message: Row) -> bool:
    """A sent booking update only echoes an event that the owner already knows of."""
    is_sent_reminder = message["status"] == "sent" and message["kind"] == "reminder"
    return bool(is_sent_reminder or message["status"] == "failed")


def report_messages(writer: UserWriter, messages: list[Row]) -> None:
    clients = writer.load_rows(Client, {message["client_id"] for message in messages})
    settings = load_reminder_settings(writer.user.id)
    # A notification that is already read raises no alert on any channel.
    sent_read_at = None if settings.sent_alerts_enabled else get_current_time()
    notifications = [
        {
            "kind": f"message_{message['status']}",
            "appointment_id": message["appointment_id"],
            "client_name": clients.get(message["client_id"], {}).get("name"),
            "start_at": message["appointment_start_at"],
            "channel": message["channel"],
            "error": message["error"],
            "read_at": sent_read_at if message["status"] == "sent" else None,
        }
        for message in messages
    ]
    create_notifications(writer, notifications)
