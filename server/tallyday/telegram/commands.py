"""The bot's commands. Each returns the text of its reply."""

from sqlalchemy import delete

from tallyday.accounts.queries import load_profile
from tallyday.clock import get_current_time
from tallyday.extensions import db
from tallyday.models.appointments import Appointment
from tallyday.models.clients import Client
from tallyday.models.telegram import TelegramInvite
from tallyday.sync.synced_table import Row
from tallyday.sync.writer import UserWriter, open_user_writer
from tallyday.telegram import replies
from tallyday.telegram.links import list_chat_user_ids, list_linked_ids, unlink_chat


def handle_text(chat_id: str, text: str) -> str:
    command, _, argument = text.strip().partition(" ")
    match command.lower(), argument.strip():
        case "/start", "":
            return replies.INVITE_REQUIRED
        case "/start", token:
            return redeem_invite(chat_id, token)
        case ("/stop", _) | ("stop", ""):
            return stop_messages(chat_id)
        case _:
            return replies.HELP


def redeem_invite(chat_id: str, token: str) -> str:
    invite = db.session.get(TelegramInvite, token)
    if invite is None or invite.expires_at <= get_current_time():
        return replies.INVITE_INVALID
    with open_user_writer(invite.user_id) as writer:
        # Of two concurrent requests with one token, only one deletes the row.
        deletion = delete(TelegramInvite).filter_by(token=token).returning(TelegramInvite.token)
        if db.session.scalar(deletion) is None:
            return replies.INVITE_INVALID
        name = load_profile(invite.user_id).business_name
        return link_chat(writer, invite, chat_id).format(business=f" with {name}" if name else "")


def link_chat(writer: UserWriter, invite: TelegramInvite, chat_id: str) -> str:
    changes: Row = {"telegram_chat_id": chat_id}
    if invite.client_id:
        client = writer.find_row(Client, invite.client_id)
        if client is None:
            return replies.INVITE_INVALID
        if not client["reminders_enabled"]:
            changes["reminders_enabled"] = True
        writer.update_row(Client, invite.client_id, changes)
        return replies.CLIENT_LINKED
    if invite.appointment_id:
        if writer.find_row(Appointment, invite.appointment_id) is None:
            return replies.INVITE_INVALID
        writer.update_row(Appointment, invite.appointment_id, changes)
        return replies.BOOKING_LINKED
    writer.user.telegram_chat_id = chat_id
    return replies.OWNER_LINKED


def stop_messages(chat_id: str) -> str:
    """Unlink the chat everywhere, and opt its clients out so that no SMS takes its place."""
    for user_id in list_chat_user_ids(chat_id):
        with open_user_writer(user_id) as writer:
            for client_id in list_linked_ids(writer, Client, chat_id):
                writer.update_row(Client, client_id, {"reminders_enabled": False})
            unlink_chat(writer, chat_id)
    return replies.STOPPED
