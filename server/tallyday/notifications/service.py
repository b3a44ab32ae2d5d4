"""Notifies the owner: a synced row for the app, and alerts that need no sync."""

from datetime import datetime, timedelta

from tallyday.accounts.queries import load_profile
from tallyday.clock import get_current_time
from tallyday.context import get_settings
from tallyday.extensions import db
from tallyday.messaging.outbox import Route
from tallyday.models.clients import Client
from tallyday.models.messaging import Delivery
from tallyday.models.notifications import Notification
from tallyday.models.users import User
from tallyday.notifications.alert_text import build_alert_body, build_alert_subject
from tallyday.sync.rows.notifications import NotificationKind
from tallyday.sync.synced_table import Row
from tallyday.sync.writer import UserWriter

ALERT_RETRY_PERIOD = timedelta(hours=24)
# These need no action, so they are not worth an email.
ROUTINE_KINDS = {"message_sent", "client_confirmed"}


def notify_owner(
    writer: UserWriter,
    kind: NotificationKind,
    appointment: Row,
    previous_start_at: datetime | None = None,
) -> None:
    client = writer.find_row(Client, appointment["client_id"]) or {}
    values = {
        "kind": kind,
        "appointment_id": appointment["id"],
        "client_name": client.get("name"),
        "start_at": appointment["start_at"],
        "previous_start_at": previous_start_at,
    }
    create_notifications(writer, [values])


def create_notifications(writer: UserWriter, values_list: list[Row]) -> None:
    """Store the notifications, and queue at most one alert per channel for all of them."""
    user = writer.user
    rows = writer.insert_rows(Notification, values_list)
    unread_rows = [row for row in rows if row["read_at"] is None]
    important_rows = [row for row in unread_rows if row["kind"] not in ROUTINE_KINDS]
    enqueue_alert(user, Route("email", user.email), important_rows)
    if user.telegram_chat_id and get_settings().has_telegram:
        enqueue_alert(user, Route("telegram", user.telegram_chat_id), unread_rows)


def enqueue_alert(user: User, route: Route, notifications: list[Row]) -> None:
    if not notifications:
        return
    profile = load_profile(user.id)
    db.session.add(
        Delivery(
            user_id=user.id,
            channel=route.channel,
            recipient=route.recipient,
            subject=build_alert_subject(notifications),
            body=build_alert_body(notifications, profile),
            expires_at=get_current_time() + ALERT_RETRY_PERIOD,
        )
    )
