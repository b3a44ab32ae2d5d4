"""Decides whether an appointment can be reminded, and on which channels."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select

from tallyday.context import get_settings
from tallyday.extensions import db
from tallyday.messaging.outbox import Route
from tallyday.models.appointments import Appointment
from tallyday.models.clients import Client
from tallyday.models.messaging import Message, ReminderSettings

SELECT_TARGETS = (
    select(Appointment, Client, ReminderSettings)
    .join(Client, (Client.user_id == Appointment.user_id) & (Client.id == Appointment.client_id))
    .join(ReminderSettings, ReminderSettings.user_id == Appointment.user_id)
    .where(Appointment.status == "booked", Client.reminders_enabled)
    .where(Appointment.user_id == bindparam("user_id"))
    .execution_options(populate_existing=True)
)
SELECT_TARGETS_IN_RANGE = SELECT_TARGETS.where(
    Appointment.start_at > bindparam("after"), Appointment.start_at <= bindparam("until")
)
SELECT_CURRENT_TARGET = SELECT_TARGETS.where(
    Appointment.id == bindparam("appointment_id"),
    Appointment.client_id == bindparam("client_id"),
    Appointment.start_at == bindparam("start_at"),
)


@dataclass(frozen=True)
class ReminderTarget:
    """A booked appointment whose client has not opted out."""

    appointment: Appointment
    client: Client
    settings: ReminderSettings

    def find_telegram_route(self) -> Route | None:
        chat_id = self.appointment.telegram_chat_id or self.client.telegram_chat_id
        is_enabled = self.settings.telegram_enabled and get_settings().has_telegram
        return Route("telegram", chat_id) if chat_id and is_enabled else None

    def find_sms_route(self) -> Route | None:
        is_enabled = self.settings.sms_enabled and get_settings().has_sms
        return Route("sms", self.client.phones[0]) if self.client.phones and is_enabled else None


def list_targets(user_id: UUID, after: datetime, until: datetime) -> list[ReminderTarget]:
    """Return the targets whose start is in (`after`, `until`]."""
    parameters = {"user_id": user_id, "after": after, "until": until}
    return [ReminderTarget(*row) for row in db.session.execute(SELECT_TARGETS_IN_RANGE, parameters)]


def find_current_target(reminder: Message) -> ReminderTarget | None:
    """Return None when `reminder` no longer describes an appointment that can be reminded."""
    parameters = {
        "user_id": reminder.user_id,
        "appointment_id": reminder.appointment_id,
        "client_id": reminder.client_id,
        "start_at": reminder.appointment_start_at,
    }
    row = db.session.execute(SELECT_CURRENT_TARGET, parameters).one_or_none()
    return ReminderTarget(*row) if row else None
