"""Builds reminders from the owner's template."""

from uuid import UUID

from tallyday.accounts.queries import load_profile
from tallyday.booking.links import ensure_self_service_url
from tallyday.messaging.formatting import format_date, format_time
from tallyday.messaging.outbox import OutgoingMessage, Route
from tallyday.messaging.targets import ReminderTarget
from tallyday.messaging.templates import render_template
from tallyday.models.services import Service
from tallyday.sync.writer import UserWriter

# Telegram's limit for one message.
MAX_BODY_LENGTH = 4096


class ReminderRenderer:
    """Loads the profile and the services of `targets` once for all of their reminders."""

    def __init__(self, writer: UserWriter, targets: list[ReminderTarget]) -> None:
        service_ids = {UUID(text) for target in targets for text in target.appointment.service_ids}
        services = writer.load_rows(Service, service_ids).values()
        self.writer = writer
        self.profile = load_profile(writer.user.id)
        self.service_names = {str(service["id"]): service["name"] for service in services}

    def render_body(self, target: ReminderTarget) -> str:
        appointment, template = target.appointment, target.settings.reminder_template
        service_names = filter(None, map(self.service_names.get, appointment.service_ids))
        values = {
            "client": target.client.name,
            "date": format_date(appointment.start_at, self.profile),
            "time": format_time(appointment.start_at, self.profile),
            "service": ", ".join(service_names),
        }
        if "{link}" in template:
            values["link"] = ensure_self_service_url(self.writer, appointment.id)
        return render_template(template, values)[:MAX_BODY_LENGTH]


def build_reminder(target: ReminderTarget, route: Route, body: str) -> OutgoingMessage:
    return OutgoingMessage(
        kind="reminder",
        client_id=target.client.id,
        appointment_id=target.appointment.id,
        appointment_start_at=target.appointment.start_at,
        route=route,
        body=body,
        expires_at=target.appointment.start_at,
    )
