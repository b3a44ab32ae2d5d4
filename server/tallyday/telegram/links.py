"""Links between Telegram chats and owners, clients and single bookings."""

from uuid import UUID

from sqlalchemy import select, union

from tallyday.errors import ApiError
from tallyday.extensions import db
from tallyday.models.appointments import Appointment
from tallyday.models.clients import Client
from tallyday.models.users import User
from tallyday.sync.synced_table import Row
from tallyday.sync.writer import UserWriter

UNLINKED = {"telegram_chat_id": None}


def list_chat_user_ids(chat_id: str) -> list[UUID]:
    """One bot serves every business, so a chat can be linked in several accounts."""
    statement = union(
        select(User.id).filter_by(telegram_chat_id=chat_id),
        select(Client.user_id).filter_by(telegram_chat_id=chat_id),
        select(Appointment.user_id).filter_by(telegram_chat_id=chat_id),
    )
    return list(db.session.scalars(statement))


def list_linked_ids(
    writer: UserWriter, model: type[Client | Appointment], chat_id: str, **filters: UUID
) -> list[UUID]:
    owned_ids = select(model.id).filter_by(user_id=writer.user.id)
    return list(db.session.scalars(owned_ids.filter_by(telegram_chat_id=chat_id, **filters)))


def unlink_chat(writer: UserWriter, chat_id: str) -> None:
    if writer.user.telegram_chat_id == chat_id:
        writer.user.telegram_chat_id = None
    for model in (Client, Appointment):
        for row_id in list_linked_ids(writer, model, chat_id):
            writer.update_row(model, row_id, UNLINKED)


def get_stored_client(writer: UserWriter, client_id: UUID) -> Row:
    client = writer.find_row(Client, client_id)
    if client is None:
        raise ApiError(404, "not_found", "client_id matches no stored client")
    return client


def unlink_client(writer: UserWriter, client_id: UUID) -> None:
    """Also unlink the same chat from the client's bookings."""
    chat_id = get_stored_client(writer, client_id)["telegram_chat_id"]
    if chat_id is None:
        return
    writer.update_row(Client, client_id, UNLINKED)
    for appointment_id in list_linked_ids(writer, Appointment, chat_id, client_id=client_id):
        writer.update_row(Appointment, appointment_id, UNLINKED)


def move_booking_link_to_client(writer: UserWriter, appointment_id: UUID) -> None:
    appointment = writer.find_row(Appointment, appointment_id) or {}
    chat_id = appointment.get("telegram_chat_id")
    if chat_id is None:
        raise ApiError(409, "telegram_not_linked", "appointment_id has no linked Telegram chat")
    client = get_stored_client(writer, appointment["client_id"])
    writer.update_row(Client, client["id"], {"telegram_chat_id": chat_id})
    writer.update_row(Appointment, appointment_id, UNLINKED)


def clear_reassigned_booking_links(
    stored_rows: dict[UUID, Row], pushed_rows: dict[UUID, Row]
) -> None:
    """Edit `pushed_rows`, so that a booking's chat gets no messages meant for another client."""
    for row_id, row in pushed_rows.items():
        if row_id in stored_rows and stored_rows[row_id]["client_id"] != row["client_id"]:
            row.update(UNLINKED)
