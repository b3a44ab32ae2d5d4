"""Handles a press of Confirm or "Cancel or reschedule" on a reminder."""

from dataclasses import dataclass

from tallyday.accounts.queries import load_profile
from tallyday.booking.links import ensure_self_service_url
from tallyday.clock import format_instant, get_current_time
from tallyday.extensions import db
from tallyday.messaging.formatting import format_date_time
from tallyday.messaging.reminder_status import refresh_reminder_statuses
from tallyday.models.appointments import Appointment
from tallyday.models.clients import Client
from tallyday.models.messaging import Message
from tallyday.notifications.service import notify_owner
from tallyday.sync.synced_table import Row
from tallyday.sync.writer import UserWriter, open_user_writer
from tallyday.telegram import replies
from tallyday.telegram.button_data import parse_button_data


@dataclass(frozen=True)
class ButtonAnswer:
    popup_text: str
    # A link in a popup cannot be opened, so it follows in the chat.
    chat_text: str | None = None


def handle_button_press(chat_id: str, callback_data: str) -> ButtonAnswer:
    data = parse_button_data(callback_data)
    reminder = db.session.get(Message, (data.user_id, data.message_id)) if data else None
    if data is None or reminder is None or reminder.appointment_id is None:
        return ButtonAnswer(replies.NO_LONGER_BOOKED)

    with open_user_writer(data.user_id) as writer:
        appointment_id = reminder.appointment_id
        appointment = writer.find_row(Appointment, appointment_id)
        if appointment is None or appointment["client_id"] != reminder.client_id:
            return ButtonAnswer(replies.NO_LONGER_BOOKED)
        if not is_linked_chat(writer, appointment, chat_id):
            return ButtonAnswer(replies.CHAT_NOT_LINKED)

        profile = load_profile(data.user_id)
        start = format_date_time(appointment["start_at"], profile)
        if reason := find_outdated_reason(reminder, appointment):
            return ButtonAnswer(reason.format(start=start))

        writer.update_row(Message, reminder.id, {"status": "delivered", "error": None})
        refresh_reminder_statuses(writer, [appointment_id])
        if data.action == "confirm":
            confirm_appointment(writer, appointment)
            return ButtonAnswer(replies.CONFIRMED.format(start=start))
        url = ensure_self_service_url(writer, appointment_id)
        return ButtonAnswer(replies.OPEN_LINK, replies.CHANGE_LINK.format(start=start, url=url))


def is_linked_chat(writer: UserWriter, appointment: Row, chat_id: str) -> bool:
    client = writer.find_row(Client, appointment["client_id"]) or {}
    return chat_id in (appointment["telegram_chat_id"], client.get("telegram_chat_id"))


def find_outdated_reason(reminder: Message, appointment: Row) -> str | None:
    if appointment["status"] == "cancelled":
        return replies.CANCELLED
    if appointment["start_at"] != reminder.appointment_start_at:
        return replies.MOVED
    if appointment["start_at"] <= get_current_time():
        return replies.ALREADY_STARTED
    return None if appointment["status"] == "booked" else replies.NO_LONGER_BOOKED


def confirm_appointment(writer: UserWriter, appointment: Row) -> None:
    confirmation = {
        "client_id": str(appointment["client_id"]),
        "start_at": format_instant(appointment["start_at"]),
    }
    if appointment["confirmation"] != confirmation:
        writer.update_row(Appointment, appointment["id"], {"confirmation": confirmation})
        notify_owner(writer, "client_confirmed", appointment)
