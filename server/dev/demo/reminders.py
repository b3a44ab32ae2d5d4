"""Telegram links for every second client, and the past week's reminders and notifications."""

from datetime import timedelta

from dev.demo.business import DemoBusiness
from dev.demo.clients import CLIENT_NAMES
from tallyday.accounts.queries import load_profile
from tallyday.messaging.formatting import format_date, format_time
from tallyday.messaging.reminder_status import refresh_reminder_statuses
from tallyday.messaging.templates import render_template
from tallyday.models.appointments import Appointment
from tallyday.models.clients import Client
from tallyday.models.messaging import Message
from tallyday.models.notifications import Notification
from tallyday.models.users import Profile
from tallyday.sync.rows.messaging import DEFAULT_REMINDER_TEMPLATE
from tallyday.sync.synced_table import Row

LEAD_TIME = timedelta(days=1)
HISTORY_LENGTH = timedelta(days=7)
UNREAD_PERIOD = timedelta(hours=26)
LINKED_CLIENT_NAMES = CLIENT_NAMES[1::2]
BLOCKING_CLIENT_NAME = "Leo Park"


def link_clients(business: DemoBusiness) -> None:
    clients = business.index_rows_by_name(Client)
    linked_clients = [
        clients[name] | {"telegram_chat_id": str(100 + index)}
        for index, name in enumerate(LINKED_CLIENT_NAMES)
    ]
    business.writer.store_rows(Client, linked_clients)


def list_reminded_appointments(business: DemoBusiness) -> list[Row]:
    """Return them in order of their start, each with a `client_name`."""
    names = {client["id"]: client["name"] for client in business.list_rows(Client)}
    return [
        row | {"client_name": names[row["client_id"]]}
        for row in sorted(business.list_rows(Appointment), key=lambda row: row["start_at"])
        if business.now - HISTORY_LENGTH < row["start_at"] <= business.now + LEAD_TIME
        and row["status"] != "pending_online"
        and names[row["client_id"]] in [*LINKED_CLIENT_NAMES, BLOCKING_CLIENT_NAME]
    ]


def build_reminder(appointment: Row, profile: Profile) -> Row:
    start_at = appointment["start_at"]
    is_blocked = appointment["client_name"] == BLOCKING_CLIENT_NAME
    values = {
        "client": appointment["client_name"],
        "date": format_date(start_at, profile),
        "time": format_time(start_at, profile),
    }
    return {
        "kind": "reminder",
        "auto": True,
        "channel": "telegram",
        "client_id": appointment["client_id"],
        "appointment_id": appointment["id"],
        "appointment_start_at": start_at,
        "body": render_template(DEFAULT_REMINDER_TEMPLATE, values),
        "status": "failed" if is_blocked else "sent",
        "error": "telegram_blocked" if is_blocked else None,
        "created_at": start_at - LEAD_TIME,
    }


def build_notification(business: DemoBusiness, appointment: Row, values: Row) -> Row:
    is_unread = values["created_at"] > business.now - UNREAD_PERIOD
    return {
        "appointment_id": appointment["id"],
        "client_name": appointment["client_name"],
        "start_at": appointment["start_at"],
        "read_at": None if is_unread else business.now,
        **values,
    }


def confirm_appointment(business: DemoBusiness, appointment: Row, reminder: Row) -> None:
    writer = business.writer
    confirmation = {"client_id": appointment["client_id"], "start_at": appointment["start_at"]}
    event = {"kind": "client_confirmed", "created_at": business.now - timedelta(minutes=5)}
    writer.update_row(Appointment, appointment["id"], {"confirmation": confirmation})
    writer.update_row(Message, reminder["id"], {"status": "delivered"})
    writer.insert_row(Notification, build_notification(business, appointment, event))


def create_reminders(business: DemoBusiness) -> None:
    writer = business.writer
    profile = load_profile(writer.user.id)
    link_clients(business)
    appointments = list_reminded_appointments(business)
    reminders = writer.insert_rows(Message, [build_reminder(row, profile) for row in appointments])
    refresh_reminder_statuses(writer, [row["id"] for row in appointments])

    pairs = list(zip(appointments, reminders, strict=True))
    notifications = [
        build_notification(business, row, reminder | {"kind": f"message_{reminder['status']}"})
        for row, reminder in pairs
    ]
    writer.insert_rows(Notification, notifications)
    upcoming_pairs = [
        (row, reminder)
        for row, reminder in pairs
        if row["start_at"] > business.now and reminder["status"] == "sent"
    ]
    if upcoming_pairs:
        confirm_appointment(business, *upcoming_pairs[0])
