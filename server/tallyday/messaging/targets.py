"""Decides whether an appointment can be reminded, and on which channels."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, select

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
    .execution_options(populate_existing=True)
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


def list_targets(user_id: UUID, *conditions: ColumnElement[bool]) -> list[ReminderTarget]:
    statement = SELECT_TARGETS.where(Appointment.user_id == user_id, *conditions)
    return [ReminderTarget(*row) for row in db.session.execute(statement)]


def find_current_target(reminder: Message) -> ReminderTarget | None:
    """Return None when `reminder` no longer describes an appointment that can be reminded."""
    targets = list_targets(
        reminder.user_id,
        Appointment.id == reminder.appointment_id,
        Appointment.client_id == reminder.client_id,
        Appointment.start_at == reminder.appointment_start_at,
    )
    return next(iter(targets), None)
