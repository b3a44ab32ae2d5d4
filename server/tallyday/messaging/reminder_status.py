"""Derives each appointment's `reminder_status` from its latest reminder."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select

from tallyday.extensions import db
from tallyday.models.appointments import Appointment
from tallyday.models.messaging import Message
from tallyday.sync.writer import UserWriter, match_any_id


def load_current_reminders(user_id: UUID, appointment_ids: Collection[UUID]) -> dict[UUID, Message]:
    """Return each appointment's latest reminder, unless its client or start has changed since."""
    is_current = (Appointment.client_id == Message.client_id) & (
        Appointment.start_at == Message.appointment_start_at
    )
    statement = (
        select(Appointment.id, Message, is_current)
        .join(Message, (Message.user_id == user_id) & (Message.appointment_id == Appointment.id))
        .where(Appointment.user_id == user_id, Appointment.id == match_any_id(appointment_ids))
        .where(Message.kind == "reminder")
        .order_by(Message.created_at, Message.revision)
        .execution_options(populate_existing=True)
    )
    latest_rows = {row.id: row for row in db.session.execute(statement)}
    return {row_id: message for row_id, message, matches in latest_rows.values() if matches}


def get_reminder_status(reminder: Message | None) -> str:
    if reminder is None:
        return "none"
    return "sent" if reminder.status == "delivered" else reminder.status


def refresh_reminder_statuses(writer: UserWriter, appointment_ids: Collection[UUID]) -> None:
    if not appointment_ids:
        return
    reminders = load_current_reminders(writer.user.id, appointment_ids)
    changed_rows = []
    for row_id, row in writer.load_rows(Appointment, appointment_ids).items():
        status = get_reminder_status(reminders.get(row_id))
        if status != row["reminder_status"]:
            changed_rows.append(row | {"reminder_status": status})
    writer.store_rows(Appointment, changed_rows)
